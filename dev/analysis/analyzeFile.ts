import {
  createRefusalReport,
  createScoredReport,
  type KickReport,
  type RefusalReport,
} from './kickReport';
import { openNodeFrameSource } from './openNodeFrameSource';
import { sliceFrameSource } from './sliceFrameSource';
import type { TimeRange } from '../../domain/clips/clipLimits';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';
import type { FrameSource } from '../../engine/FrameSource';
import type { AnalyzeOptions, KickEngine } from '../../engine/KickEngine';

/** A file that cannot be read has the refusal's fields beside an empty list. */
export interface AllKicksReport extends Partial<RefusalReport> {
  kicks: KickReport[];
}

const WHOLE_CLIP: TimeRange = { startMs: 0, endMs: Infinity };

function reportRefusal(error: unknown): RefusalReport {
  if (error instanceof ClipRefusedError) return createRefusalReport(error);
  throw error;
}

async function readClip<Report>(
  clipPath: string,
  createReport: (frameSource: FrameSource) => Promise<Report>,
): Promise<Report> {
  const frameSource = await openNodeFrameSource(clipPath);
  return createReport(frameSource).finally(() => frameSource.close());
}

async function analyzeRange(
  engine: KickEngine,
  frameSource: FrameSource,
  range: TimeRange,
  options: AnalyzeOptions,
): Promise<KickReport> {
  const slice = sliceFrameSource(frameSource, range);
  return createScoredReport(await engine.analyzeClip(slice, options), slice.offsetMs);
}

export function analyzeFile(
  engine: KickEngine,
  clipPath: string,
  options: AnalyzeOptions = {},
): Promise<KickReport> {
  return readClip(clipPath, (frameSource) =>
    analyzeRange(engine, frameSource, WHOLE_CLIP, options),
  ).catch(reportRefusal);
}

export function analyzeAllKicks(
  engine: KickEngine,
  clipPath: string,
  options: AnalyzeOptions = {},
): Promise<AllKicksReport> {
  return readClip(clipPath, async (frameSource) => {
    const reports: KickReport[] = [];
    for (const { range } of await engine.scanForKicks(frameSource, options)) {
      reports.push(await analyzeRange(engine, frameSource, range, options).catch(reportRefusal));
    }
    return { kicks: reports.filter(({ outcome }) => outcome === 'ok') };
  }).catch((error) => ({ kicks: [], ...reportRefusal(error) }));
}
