// Rate limits. The counters live in the database, so they hold across servers and restarts.
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import { HttpError } from '../errors';
import { hashOf } from '../secrets';

export interface Limit {
  name: string;
  /** How many are allowed in each window. */
  points: number;
  seconds: number;
  /** Replaces the standard sentence. */
  message?: string;
}

function tooMany(limit: Limit, { msBeforeNext }: RateLimiterRes): HttpError {
  const minutes = Math.max(1, Math.ceil(msBeforeNext / 60_000));
  const wait =
    minutes > 90 ? `${Math.round(minutes / 60)} hours` : `${minutes} minute${minutes > 1 ? 's' : ''}`;
  const message = limit.message ?? `Too many tries. Try again in ${wait}.`;
  return new HttpError(429, { key: 'rate.limited', message }, Math.ceil(msBeforeNext / 1000));
}

/** Never call it inside a transaction. Keys are stored hashed, so they may be emails or addresses. */
export class Limiter {
  private readonly counters = new Map<string, RateLimiterPostgres>();

  constructor(private readonly database: Database) {}

  /** Counts a use, and answers 429 once past the limit. */
  async spend(limit: Limit, key: string, points = 1): Promise<void> {
    try {
      await this.counter(limit).consume(hashOf(key), points);
    } catch (refusal) {
      throw refusal instanceof RateLimiterRes ? tooMany(limit, refusal) : refusal;
    }
  }

  /** Answers 429 if the limit is used up, and counts nothing. */
  async check(limit: Limit, key: string): Promise<void> {
    const used = await this.counter(limit).get(hashOf(key));
    if (used && used.consumedPoints >= limit.points) throw tooMany(limit, used);
  }

  /** To limit only failures, spend before the attempt and refund when it succeeds. */
  async refund(limit: Limit, key: string): Promise<void> {
    await this.counter(limit).reward(hashOf(key));
  }

  private counter({ name, points, seconds }: Limit): RateLimiterPostgres {
    const counter =
      this.counters.get(name) ??
      new RateLimiterPostgres({
        storeClient: this.database,
        storeType: 'client',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: name,
        points,
        duration: seconds,
      });
    this.counters.set(name, counter);
    return counter;
  }
}
