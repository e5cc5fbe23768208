import { createMeasured, createTestAnalysis, createTestResult } from './createTestAnalysis';
import { TEST_ANSWERS } from './testAnswers';
import { applyFlight } from '../../domain/flight/kickFlight';
import { upsertKick } from '../../domain/kicks/kickDays';
import { createDraftKick } from '../../domain/kicks/kickStates';
import { readDay, writeDay, type DayServices } from '../../repositories/dayRepository';
import {
  attachKickFile,
  measureKickFiles,
  writePoseFile,
  writeResultFile,
} from '../../repositories/kickFiles';
import { kickMeasurementsSchema, type KickAnalysis } from '../../schemas/analysis';
import {
  kickScoresSchema,
  kickSpotSchema,
  type Kick,
  type KickErrorCode,
  type KickSpot,
  type KickStatus,
} from '../../schemas/kick';
import type { KickDay } from '../../schemas/kickDay';
import type { KickerAnswers } from '../../schemas/profile';
import type { KickResult } from '../../schemas/result';
import type { OutcomeResult } from '../../schemas/terms';
import type { Services } from '../../services/Services';
import { createTimestamp, type LocalDate } from '../../utils/localDate';

type SeedServices = DayServices & Pick<Services, 'fileStore'>;

const TRIM = { startMs: 0, endMs: 2_000 };

export interface KickSpec {
  /** Anything that `new Date` parses; without an offset, a time is local. */
  createdAt: string;
  /** Defaults to the score of `measured` or `analysis`, or else to 80. */
  overallScore?: number;
  /** Defaults to `done`. A done kick counts against the limit of the day of `createdAt`. */
  status?: KickStatus;
  /** For a failed kick; defaults to `storage_full`, which only Retry ends. */
  errorCode?: KickErrorCode;
  /** This file and the thumbnail are moved into the kick's directory. */
  videoUri?: string;
  thumbnailUri?: string;
  measured?: Partial<KickAnalysis['measured']>;
  analysis?: KickAnalysis;
  observations?: KickResult['observations'];
  outcome?: KickSpot & { result: OutcomeResult };
  /** Changes to `TEST_ANSWERS`. The kick is scored under them. */
  answers?: Partial<KickerAnswers>;
  kickerId?: string;
  practiceId?: string;
}

export interface TestKick {
  kick: Kick;
  analysis: KickAnalysis;
  result: KickResult;
}

/** A tracked kick's row, and the contents of its files. `variant` varies the measurements. */
export function createTestKick(spec: KickSpec, id: string, variant = 0): TestKick {
  const {
    status = 'done',
    errorCode = 'storage_full',
    kickerId = '',
    overallScore,
    outcome,
  } = spec;
  const answers = { ...TEST_ANSWERS, ...spec.answers };
  const recording = {
    ...createTimestamp(new Date(spec.createdAt)),
    id,
    kickerId,
    answers,
    practiceId: spec.practiceId,
    spot: outcome ? kickSpotSchema.parse(outcome) : null,
  };
  const baseScore = overallScore ?? (spec.measured ? 100 : 80);
  const analysis =
    spec.analysis ??
    createTestAnalysis({ measured: { ...createMeasured(baseScore, variant), ...spec.measured } });
  const result = createTestResult(analysis.measured, answers, analysis.evidence);
  result.overallScore = overallScore ?? result.overallScore;
  result.observations = spec.observations;

  const kick: Kick = {
    ...applyFlight(createDraftKick(id, recording, TRIM), analysis.flight),
    status,
    errorCode: status === 'failed' ? errorCode : null,
    measurements: kickMeasurementsSchema.parse(analysis),
    foot: analysis.foot,
    ...(outcome && { outcome: outcome.result, outcomeSource: 'user' }),
    ...(status === 'done' && {
      scores: kickScoresSchema.parse(result),
      scoredDate: recording.localDate,
    }),
  };
  return { kick, analysis, result };
}

async function writeKickFiles(
  { createUuid, fileStore }: SeedServices,
  spec: KickSpec,
  index: number,
): Promise<Kick> {
  const { kick, analysis, result } = createTestKick(spec, createUuid(), index);
  await writePoseFile(fileStore, kick.id, analysis);
  if (kick.scores) await writeResultFile(fileStore, kick.id, result);
  if (spec.videoUri) await attachKickFile(fileStore, kick.id, 'video', spec.videoUri);
  if (spec.thumbnailUri) await attachKickFile(fileStore, kick.id, 'thumbnail', spec.thumbnailUri);
  return { ...kick, ...(await measureKickFiles(fileStore, kick.id)) };
}

/** Stores tracked kicks through the real repositories. Call it before the stores load. */
export async function seedKicks(services: SeedServices, specs: KickSpec[]): Promise<Kick[]> {
  const kicks: Kick[] = [];
  const daysByDate = new Map<LocalDate, KickDay>();
  for (const [index, spec] of specs.entries()) {
    const kick = await writeKickFiles(services, spec, index);
    const day = daysByDate.get(kick.localDate) ?? (await readDay(services, kick.localDate));
    daysByDate.set(day.date, upsertKick(day, kick));
    kicks.push(kick);
  }
  for (const day of daysByDate.values()) await writeDay(services, day);
  return kicks;
}
