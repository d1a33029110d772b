// Presses a key or a stepper as the finger lifts. A browser's click comes later, and never comes for a thumb
// that landed before the other had lifted. It listens above React, which would walk the whole screen twice for
// each of a tap's events.
import type { ViewStyle } from 'react-native';
import { rise, sink } from '@/components/ui/pressFeedback';
import { SWIPE_STARTS_AT } from './Swipeable';

/** For keys outside anything that scrolls. A browser would take a thumb that rolls for a scroll, and drop the tap. */
export const PINNED_KEYS = { touchAction: 'pinch-zoom' } as ViewStyle;

/** Chromium makes no click for a finger that has moved further. */
const CLICKS_WITHIN = 15;

const presses = new WeakMap<Element, () => void>();

/** Where each finger landed, until it lifts or strays as far as a swipe. */
const landings = new Map<number, Touch>();

export function pressOnLift(onPress: () => void): object {
  return {
    dataSet: { pressOnLift: '' },
    ref(control: Element | null) {
      if (control) presses.set(control, onPress);
    },
  };
}

function listen<Type extends keyof HTMLElementEventMap>(
  type: Type,
  handle: (event: HTMLElementEventMap[Type], control: HTMLElement) => void,
): void {
  const onEvent = (event: HTMLElementEventMap[Type]): void => {
    const control = (event.target as Element).closest<HTMLElement>('[data-press-on-lift]');
    if (control) handle(event, control);
  };
  document.documentElement.addEventListener(type, onEvent, { capture: true, passive: type !== 'touchend' });
}

for (const type of ['pointerover', 'gotpointercapture', 'lostpointercapture'] as const)
  listen(type, (event) => event.stopPropagation());

for (const type of ['pointerdown', 'pointerup', 'pointerout'] as const)
  listen(type, (event, control) => {
    event.stopPropagation();
    (type === 'pointerdown' ? sink : rise)(control);
  });

// The browser has taken the touch for a scroll.
listen('pointercancel', () => landings.clear());

// An event also lists fingers that changed on other controls at the same moment.
const fingersOf = ({ changedTouches, target }: TouchEvent): Touch[] =>
  Array.from(changedTouches).filter((finger) => finger.target === target);

function travelOf({ identifier, clientX, clientY }: Touch): number {
  const landing = landings.get(identifier);
  return landing ? Math.hypot(clientX - landing.clientX, clientY - landing.clientY) : Infinity;
}

listen('touchstart', (event) => {
  for (const finger of fingersOf(event)) landings.set(finger.identifier, finger);
});

listen('touchmove', (event) => {
  for (const finger of fingersOf(event))
    if (travelOf(finger) > SWIPE_STARTS_AT) landings.delete(finger.identifier);
});

listen('touchend', (event, control) => {
  for (const finger of fingersOf(event)) {
    const travel = travelOf(finger);
    if (!landings.delete(finger.identifier)) continue;
    // Cancelling stops the click, which would press again. Where that is not allowed, a still finger is left to it.
    if (event.cancelable) event.preventDefault();
    if (event.cancelable || travel > CLICKS_WITHIN) presses.get(control)?.();
  }
});
