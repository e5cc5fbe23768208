// A clip that is painted on demand: sky, grass, a kicker's skeleton, and any lines and balls.
import { countFrames } from '../../../dev/analysis/countFrames';
import { computeDistance, computeSegmentDistance } from '../../../utils/geometry';
import { listTimesMs } from '../../../utils/timeSeries';
import { createCamera } from '../../camera/createCamera';
import { createSide } from '../../pose/Pose';

const FRAME_SIZE = { width: 720, height: 1280 };
export const CONTACT_MS = 1000;
export const GOAL_DISTANCE_M = 25;
export const YELLOW = [240, 215, 30];
export const WHITE = [235, 235, 230];
export const BROWN = [120, 60, 30];
const SKY = [110, 160, 220];
const GRASS = [70, 125, 55];
const FOCAL_LENGTH_PX = 1024;
const LENS = { y: 1.2, z: -5 };
const JOINT_HEIGHTS_M = {
  shoulder: 1.4,
  elbow: 1.15,
  wrist: 0.9,
  hip: 0.95,
  knee: 0.5,
  ankle: 0.12,
};

/** From metres right of, above and beyond the spot to the frame at contact. */
export function projectPoint([x, y, z]) {
  const pixelsPerMeter = FOCAL_LENGTH_PX / (z - LENS.z);
  return {
    x: FRAME_SIZE.width / 2 + x * pixelsPerMeter,
    y: FRAME_SIZE.height / 2 - (y - LENS.y) * pixelsPerMeter,
    pixelsPerMeter,
  };
}

export const createBall = (center, color = BROWN) => ({
  from: center,
  to: center,
  radiusM: 0.11,
  color,
});

export function createRod([fromX, fromY], [toX, toY], color, z = GOAL_DISTANCE_M) {
  return { from: [fromX, fromY, z], to: [toX, toY, z], radiusM: 0.06, color };
}

export function listGoalRods(color = YELLOW, centerX = 0) {
  const [leftX, rightX] = [centerX - 3.556, centerX + 3.556];
  return [
    createRod([centerX, 0], [centerX, 3.048], color),
    createRod([leftX, 3.048], [rightX, 3.048], color),
    ...[leftX, rightX].map((x) => createRod([x, 3.048], [x, 9], color)),
  ];
}

/** A kick that passes a metre right of the middle, under a drag that is linear in speed. */
export function locateKickedBall(tMs, upwardMps = 15) {
  const flightS = Math.max(0, tMs - CONTACT_MS) / 1000;
  const dragS = (1 - Math.exp(-0.2 * flightS)) / 0.2;
  return [0.8 * dragS, 0.11 + upwardMps * dragS - (9.81 * (flightS - dragS)) / 0.2, 20 * dragS];
}

function paintRegion(shapes, region, size, { channelOrder, gain }) {
  const scale = size.width / region.width;
  const pixels = new Uint8Array(4 * size.width * size.height);
  const channelOffsets = [...'RGB'].map((channel) => channelOrder.indexOf(channel));
  function blendPixel(x, y, color, opacity) {
    for (let channel = 0; channel < 3; channel++) {
      const offset = 4 * (y * size.width + x) + channelOffsets[channel];
      pixels[offset] += opacity * (gain * color[channel] - pixels[offset]);
    }
  }
  for (let y = 0; y < size.height; y++) {
    const color = region.y + y / scale < FRAME_SIZE.height / 2 ? SKY : GRASS;
    for (let x = 0; x < size.width; x++) blendPixel(x, y, color, 1);
  }
  for (const shape of shapes) {
    const [from, to] = [shape.from, shape.to].map(projectPoint).map(({ x, y }) => ({
      x: (x - region.x) * scale - 0.5,
      y: ((y - region.y) * size.height) / region.height - 0.5,
    }));
    const reach = shape.radiusM * projectPoint(shape.from).pixelsPerMeter * scale + 0.5;
    const listIndices = (axis, length) =>
      [...Array(length).keys()].filter(
        (index) =>
          index > Math.min(from[axis], to[axis]) - reach &&
          index < Math.max(from[axis], to[axis]) + reach,
      );
    const columns = listIndices('x', size.width);
    for (const y of listIndices('y', size.height)) {
      for (const x of columns) {
        const opacity = Math.min(1, reach - computeSegmentDistance({ x, y }, from, to));
        if (opacity > 0) blendPixel(x, y, shape.color, opacity);
      }
    }
  }
  return { ...size, pixels, channelOrder };
}

function createStandingSide(x, shift) {
  return createSide((joint) => {
    const point = projectPoint([x, JOINT_HEIGHTS_M[joint] ?? 0, 0]);
    return { x: point.x + shift.x, y: point.y + shift.y, visibility: 1, heatmapPeak: 1 };
  });
}

export function createPaintedClip({
  listShapes = (tMs) => [...listGoalRods(), createBall(locateKickedBall(tMs))],
  getShift = () => ({ x: 0, y: 0 }),
  getKickingLegX = () => -0.5,
  durationMs = 3500,
  channelOrder = 'RGBA',
  gain = 1,
} = {}) {
  const timestampsMs = listTimesMs(0, durationMs, 1000 / 30);
  const { frameSource, counts } = countFrames({
    frameSize: FRAME_SIZE,
    timestampsMs,
    decodeFrame: async (frameIndex) => ({
      async readRegion(region, size) {
        const tMs = timestampsMs[frameIndex];
        const steadyRegion = {
          ...region,
          x: region.x - getShift(tMs).x,
          y: region.y - getShift(tMs).y,
        };
        return paintRegion(listShapes(tMs), steadyRegion, size, { channelOrder, gain });
      },
      release() {},
    }),
    close() {},
  });
  const frames = timestampsMs.map((tMs, frameIndex) => {
    const [plant, kicking] = [-0.33, getKickingLegX(tMs)].map((x) =>
      createStandingSide(x, getShift(tMs)),
    );
    const candidates = { knee: [], ankle: [] };
    return { frameIndex, tMs, nose: plant.shoulder, plant, kicking, candidates };
  });
  const kick = { foot: 'right', eventsMs: { contact: CONTACT_MS }, frameSize: FRAME_SIZE, frames };
  const shifts = timestampsMs.map((tMs) => ({ tMs, ...getShift(tMs) }));
  const roll = { rollDeg: 0, rollErrorDeg: 0.4 };
  const camera = createCamera({ frameSize: FRAME_SIZE, roll, shifts }, CONTACT_MS);
  return { kick, camera, frameSource, counts };
}

/** In pixels, from a point in fractions of the frame to a position in the scene. */
export function measureErrorPx({ x, y }, position) {
  return computeDistance(
    { x: x * FRAME_SIZE.width, y: y * FRAME_SIZE.height },
    projectPoint(position),
  );
}
