import { z } from 'zod';

import { CoachResponseError, type CoachRequest } from './CoachModel';
import { findContentViolation } from './contentRules';
import { findImpliedDeviations } from './impliedDeviations';
import { rankChecks, writeCue, writeCues, type Coaching } from '../../../domain/cues';
import type { ScoredCheck } from '../../../domain/scoring';
import { CHECK_KEYS, type CheckKey } from '../../../schemas/terms';

// No length limit here: constrained decoding would meet it by cutting a sentence short.
const textSchema = z.string().trim();

// Strict structured output needs each key as a property, which `z.record` does not give.
const cuesShape = Object.fromEntries(CHECK_KEYS.map((checkKey) => [checkKey, textSchema]));

/** Has no field for a score, a band or a drill, and admits no other field. */
export const coachResponseSchema = z.strictObject({
  cues: z.strictObject(cuesShape as Record<CheckKey, typeof textSchema>),
  nextFocus: textSchema,
  summary: textSchema,
});
type CoachResponse = z.infer<typeof coachResponseSchema>;

/** `text` is about `subject`, and may state only the faults that `allowedChecks` have. */
function validateText(text: string, subject: ScoredCheck, allowedChecks: ScoredCheck[]): void {
  const violation = findContentViolation(text);
  if (violation) throw new CoachResponseError(violation);

  const isConsistent = findImpliedDeviations(text, subject.checkKey).every((implied) =>
    allowedChecks.some(
      ({ checkKey, deviation }) => checkKey === implied.checkKey && deviation === implied.deviation,
    ),
  );
  if (!isConsistent) throw new CoachResponseError('contradicts_the_measurements');
}

/** Throws `CoachResponseError` unless all of `response` is fit to show. */
export function toModelCoaching(
  { cues, nextFocus, summary }: CoachResponse,
  { checks, answers }: Pick<CoachRequest, 'checks' | 'answers'>,
): Coaching {
  const [focusCheck] = rankChecks(checks, answers.mainIssue);
  checks.forEach((check) => validateText(cues[check.checkKey], check, checks));
  validateText(nextFocus, focusCheck, [focusCheck]);
  validateText(summary, focusCheck, checks);
  return {
    source: 'model',
    summary,
    nextFocus: writeCue(focusCheck, answers.style, nextFocus),
    cues: writeCues(checks, answers.style, cues),
  };
}
