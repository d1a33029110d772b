// The keypad's size. Whatever stands in for it takes the same room, so nothing moves under the thumb.
import { useWindowDimensions } from 'react-native';

export const KEY_GAP = 5;

const ROOMY_HEIGHT = 760;

export const useIsRoomy = (): boolean => useWindowDimensions().height >= ROOMY_HEIGHT;

export function useKeypadSize(): { caption: number; key: number; whole: number } {
  const { height, fontScale } = useWindowDimensions();
  const caption = height >= ROOMY_HEIGHT ? 36 : 26;
  const key = height >= ROOMY_HEIGHT || fontScale > 1.1 ? 58 : 48;
  return { caption, key, whole: caption + 2 * key + KEY_GAP };
}
