import type { CaseResult } from './Suite';

function formatScore(metric: string, results: CaseResult[]): string {
  const checks = results.flatMap(({ checks }) => checks.filter((check) => check.metric === metric));
  const correctCount = checks.filter((check) => check.isCorrect).length;
  const percentage = ((100 * correctCount) / checks.length).toFixed(1);
  return `${metric}: ${correctCount}/${checks.length} (${percentage}%)`;
}

function listFailures({ answer, checks }: CaseResult): string[] {
  const details = checks.filter((check) => !check.isCorrect).map((check) => check.detail);
  return [...new Set(details)].map((detail) => `FAIL ${answer.id}: ${detail}`);
}

/** The measurements, then the failing cases, then the score of each metric. */
export function formatReport(results: CaseResult[]): string {
  const metrics = new Set(results.flatMap(({ checks }) => checks.map((check) => check.metric)));
  return [
    ...results.flatMap(({ answer, note }) => (note ? `${answer.id}: ${note}` : [])),
    ...results.flatMap(listFailures),
    `cases: ${results.length}${metrics.size === 0 ? ' (none has an expected value)' : ''}`,
    ...[...metrics].map((metric) => formatScore(metric, results)),
  ].join('\n');
}
