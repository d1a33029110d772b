// Takes or chooses a photo, and shrinks it to what a weak signal can carry.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { Photo } from './job';

export type Source = 'camera' | 'library';

const LONGEST_SIDE = 1600;
const JPEG_QUALITY = 0.6;

async function shrink(uri: string): Promise<Photo> {
  const context = ImageManipulator.manipulate(uri);
  // Measured here rather than by the picker, whose sizes may be from before the photo was turned upright.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > LONGEST_SIDE)
    context.resize(width > height ? { width: LONGEST_SIDE } : { height: LONGEST_SIDE });
  return (await context.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
}

export async function pickPhoto(source: Source): Promise<Photo | 'cancelled' | 'denied'> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
  const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: ['images'] });
  return assets === null ? 'cancelled' : shrink(assets[0].uri);
}
