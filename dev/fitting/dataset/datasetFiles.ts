// Each part of the dataset is one Brotli-compressed JSON file in ../data. A time series is stored
// as integer differences, one column after another, which compresses to under a byte a value.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';

import type { Dataset } from './Dataset';
import {
  createBody,
  VIEW_JOINTS,
  VIEW_SIDES,
  type Body,
} from '../../../engine/estimators/kickView';
import {
  CANDIDATE_JOINTS,
  createSide,
  MAX_CANDIDATE_COUNTS,
  SIDE_JOINTS,
  type BodySide,
  type Landmark,
} from '../../../engine/pose/Pose';
import type { PoseSample } from '../../../engine/tracking/Track';
import { createRecord } from '../../../utils/createRecord';
import { computeMidpoint, type Point } from '../../../utils/geometry';

interface RowCodec<Item> {
  encodeRow(item: Item): number[];
  /** Each call of `readValue` gives the next value of the row. */
  decodeRow(readValue: () => number, rowIndex: number): Item;
}

export const DATA_DIRECTORY = join(__dirname, '../data');
const HEATMAP_PEAK_STEP = 0.025;
const PIXEL_STEP = 2;
const SCENE_STEP_M = 0.008;
/** It also pads a row to `MAX_CANDIDATE_COUNTS`. */
const NO_LANDMARK = { x: 0, y: 0, heatmapPeak: 0, visibility: 0 };

function listBodyValues<Value>(body: Body<Value>): Value[] {
  return VIEW_SIDES.flatMap((side) => VIEW_JOINTS.map((joint) => body[side][joint]));
}

const STORED_JOINTS = SIDE_JOINTS.filter((joint) => joint !== 'heel');

/** It leaves out the nose, the heels and the visibilities, which nothing fitted reads. */
const SAMPLE_CODEC: RowCodec<PoseSample> = {
  encodeRow({ tMs, region, pose: { left, right, candidates } }) {
    const joints = [left, right].flatMap((side) => STORED_JOINTS.map((joint) => side[joint]));
    const peaks = CANDIDATE_JOINTS.flatMap((joint) =>
      Array.from(
        { length: MAX_CANDIDATE_COUNTS[joint] },
        (_, index) => candidates[joint][index] ?? NO_LANDMARK,
      ),
    );
    const values = [...joints, ...peaks].flatMap(({ x, y, heatmapPeak }) => [
      x / PIXEL_STEP,
      y / PIXEL_STEP,
      heatmapPeak / HEATMAP_PEAK_STEP,
    ]);
    return [tMs, region.sidePx, ...values];
  },
  decodeRow(readValue, frameIndex) {
    const readLandmark = (): Landmark => ({
      x: readValue() * PIXEL_STEP,
      y: readValue() * PIXEL_STEP,
      heatmapPeak: readValue() * HEATMAP_PEAK_STEP,
      visibility: 1,
    });
    const readSide = (): BodySide =>
      createSide((joint) => (joint === 'heel' ? NO_LANDMARK : readLandmark()));
    const [tMs, sidePx] = [readValue(), readValue()];
    const pose = {
      nose: NO_LANDMARK,
      left: readSide(),
      right: readSide(),
      candidates: createRecord(CANDIDATE_JOINTS, (joint) =>
        Array.from({ length: MAX_CANDIDATE_COUNTS[joint] }, readLandmark).filter(
          ({ heatmapPeak }) => heatmapPeak > 0,
        ),
      ),
    };
    const region = {
      center: computeMidpoint(pose.left.hip, pose.right.hip),
      sidePx,
      rotationRad: 0,
    };
    return { frameIndex, tMs, pose, region, quality: 1, isMirrored: false };
  },
};

const IMAGE_BODY_CODEC: RowCodec<Body<Point>> = {
  encodeRow: (body) => listBodyValues(body).flatMap(({ x, y }) => [x / PIXEL_STEP, y / PIXEL_STEP]),
  decodeRow: (readValue) =>
    createBody(() => ({ x: readValue() * PIXEL_STEP, y: readValue() * PIXEL_STEP })),
};

const SCENE_BODY_CODEC: RowCodec<Body<number[]>> = {
  encodeRow: (body) =>
    listBodyValues(body)
      .flat()
      .map((valueM) => valueM / SCENE_STEP_M),
  decodeRow: (readValue) => createBody(() => [0, 1, 2].map(() => readValue() * SCENE_STEP_M)),
};

/** By the name of the field that holds the series. */
const SERIES_CODECS: Partial<Record<string, RowCodec<unknown>>> = {
  track: SAMPLE_CODEC,
  exactBodies: IMAGE_BODY_CODEC,
  bodiesM: SCENE_BODY_CODEC,
};

function encodeField(fieldName: string, value: unknown[]): unknown {
  const codec = SERIES_CODECS[fieldName];
  if (!codec) return value;
  const rows = value.map((item) => codec.encodeRow(item).map(Math.round));
  return rows[0].map((_, columnIndex) =>
    rows.map((row, rowIndex) => row[columnIndex] - (rows[rowIndex - 1]?.[columnIndex] ?? 0)),
  );
}

function decodeField(fieldName: string, columns: number[][]): unknown {
  const codec = SERIES_CODECS[fieldName];
  if (!codec) return columns;
  const row = columns.map(() => 0);
  return columns[0].map((_, rowIndex) => {
    columns.forEach((column, index) => (row[index] += column[rowIndex]));
    let columnIndex = 0;
    return codec.decodeRow(() => row[columnIndex++], rowIndex);
  });
}

export function writeDatasetPart<Part extends keyof Dataset>(
  part: Part,
  items: Dataset[Part],
): void {
  const json = JSON.stringify(items, encodeField);
  writeFileSync(join(DATA_DIRECTORY, `${part}.json.br`), brotliCompressSync(json));
}

export function readDatasetPart<Part extends keyof Dataset>(part: Part): Dataset[Part] {
  const json = brotliDecompressSync(readFileSync(join(DATA_DIRECTORY, `${part}.json.br`)));
  return JSON.parse(json.toString()).map((item: object) =>
    Object.fromEntries(
      Object.entries(item).map(([name, value]) => [name, decodeField(name, value)]),
    ),
  );
}

const HELD_OUT_INTERVAL = 10;

/** The first split's `heldOut` is for the tests alone. A second, of `fitted`, calibrates errors. */
export function splitHeldOut<Item>(items: Item[]): { fitted: Item[]; heldOut: Item[] } {
  return {
    fitted: items.filter((_, index) => index % HELD_OUT_INTERVAL !== 0),
    heldOut: items.filter((_, index) => index % HELD_OUT_INTERVAL === 0),
  };
}
