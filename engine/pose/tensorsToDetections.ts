import { createBodyRegion, projectToFrame, type Region } from './Region';
import type { Point } from '../../utils/geometry';
import { computeSigmoid } from '../../utils/statistics';

export interface Detection {
  region: Region;
  score: number;
}

export const DETECTOR_INPUT_SIDE = 224;

const ANCHOR_GRIDS = [
  { cellsPerSide: 28, anchorsPerCell: 2 },
  { cellsPerSide: 14, anchorsPerCell: 2 },
  { cellsPerSide: 7, anchorsPerCell: 6 },
];
const VALUES_PER_ANCHOR = 12;
const HIP_CENTER_OFFSET = 4;
const BODY_TOP_OFFSET = 6;
/** A score of 0.12. A back has no face and scores low; the landmark model rejects false ones. */
const MIN_SCORE_LOGIT = -2;

const ANCHORS: Point[] = ANCHOR_GRIDS.flatMap(({ cellsPerSide, anchorsPerCell }) =>
  Array.from({ length: cellsPerSide ** 2 * anchorsPerCell }, (_, index) => {
    const cellIndex = Math.floor(index / anchorsPerCell);
    return {
      x: ((cellIndex % cellsPerSide) + 0.5) / cellsPerSide,
      y: (Math.floor(cellIndex / cellsPerSide) + 0.5) / cellsPerSide,
    };
  }),
);

/** One detection for each anchor that responds, so a person can have several. */
export function convertTensorsToDetections(
  [offsets, scoreLogits]: Float32Array[],
  searchRegion: Region,
): Detection[] {
  function readKeypoint(anchorIndex: number, keypointOffset: number): Point {
    const offset = anchorIndex * VALUES_PER_ANCHOR + keypointOffset;
    return projectToFrame(
      searchRegion,
      ANCHORS[anchorIndex].x + offsets[offset] / DETECTOR_INPUT_SIDE,
      ANCHORS[anchorIndex].y + offsets[offset + 1] / DETECTOR_INPUT_SIDE,
    );
  }

  const detections: Detection[] = [];
  for (let index = 0; index < ANCHORS.length; index++) {
    if (scoreLogits[index] < MIN_SCORE_LOGIT) continue;
    detections.push({
      region: createBodyRegion(
        readKeypoint(index, HIP_CENTER_OFFSET),
        readKeypoint(index, BODY_TOP_OFFSET),
      ),
      score: computeSigmoid(scoreLogits[index]),
    });
  }
  return detections;
}
