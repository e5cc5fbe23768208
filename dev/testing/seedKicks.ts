import { createMeasured, createTestAnalysis, createTestResult } from './createTestAnalysis';
import { createDraftKick } from '../../domain/kicks/kickStates';
import { attachKickFile, writePoseFile } from '../../repositories/kicks/kickFiles';
import type { StorageServices } from '../../repositories/kicks/KickIndex';
import { openKickRepository } from '../../repositories/kicks/kickRepository';
import { kickMeasurementsSchema, type KickAnalysis } from '../../schemas/analysis';
import type { Kick, KickErrorCode, KickStatus, Outcome } from '../../schemas/kick';
import type { Services } from '../../services/Services';

type SeedServices = StorageServices & Pick<Services, 'createUuid'>;

const TRIM = { startMs: 0, endMs: 2_000 };

export interface KickSpec {
  /** Anything that `new Date` parses; without an offset, a time is local. */
  createdAt: string;
  /** Defaults to the score of `measured` or `analysis`, or else to 80. */
  overallScore?: number;
  /** Defaults to `done`. A done kick counts against the limit of the day of `createdAt`. */
  status?: KickStatus;
  /** For a failed kick; defaults to `unavailable`. */
  errorCode?: KickErrorCode;
  /** This file and the thumbnail are moved into the kick's directory. */
  videoUri?: string;
  thumbnailUri?: string;
  measured?: Partial<KickAnalysis['measured']>;
  analysis?: KickAnalysis;
  outcome?: Outcome;
}

async function createKick(services: SeedServices, spec: KickSpec, index: number): Promise<Kick> {
  const { fileStore, createUuid } = services;
  const { status = 'done', errorCode = 'unavailable', overallScore, videoUri, thumbnailUri } = spec;
  const id = createUuid();
  const createdAt = new Date(spec.createdAt);
  const draft = createDraftKick({ id, createdAt, recordingId: createUuid(), range: TRIM });
  const baseScore = overallScore ?? (spec.measured ? 100 : 80);
  const measured = { ...createMeasured(baseScore, index), ...spec.measured };
  const analysis = spec.analysis ?? createTestAnalysis({ measured });
  const result = createTestResult(analysis.measured);

  await writePoseFile(fileStore, id, analysis);
  return {
    ...draft,
    status,
    errorCode: status === 'failed' ? errorCode : null,
    videoPath: videoUri ? await attachKickFile(fileStore, id, 'video', videoUri) : null,
    thumbnailPath: thumbnailUri
      ? await attachKickFile(fileStore, id, 'thumbnail', thumbnailUri)
      : null,
    measurements: kickMeasurementsSchema.parse(analysis),
    outcome: spec.outcome ?? null,
    ...(status === 'done' && {
      result: { ...result, overallScore: overallScore ?? result.overallScore },
      scoredDate: draft.localDate,
    }),
  };
}

/** Stores tracked kicks through the real repository. Call it before the stores load. */
export async function seedKicks(services: SeedServices, specs: KickSpec[]): Promise<Kick[]> {
  const repository = await openKickRepository(services);
  const kicks: Kick[] = [];
  for (const [index, spec] of specs.entries()) {
    const kick = await createKick(services, spec, index);
    await repository.saveKick(kick);
    kicks.push(kick);
  }
  return kicks;
}
