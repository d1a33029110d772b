// Where a link leads for whoever holds this phone: back to their seat, or to an invitation.
import type { InvitePreviewReply, JoinRequest, PreviewReply } from '@carryover/core/protocol/joining';
import { type FetchQueryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { ApiError } from '@/lib/api/errors';
import { joiningApi } from '@/lib/api/joining';
import { peekRound } from '@/lib/round/actions';
import { hasGuestPass } from '@/lib/session/actions';
import { useUser } from '@/lib/session/useSession';
import { takeFirstPaint } from './firstPaint';
import { type JoinLink, pathOf } from './joinLink';
import { wayBackBy, wayBackTo } from './wayBack';

export type Arrival =
  { seatedIn: string } | ((PreviewReply | InvitePreviewReply) & { unanswered?: JoinRequest });

async function lookUp(link: JoinLink, signedIn: boolean): Promise<PreviewReply | InvitePreviewReply> {
  const painted = takeFirstPaint(pathOf(link));
  // The page was asked for without a token, so its answer cannot know an account's rounds.
  if (painted && !signedIn) {
    if ('error' in painted) throw new ApiError('refused', painted.status, painted.error);
    return painted.reply;
  }
  return 'code' in link ? joiningApi.previewCode(link.code) : joiningApi.previewInvite(link.inviteToken);
}

async function arrive(link: JoinLink, signedIn: boolean): Promise<Arrival> {
  const known = await wayBackBy(link);
  if (known && peekRound(known.roundId)) return { seatedIn: known.roundId };
  const reply = await lookUp(link, signedIn);
  const preview = 'preview' in reply ? reply.preview : reply.invite.seat?.preview;
  if (!preview) return reply;
  const { roundId, isMember } = preview;
  if (isMember || (hasGuestPass(roundId) && peekRound(roundId))) return { seatedIn: roundId };
  return { ...reply, unanswered: (await wayBackTo(roundId))?.unanswered };
}

export const ARRIVALS_KEY = ['arrival'] as const;

/** Not polled: a list of names that moved under a thumb would put someone in the wrong seat. */
export const arrivalQuery = (link: JoinLink, userId: string | undefined): FetchQueryOptions<Arrival> => ({
  queryKey: [...ARRIVALS_KEY, pathOf(link), userId],
  queryFn: () => arrive(link, userId !== undefined),
  staleTime: Infinity,
  // Just long enough to pass from the code's field to the page that it opens.
  gcTime: 1000,
});

export const useArrival = (link: JoinLink): UseQueryResult<Arrival> =>
  useQuery(arrivalQuery(link, useUser()?.id));
