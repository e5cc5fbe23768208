import { measurePadding } from '../measurePadding';

/** A striped picture, with `barLevel` wherever `isBar` accepts a position in fractions of the frame. */
function measureFrame(isBar, barLevel) {
  async function readRegion(_, { width, height }) {
    const pixels = new Uint8Array(4 * width * height).map((__, offset) => {
      const [column, row] = [(offset >> 2) % width, Math.floor(offset / 4 / width)];
      return isBar((column + 0.5) / width, (row + 0.5) / height)
        ? barLevel
        : 90 + 40 * (column % 2);
    });
    return { width, height, pixels, channelOrder: 'RGBA' };
  }
  return measurePadding({ readRegion }, { width: 720, height: 1280 });
}

test.each([
  ['no bars', () => false, 0, { x: 0, y: 0 }],
  ['a black sky', (_, y) => y < 0.4, 0, { x: 0, y: 0 }],
  [
    'black bars above and below',
    (_, y) => y < 0.3 || y > 0.7,
    0,
    { x: 0, y: expect.closeTo(0.3, 1.5) },
  ],
  [
    'white bars at the sides',
    (x) => x < 0.2 || x > 0.8,
    255,
    { x: expect.closeTo(0.2, 1.5), y: 0 },
  ],
])('the padding of a frame with %s', async (_, isBar, barLevel, expected) => {
  expect(await measureFrame(isBar, barLevel)).toEqual(expected);
});
