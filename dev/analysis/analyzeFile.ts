import { FilePathSource } from 'mediabunny';

import { detectLiveKicks, type LiveOptions } from './detectLiveKicks';
import {
  createRefusalReport,
  createScoredReport,
  type KickReport,
  type RefusalReport,
} from './kickReport';
import { createNodeFrameSource, openNodeFrameSource } from './openNodeFrameSource';
import { sliceFrameSource } from './sliceFrameSource';
import type { TimeRange } from '../../domain/clips/clipLimits';
import { ClipRefusedError } from '../../domain/clips/clipRefusal';
import { isDoubtfulKick } from '../../domain/clips/isDoubtfulKick';
import type { FrameSource } from '../../engine/FrameSource';
import type { AnalyzeOptions, KickEngine } from '../../engine/KickEngine';
import { readClipInfo } from '../../services/video/readClipInfo';

/** A file that cannot be read has the refusal's fields beside an empty list. */
export interface AllKicksReport extends Partial<RefusalReport> {
  kicks: KickReport[];
  /** In a practice: the refused movements whose footage the app would keep. */
  doubtfulKicks?: (RefusalReport & { contactMs: number })[];
}

interface PracticeMovement {
  /** As live detection estimated it. */
  contactMs: number;
  report: KickReport;
  isDoubtful: boolean;
}

export type PracticeOptions = AnalyzeOptions & LiveOptions;

const WHOLE_CLIP: TimeRange = { startMs: 0, endMs: Infinity };

function reportRefusal(error: unknown): RefusalReport {
  if (error instanceof ClipRefusedError) return createRefusalReport(error);
  throw error;
}

function reportUnreadableFile(error: unknown): AllKicksReport {
  return { kicks: [], ...reportRefusal(error) };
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
  return createScoredReport(
    await engine.analyzeClip(slice, options),
    slice.offsetMs,
    options.style,
  );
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
  }).catch(reportUnreadableFile);
}

/** Yields each movement that live detection reports, once it is analysed, and retains none. */
export async function* playPractice(
  engine: KickEngine,
  clipPath: string,
  { onProgress, ...options }: PracticeOptions,
): AsyncGenerator<PracticeMovement> {
  const clipInfo = await readClipInfo(new FilePathSource(clipPath), Infinity);
  for await (const kick of detectLiveKicks(engine, clipPath, clipInfo, options)) {
    const { contactMs, range } = kick;
    const frameSource = createNodeFrameSource(clipPath, clipInfo, range.endMs);
    yield await analyzeRange(engine, frameSource, range, options)
      .then((report) => ({ contactMs, report, isDoubtful: false }))
      .catch((error: ClipRefusedError) => ({
        contactMs,
        report: reportRefusal(error),
        isDoubtful: isDoubtfulKick(kick, error.code),
      }))
      .finally(() => frameSource.close());
    onProgress?.(range.endMs / clipInfo.durationMs);
  }
}

async function reportPractice(movements: AsyncIterable<PracticeMovement>): Promise<AllKicksReport> {
  const kicks: KickReport[] = [];
  const doubtfulKicks: AllKicksReport['doubtfulKicks'] = [];
  for await (const { contactMs, report, isDoubtful } of movements) {
    if (report.outcome === 'ok') kicks.push(report);
    else if (isDoubtful) doubtfulKicks.push({ ...report, contactMs });
  }
  return { kicks, doubtfulKicks };
}

/** As a hands-free practice does, on a file of any length: detects live, then analyses each trim. */
export function analyzePractice(
  engine: KickEngine,
  clipPath: string,
  options: PracticeOptions = {},
): Promise<AllKicksReport> {
  return reportPractice(playPractice(engine, clipPath, options)).catch(reportUnreadableFile);
}
