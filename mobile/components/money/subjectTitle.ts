// The sheet's title: "Your money", "Ben's Skins money", "You v Cy".
import { gameTitle } from '@carryover/core/games/index';
import { nameOf, voiceFor, whose } from '@carryover/core/games/voice';
import type { Round } from '@carryover/core/round/round';
import type { SheetSubject } from './openBreakdown';

export function subjectTitle(round: Round, viewerId: string | null, subject: SheetSubject): string {
  if (subject.playerId === undefined) return 'The whole field';
  const { playerId, opponentId, gameId, gameType } = subject;
  const voice = voiceFor(round, viewerId);
  if (opponentId !== undefined)
    return `${nameOf(voice, playerId, 'You')} v ${nameOf(voice, opponentId, 'you')}`;
  const type = gameType ?? round.games.find(({ id }) => id === gameId)?.type;
  return `${whose(voice, playerId)} ${type ? `${gameTitle({ type })} ` : ''}money`;
}
