import type { Size } from '../../engine/FrameSource';

export const LINE_HEIGHT_EM = 1.12;
export const PHRASE_GAP_EM = 0.15;
/** An upper estimate of the mean glyph width of the extra-bold system fonts. */
const CHARACTER_WIDTH_EM = 0.58;
const MAX_FONT_SIZE = 132;
const MIN_FONT_SIZE = 24;

/** Infinite when a word is longer than a line. */
function countLines(text: string, lineLength: number): number {
  let [lineCount, usedLength] = [0, Infinity];
  for (const { length } of text.split(' ')) {
    if (length > lineLength) return Infinity;
    const isWrapped = usedLength + 1 + length > lineLength;
    usedLength = isWrapped ? length : usedLength + 1 + length;
    if (isWrapped) lineCount += 1;
  }
  return lineCount;
}

/** The largest font size at which `texts`, each wrapped at its spaces, fit `area` together. */
export function fitFontSize(texts: readonly string[], area: Size): number {
  for (let fontSize = MAX_FONT_SIZE; fontSize > MIN_FONT_SIZE; fontSize -= 2) {
    const lineLength = area.width / (CHARACTER_WIDTH_EM * fontSize);
    const lineCount = texts.reduce((count, text) => count + countLines(text, lineLength), 0);
    const heightEm = LINE_HEIGHT_EM * lineCount + PHRASE_GAP_EM * (texts.length - 1);
    if (heightEm * fontSize <= area.height) return fontSize;
  }
  return MIN_FONT_SIZE;
}
