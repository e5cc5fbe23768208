import { RESULT_ORDER } from '../../components/results/resultStyles';
import { getCorrectiveDrillId } from '../../domain/drills/correctiveDrill';
import { RESULT_LABELS } from '../../domain/kicks/outcomeWording';
import type { CheckPattern } from '../../domain/practice/checkPatterns';
import type { PracticeEntry } from '../../domain/practice/entries';
import { FOCUS_WORDING } from '../../domain/practice/focusWording';
import type { PauseReason } from '../../domain/practice/pauses';
import type { PracticeSummary } from '../../domain/practice/summary';
import { CHECK_LABELS } from '../../domain/scoring/checkWording';
import { getCatalogueCue } from '../../domain/scoring/cuesCatalogue';
import { describeVerdict } from '../../domain/scoring/verdictWording';
import type { Practice } from '../../schemas/kickDay';
import type { KickStyle } from '../../schemas/terms';

interface Advice {
  title: string;
  /** What the practice showed. */
  evidence: string;
  explanation: string;
  drillId: string;
}

const END_REASON_MESSAGES: Record<PauseReason, string> = {
  background: 'Uprights went into the background.',
  camera_in_use: 'A call or another app took the camera.',
  heat: 'The phone got too hot.',
  camera_failed: 'The camera stopped.',
  storage_full: 'The phone ran out of space.',
  daily_limit: 'You reached the daily limit of analyses.',
  needs_consent: 'A kicker’s consent was needed.',
};

/** Null for a practice that the user ended while it ran. */
export function describeEarlyEnd({ endedAt, endReason }: Practice): string | null {
  if (endReason) return END_REASON_MESSAGES[endReason];
  return endedAt === null ? 'Uprights closed before you tapped End.' : null;
}

/** One line, such as "3 wide left", for each kind of kick that was not made. */
export function describeMisses(entries: readonly PracticeEntry[]): string {
  const lines = [...RESULT_ORDER, null].flatMap((result) => {
    const count = entries.filter(({ outcome }) => outcome === result).length;
    if (result === 'good' || count === 0) return [];
    return `${count} ${result ? RESULT_LABELS[result].toLowerCase() : 'with no result'}`;
  });
  return lines.join('\n') || 'No misses';
}

export function describePattern(pattern: CheckPattern): string {
  const { checkKey, verdict, kickCount, clearKickCount, isFixed } = pattern;
  if (isFixed) return 'Fixed by the end';
  const label = describeVerdict(checkKey, verdict);
  return verdict === 'unclear' ? label : `${label} in ${kickCount} of ${clearKickCount}`;
}

export function createAdvice(
  { nextFocus, patterns }: PracticeSummary,
  style: KickStyle,
): Advice | null {
  const pattern = patterns.find(({ checkKey }) => checkKey === nextFocus?.checkKey);
  if (!nextFocus || !pattern) return null;
  const { checkKey, verdict } = nextFocus;
  const cue = getCatalogueCue({ ...nextFocus, unclearReason: null }, style);
  return {
    title: cue.instruction.replace(/\.$/, ''),
    evidence: pattern.isFixed
      ? `You fixed your ${FOCUS_WORDING[checkKey].subject} in this practice.`
      : `${CHECK_LABELS[checkKey]}: ${describePattern(pattern).toLowerCase()}.`,
    explanation: cue.explanation,
    drillId: getCorrectiveDrillId(checkKey, verdict, style),
  };
}

export function explainMissingAdvice({ patterns }: PracticeSummary): string {
  return patterns.every(({ verdict }) => verdict === 'unclear')
    ? 'The camera couldn’t call any check. Film from straight behind, in good light.'
    : 'The camera saw no fault that kept coming back.';
}
