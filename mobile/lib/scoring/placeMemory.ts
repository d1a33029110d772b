// The hole that this phone was on, kept through a kill. Without it the card opens on the hole in play.
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Place } from './cursor';

const STORAGE_KEY = 'carryover.place';

export function rememberPlace(roundId: string, { foursome, hole }: Place): void {
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ roundId, foursome, hole })).catch(() => undefined);
}

export async function recallPlace(roundId: string): Promise<Place | null> {
  try {
    const saved: (Place & { roundId: string }) | null = JSON.parse(
      (await AsyncStorage.getItem(STORAGE_KEY)) ?? 'null',
    );
    return saved?.roundId === roundId ? saved : null;
  } catch {
    return null;
  }
}
