// A field drawn by formula, as a rolled and shifted camera sees it.
import { DEGREES_PER_RADIAN } from '../../../utils/geometry';
import { computeGaussianWeight, computeSigmoid } from '../../../utils/statistics';

export const FRAME_SIZE = { width: 720, height: 1280 };

/** `x` and `y` are level pixels from the frame's centre. */
export function getFieldLevel(x, y) {
  const groundFraction = computeSigmoid(y / 2);
  const texture =
    25 * Math.sin(x / 31 + 2 * Math.sin(y / 83)) * Math.sin(y / 27 + Math.sin(x / 97));
  const posts = computeGaussianWeight(x + 110, 4) + computeGaussianWeight(x - 140, 4);
  return groundFraction * (70 + texture) + (1 - groundFraction) * (150 + 90 * posts);
}

export function drawField({
  rollDeg = 0,
  shift = { x: 0, y: 0 },
  getLevel = getFieldLevel,
  letterboxPx = 0,
} = {}) {
  const cos = Math.cos(rollDeg / DEGREES_PER_RADIAN);
  const sin = Math.sin(rollDeg / DEGREES_PER_RADIAN);
  return {
    readRegion: jest.fn(async (_, { width, height }) => {
      const pixels = new Uint8Array(4 * width * height);
      const scale = FRAME_SIZE.height / height;
      for (let index = 0; index < width * height; index++) {
        const frameX = ((index % width) + 0.5 - width / 2) * scale;
        if (Math.abs(frameX) > FRAME_SIZE.width / 2 - letterboxPx) continue;
        const x = frameX - shift.x;
        const y = (Math.floor(index / width) + 0.5 - height / 2) * scale - shift.y;
        pixels.fill(getLevel(x * cos - y * sin, x * sin + y * cos), 4 * index, 4 * index + 3);
      }
      return { width, height, pixels, channelOrder: 'RGBA' };
    }),
    release() {},
  };
}
