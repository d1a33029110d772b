// Rate limits. The counters live in the database, so they hold across servers and restarts.
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import type { Database } from '../db/database';
import { HttpError } from '../errors';
import { hashOf } from '../secrets';

export interface Limit {
  name: string;
  /** How many are allowed in each window. */
  points: number;
  seconds: number;
  /** Counted in each server's memory, for a path too hot to spend a query on. */
  perServer?: boolean;
}

function tooMany({ msBeforeNext }: RateLimiterRes): HttpError {
  const minutes = Math.max(1, Math.ceil(msBeforeNext / 60_000));
  const wait =
    minutes > 90 ? `${Math.round(minutes / 60)} hours` : `${minutes} minute${minutes > 1 ? 's' : ''}`;
  const message = `Too many tries. Try again in ${wait}.`;
  return new HttpError(429, { key: 'rate.limited', message }, Math.ceil(msBeforeNext / 1000));
}

/** Never call it inside a transaction. Keys are stored hashed, so they may be emails or addresses. */
export class Limiter {
  private readonly counters = new Map<string, RateLimiterAbstract>();

  constructor(private readonly database: Database) {}

  /** Counts a use, and answers 429 once past the limit. */
  async spend(limit: Limit, key: string, points = 1): Promise<void> {
    try {
      await this.counter(limit).consume(hashOf(key), points);
    } catch (refusal) {
      throw refusal instanceof RateLimiterRes ? tooMany(refusal) : refusal;
    }
  }

  /** Answers 429 if the limit is used up, and counts nothing. */
  async check(limit: Limit, key: string): Promise<void> {
    const used = await this.counter(limit).get(hashOf(key));
    if (used && used.consumedPoints >= limit.points) throw tooMany(used);
  }

  /** To limit only failures, spend before the attempt and refund when it succeeds. */
  async refund(limit: Limit, key: string): Promise<void> {
    await this.counter(limit).reward(hashOf(key));
  }

  private counter(limit: Limit): RateLimiterAbstract {
    const counter = this.counters.get(limit.name) ?? this.newCounter(limit);
    this.counters.set(limit.name, counter);
    return counter;
  }

  private newCounter({ name, points, seconds, perServer }: Limit): RateLimiterAbstract {
    const allowance = { keyPrefix: name, points, duration: seconds };
    if (perServer) return new RateLimiterMemory(allowance);
    return new RateLimiterPostgres({
      ...allowance,
      storeClient: this.database,
      storeType: 'client',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }
}
