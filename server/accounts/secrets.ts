import { hash, randomBytes } from 'node:crypto';

/** 256 random bits, safe in a URL or a header. */
export function createSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** The only form in which a token is stored. */
export function digestOf(token: string): string {
  return hash('sha256', token, 'base64url');
}
