import type { Database } from '../database/database';
import { HOUR, MINUTE, SECOND } from '../durations';
import { Guesses } from './guesses';
import { Limit, type CreateLimit } from './limit';

export interface Limits {
  guesses: Guesses;
  /** By client: sign-ups and email changes, which both show who has an account. */
  emailClaims: Limit;
  /** By recipient. */
  resetMails: Limit;
  /** By recipient. */
  notices: Limit;
}

export async function createLimits(database: Database): Promise<Limits> {
  const { value: hmacKey } = await database.queries
    .selectFrom('server_state')
    .select('value')
    .where('name', '=', 'counter_key')
    .executeTakeFirstOrThrow();

  const createLimit: CreateLimit = (keyPrefix, points, windowMs) =>
    new Limit(
      database.createCounter({
        keyPrefix,
        points,
        duration: windowMs / SECOND,
      }),
      hmacKey,
    );

  return {
    guesses: new Guesses(createLimit),
    emailClaims: createLimit('email-claim', 60, HOUR),
    resetMails: createLimit('reset-mail', 3, 30 * MINUTE),
    notices: createLimit('notice', 10, HOUR),
  };
}
