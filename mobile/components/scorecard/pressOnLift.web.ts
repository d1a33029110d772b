// Presses a key or a stepper as the finger lifts. A browser's click comes later, and never comes for a thumb
// that landed before the other had lifted.
import type { Touch, TouchEvent } from 'react';
import { SWIPE_STARTS_AT } from './Swipeable';

type ControlTouch = TouchEvent<HTMLElement>;

/** Where each finger landed, until it lifts or strays as far as a swipe. */
const landings = new Map<number, Touch>();

// An event also lists fingers that changed on other controls at the same moment.
const fingersOf = ({ changedTouches, currentTarget }: ControlTouch): Touch[] =>
  Array.from(changedTouches).filter(({ target }) => currentTarget.contains(target as Node));

function onTouchStart(event: ControlTouch): void {
  for (const finger of fingersOf(event)) landings.set(finger.identifier, finger);
}

function onTouchMove(event: ControlTouch): void {
  for (const { identifier, clientX, clientY } of fingersOf(event)) {
    const landing = landings.get(identifier);
    if (landing && Math.hypot(clientX - landing.clientX, clientY - landing.clientY) > SWIPE_STARTS_AT)
      landings.delete(identifier);
  }
}

export const pressOnLift = (onPress: () => void): object => ({
  onTouchStart,
  onTouchMove,
  onTouchEnd(event: ControlTouch) {
    const stayed = fingersOf(event).filter(({ identifier }) => landings.delete(identifier));
    // The end of a scroll cannot be cancelled.
    if (stayed.length === 0 || !event.cancelable) return;
    // This stops the click, which would press the control again.
    event.preventDefault();
    onPress();
  },
});
