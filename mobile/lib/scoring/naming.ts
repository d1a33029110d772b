// Players and sides as the Scorecard names them to whoever holds the phone.
import { sidesOn } from '@carryover/core/games/holePlay';
import { nameOf, type Voice, voiceFor } from '@carryover/core/games/voice';
import { seatOf } from '@carryover/core/round/access';
import type { Card, Game } from '@carryover/core/round/card';
import type { Round } from '@carryover/core/round/round';

export const voiceOf = (round: Round, actorId: string): Voice =>
  voiceFor(round, seatOf(round, actorId)?.playerId ?? null, round.status === 'finished');

/** "Your", "Sam's" */
export const whose = (voice: Voice, playerId: string): string =>
  playerId === voice.viewerId ? 'Your' : `${nameOf(voice, playerId, 'You')}'s`;

/** "You & Cy", with the viewer first. */
export const sideName = (voice: Voice, playerIds: readonly string[]): string =>
  [...playerIds]
    .sort((a, b) => Number(b === voice.viewerId) - Number(a === voice.viewerId))
    .map((playerId) => nameOf(voice, playerId, 'You'))
    .join(' & ');

/** "You press", "Ben presses", "Ben & Dee press" */
export function sideDoes(voice: Voice, playerIds: readonly string[], verb: string): string {
  const isOneOther = playerIds.length === 1 && playerIds[0] !== voice.viewerId;
  return `${sideName(voice, playerIds)} ${verb}${isOneOther ? (verb.endsWith('s') ? 'es' : 's') : ''}`;
}

/** "You & Cy v Ben & Dee", or nothing for a game without sides. */
export const lineupOn = (card: Card, game: Game, hole: number, voice: Voice): string =>
  (sidesOn(card, game, hole) ?? []).map((side) => sideName(voice, side)).join(' v ');
