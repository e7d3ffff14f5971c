const BYTES_PER_KILOBYTE = 1e3;
const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;

export function formatLengthMm(lengthMm: number, decimalCount: number): string {
  return `${lengthMm.toFixed(decimalCount)} mm`;
}

/** Uses decimal units, as the iOS and Android storage settings do. */
export function formatByteCount(byteCount: number): string {
  if (byteCount >= BYTES_PER_GIGABYTE) return `${(byteCount / BYTES_PER_GIGABYTE).toFixed(1)} GB`;
  if (byteCount >= 10 * BYTES_PER_MEGABYTE)
    return `${Math.round(byteCount / BYTES_PER_MEGABYTE)} MB`;
  if (byteCount >= BYTES_PER_MEGABYTE) return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(1)} MB`;
  return `${Math.ceil(byteCount / BYTES_PER_KILOBYTE)} KB`;
}

/** Returns "1 study" or "1,200 studies". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString("en-US")} ${count === 1 ? singular : plural}`;
}
