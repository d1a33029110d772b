// How an overlay fades in on a phone: the system does it.
import type { ModalProps, ViewStyle } from 'react-native';

export interface OverlayFade {
  animationType: ModalProps['animationType'];
  style?: ViewStyle;
}

export const OVERLAY_FADE: OverlayFade = { animationType: 'fade' };
