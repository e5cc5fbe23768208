import { randomUUID } from 'node:crypto';

import { getBand } from '../../domain/bands';
import type { KickAnalysis, PoseFrame } from '../../schemas/analysis';
import type { UploadRequest, UploadTarget } from '../../schemas/api';
import type { Answers } from '../../schemas/profile';
import { ANGLE_KEYS, CHECK_KEYS, JOINT_NAMES } from '../../schemas/terms';
import { createFakeReceipt } from '../standIns/fakeReceipt';

// Synthetic requests for the server's tests and benchmark.

export const SAMPLE_ANSWERS: Answers = {
  foot: 'right',
  level: 'high_school',
  style: 'soccer',
  makeRangeYd: 35,
  mainIssue: 'accuracy',
  daysPerWeek: 3,
};

const SAMPLE_CLIP_BYTE_COUNT = 2_048;

function createRecord<Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key, index: number) => Value,
): Record<Key, Value> {
  const entries = keys.map((key, index) => [key, getValue(key, index)]);
  return Object.fromEntries(entries) as Record<Key, Value>;
}

/** Every value has full precision, which makes the longest JSON. */
function createFrame(tMs: number, isInterpolated: boolean): PoseFrame {
  const getFraction = (seed: number): number => Math.abs(Math.sin(tMs + seed + 1));
  return {
    tMs,
    phase: 'follow_through',
    joints: createRecord(JOINT_NAMES, (_, index) => ({
      x: getFraction(index),
      y: getFraction(index + 0.3),
      confidence: getFraction(index + 0.6),
    })),
    angles: createRecord(ANGLE_KEYS, (_, index) => 180 * getFraction(index)),
    isInterpolated,
  };
}

/** Every check is at the centre of its band for `SAMPLE_ANSWERS`. */
export function createSampleAnalysis({
  durationMs = 1_000,
  frameCount = 10,
  trackedFrameCount = Infinity,
} = {}): KickAnalysis {
  return {
    foot: 'right',
    eventsMs: { drive_step: 500, backswing: 570, contact: 640 },
    measured: createRecord(CHECK_KEYS, (checkKey) => {
      const { min, max } = getBand(checkKey, SAMPLE_ANSWERS);
      return (min + max) / 2;
    }),
    readouts: { plantWidthPercent: 35, firstStepToContactMs: null },
    frameSize: { width: 720, height: 1280 },
    frames: Array.from({ length: frameCount }, (_, index) =>
      createFrame(Math.round((index * durationMs) / frameCount), index >= trackedFrameCount),
    ),
  };
}

/** The receipt of a new purchase. */
export function createSampleReceipt(expiresAt = '2100-01-01T00:00:00.000Z'): string {
  return createFakeReceipt({ purchaseId: randomUUID(), productId: 'monthly', expiresAt });
}

/** The request for a new kick. */
export function createSampleUploadRequest(
  receipt: string,
  clipByteCount = SAMPLE_CLIP_BYTE_COUNT,
): UploadRequest {
  return { kickId: randomUUID(), clipByteCount, receipt, utcOffsetMinutes: 0 };
}

/** Resolves with the HTTP status. */
export async function putSampleClip(
  target: UploadTarget | null,
  byteCount = SAMPLE_CLIP_BYTE_COUNT,
): Promise<number> {
  if (!target) throw new Error('Expected an upload target, but the job is already submitted.');
  const body = new Uint8Array(byteCount);
  const response = await fetch(target.url, { method: 'PUT', headers: target.headers, body });
  await response.arrayBuffer();
  return response.status;
}
