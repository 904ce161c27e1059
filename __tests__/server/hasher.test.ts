import * as argon2 from '@node-rs/argon2';
import { Hasher } from '../../server/passwords/hasher';

jest.mock('@node-rs/argon2', () => {
  const real = jest.requireActual('@node-rs/argon2');
  return { ...real, verify: jest.fn(real.verify) };
});

test('an unknown email costs the same hash as a known one', async () => {
  const hasher = new Hasher();
  const stored = await hasher.hash('lentil soup');
  expect(await hasher.matches('guess', stored)).toBe(false);
  expect(await hasher.matches('guess', undefined)).toBe(false);

  const costs = jest
    .mocked(argon2.verify)
    .mock.calls.map(([hash]) => argon2.parseOptions(hash));
  expect(costs).toEqual([
    argon2.parseOptions(stored),
    argon2.parseOptions(stored),
  ]);
});

test('the event loop turns while passwords are hashed', async () => {
  const hasher = new Hasher();
  let turned = false;
  setImmediate(() => (turned = true));
  await hasher.matches('guess', await hasher.hash('lentil soup'));
  expect(turned).toBe(true);
});
