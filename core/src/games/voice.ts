// Who is reading, so that the games can say "you" and call everyone else by a short name.
import type { Card } from '../round/card';
import { shortNames } from '../round/names';
import type { GameCard } from './gameCard';

export interface Voice {
  viewerId: string | null;
  /** The round is over, so no hole is still to play. */
  finished: boolean;
  names: ReadonlyMap<string, string>;
}

/** "You" opens a sentence or stands alone; "you" goes inside one. */
export type You = 'You' | 'you';

export const voiceFor = (card: Card, viewerId: string | null, finished = false): Voice => ({
  viewerId,
  finished,
  names: shortNames(card.players),
});

export const nameOf = (voice: Voice, playerId: string, you: You): string =>
  playerId === voice.viewerId ? you : (voice.names.get(playerId) ?? 'A former player');

export const nameAt = ({ game }: GameCard, voice: Voice, place: number, you: You): string =>
  nameOf(voice, game.playerIds[place], you);

/** −1 if the reader is not in the game. */
export const viewerPlace = ({ game }: GameCard, { viewerId }: Voice): number =>
  viewerId === null ? -1 : game.playerIds.indexOf(viewerId);

/** "You & Cy", with the reader first. */
export function teamName(gameCard: GameCard, voice: Voice, places: readonly number[], you: You): string {
  const viewer = viewerPlace(gameCard, voice);
  const ordered = places.includes(viewer) ? [viewer, ...places.filter((place) => place !== viewer)] : places;
  return ordered.map((place) => nameAt(gameCard, voice, place, you)).join(' & ');
}

/** "You win", "Ana wins", "Ana & Ben win". */
export function doing(
  gameCard: GameCard,
  voice: Voice,
  places: readonly number[],
  verb: string,
  you: You,
): string {
  const isOneOther = places.length === 1 && places[0] !== viewerPlace(gameCard, voice);
  return `${teamName(gameCard, voice, places, you)} ${verb}${isOneOther ? 's' : ''}`;
}
