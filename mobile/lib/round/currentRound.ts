// Hands the loaded round to the screens under round/[id], so that none has a loading state of its own.
import { createContext, useContext } from 'react';
import type { ViewedRound } from './viewer';

const CurrentRound = createContext<ViewedRound | null>(null);

export const CurrentRoundProvider = CurrentRound.Provider;

export function useCurrentRound(): ViewedRound {
  const current = useContext(CurrentRound);
  if (current === null) throw new Error('useCurrentRound needs a CurrentRoundProvider above it');
  return current;
}
