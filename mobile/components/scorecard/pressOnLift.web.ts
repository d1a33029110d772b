// Presses a key as the finger lifts. A browser's click comes later, and never comes for a thumb that
// landed before the other had lifted.
import type { TouchEvent } from 'react';

export const pressOnLift = (onPress: () => void): object => ({
  onTouchEnd(event: TouchEvent<HTMLElement>) {
    // The end of a scroll cannot be cancelled.
    if (!event.cancelable) return;
    const { left, right, top, bottom } = event.currentTarget.getBoundingClientRect();
    const liftedHere = Array.from(event.changedTouches).some(
      ({ clientX: x, clientY: y }) => x >= left && x <= right && y >= top && y <= bottom,
    );
    if (!liftedHere) return;
    // This stops the click, which would press the key again.
    event.preventDefault();
    onPress();
  },
});
