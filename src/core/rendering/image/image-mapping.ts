import { d, tgpu, type TgpuBindGroup } from "typegpu";
import type { Vec2, Vec3 } from "@/core/geometry/vector";
import type { ViewSize } from "@/core/geometry/viewport";
import type { ImageAppearance, SliceViewSpec } from "../view-spec";

/** The point of the study that an image point shows, and the direction of its slab. */
export const ImageRay = d.struct({ voxelIndex: d.vec3f, voxelsPerMm: d.vec3f });

export type RayFunction = (imagePointMm: d.v2f) => d.InferGPU<typeof ImageRay>;

export const imageRaySlot = tgpu.slot<RayFunction>();

/**
 * The geometry of one kind of 2D view. Image coordinates are in mm, rightward
 * and downward, and do not change as the view pans or zooms.
 */
export interface ImageMapping {
  /** A module-level shader function. It reads only the layout that `bindGroup` fills. */
  readonly computeRay: RayFunction;
  readonly bindGroup: TgpuBindGroup;
  /** The image's extent. It is black beyond. */
  readonly minMm: Vec2;
  readonly maxMm: Vec2;
  /** The voxel pitch rightward, downward and along the rays. Samples lie at its multiples. */
  readonly pitchMm: Vec3;
  /** True when those samples are centered on voxel columns, so that they need no filtering. */
  readonly isVoxelAligned: boolean;
  /** The number of columns and rows of cells within which `computeRay` is close to linear. */
  readonly cellCounts: Vec2;
}

/** The part of an image that a view shows. */
interface ImageFrame {
  readonly centerMm: Vec2;
  readonly size: ViewSize;
  readonly mmPerPt: number;
}

/** Makes a thick slab read like a radiograph. */
interface Toning {
  /** The weight of an unsharp mask. */
  readonly sharpening: number;
  /** The slope at black of a tone curve that keeps black and white; 1 is linear. */
  readonly shadowGain: number;
}

export interface ImageView extends ImageAppearance, Pick<SliceViewSpec, "tint"> {
  readonly mapping: ImageMapping;
  readonly frame: ImageFrame;
  readonly toning?: Toning;
}

export const ImageRect = d.struct({ minMm: d.vec2f, sizeMm: d.vec2f });

export function getFrameRect({ centerMm, size, mmPerPt }: ImageFrame): {
  minMm: Vec2;
  sizeMm: Vec2;
} {
  const sizeMm: Vec2 = [size.widthPt * mmPerPt, size.heightPt * mmPerPt];
  return { minMm: [centerMm[0] - sizeMm[0] / 2, centerMm[1] - sizeMm[1] / 2], sizeMm };
}
