// Turns an uploaded file into a grey picture of the size that the reader works at.
import { SCAN_LIMITS } from '@carryover/core/protocol/scans';
import sharp from 'sharp';
import { notAnImage } from '../failures';
import type { Raster } from './raster';

const WORKING_SIZE = 1800;

// libvips would otherwise keep recent photos in memory.
sharp.cache(false);

export async function decodePhoto(photo: Uint8Array): Promise<Raster> {
  const { data, info } = await sharp(photo, { limitInputPixels: SCAN_LIMITS.photoPixels, failOn: 'error' })
    .autoOrient()
    .resize(WORKING_SIZE, WORKING_SIZE, { fit: 'inside' })
    .flatten({ background: 'white' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(notAnImage);
  return { width: info.width, height: info.height, data: new Float32Array(data) };
}
