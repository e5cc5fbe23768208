import type { Format1Kick, Format1Profile } from './format1Schemas';
import { isPauseCode } from '../../domain/kicks/kickActivity';
import { generateWeeks } from '../../domain/plan/generateWeeks';
import { kickSchema, type Kick } from '../../schemas/kick';
import type { Kicker } from '../../schemas/kicker';
import type { Plan } from '../../schemas/plan';
import { answersSchema, type Answers } from '../../schemas/profile';
import { createTimestamp, type LocalDate } from '../../utils/localDate';

/** For the kicks of an iPhone that was restored without its profile. */
const FALLBACK_ANSWERS: Answers = {
  foot: 'right',
  level: 'high_school',
  style: 'soccer',
  makeRangeYd: 30,
  mainIssue: 'accuracy',
  daysPerWeek: 3,
};

export function convertProfile(
  profile: Format1Profile,
  plan: Plan | null,
  practiceDates: LocalDate[] | null,
): Kicker {
  const { id, createdAt, level, uploadConsentAt } = profile;
  const startDate = createdAt.slice(0, 10);
  return {
    id,
    createdAt,
    name: '',
    answers: answersSchema.parse(profile),
    plan: plan ?? { startDate, isStarted: false, weeks: generateWeeks(profile) },
    practiceDates: practiceDates ?? [],
    consent: uploadConsentAt === null ? null : { agreedAt: uploadConsentAt, level },
  };
}

/** Format 1 kept neither a kick's answers nor its local time, so it gets today's answers and zone. */
export function convertKick(
  kick: Format1Kick,
  profile: Format1Profile | null,
  byteCounts: Pick<Kick, 'videoByteCount' | 'dataByteCount'>,
): Kick {
  return kickSchema.parse({
    ...createTimestamp(new Date(kick.createdAt)),
    ...kick,
    ...byteCounts,
    // These errors now pause the queue and fail no kick.
    ...(isPauseCode(kick.errorCode ?? '') && { status: 'uploading', errorCode: null }),
    kickerId: profile?.id ?? '',
    answers: profile ?? FALLBACK_ANSWERS,
    foot: kick.needsFootConfirmation ? null : (kick.measurements?.foot ?? null),
    scores: kick.result,
    spot: kick.outcome,
    outcome: kick.outcome?.result ?? null,
    outcomeSource: kick.outcome && 'user',
  });
}
