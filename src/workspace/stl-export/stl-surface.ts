import type { SurfaceSource } from "@/core/mesh/surface-source";

/** One row of the STL export sheet. */
export interface StlSurface {
  readonly id: string;
  readonly name: string;
  readonly source: SurfaceSource;
  readonly color?: string;
}
