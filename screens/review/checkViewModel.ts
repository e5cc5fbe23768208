import { getCheckTone } from '../../components/scoreTones';
import { TONES } from '../../components/ui/tones';
import type { ColorToken } from '../../constants/colors';
import {
  CHECK_LABELS,
  describeBand,
  describeValue,
  formatCheckValue,
} from '../../domain/scoring/checkWording';
import { getVerdict } from '../../domain/scoring/verdicts';
import { describeVerdict } from '../../domain/scoring/verdictWording';
import type { CheckResult } from '../../schemas/result';
import type { CheckKey, Verdict } from '../../schemas/terms';

/** These checks have a 2D twin among the angle readouts, which differs from their 3D value. */
const READOUT_NOTES: Partial<Record<CheckKey, string>> = {
  plant_knee_flex:
    'Your knee bends toward the posts, so it looks straighter in the video than it is. This is our estimate of the real bend.',
  contact_trunk_lean:
    'Bending forward can look like a lean in the video. This is our estimate of the sideways part.',
};

/** A result without verdicts praises or corrects even the checks that are unclear. */
const UNCLEAR_STORED_CUE = 'The camera couldn’t measure this closely enough to call it.';

export interface CheckViewModel {
  label: string;
  verdict: Verdict;
  verdictLabel: string;
  color: ColorToken;
  /** Null when the clip lacks the evidence for a value. */
  value: string | null;
  target: string;
  error: string;
  cue: string;
  /** Where this is set, the value is shown only beside it, away from the angle readouts. */
  readoutNote: string | undefined;
}

export function createCheckViewModel(check: CheckResult, heightIn?: number): CheckViewModel {
  const { checkKey, unclearReason } = check;
  const verdict = getVerdict(check);
  const hasValue = !unclearReason || unclearReason === 'near_edge';
  return {
    label: CHECK_LABELS[checkKey],
    verdict,
    verdictLabel: describeVerdict(checkKey, verdict),
    color: TONES[getCheckTone(check.score, verdict)].color,
    value: hasValue ? describeValue(checkKey, check.measured, heightIn) : null,
    target: describeBand(checkKey, check.band, heightIn),
    error: formatCheckValue(checkKey, check.tolerance, heightIn),
    cue: verdict === 'unclear' && !check.verdict ? UNCLEAR_STORED_CUE : check.cue,
    readoutNote: READOUT_NOTES[checkKey],
  };
}
