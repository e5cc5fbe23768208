function formatHex(value: number, digitCount: number): string {
  return Math.round(value).toString(16).padStart(digitCount, '0').slice(-digitCount);
}

/**
 * A UUID (version 8, custom data) that every copy of a video shares, whatever its name, tags or
 * sound. Encoded frame sizes depend on the pictures, so no frame has to be read.
 */
export function createContentId(frameByteCounts: number[], durationMs: number): string {
  const totalByteCount = frameByteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
  return `${formatHex(frameByteCounts[0], 8)}-${formatHex(durationMs, 4)}-8000-8000-${formatHex(totalByteCount, 12)}`;
}
