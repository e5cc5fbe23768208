import { getVerdict, isFault } from './verdicts';
import type { CheckResult } from '../../schemas/result';

interface Headline {
  label: string;
  title: string;
  detail: string;
}

/** The one thing to change, from checks in the order of a result. */
export function writeHeadline(checks: readonly CheckResult[]): Headline {
  const fault = checks.find((check) => isFault(getVerdict(check)));
  if (fault) {
    // Every cue opens with one sentence of instruction.
    const [title, ...sentences] = fault.cue.split('. ');
    return { label: 'Work on next', title, detail: sentences.join('. ') };
  }
  const unclearCount = checks.filter((check) => getVerdict(check) === 'unclear').length;
  if (unclearCount === 0) {
    return {
      label: 'All on target',
      title: 'Do that again',
      detail: 'Make this your usual swing.',
    };
  }
  return {
    label: 'This kick',
    title: 'Nothing clear to change',
    detail: `The camera couldn’t call ${unclearCount} of the ${checks.length}\u00A0checks.`,
  };
}
