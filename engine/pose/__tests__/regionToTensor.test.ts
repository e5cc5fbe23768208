import fc from 'fast-check';

import { projectToFrame } from '../Region';
import { convertRegionToTensor, createInputTensor } from '../regionToTensor';

const FRAME_SIZE = { width: 250, height: 200 };
const SIDE = 32;
const BLUE = 255;

/** Red is x and green is y, so that each tensor pixel tells where it was read. */
function createFrame(channelOrder) {
  return {
    async readRegion(rect, { width, height }) {
      expect(Math.min(rect.x, rect.y, rect.width - 1, rect.height - 1)).toBeGreaterThanOrEqual(0);
      expect(rect.x + rect.width).toBeLessThanOrEqual(FRAME_SIZE.width);
      expect(rect.y + rect.height).toBeLessThanOrEqual(FRAME_SIZE.height);
      const pixels = new Uint8Array(4 * width * height).map((_, index) => {
        const R = rect.x + ((((index >> 2) % width) + 0.5) * rect.width) / width;
        const G = rect.y + ((Math.floor((index >> 2) / width) + 0.5) * rect.height) / height;
        return Math.round({ R, G, B: BLUE, A: 200 }[channelOrder[index % 4]]);
      });
      return { width, height, pixels, channelOrder };
    },
  };
}

const regionArbitrary = fc.record({
  center: fc.record({
    x: fc.integer({ min: -60, max: 310 }),
    y: fc.integer({ min: -60, max: 260 }),
  }),
  sidePx: fc.integer({ min: 20, max: 96 }),
  rotationRad: fc.integer({ min: -6, max: 6 }).map((step) => step / 2),
  isMirrored: fc.boolean(),
});

test.each(['RGBA', 'BGRA', 'ARGB', 'ABGR'])(
  'from %s, each tensor pixel is the frame at its projected position, or black outside it',
  async (channelOrder) => {
    const tensor = createInputTensor(SIDE, 0, 255);
    const property = fc.asyncProperty(regionArbitrary, async (region) => {
      await convertRegionToTensor(createFrame(channelOrder), FRAME_SIZE, region, tensor);
      const errors = tensor.values.map((value, index) => {
        const pixelIndex = Math.floor(index / 3);
        const [column, row] = [pixelIndex % SIDE, Math.floor(pixelIndex / SIDE)];
        const { x, y } = projectToFrame(region, (column + 0.5) / SIDE, (row + 0.5) / SIDE);
        const insetPx = Math.min(x, y, FRAME_SIZE.width - x, FRAME_SIZE.height - y);
        if (Math.abs(insetPx) < 0.01) return 0;
        return Math.abs(value - (insetPx < 0 ? 0 : [x, y, BLUE][index % 3]));
      });
      expect(Math.max(...errors)).toBeLessThan(2.1);
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  },
);

test('black and white map to the ends of the tensor range', async () => {
  const tensor = createInputTensor(SIDE, -1, 1);
  const region = { center: { x: 0, y: 0 }, sidePx: 64, rotationRad: 0 };
  await convertRegionToTensor(createFrame('RGBA'), FRAME_SIZE, region, tensor);
  expect([tensor.values[2], tensor.values.at(-1)]).toEqual([-1, 1]);
});
