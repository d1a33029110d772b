// The browser's `Tap`: CSS animates the press, so a tap costs no script per frame.
import type { KeyboardEvent, ReactElement } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { PRESS } from '@/lib/theme';
import { reducedMotion } from '@/lib/theme/motion';
import { type TapProps, tapStyles } from './tapProps';

export function Tap({ label, style, onPress, role = 'button', ...rest }: TapProps): ReactElement {
  // react-native-web waits 50 ms before showing a press, and gives the space bar to buttons only.
  const browserProps = {
    delayPressIn: 0,
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ' || role === 'button' || rest.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      {...rest}
      {...browserProps}
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [
        tapStyles.base,
        styles.animated,
        style,
        pressed && tapStyles.pressed,
        pressed && !reducedMotion.get() && styles.sunk,
        rest.disabled && tapStyles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  animated: {
    transitionProperty: 'transform',
    transitionDuration: `${PRESS.durationMs}ms`,
    userSelect: 'none',
  } as ViewStyle,
  sunk: { transform: [{ scale: PRESS.scale }] },
});
