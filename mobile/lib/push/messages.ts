// Which news is worth an alert, and its words.
import { cubeTurn } from '@carryover/core/games/cubeTurn';
import { AUTOMATIC } from '@carryover/core/games/nassau';
import { allPresses, type StandingPress } from '@carryover/core/games/presses';
import { formatMoney } from '@carryover/core/money/format';
import type { Notice } from '@carryover/core/protocol/socket';
import { shortNames } from '@carryover/core/round/names';
import type { Round } from '@carryover/core/round/round';
import type { PushMessage } from './types';

export function noticeMessages(notice: Notice): PushMessage[] {
  switch (notice.kind) {
    case 'invited':
      return [
        {
          title: 'New round',
          body: `${notice.organizerName} added you to a round at ${notice.courseName}`,
          path: '/',
        },
      ];
    case 'finished': {
      const round = `/round/${notice.roundId}`;
      return [
        {
          title: notice.courseName,
          body: 'The round is over. See who pays whom.',
          path: round,
          seenUnder: round,
        },
      ];
    }
    case 'claimed':
      return [
        { title: 'Player claimed', body: `${notice.name} claimed a player that you added`, path: '/profile' },
      ];
    case 'rounds':
      return [];
  }
}

const pressKey = ({ gameId, startHole }: StandingPress): string => `${gameId} ${startHole}`;

function newPresses(before: Round, after: Round, playerId: string): string[] {
  const known = new Set(allPresses(before).map(pressKey));
  const playing = after.games.filter((game) => game.playerIds.includes(playerId)).map(({ id }) => id);
  return allPresses(after)
    .filter((press) => playing.includes(press.gameId) && !known.has(pressKey(press)))
    .map(({ initiatedBy, startHole }) =>
      initiatedBy === AUTOMATIC
        ? `An automatic press starts on hole ${startHole}`
        : `${shortNames(after.players).get(initiatedBy)} pressed from hole ${startHole}`,
    );
}

function cubeOffers(before: Round, after: Round, playerId: string): string[] {
  const known = new Set(before.cubeEvents.flatMap(({ changeIds }) => changeIds));
  return after.cubeEvents
    .filter(({ action, changeIds }) => action === 'double' && !changeIds.some((id) => known.has(id)))
    .flatMap(({ gameId, hole, byPlayer }) => {
      const game = after.games.find(({ id }) => id === gameId);
      const turn = game && cubeTurn(after, game, hole);
      if (!turn?.legal.some((call) => call.action === 'accept' && call.playerIds.includes(playerId)))
        return [];
      const name = shortNames(after.players).get(byPlayer);
      return `${name} doubled the Cube to ${formatMoney(2 * turn.cents)} on hole ${hole}`;
    });
}

/** Presses in this player's bets, and doubles that their side must answer. */
export function betMessages(before: Round, after: Round, playerId: string): PushMessage[] {
  const path = `/round/${after.id}/score`;
  return [...newPresses(before, after, playerId), ...cubeOffers(before, after, playerId)].map((body) => ({
    title: after.courseName,
    body,
    path,
    seenUnder: path,
  }));
}
