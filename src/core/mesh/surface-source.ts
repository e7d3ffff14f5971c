import type { Mask } from "@/core/mask/mask";
import type { GpuVolume } from "@/core/volume/gpu-volume";

/** "exact" is the voxel faces themselves; "smooth" is a manifold surface without their steps. */
type SurfaceStyle = "smooth" | "exact";

/** What to mesh. The mask alone decides the surface's topology. */
export interface SurfaceSource {
  readonly mask: Mask;
  /** The threshold that selected `mask`. A smooth surface then interpolates intensities. */
  readonly threshold?: { readonly volume: GpuVolume; readonly intensity: number };
}

export interface SurfaceRequest extends SurfaceSource {
  readonly style: SurfaceStyle;
  /** Every `stride`-th voxel on each axis is sampled. 1 is full detail. */
  readonly stride: number;
}
