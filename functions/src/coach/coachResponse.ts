import { z } from 'zod';

import { CoachResponseError, type CoachRequest } from './CoachModel';
import { findContentViolation, hasDoubtfulWording } from './contentRules';
import { findImpliedDeviations } from './impliedDeviations';
import { rankChecks, writeCues, writeNextFocus, type Coaching } from '../../../domain/scoring/cues';
import type { ScoredCheck } from '../../../domain/scoring/scoreChecks';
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

/**
 * The sentences of `text` before the first doubtful one, to which later ones may refer; undefined
 * if there are none. `text` is about `subject`, and may state only the faults of `allowedChecks`.
 */
function keepValidSentences(
  text: string,
  subject: ScoredCheck,
  allowedChecks: ScoredCheck[],
): string | undefined {
  const isValid = (sentence: string): boolean =>
    !hasDoubtfulWording(sentence) &&
    findImpliedDeviations(sentence, subject.checkKey).every(({ checkKey, deviation }) =>
      allowedChecks.some((check) => check.checkKey === checkKey && check.verdict === deviation),
    );

  const sentences = text.split(/(?<=[.!?]["”]?)\s+/);
  const invalidIndex = sentences.findIndex((sentence) => !isValid(sentence));
  if (invalidIndex === -1) return text;
  return invalidIndex === 0 ? undefined : sentences.slice(0, invalidIndex).join(' ');
}

/**
 * Throws `CoachResponseError` when any text breaks a rule, or no sentence of the summary is valid.
 * The catalogue replaces a cue or a next focus that has no valid sentence.
 */
export function toModelCoaching(
  response: CoachResponse,
  { checks, answers: { mainIssue, style } }: Pick<CoachRequest, 'checks' | 'answers'>,
): Coaching {
  const texts = [response.summary, response.nextFocus, ...Object.values(response.cues)];
  const violation = texts.map(findContentViolation).find(Boolean);
  if (violation) throw new CoachResponseError(violation);

  const [focusCheck] = rankChecks(checks, mainIssue);
  const summary = keepValidSentences(response.summary, focusCheck, checks);
  if (!summary) throw new CoachResponseError('invalid_summary');
  const nextFocus = keepValidSentences(response.nextFocus, focusCheck, [focusCheck]);
  return {
    source: 'model',
    summary,
    nextFocus: writeNextFocus(focusCheck, style, nextFocus),
    cues: writeCues(checks, style, (check) =>
      keepValidSentences(response.cues[check.checkKey], check, checks),
    ),
  };
}
