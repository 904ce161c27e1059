import { existsSync, readFileSync } from 'node:fs';

export function jestCounts(report) {
  // A suite that can't load, or whose teardown throws, has no failed test.
  const brokenSuites = report.testResults.filter(
    suite =>
      suite.status === 'failed' &&
      !suite.assertionResults.some(test => test.status === 'failed'),
  );
  return {
    passed: report.numPassedTests,
    failed: report.numFailedTests + brokenSuites.length,
    skipped: report.numPendingTests + report.numTodoTests,
  };
}

export function playwrightCounts({ stats, errors }) {
  return {
    passed: stats.expected,
    failed: stats.unexpected + stats.flaky + errors.length,
    skipped: stats.skipped,
  };
}

/** A runner that fails, or leaves no report, counts as at least one failure. */
export function readCounts(reportFile, exitCode, countsOf) {
  if (!existsSync(reportFile)) {
    return { passed: 0, failed: 1, skipped: 0 };
  }
  const counts = countsOf(JSON.parse(readFileSync(reportFile, 'utf8')));
  return { ...counts, failed: Math.max(counts.failed, exitCode === 0 ? 0 : 1) };
}

export function summarize(runs) {
  const total = kind => runs.reduce((sum, counts) => sum + counts[kind], 0);
  const skipped = total('skipped') > 0 ? `, ${total('skipped')} skipped` : '';
  return `${total('passed')} passed, ${total('failed')} failed${skipped}`;
}
