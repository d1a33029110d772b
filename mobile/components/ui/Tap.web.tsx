// The browser's `Tap`. The press is set on the element and animated by CSS, so a touch renders nothing.
import type { KeyboardEvent, MouseEvent, PointerEvent, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { PRESS } from '@/lib/theme';
import { rise, sink } from './pressFeedback';
import { type TapProps, tapStyles } from './tapProps';

const onDown = ({ currentTarget }: PointerEvent<HTMLElement>): void => sink(currentTarget);
const onUp = ({ currentTarget }: PointerEvent<HTMLElement>): void => rise(currentTarget);

export function Tap({ label, style, onPress, disabled, role = 'button', ...rest }: TapProps): ReactElement {
  const browserProps = {
    onPointerDown: disabled ? undefined : onDown,
    onPointerUp: onUp,
    // This follows a cancelled touch too.
    onPointerLeave: onUp,
    onClick(event: MouseEvent) {
      event.stopPropagation();
      if (!disabled) onPress();
    },
    // A real button turns these keys into a click by itself.
    onKeyDown(event: KeyboardEvent) {
      if (role === 'button' || disabled || (event.key !== ' ' && event.key !== 'Enter')) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <View
      {...(rest as ViewProps)}
      {...(browserProps as object)}
      role={role}
      aria-label={label}
      aria-disabled={disabled ?? undefined}
      tabIndex={disabled ? -1 : 0}
      style={[tapStyles.base, styles.tap, style, disabled ? tapStyles.disabled : styles.enabled]}
    />
  );
}

const styles = StyleSheet.create({
  tap: {
    touchAction: 'manipulation',
    userSelect: 'none',
    transitionProperty: 'scale',
    transitionDuration: `${PRESS.durationMs}ms`,
  } as ViewStyle,
  enabled: { cursor: 'pointer' },
});
