// Whether the player has asked the system for less motion.
import { AccessibilityInfo } from 'react-native';
import { createSignal, useSignal } from '@/lib/signal';

export const reducedMotion = createSignal(false);

void AccessibilityInfo.isReduceMotionEnabled().then(reducedMotion.set);
AccessibilityInfo.addEventListener('reduceMotionChanged', reducedMotion.set);

export const useReducedMotion = (): boolean => useSignal(reducedMotion);
