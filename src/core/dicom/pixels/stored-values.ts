import type { PixelFormat } from "../scanning/image-instance";

export type ValueFormat = Pick<PixelFormat, "bitsAllocated" | "bitsStored" | "signed">;

/** Views little-endian pixels as one unsigned word each. */
export function viewPixelWords(
  pixels: Uint8Array,
  bitsAllocated: number,
): Uint8Array | Uint16Array {
  if (bitsAllocated === 8) return pixels;
  return new Uint16Array(pixels.buffer, pixels.byteOffset, pixels.length / 2);
}

/** Masks `word` to BitsStored and extends its sign. */
export function decodeStoredValue(word: number, { bitsStored, signed }: ValueFormat): number {
  const shift = 32 - bitsStored;
  return signed ? (word << shift) >> shift : (word << shift) >>> shift;
}

/** Returns the most significant stored bit of a signed format, and 0 for an unsigned one. */
export function getSignBit({ bitsStored, signed }: ValueFormat): number {
  return signed ? 2 ** (bitsStored - 1) : 0;
}
