// A phone presses a control as the finger lifts. The browser's twin of this file makes a browser do the same.
import type { ViewStyle } from 'react-native';

export const PINNED_KEYS: ViewStyle = {};

export const pressOnLift = (_onPress: () => void): object => ({});
