// Brief messages, raised from anywhere. It has no React Native in it, so plain modules can call it.
import { createSignal } from './signal';

export interface ToastOptions {
  tone?: 'info' | 'error';
  action?: { title: string; onPress: () => void };
}

export interface Toast extends ToastOptions {
  id: number;
  message: string;
}

const MOST_SHOWN = 3;

export const toasts = createSignal<Toast[]>([]);

let lastId = 0;

export function toast(message: string, options: ToastOptions = {}): void {
  const others = toasts.get().filter((shown) => shown.message !== message);
  toasts.set([...others, { ...options, message, id: ++lastId }].slice(-MOST_SHOWN));
}

export function dismissToast(id: number): void {
  toasts.set(toasts.get().filter((shown) => shown.id !== id));
}
