// What the Scorecard draws. After a score it runs a frame behind, which leaves the first frame to the score
// itself and the money. Those two read the scorekeeper directly.
import { startTransition, useLayoutEffect, useState } from 'react';
import type { Scorekeeper, Scoring } from './scorekeeper';

/** A keypad that is coming back cannot wait, as the next key may be on its way. */
const canTrail = (before: Scoring, { round, cursor }: Scoring): boolean =>
  round !== before.round &&
  round.players === before.round.players &&
  (before.cursor.playerId !== null || cursor.playerId === null);

export function useDrawnScoring({ state }: Scorekeeper): Scoring {
  const [drawn, setDrawn] = useState(state.get);
  useLayoutEffect(() => {
    let before = state.get();
    const draw = (): void => {
      const next = state.get();
      if (canTrail(before, next)) startTransition(() => setDrawn(next));
      else setDrawn(next);
      before = next;
    };
    draw();
    return state.subscribe(draw);
  }, [state]);
  return drawn;
}
