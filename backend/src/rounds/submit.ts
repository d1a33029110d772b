// The one handler of a phone's changes, whether they came by REST or by socket.
import { type Problem, PROBLEMS } from '@carryover/core/protocol/problem';
import type { ChangeResult } from '@carryover/core/protocol/rounds';
import { maySubmit } from '@carryover/core/round/access';
import { applyChange } from '@carryover/core/round/apply';
import type { Author, PlayerChange } from '@carryover/core/round/changes';
import type { Session } from '../accounts/sessions';
import type { Db } from '../db/database';

import type { Limit } from '../middleware/limiter';
import type { Services } from '../services';
import type { Submission } from './batch';
import { drawJoinCode } from './codes';
import type { Draft } from './draft';
import { refusal } from './refusal';
import { type Linking, newSeatsOf, withGuestSeats, withLinkedSeats } from './seats';
import { earlierAnswers } from './storage';
import type { RoundsTransaction } from './store';

const NEW_ROUNDS: Limit = { name: 'new-rounds', points: 3000, seconds: 3600 };

/** Adding by number tells whose it is, so it must not be a way to walk through the phone book. */
const SEATS_BY_PHONE: Limit = { name: 'seats-by-phone', points: 300, seconds: 3600 };

async function spendLimits({ limiter }: Services, session: Session, changes: PlayerChange[]): Promise<void> {
  if (changes.some(({ type }) => type === 'round.create')) await limiter.spend(NEW_ROUNDS, session.actorId);
  const numbers = changes.flatMap(newSeatsOf).filter(({ phone }) => phone).length;
  if (numbers > 0) await limiter.spend(SEATS_BY_PHONE, session.actorId, numbers);
}

async function judge(
  tx: Db,
  draft: Draft,
  change: PlayerChange,
  author: Author,
  linking: Linking,
): Promise<ChangeResult> {
  if (newSeatsOf(change).length === 0 && change.type !== 'round.create') return draft.apply(change, author);
  // Tried with guests first, so that a change which will not apply makes no placeholder.
  const unlinked = withGuestSeats(change);
  if (applyChange(draft.round, unlinked, author).status !== 'applied') return draft.apply(unlinked, author);
  const result = draft.apply(await withLinkedSeats(tx, change, author, linking), author);
  if (draft.round?.joinCode === null)
    draft.edit({ type: 'code.set', joinCode: await drawJoinCode(tx) }, author);
  return result;
}

function reasonToBar(
  { round, wasDiscarded }: Draft,
  changes: PlayerChange[],
  { actorId, userId }: Session,
): Problem | null {
  if (round) return maySubmit(round, actorId) ? null : PROBLEMS.notMember;
  const creates = userId !== null && !wasDiscarded && changes.some(({ type }) => type === 'round.create');
  return creates ? null : PROBLEMS.roundNotFound;
}

/**
 * Answers each submission, in order, once the batch is committed and broadcast. A change id that the round
 * has seen gets the answer that it got before.
 */
export async function submitChanges(
  services: Services,
  session: Session,
  roundId: string,
  submissions: Submission[],
  unlinkable: Linking['unlinkable'] = 'seatAsGuest',
): Promise<ChangeResult[]> {
  const author = { actorId: session.actorId, now: services.now() };
  const linking = { region: services.config.defaultRegion, unlinkable };
  const changes = submissions.flatMap((submission) => ('change' in submission ? submission.change : []));
  const changeIds = changes.map(({ changeId }) => changeId);

  const underLock = async (scope: RoundsTransaction): Promise<ChangeResult[]> => {
    const draft = await scope.draft(roundId);
    const earlier = await earlierAnswers(scope.tx, roundId, changeIds);
    const answers = new Map(earlier.map((result) => [result.changeId, result]));
    const bar = reasonToBar(draft, changes, session);
    // A removed player still learns which of their changes had counted.
    if (bar && answers.size === 0) throw refusal(bar);

    const results: ChangeResult[] = [];
    for (const submission of submissions) {
      const refused = (error: Problem): ChangeResult => ({
        changeId: submission.sentId,
        status: 'refused',
        revision: bar ? 0 : (draft.round?.revision ?? 0),
        error,
      });
      if ('error' in submission) {
        results.push(refused(submission.error));
        continue;
      }
      const { change } = submission;
      const problem =
        bar ?? (change.type === 'round.create' && change.roundId !== roundId ? PROBLEMS.roundNotFound : null);
      const answer =
        answers.get(change.changeId) ??
        (problem ? refused(problem) : await judge(scope.tx, draft, change, author, linking));
      answers.set(change.changeId, answer);
      results.push(answer);
    }
    return results;
  };

  const fromMemory = (draft: Draft): ChangeResult[] | undefined =>
    reasonToBar(draft, changes, session) ? undefined : changes.map((change) => draft.apply(change, author));

  const onlyScores =
    new Set(changeIds).size === submissions.length && changes.every(({ type }) => type === 'score.set');
  if (!onlyScores) await spendLimits(services, session, changes);
  const results = await (onlyScores
    ? services.rounds.changeScores(roundId, fromMemory, underLock)
    : services.rounds.change(roundId, underLock));
  return results.map((result, index) => ({ ...result, changeId: submissions[index].sentId }));
}
