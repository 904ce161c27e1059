import type { Database } from '../database/database';
import type { Limits } from '../limits/limits';
import type { Outbox } from '../mail/outbox';
import type { Hasher } from '../passwords/hasher';

/** What the account rules work with. */
export interface Services {
  database: Database;
  hasher: Hasher;
  limits: Limits;
  outbox: Outbox;
  /** The base of mailed links. It comes from the settings, never a request. */
  publicOrigin(): string;
}

/** One request: the services, and the client that limits are counted for. */
export interface Context extends Services {
  client: string;
}
