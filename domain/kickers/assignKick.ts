import type { Kick } from '../../schemas/kick';
import type { Kicker } from '../../schemas/kicker';

/** A kick that the server has not yet accepted also takes the kicker's answers. */
export function assignKick(
  kick: Kick,
  { id: kickerId, answers }: Pick<Kicker, 'id' | 'answers'>,
): Kick {
  if (kick.status === 'scoring' || kick.status === 'done') return { ...kick, kickerId };
  const isFootSettled = answers.foot === kick.foot || answers.foot === kick.measurements?.foot;
  return { ...kick, kickerId, answers, foot: isFootSettled ? answers.foot : null };
}
