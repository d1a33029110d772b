// Refuses a bad upload from its header alone, without making it wait its turn.
import { SCAN_LIMITS, SCAN_PROBLEMS } from '@carryover/core/protocol/scans';
import { notAnImage, ScanFailure } from '../failures';

const FORMATS = ['jpeg', 'png', 'webp'];

export async function checkPhoto(photo: Uint8Array): Promise<void> {
  if (photo.length === 0) notAnImage();
  const { default: sharp } = await import('sharp');
  const { format, width, height } = await sharp(photo, { limitInputPixels: false })
    .metadata()
    .catch(notAnImage);
  if (!FORMATS.includes(format)) notAnImage();
  if (width * height > SCAN_LIMITS.photoPixels) throw new ScanFailure(SCAN_PROBLEMS.tooManyPixels);
}
