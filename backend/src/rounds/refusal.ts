// The HTTP status of each refusal that the rules of a round can give.
import { type Problem, PROBLEMS } from '@carryover/core/protocol/problem';
import { HttpError } from '../errors';

const STATUSES: Record<string, number> = {
  'input.invalid': 400,
  [PROBLEMS.sessionRejected.key]: 401,
  [PROBLEMS.notMember.key]: 403,
  [PROBLEMS.organizerOnly.key]: 403,
  [PROBLEMS.notYourCard.key]: 403,
  [PROBLEMS.joiningClosed.key]: 403,
  [PROBLEMS.roundNotFound.key]: 404,
  [PROBLEMS.codeNotFound.key]: 404,
};

/** Any other refusal is a conflict with the round as it stands. */
export const refusal = (problem: Problem): HttpError => new HttpError(STATUSES[problem.key] ?? 409, problem);
