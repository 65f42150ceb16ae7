import { sql } from 'kysely';
import { createHash } from 'node:crypto';
import type { Clock } from '../Clock';
import type { Db } from '../db';
import { ApiError } from '../http';

export interface RateRule {
  name: string;
  max: number;
  windowMs: number;
}

/** Counted in the database, so that all instances share them. Not for use inside a transaction. */
export class RateLimits {
  constructor(
    private readonly db: Db,
    private readonly clock: Clock,
    private readonly enabled: boolean,
  ) {}

  /** Counts one attempt, and throws 429 `rate-limited` once there have been too many. */
  async take(rule: RateRule, key: string): Promise<void> {
    if (!this.enabled) return;
    const now = this.clock.now();
    const expired = sql`rate_limits.resets_at <= ${now}`;
    const { used, resets_at } = await this.db
      .insertInto('rate_limits')
      .values({ key_hash: hashKey(rule, key), used: 1, resets_at: now + rule.windowMs })
      .onConflict((conflict) =>
        conflict.column('key_hash').doUpdateSet({
          used: sql`case when ${expired} then 1 else rate_limits.used + 1 end`,
          resets_at: sql`case when ${expired} then excluded.resets_at else rate_limits.resets_at end`,
        }),
      )
      .returning(['used', 'resets_at'])
      .executeTakeFirstOrThrow();
    if (used <= rule.max) return;
    const retryAfter = Math.ceil((resets_at - now) / 1000);
    throw new ApiError(429, 'rate-limited', 'Too many attempts; try again later', { retryAfter });
  }

  /** For rules that count only failures. Taking first keeps parallel guesses within the limit. */
  async giveBack(rule: RateRule, key: string): Promise<void> {
    if (!this.enabled) return;
    await this.db
      .updateTable('rate_limits')
      .set({ used: sql`used - 1` })
      .where('key_hash', '=', hashKey(rule, key))
      .where('used', '>', 0)
      .execute();
  }
}

// Keys are emails and network addresses, which the table has no need to show.
function hashKey(rule: RateRule, key: string): string {
  return createHash('sha256').update(`${rule.name}\n${key}`).digest('base64url');
}
