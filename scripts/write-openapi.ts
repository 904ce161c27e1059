import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { format } from 'prettier';
import { describeApi } from '../server/openapi';

format(JSON.stringify(describeApi()), { parser: 'json' }).then(text =>
  writeFileSync(join(__dirname, '../docs/openapi.json'), text),
);
