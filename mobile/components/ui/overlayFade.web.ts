// A browser's Modal takes the focus only once its own fade ends. Until then a sheet beneath it would get the keys.
import { StyleSheet, type ViewStyle } from 'react-native';
import type { OverlayFade } from './overlayFade';

const styles = StyleSheet.create({
  fade: { animationKeyframes: [{ from: { opacity: 0 } }], animationDuration: '200ms' } as ViewStyle,
});

export const OVERLAY_FADE: OverlayFade = { animationType: 'none', style: styles.fade };
