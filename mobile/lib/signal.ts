// One value that code outside React can set and components can watch.
import { useSyncExternalStore } from 'react';

export interface Signal<Value> {
  get: () => Value;
  set: (value: Value) => void;
  subscribe: (listener: () => void) => () => void;
}

export function createSignal<Value>(initial: Value): Signal<Value> {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      current = value;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const useSignal = <Value>(signal: Signal<Value>): Value =>
  useSyncExternalStore(signal.subscribe, signal.get);

/** Renders only when the part changes, so it should be a primitive. */
export const useSignalPart = <Value, Part>(signal: Signal<Value>, partOf: (value: Value) => Part): Part =>
  useSyncExternalStore(signal.subscribe, () => partOf(signal.get()));
