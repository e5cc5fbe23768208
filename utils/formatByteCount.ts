/** In decimal units, as the phones' own storage settings show sizes. */
export function formatByteCount(byteCount: number): string {
  const megabytes = Math.round(byteCount / 1e6);
  if (megabytes >= 1000) return `${(megabytes / 1000).toFixed(1)} GB`;
  return byteCount >= 1e6 ? `${megabytes} MB` : `${Math.ceil(byteCount / 1e3)} KB`;
}
