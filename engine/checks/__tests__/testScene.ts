import { countFrames } from '../../../dev/analysis/countFrames';
import { listTimesMs } from '../../../utils/timeSeries';
import { FRAME_SIZE, getKickPose, TRUE_EVENTS_MS } from '../../__tests__/scriptedClip';

export const GRASS = [70, 120, 50];
export const BROWN = [125, 60, 30];
/** Where the sample clip's ball touches the ground just before contact, in pixels. */
export const BALL_BASE = { x: 397, y: 812 };

/** The exact joints of the sample clip, at 30 fps. */
export function createTrueKick(getPose = getKickPose, foot = 'right') {
  const frames = listTimesMs(0, 1800, 1000 / 30).map((tMs, frameIndex) => {
    const { nose, left, right } = getPose(tMs);
    const [plant, kicking] = foot === 'right' ? [left, right] : [right, left];
    return { frameIndex, tMs, nose, plant, kicking };
  });
  return { foot, eventsMs: TRUE_EVENTS_MS, frameSize: FRAME_SIZE, frames };
}

export function isInEllipse(x, y, base, width, height) {
  return Math.hypot((x - base.x) / width, (y - base.y + height / 2) / height) < 0.5;
}

export function paintFootball(x, y, isBeforeContact) {
  return isBeforeContact && isInEllipse(x, y, BALL_BASE, 36, 58) ? BROWN : GRASS;
}

/** `getColor(x, y, isBeforeContact)` gives the RGB of each pixel of `createTrueKick`'s frames. */
export function createPaintedSource(
  getColor,
  { channelOrder = 'RGBA', frameSize = FRAME_SIZE } = {},
) {
  function readRegion(frameIndex, region, { width, height }) {
    const isBeforeContact = (frameIndex * 1000) / 30 < TRUE_EVENTS_MS.contact;
    const pixels = Array.from({ length: width * height }, (_, index) => {
      const x = region.x + (((index % width) + 0.5) * region.width) / width;
      const y = region.y + ((Math.floor(index / width) + 0.5) * region.height) / height;
      if (x > frameSize.width) throw new RangeError(`x ${x} is outside the frame.`);
      const [R, G, B] = getColor(x, y, isBeforeContact);
      return [...channelOrder].map((channel) => ({ R, G, B, A: 255 })[channel]);
    });
    return { width, height, channelOrder, pixels: new Uint8Array(pixels.flat()) };
  }
  return countFrames({
    frameSize,
    decodeFrame: async (frameIndex) => ({
      readRegion: async (region, size) => readRegion(frameIndex, region, size),
      release() {},
    }),
  });
}

/** View frames of a standing kicker, with the parts that `getParts(tMs)` gives as [x, y, weight]. */
export function createViewFrames(timesMs, getParts) {
  const standing = {
    shoulders: [0, 1.5],
    hips: [0, 1],
    plantAnkle: [0, 0],
    kickingAnkle: [0.2, 0],
  };
  return timesMs.map((tMs) => {
    const parts = Object.entries({ ...standing, ...getParts(tMs) });
    return {
      tMs,
      ...Object.fromEntries(parts.map(([part, [x, y, weight = 0.7]]) => [part, { x, y, weight }])),
    };
  });
}
