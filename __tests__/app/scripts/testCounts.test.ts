import { join } from 'node:path';
import {
  jestCounts,
  playwrightCounts,
  readCounts,
  summarize,
} from '../../../scripts/lib/testCounts.mjs';

describe('the last line of npm test', () => {
  test('counts a Jest suite that fails to load, and a failed test once', () => {
    const counts = jestCounts({
      numPassedTests: 3,
      numFailedTests: 1,
      numPendingTests: 2,
      numTodoTests: 0,
      testResults: [
        { status: 'failed', assertionResults: [] },
        { status: 'failed', assertionResults: [{ status: 'failed' }] },
        { status: 'passed', assertionResults: [{ status: 'passed' }] },
      ],
    });
    expect(summarize([counts])).toBe('3 passed, 2 failed, 2 skipped');
  });

  test('counts a Playwright file that fails to load', () => {
    const counts = playwrightCounts({
      stats: { expected: 4, unexpected: 0, flaky: 0, skipped: 0 },
      errors: [{ message: 'SyntaxError' }],
    });
    expect(summarize([counts, counts])).toBe('8 passed, 2 failed');
  });

  test('counts a runner that left no report', () => {
    const counts = readCounts(join(__dirname, 'absent.json'), 0, jestCounts);
    expect(summarize([counts])).toBe('0 passed, 1 failed');
  });
});
