import type { Check, CheckResult } from './schemas';

export function getFailedResults(check: Check): CheckResult[] {
  return check.results.filter(({ result }) => result === 'not_ok');
}
