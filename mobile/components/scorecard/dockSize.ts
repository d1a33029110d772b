// The keypad's size. Whatever stands in for it takes the same room, so nothing moves under the thumb.
import { useWindowDimensions } from 'react-native';

export const KEY_GAP = 5;
export const CAPTION_HEIGHT = 22;

const ROOMY_HEIGHT = 760;

export const useIsRoomy = (): boolean => useWindowDimensions().height >= ROOMY_HEIGHT;

export function useKeyHeight(): number {
  const { height, fontScale } = useWindowDimensions();
  return height >= ROOMY_HEIGHT || fontScale > 1.1 ? 58 : 50;
}

export const useKeypadHeight = (): number => CAPTION_HEIGHT + 2 * useKeyHeight() + KEY_GAP;
