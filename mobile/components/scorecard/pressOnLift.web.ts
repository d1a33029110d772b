// Presses a key or a stepper as the finger lifts. A browser's click comes later, and never comes for a thumb
// that landed before the other had lifted.
import type { Touch, TouchEvent } from 'react';
import type { ViewStyle } from 'react-native';
import { SWIPE_STARTS_AT } from './Swipeable';

/** For keys outside anything that scrolls. A browser would take a thumb that rolls for a scroll, and drop the tap. */
export const PINNED_KEYS = { touchAction: 'pinch-zoom' } as ViewStyle;

/** Chromium makes no click for a finger that has moved further. */
const CLICKS_WITHIN = 15;

type ControlTouch = TouchEvent<HTMLElement>;

/** Where each finger landed, until it lifts or strays as far as a swipe. */
const landings = new Map<number, Touch>();

// An event also lists fingers that changed on other controls at the same moment.
const fingersOf = ({ changedTouches, currentTarget }: ControlTouch): Touch[] =>
  Array.from(changedTouches).filter(({ target }) => currentTarget.contains(target as Node));

function onTouchStart(event: ControlTouch): void {
  for (const finger of fingersOf(event)) landings.set(finger.identifier, finger);
}

function travelOf({ identifier, clientX, clientY }: Touch): number {
  const landing = landings.get(identifier);
  return landing ? Math.hypot(clientX - landing.clientX, clientY - landing.clientY) : Infinity;
}

function onTouchMove(event: ControlTouch): void {
  for (const finger of fingersOf(event))
    if (travelOf(finger) > SWIPE_STARTS_AT) landings.delete(finger.identifier);
}

/** The browser has taken the touch for a scroll. */
const onPointerCancel = (): void => landings.clear();

export const pressOnLift = (onPress: () => void): object => ({
  onTouchStart,
  onTouchMove,
  onPointerCancel,
  onTouchEnd(event: ControlTouch) {
    for (const finger of fingersOf(event)) {
      const travel = travelOf(finger);
      if (!landings.delete(finger.identifier)) continue;
      // Cancelling stops the click, which would press again. Where that is not allowed, a still finger is left to it.
      if (event.cancelable) event.preventDefault();
      if (event.cancelable || travel > CLICKS_WITHIN) onPress();
    }
  },
});
