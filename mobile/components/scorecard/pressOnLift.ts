// A phone presses a control as the finger lifts. The browser's twin of this file makes a browser do the same.

export const pressOnLift = (_onPress: () => void): object => ({});
