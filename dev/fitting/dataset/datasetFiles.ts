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
import { createSide, SIDE_JOINTS, type Landmark } from '../../../engine/pose/Pose';
import type { PoseSample } from '../../../engine/tracking/Track';
import { computeMidpoint, type Point } from '../../../utils/geometry';

interface RowCodec<Item> {
  encodeRow(item: Item): number[];
  /** Each call of `readValue` gives the next value of the row. */
  decodeRow(readValue: () => number, rowIndex: number): Item;
}

export const DATA_DIRECTORY = join(__dirname, '../data');
const HEATMAP_PEAK_STEP = 0.025;
const SCENE_STEP_M = 0.004;

function listBodyValues<Value>(body: Body<Value>): Value[] {
  return VIEW_SIDES.flatMap((side) => VIEW_JOINTS.map((joint) => body[side][joint]));
}

/** It keeps only what the template and the estimators read. */
const SAMPLE_CODEC: RowCodec<PoseSample> = {
  encodeRow({ tMs, region, pose: { nose, left, right } }) {
    const joints = [left, right].flatMap((side) => SIDE_JOINTS.map((joint) => side[joint]));
    const values = [nose, ...joints].flatMap(({ x, y, heatmapPeak }) => [
      x,
      y,
      heatmapPeak / HEATMAP_PEAK_STEP,
    ]);
    return [tMs, region.sidePx, ...values];
  },
  decodeRow(readValue, frameIndex) {
    const readLandmark = (): Landmark => ({
      x: readValue(),
      y: readValue(),
      heatmapPeak: readValue() * HEATMAP_PEAK_STEP,
      visibility: 1,
    });
    const [tMs, sidePx] = [readValue(), readValue()];
    const pose = {
      nose: readLandmark(),
      left: createSide(readLandmark),
      right: createSide(readLandmark),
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
  encodeRow: (body) => listBodyValues(body).flatMap(({ x, y }) => [x, y]),
  decodeRow: (readValue) => createBody(() => ({ x: readValue(), y: readValue() })),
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
