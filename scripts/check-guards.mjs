// Breaks each guard of the account logic once, in a temporary copy, and checks
// that a test goes red. Arguments select guards by a part of their name.
import {
  cpSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { accountGuards } from './lib/accountGuards.mjs';
import { fromRoot } from './lib/paths.mjs';
import { runNode } from './lib/run.mjs';

const COPIED = [
  '__tests__',
  'contract',
  'src',
  'babel.config.js',
  'package.json',
  'settings.example.json',
];

function copyProject() {
  const copy = mkdtempSync(join(tmpdir(), 'check-guards-'));
  for (const path of COPIED) {
    cpSync(fromRoot(path), join(copy, path), { recursive: true });
  }
  symlinkSync(fromRoot('node_modules'), join(copy, 'node_modules'), 'junction');
  return copy;
}

/** Gives the tests that ran. A file that doesn't even load has none. */
function runTests(copy, [suite, title = '']) {
  const report = join(copy, 'report.json');
  rmSync(report, { force: true });
  runNode(
    'node_modules/jest/bin/jest.js',
    [
      '--config=__tests__/app/jest.config.js',
      `--cacheDirectory=${join(copy, '.cache')}`,
      `--testPathPattern=(account|data)/${suite}.test`,
      `--testNamePattern=${title}`,
      '--runInBand',
      '--json',
      `--outputFile=${report}`,
    ],
    { cwd: copy, stdio: 'ignore' },
  );
  const { testResults } = JSON.parse(readFileSync(report, 'utf8'));
  return testResults
    .flatMap(file => file.assertionResults)
    .filter(test => test.status !== 'pending');
}

const greenWhenWhole = new Map();

/** Red proves something only if the same tests pass with the guard in place. */
function isGreenWhenWhole(copy, tests) {
  const key = tests.join();
  if (!greenWhenWhole.has(key)) {
    const results = runTests(copy, tests);
    const isGreen = results.every(test => test.status === 'passed');
    greenWhenWhole.set(key, results.length > 0 && isGreen);
  }
  return greenWhenWhole.get(key);
}

function checkGuard(copy, { file, code, broken, tests }) {
  const path = join(copy, file);
  const whole = readFileSync(path, 'utf8');
  const parts = whole.split(code);
  if (parts.length !== 2) {
    return { problem: `${file} must hold this exactly once: ${code}` };
  }
  if (!isGreenWhenWhole(copy, tests)) {
    return { problem: 'its tests fail, or are missing, before it is broken' };
  }
  writeFileSync(path, parts.join(broken));
  const red = runTests(copy, tests).find(test => test.status === 'failed');
  writeFileSync(path, whole);
  return red ? { redTest: red.fullName } : { problem: 'no test went red' };
}

const wanted = process.argv.slice(2);
const guards = accountGuards.filter(
  ({ name }) => !wanted.length || wanted.some(part => name.includes(part)),
);
const copy = copyProject();
let caught = 0;
try {
  for (const guard of guards) {
    const { redTest, problem } = checkGuard(copy, guard);
    caught += problem ? 0 : 1;
    console.log(`${problem ? 'MISSED' : 'caught'}  ${guard.name}`);
    console.log(`        ${problem ?? redTest}`);
  }
} finally {
  rmSync(copy, { recursive: true });
}
console.log(`${caught} of ${guards.length} broken guards were caught.`);
process.exitCode = caught > 0 && caught === guards.length ? 0 : 1;
