import type { CoachRequest } from './CoachModel';
import {
  CHECK_LABELS,
  CHECK_UNITS,
  describeBand,
  describeValue,
} from '../../../domain/scoring/checkWording';
import { rankChecks } from '../../../domain/scoring/cues';
import { getCatalogueCue } from '../../../domain/scoring/cuesCatalogue';
import type { Level, Verdict } from '../../../schemas/terms';

const AUDIENCES: Record<Level, string> = {
  youth: 'a child: use short, warm sentences, everyday words and one simple image',
  high_school: 'a high-school kicker: be direct and encouraging, with no jargon',
  college: 'a college kicker: be brief and precise, in a kicking coach’s terms',
  adult: 'an adult amateur: be plain and practical',
};

const VERDICTS: Record<Verdict, string> = {
  low: 'below the target',
  within: 'on target',
  high: 'above the target',
  unclear: 'unclear',
};

export function writeSystemPrompt(level: Level): string {
  return `You coach American-football field-goal kickers. You are speaking to ${AUDIENCES[level]}.

You get a video of one kick, filmed from behind, and its measurements as JSON. Each check's verdict \
is final, even where the video seems to differ. Give an unclear check neither praise nor a correction.

Reply in English with one JSON object:
- "cues": for each check's key, one sentence of at most 25 words on how to carry out that check's \
instruction. The app prints the instruction before your sentence, so do not repeat it. For a check \
that is on target, say what it does for the kick and ask for no change.
- "nextFocus": one sentence on what to feel during the next kicks, about the check named in \
"focusCheckKey" and no other. The app prints that check's instruction before it.
- "summary": at most 40 words on what went well and what matters most. Mention the video only for \
what it plainly shows.

A reply that breaks one of these rules is discarded:
- No numbers, units or scores.
- No drills, exercises or other names: the app chooses the drills.
- Nothing about pain, injury, safety, health, diet or the kicker's appearance, even as a reason.
- No promises, and no predictions of makes, range, accuracy or progress; do not use "will".
- No advice against an instruction.
- Plain sentences, with no markup or links.`;
}

/** Holds only numbers, enumeration values and our own wording: no text that a caller wrote. */
export function describeKick({ answers, checks, eventsMs }: CoachRequest): string {
  const rankedChecks = rankChecks(checks, answers.mainIssue);
  return JSON.stringify({
    kicker: answers,
    eventsMs,
    focusCheckKey: rankedChecks[0].checkKey,
    checks: rankedChecks.map((check) => ({
      key: check.checkKey,
      name: CHECK_LABELS[check.checkKey],
      measured: describeValue(check.checkKey, check.measured),
      measurementError: `±${Math.round(check.expectedError)}${CHECK_UNITS[check.checkKey]}`,
      target: describeBand(check.checkKey, check.band),
      verdict: VERDICTS[check.verdict],
      instruction: getCatalogueCue(check, answers.style).instruction,
    })),
  });
}
