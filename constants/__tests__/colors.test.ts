import { COLORS } from '../colors';

/** WCAG 2 relative luminance. */
function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(foreground, background) {
  const [darker, lighter] = [foreground, background].map(computeLuminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const STATUS_TOKENS = ['success', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...['background', 'surface'].flatMap((fill) =>
    ['primary', 'secondary', 'link', ...STATUS_TOKENS].map((text) => [text, fill]),
  ),
  ...['muted', 'tint'].flatMap((fill) =>
    ['primary', 'secondary', 'link'].map((text) => [text, fill]),
  ),
  ...STATUS_TOKENS.flatMap((status) => [status, 'primary'].map((text) => [text, `${status}-tint`])),
  ['on-accent', 'accent'],
];
const CONTROL_PAIRS = ['background', 'surface'].flatMap((fill) =>
  ['outline', 'accent'].map((control) => [control, fill]),
);

describe.each(Object.entries(COLORS))('%s colours', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s text on %s has AA contrast', (text, fill) => {
    expect(computeContrast(colors[text], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(CONTROL_PAIRS)('an %s control on %s has AA contrast', (control, fill) => {
    expect(computeContrast(colors[control], colors[fill])).toBeGreaterThanOrEqual(3);
  });
});
