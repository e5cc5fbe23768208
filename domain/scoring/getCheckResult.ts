import type { CheckResult, KickResult } from '../../schemas/result';
import type { CheckKey } from '../../schemas/terms';

export function getCheckResult(result: KickResult, checkKey: CheckKey): CheckResult {
  const check = result.checks.find((candidate) => candidate.checkKey === checkKey);
  if (!check) throw new Error(`The result has no check with checkKey "${checkKey}".`);
  return check;
}
