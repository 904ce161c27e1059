import { createHmac } from 'node:crypto';
import type {
  RateLimiterAbstract,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import { SECOND } from '../durations';
import { Refusal } from '../refusal';

function refusalUntilReset({ msBeforeNext }: RateLimiterRes): Refusal {
  return new Refusal('rate_limited', {
    retryAfterSeconds: Math.max(1, Math.ceil(msBeforeNext / SECOND)),
  });
}

/**
 * So many events for each subject in a window that opens with the first. It is
 * counted in the database, under an HMAC so that no email or address is stored.
 */
export class Limit {
  constructor(
    private readonly counter: RateLimiterAbstract,
    private readonly hmacKey: string,
  ) {}

  /** Counts one event, and says whether it was within the limit. */
  async allows(subject: string): Promise<boolean> {
    const count = await this.counter.penalty(this.keyOf(subject));
    return count.consumedPoints <= this.counter.points;
  }

  /** Counts one event, and refuses it when it is past the limit. */
  async spend(subject: string): Promise<void> {
    const count = await this.counter.penalty(this.keyOf(subject));
    if (count.consumedPoints > this.counter.points) {
      throw refusalUntilReset(count);
    }
  }

  /** Takes back one counted event. */
  async refund(subject: string): Promise<void> {
    await this.counter.reward(this.keyOf(subject));
  }

  /** The refusal that a further event would get, if any. Counts nothing. */
  async refusalFor(subject: string): Promise<Refusal | undefined> {
    const count = await this.counter.get(this.keyOf(subject));
    return count?.remainingPoints === 0 ? refusalUntilReset(count) : undefined;
  }

  /** Opens a new window that is already full. */
  async fill(subject: string): Promise<void> {
    const { points, duration } = this.counter;
    await this.counter.set(this.keyOf(subject), points, duration);
  }

  private keyOf(subject: string): string {
    return createHmac('sha256', this.hmacKey)
      .update(`${this.counter.keyPrefix} ${subject}`)
      .digest('base64url');
  }
}

export type CreateLimit = (
  name: string,
  events: number,
  windowMs: number,
) => Limit;
