// The two kinds of failure that are expected, and so are explained without a stack trace.
import type { Problem } from '@carryover/core/protocol/problem';

/** Throw this anywhere under a route to answer with the status and `{error: problem}`. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly problem: Problem,
    readonly retryAfterSeconds?: number,
  ) {
    super(problem.message);
  }
}

/** Something that whoever runs the server must put right. */
export class OperatorError extends Error {}

/** The query builder wraps the driver's error in one that quotes the query's values. */
export const rootCause = (error: unknown): unknown =>
  error instanceof Error && error.cause instanceof Error ? rootCause(error.cause) : error;
