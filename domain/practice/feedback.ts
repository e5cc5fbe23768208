import { findFocusStep, type FocusStep } from './focus';
import { FOCUS_WORDING } from './focusWording';
import type { KickMeasurements } from '../../schemas/analysis';
import type { KickSpot } from '../../schemas/kick';
import type { KickStyle, OutcomeResult } from '../../schemas/terms';
import { formatCount } from '../../utils/formatCount';
import { CLIP_REFUSAL_MESSAGES, type ClipRefusalCode } from '../clips/clipRefusal';
import { describeDirection } from '../flight/flightWording';
import { HASH_LABELS, RESULT_LABELS } from '../kicks/outcomeWording';
import type { KickerCategory } from '../scoring/bands';
import { getCatalogueCue } from '../scoring/cuesCatalogue';
import { scoreChecks } from '../scoring/scoreChecks';

interface FocusRemark {
  headline: string;
  speech: string;
  isPraise: boolean;
}

export interface KickFeedback {
  /** From 1, within the practice. */
  kickNo: number;
  result: OutcomeResult | null;
  /** The result, or the kick's number when the ball was not followed to the posts. */
  headline: string;
  direction: string | null;
  remark: FocusRemark | null;
  speech: string;
}

/** Results depend on the distance, so it is read back while the kicker is still at the phone. */
export function describeStart({ distanceYd, hash }: KickSpot): string {
  return `Kicking from ${distanceYd} yards, ${HASH_LABELS[hash].toLowerCase()}.`;
}

function describeSpokenDirection(directionDeg: number): string {
  const amountDeg = Math.round(Math.abs(directionDeg));
  if (amountDeg === 0) return 'Straight.';
  return `${formatCount(amountDeg, 'degree')} ${directionDeg < 0 ? 'left' : 'right'}.`;
}

/** An unclear verdict is neither praised nor corrected. */
function createRemark({ change, focus, verdict }: FocusStep, style: KickStyle): FocusRemark | null {
  if (verdict === 'unclear') return null;
  const wording = FOCUS_WORDING[focus.checkKey];
  if (change === 'fixed') {
    return {
      headline: 'Fixed it',
      speech: `You’ve fixed your ${wording.subject}.`,
      isPraise: true,
    };
  }
  const { sentence, headline } = wording[verdict];
  const { instruction } = getCatalogueCue({ ...focus, unclearReason: null }, style);
  const speech = change === 'chosen' ? `${sentence} Your focus: ${instruction}` : sentence;
  return { headline, speech, isPraise: verdict === 'within' };
}

/**
 * The feedback on the last of a practice's `kicks`, from what the phone measured alone. `isLate`
 * means that another kick has been struck since, so the speech must name this one.
 */
export function createKickFeedback(
  kicks: readonly KickMeasurements[],
  category: KickerCategory,
  isLate = false,
): KickFeedback {
  const kickNo = kicks.length;
  const { result = null, directionDeg = null } = kicks[kickNo - 1].flight ?? {};
  const step = findFocusStep(kicks.map((measurements) => scoreChecks(measurements, category)));
  const remark = step ? createRemark(step, category.style) : null;
  const sentences = [
    (isLate || !result) && `Kick ${kickNo}.`,
    result && `${RESULT_LABELS[result]}.`,
    directionDeg !== null && describeSpokenDirection(directionDeg),
    remark?.speech,
  ];
  return {
    kickNo,
    result,
    headline: result ? RESULT_LABELS[result] : `Kick\u00A0${kickNo}`,
    direction: directionDeg === null ? null : describeDirection(directionDeg),
    remark,
    speech: sentences.filter(Boolean).join(' '),
  };
}

/** Refusals that will recur until the kicker moves the phone. */
const VIEW_REFUSAL_CODES: ClipRefusalCode[] = ['body_not_visible', 'front_view', 'side_view'];

/** `code` is null when the analysis failed for a reason other than the clip. */
export function describeUnmeasuredKick(code: ClipRefusalCode | null): string {
  const cause =
    code && VIEW_REFUSAL_CODES.includes(code)
      ? CLIP_REFUSAL_MESSAGES[code]
      : 'That one couldn’t be measured';
  return `${cause}. The video is saved.`;
}
