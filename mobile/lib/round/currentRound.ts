// Hands the loaded round to the screens under round/[id], so that none has a loading state of its own.
import { createContext, useContext } from 'react';
import { useScreenSelector } from '../store/useScreenSelector';
import { type ViewedRound, viewedIn } from './viewer';

export const CurrentRoundId = createContext('');

/** Renders only when one of the part's own fields changes. */
export function useRoundPart<Part>(partOf: (viewed: ViewedRound) => Part): Part {
  const roundId = useContext(CurrentRoundId);
  return useScreenSelector((state) => {
    const viewed = viewedIn(state, roundId);
    if (viewed === null) throw new Error('Only a screen under a loaded round can read it');
    return partOf(viewed);
  });
}

export const useCurrentRound = (): ViewedRound => ({
  round: useRoundPart(({ round }) => round),
  viewer: useRoundPart(({ viewer }) => viewer),
});
