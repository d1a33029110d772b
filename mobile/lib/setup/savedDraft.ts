// The round being set up, kept through a reload or a kill. Storage that is full or blocked costs only that.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSignal } from '@/lib/signal';
import type { Draft } from './draft';

const STORAGE_KEY = 'carryover.draft';

/** Undefined until the saved draft has been read. */
export const heldDraft = createSignal<Draft | null | undefined>(undefined);

export async function recallDraft(): Promise<void> {
  const saved: Draft | null = await AsyncStorage.getItem(STORAGE_KEY)
    .then((text) => JSON.parse(text ?? 'null'))
    .catch(() => null);
  if (heldDraft.get() === undefined) heldDraft.set(saved);
}

export function keepDraft(draft: Draft): void {
  heldDraft.set(draft);
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(draft)).catch(() => undefined);
}

export function forgetDraft(): void {
  heldDraft.set(null);
  AsyncStorage.removeItem(STORAGE_KEY).catch(() => undefined);
}
