import assert from 'node:assert/strict';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { fromRoot } from '../lib/paths.mjs';

export const absolute = path => resolve(fromRoot(), path);
export const exists = path => existsSync(absolute(path));
export const readText = path => readFileSync(absolute(path), 'utf8');
export const readJson = path => JSON.parse(readText(path));

/** Source without its comments, so that a commented-out line doesn't count. */
export function withoutComments(source) {
  return source.replace(/^\s*\/\*[\s\S]*?\*\/|^\s*(\/\/|#(?!import)).*$/gm, '');
}

export const readCode = path => withoutComments(readText(path));

/** Every element is a list, and attributes keep their names: `android:name`. */
export function readXml(path) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(readText(path), true);
}

export function filesUnder(folder, pattern) {
  return readdirSync(absolute(folder), { recursive: true })
    .map(file => join(folder, file).replaceAll('\\', '/'))
    .filter(file => pattern.test(file));
}

export function assertHas(path, ...lines) {
  const code = readCode(path);
  for (const line of lines) {
    assert.ok(code.includes(line), `${path} lacks: ${line}`);
  }
}

export function assertNone(offenders) {
  assert.ok(offenders.length === 0, offenders.join('\n'));
}
