// Match play in golfers' words: "Won 4–5", "2 up, 3 to play".
import type { GameCard } from './gameCard';
import { leadOf, type Match } from './match';
import type { BetStory } from './rules';
import {
  bestBall,
  bothSidesIn,
  holeOutcomes,
  otherSide,
  sideAhead,
  sideAt,
  type Side,
  type Sides,
} from './sides';
import { doing, teamName, viewerPlace, type Voice, type You } from './voice';

const leadFor = (side: Side, lead: number): number => (side === 0 ? lead : -lead);

const upOrDown = (lead: number): string => (lead === 0 ? 'level' : lead > 0 ? `${lead} up` : `${-lead} down`);

/** "You & Cy v Ben & Dee", with the side of the player at `place` first. */
export function lineup(
  gameCard: GameCard,
  sides: Sides,
  voice: Voice,
  you: You,
  place = viewerPlace(gameCard, voice),
): string {
  const own = sideAt(sides, place);
  return `${teamName(gameCard, voice, sides[own], you)} v ${teamName(gameCard, voice, sides[otherSide(own)], 'you')}`;
}

/** A hole as one side saw it, or null while it waits for a score. */
export function sidesHoleResult(
  gameCard: GameCard,
  sides: Sides,
  side: Side,
  position: number,
): string | null {
  if (!bothSidesIn(gameCard, sides, position)) return 'One side not playing';
  const scores = gameCard.scores[position];
  if (scores === null) return null;
  const ours = bestBall(scores, sides[side]);
  const theirs = bestBall(scores, sides[otherSide(side)]);
  return `${ours < theirs ? 'Won' : ours > theirs ? 'Lost' : 'Halved'} ${ours}–${theirs}`;
}

/** A hole as the group saw it, or null if it does not count. */
export function sidesResult(gameCard: GameCard, sides: Sides, position: number, voice: Voice): string | null {
  const outcome = holeOutcomes(gameCard, sides)[position];
  if (outcome === null) return null;
  return outcome === 0 ? 'halved' : `${doing(gameCard, voice, sides[sideAhead(outcome)], 'win')} the hole`;
}

/** Where a match stands after a position: "you 2 down", "Ana 1 up", "level", "Ana won". */
export function matchLine(gameCard: GameCard, match: Match, position: number, voice: Voice): string {
  const lead = leadOf(match, position);
  if (lead === 0) return 'level';
  const viewer = viewerPlace(gameCard, voice);
  const { first, last, outcomes, sides } = match;
  const counted = outcomes.slice(first, position + 1).filter((outcome) => outcome !== null).length;
  const isDecided = Math.abs(lead) > last + 1 - first - counted;
  if (viewer < 0) {
    const leaders = teamName(gameCard, voice, sides[sideAhead(lead)], 'you');
    return `${leaders} ${isDecided ? 'won' : `${Math.abs(lead)} up`}`;
  }
  const own = leadFor(sideAt(sides, viewer), lead);
  if (isDecided) return own > 0 ? 'you won' : 'you lost';
  return `you ${upOrDown(own)}`;
}

function matchStatus(lead: number, toPlay: number, counted: number): string {
  if (counted === 0) return toPlay === 0 ? 'Not played' : `${toPlay} to play`;
  if (toPlay === 0) return lead === 0 ? 'Halved' : `${lead > 0 ? 'Won' : 'Lost'}, ${upOrDown(lead)}`;
  const open = `${lead === 0 ? 'Level' : upOrDown(lead)}, ${toPlay} to play`;
  return Math.abs(lead) > toPlay ? `${lead > 0 ? 'Won' : 'Lost'}: ${open}` : open;
}

export function matchStory(
  gameCard: GameCard,
  match: Match,
  place: number,
  voice: Voice,
): Omit<BetStory, 'title'> {
  const { bet, first, last, sides } = match;
  const side = sideAt(sides, place);
  const outcomes = match.outcomes.slice(first, last + 1);
  const holes = outcomes.map((_, offset) => {
    const result = sidesHoleResult(gameCard, sides, side, first + offset);
    return result === null
      ? null
      : { result, standing: upOrDown(leadFor(side, leadOf(match, first + offset))) };
  });
  const toPlay = voice.finished ? 0 : holes.filter((hole) => hole === null).length;
  const counted = outcomes.filter((outcome) => outcome !== null).length;
  const status = matchStatus(leadFor(side, leadOf(match)), toPlay, counted);
  return { bet, status, standingLabel: 'Match', first, holes };
}
