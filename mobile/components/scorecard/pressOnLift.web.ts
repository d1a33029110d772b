// Presses a key as the finger lifts. A browser's click comes later, and never comes for a thumb that
// landed before the other had lifted.
import type { TouchEvent } from 'react';

export const pressOnLift = (onPress: () => void): object => ({
  onTouchEnd(event: TouchEvent<HTMLElement>) {
    // The end of a scroll cannot be cancelled.
    if (!event.cancelable) return;
    const key = event.currentTarget;
    const liftedHere = Array.from(event.changedTouches).some(({ clientX, clientY }) =>
      key.contains(document.elementFromPoint(clientX, clientY)),
    );
    if (!liftedHere) return;
    // This stops the click, which would press the key again.
    event.preventDefault();
    onPress();
  },
});
