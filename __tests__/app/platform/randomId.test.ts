import { version } from 'uuid';
import { randomId } from '../../../src/platform/randomId';

it('makes distinct version 4 UUIDs', () => {
  const ids = Array.from({ length: 100 }, () => randomId());
  expect(new Set(ids).size).toBe(100);
  expect(new Set(ids.map(id => version(id)))).toEqual(new Set([4]));
});
