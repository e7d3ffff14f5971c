import type { SlicePlane } from "@/core/geometry/slice-plane";
import type { Viewport } from "@/core/geometry/viewport";
import { renderToPixels } from "@/core/rendering/capture-view";
import type { Renderer } from "@/core/rendering/renderer";
import type { ViewSpec } from "@/core/rendering/view-spec";

interface RenderedView {
  /** Returns red, green and blue, from 0 to 255. */
  getColor(x: number, y: number): number[];
  /** Returns the green components of a row. */
  getRow(y: number): number[];
  /** Returns the mean position of the pixels that are not dark, from the view's top-left corner. */
  findBrightCenter(): number[];
}

const MIN_BRIGHT_LEVEL = 40;

/** With the defaults, each pixel of an axial view is one voxel of a default phantom. */
export function createTestViewport(plane: SlicePlane, sizePt = 32, mmPerPt = 1): Viewport {
  return { plane, size: { widthPt: sizePt, heightPt: sizePt }, mmPerPt };
}

/** Draws `spec` with one pixel for each point. */
export async function inspectView(renderer: Renderer, spec: ViewSpec): Promise<RenderedView> {
  const { widthPt: widthPx, heightPt: heightPx } = spec.viewport.size;
  const pixels = await renderToPixels(renderer, spec, { widthPx, heightPx });
  const getColor = (x: number, y: number): number[] => {
    const offset = 4 * (y * widthPx + x);
    return [...pixels.subarray(offset, offset + 3)];
  };
  const getRow = (y: number): number[] =>
    Array.from({ length: widthPx }, (_, x) => getColor(x, y)[1]);
  const findBrightCenter = (): number[] => {
    const centers = Array.from({ length: heightPx }, (_, y) =>
      getRow(y).flatMap((level, x) => (level >= MIN_BRIGHT_LEVEL ? [[x + 0.5, y + 0.5]] : [])),
    ).flat();
    return [0, 1].map(
      (axis) => centers.reduce((sum, center) => sum + center[axis], 0) / centers.length,
    );
  };
  return { getColor, getRow, findBrightCenter };
}
