import { createHash } from 'node:crypto';

type IdKind = 'device' | 'user' | 'purchase' | 'job';

/** A stable id from which `parts` cannot be recovered: a device identifier is a credential. */
export function deriveId(kind: IdKind, ...parts: (string | number)[]): string {
  const digest = createHash('sha256').update(JSON.stringify(parts)).digest('hex');
  return `${kind}-${digest.slice(0, 32)}`;
}
