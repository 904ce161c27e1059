import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describeApi } from '../../server/openapi';
import { projectRoot } from './support/serverProcess';

test('docs/openapi.json is what `npm run openapi` writes', () => {
  const committed = readFileSync(
    join(projectRoot, 'docs/openapi.json'),
    'utf8',
  );
  expect(JSON.parse(committed)).toEqual(describeApi());
});
