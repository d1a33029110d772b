// The browser's `Tap`. The press is set on the element and animated by CSS, so a touch renders nothing.
import type { KeyboardEvent, MouseEvent, PointerEvent, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { PRESS } from '@/lib/theme';
import { reducedMotion } from '@/lib/theme/motion';
import { type TapProps, tapStyles } from './tapProps';

// Not `:active`, which a touch screen shows late, or never for a quick tap.
function sink({ currentTarget: { style } }: PointerEvent<HTMLElement>): void {
  style.opacity = String(tapStyles.pressed.opacity);
  if (!reducedMotion.get()) style.scale = String(PRESS.scale);
}

function rise({ currentTarget: { style } }: PointerEvent<HTMLElement>): void {
  style.opacity = style.scale = '';
}

export function Tap({ label, style, onPress, disabled, role = 'button', ...rest }: TapProps): ReactElement {
  const browserProps = {
    onPointerDown: disabled ? undefined : sink,
    onPointerUp: rise,
    // This follows a cancelled touch too.
    onPointerLeave: rise,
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
