// A phone has no keyboard to listen to. The browser's twin of this file does.

/** Returns true if it used the key, named as in `KeyboardEvent.key`. */
export type KeyHandler = (key: string) => boolean;

export function useKeyPress(_handler: KeyHandler): void {}
