// The browser's `Fleeting`: CSS runs it, so it takes no time from the next tap.
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { FleetingProps } from './Fleeting';

export function Fleeting({ ms, still, style, children }: FleetingProps): ReactElement {
  const timing = { animationDuration: `${ms}ms`, animationFillMode: 'both' } as ViewStyle;
  return <View style={[style, still ? styles.fade : styles.swell, timing]}>{children}</View>;
}

const FADE = { '0%': { opacity: 0 }, '15%': { opacity: 1 }, '75%': { opacity: 1 }, '100%': { opacity: 0 } };
const SWELL = {
  '0%': { transform: 'scale(0.8)' },
  '15%': { transform: 'scale(1.04)' },
  '75%': { transform: 'scale(1)' },
};

const styles = StyleSheet.create({
  fade: { animationKeyframes: [FADE] } as ViewStyle,
  swell: { animationKeyframes: [FADE, SWELL] } as ViewStyle,
});
