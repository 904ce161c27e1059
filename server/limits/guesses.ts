import { HOUR, MINUTE } from '../durations';
import type { CreateLimit, Limit } from './limit';

type Applied = [limit: Limit, subject: string];

const pairOf = (email: string, client: string): string => `${email} ${client}`;

/** Limits wrong passwords. Right ones are never counted. */
export class Guesses {
  private readonly byPair: Limit;
  private readonly byClient: Limit;
  private readonly byEmail: Limit;
  /** Full for a client that has just shown that it reads the email's mail. */
  private readonly provenOwners: Limit;

  constructor(createLimit: CreateLimit) {
    this.byPair = createLimit('guess-pair', 10, 15 * MINUTE);
    this.byClient = createLimit('guess-client', 100, 15 * MINUTE);
    this.byEmail = createLimit('guess-email', 100, HOUR);
    this.provenOwners = createLimit('proven-owner', 1, HOUR);
  }

  /**
   * Gives the check's verdict, or refuses. Parallel guesses all pass the first
   * look at the counters, so no verdict is given without a second.
   */
  async attempt(
    email: string,
    client: string,
    check: () => Promise<boolean>,
  ): Promise<boolean> {
    const limits = await this.limitsFor(email, client);
    await this.requireRoom(limits);
    if (await check()) {
      await this.requireRoom(limits);
      return true;
    }
    // Narrowest first: a guess that one limit refuses isn't counted by the
    // next, or a single client's burst could lock an email for everyone.
    for (const [limit, subject] of limits) {
      await limit.spend(subject);
    }
    return false;
  }

  /** Lifts the email's limits for this client, so strangers can't bar it. */
  spare(email: string, client: string): Promise<void> {
    return this.provenOwners.fill(pairOf(email, client));
  }

  private async limitsFor(email: string, client: string): Promise<Applied[]> {
    const pair = pairOf(email, client);
    const byClient: Applied = [this.byClient, client];
    return (await this.provenOwners.refusalFor(pair))
      ? [byClient]
      : [[this.byPair, pair], byClient, [this.byEmail, email]];
  }

  private async requireRoom(limits: Applied[]): Promise<void> {
    for (const [limit, subject] of limits) {
      const refusal = await limit.refusalFor(subject);
      if (refusal) {
        throw refusal;
      }
    }
  }
}
