import { v4 } from 'uuid';

/** On a phone, index.js supplies the crypto.getRandomValues that this needs. */
export function randomId(): string {
  return v4();
}
