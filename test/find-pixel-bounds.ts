import type { PNG } from "pngjs";

interface PixelBounds {
  readonly left: number;
  readonly top: number;
  /** Exclusive, like `bottom`. */
  readonly right: number;
  readonly bottom: number;
}

/** Returns the bounding box of the pixels in `region` whose color passes `isMatch`. */
export function findPixelBounds(
  { width, height, data }: Pick<PNG, "width" | "height"> & { data: Uint8Array },
  isMatch: (red: number, green: number, blue: number) => boolean,
  region: PixelBounds = { left: 0, top: 0, right: width, bottom: height },
): PixelBounds | null {
  let [left, top, right, bottom] = [width, height, 0, 0];
  for (let y = region.top; y < region.bottom; y++) {
    for (let x = region.left; x < region.right; x++) {
      const offset = (y * width + x) * 4;
      if (!isMatch(data[offset], data[offset + 1], data[offset + 2])) continue;
      if (x < left) left = x;
      if (x >= right) right = x + 1;
      if (y < top) top = y;
      bottom = y + 1;
    }
  }
  return right > left ? { left, top, right, bottom } : null;
}
