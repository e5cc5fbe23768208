import type { UnfinishedKick } from '../../domain/kicks/kickActivity';

export function needsAnswer({ activity }: UnfinishedKick): boolean {
  return activity === 'needs_foot' || activity === 'needs_consent';
}

/** Whether the kick stays unscored until the user answers or retries. */
export function needsUserAction(unfinishedKick: UnfinishedKick): boolean {
  return unfinishedKick.activity === 'failed' || needsAnswer(unfinishedKick);
}
