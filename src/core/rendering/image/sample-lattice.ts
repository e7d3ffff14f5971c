import { clampValue } from "@/core/geometry/scalar";
import type { Vec2 } from "@/core/geometry/vector";
import type { PixelSize } from "../view-renderer";
import { getFrameRect, type ImageView } from "./image-mapping";

/** Regularly spaced points in image coordinates. */
export interface SampleLattice {
  readonly originMm: Vec2;
  readonly pitchMm: Vec2;
  readonly size: Vec2;
}

/** On one axis, samples lie at `anchorMm` plus the multiples of `pitchMm`. */
interface AxisSpacing {
  readonly anchorMm: number;
  readonly pitchMm: number;
}

/** Samples beyond the visible ones, for the filters that follow to read. */
const LATTICE_MARGIN = 4;

/**
 * Samples each voxel, unless voxels are finer than pixels. Then an aligned image skips whole voxels,
 * so that it needs no filter, and any other image is sampled at the pixels' centers.
 */
function selectSpacing({ mapping, frame }: ImageView, axis: number, lengthPx: number): AxisSpacing {
  const { minMm, sizeMm } = getFrameRect(frame);
  const pixelMm = sizeMm[axis] / lengthPx;
  const voxelMm = mapping.pitchMm[axis];
  return mapping.isVoxelAligned || voxelMm >= pixelMm
    ? { anchorMm: 0, pitchMm: voxelMm * Math.max(1, Math.floor(pixelMm / voxelMm)) }
    : { anchorMm: minMm[axis] + pixelMm / 2, pitchMm: pixelMm };
}

/** Covers the visible part of the image. */
export function planLattice(view: ImageView, { widthPx, heightPx }: PixelSize): SampleLattice {
  const { mapping } = view;
  const { minMm, sizeMm } = getFrameRect(view.frame);
  const [x, y] = [widthPx, heightPx].map((lengthPx, axis) => {
    const { anchorMm, pitchMm } = selectSpacing(view, axis, lengthPx);
    const getIndex = (positionMm: number): number => {
      const clampedMm = clampValue(positionMm, mapping.minMm[axis], mapping.maxMm[axis]);
      return Math.floor((clampedMm - anchorMm) / pitchMm);
    };
    const startIndex = getIndex(minMm[axis]) - LATTICE_MARGIN;
    const endIndex = getIndex(minMm[axis] + sizeMm[axis]) + LATTICE_MARGIN + 2;
    return { originMm: anchorMm + startIndex * pitchMm, pitchMm, count: endIndex - startIndex };
  });
  return {
    originMm: [x.originMm, y.originMm],
    pitchMm: [x.pitchMm, y.pitchMm],
    size: [x.count, y.count],
  };
}
