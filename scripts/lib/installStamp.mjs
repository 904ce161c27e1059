import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fromRoot } from './paths.mjs';

const STAMP = fromRoot('node_modules/.lockfile-hash');

function lockfileHash() {
  const lockfile = readFileSync(fromRoot('package-lock.json'));
  return createHash('sha256').update(lockfile).digest('hex');
}

export function isInstalled() {
  return existsSync(STAMP) && readFileSync(STAMP, 'utf8') === lockfileHash();
}

export function markInstalled() {
  writeFileSync(STAMP, lockfileHash());
}
