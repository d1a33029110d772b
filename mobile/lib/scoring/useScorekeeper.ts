// One scorekeeper for each round, shared by the Scorecard and the full card.
import type { Round } from '@carryover/core/round/round';
import { useEffect, useLayoutEffect, useState } from 'react';
import { feel } from '../haptics';
import { peekRound, submit } from '../round/actions';
import { useCurrentRound } from '../round/currentRound';
import { client } from '../sync/appClient';
import { toast } from '../toast';
import { recallPlace, rememberPlace } from './placeMemory';
import { Scorekeeper } from './scorekeeper';

const keepers = new Map<string, Scorekeeper>();

async function openKeeper(key: string, round: Round, actorId: string): Promise<void> {
  const left = await recallPlace(round.id);
  if (keepers.has(key)) return;
  const keeper = new Scorekeeper(round, left, {
    actorId,
    feel,
    submit: (edit) => submit(round.id, edit),
    remember: (place) => rememberPlace(round.id, place),
    complain: (message) => toast(message, { tone: 'error' }),
  });
  keepers.set(key, keeper);
}

/** Undefined for the moment that it takes to read the remembered hole. */
export function useScorekeeper(): Scorekeeper | undefined {
  const { round, viewer } = useCurrentRound();
  const roundId = round.id;
  const key = `${viewer.actorId}/${roundId}`;
  const [, setOpened] = useState<string>();
  const keeper = keepers.get(key);

  useEffect(() => {
    if (!keeper) void openKeeper(key, round, viewer.actorId).then(() => setOpened(key));
  }, [keeper, key, round, viewer.actorId]);

  useLayoutEffect(() => {
    if (!keeper) return;
    const follow = (): void => {
      const latest = peekRound(roundId);
      if (latest) keeper.follow(latest);
    };
    follow();
    keeper.catchUp();
    return client.store.subscribe(follow);
  }, [keeper, roundId]);

  return keeper;
}
