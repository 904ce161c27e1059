import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fromRoot } from './paths.mjs';

const STAMP = fromRoot('node_modules/.install-hash');

/** Of all that decides what is in node_modules. */
function installHash() {
  const patches = readdirSync(fromRoot('patches')).map(
    name => `patches/${name}`,
  );
  const hash = createHash('sha256');
  for (const file of ['package-lock.json', ...patches.sort()]) {
    hash.update(readFileSync(fromRoot(file)));
  }
  return hash.digest('hex');
}

export function isInstalled() {
  return existsSync(STAMP) && readFileSync(STAMP, 'utf8') === installHash();
}

export function markInstalled() {
  writeFileSync(STAMP, installHash());
}
