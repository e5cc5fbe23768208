import type { CheckKey } from '../../schemas/terms';

export function getCheckResult<Check extends { checkKey: CheckKey }>(
  result: { checks: readonly Check[] },
  checkKey: CheckKey,
): Check {
  const check = result.checks.find((candidate) => candidate.checkKey === checkKey);
  if (!check) throw new Error(`The result has no check with checkKey "${checkKey}".`);
  return check;
}
