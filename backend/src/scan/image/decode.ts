// Turns an uploaded file into a grey picture of the size that the reader works at.
import { SCAN_LIMITS, SCAN_PROBLEMS } from '@carryover/core/protocol/scans';
import sharp from 'sharp';
import { ScanFailure } from '../failures';
import type { Raster } from './raster';

const WORKING_SIZE = 1800;

// libvips would otherwise keep recent photos in memory.
sharp.cache(false);

const FORMATS = ['jpeg', 'png', 'webp'];

function notAnImage(): never {
  throw new ScanFailure(SCAN_PROBLEMS.notAnImage);
}

/** Reads only the file's header, so a bad upload is refused without waiting its turn. */
export async function checkPhoto(photo: Uint8Array): Promise<void> {
  if (photo.length === 0) notAnImage();
  const { format, width, height } = await sharp(photo, { limitInputPixels: false })
    .metadata()
    .catch(notAnImage);
  if (!FORMATS.includes(format)) notAnImage();
  if (width * height > SCAN_LIMITS.photoPixels) throw new ScanFailure(SCAN_PROBLEMS.tooManyPixels);
}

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
