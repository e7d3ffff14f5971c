import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { DensitySampler } from "./density-sampler";

/** What every stage of the search needs. */
export interface SearchContext {
  readonly study: VoxelGrid;
  readonly sampleDensity: DensitySampler;
  readonly yieldIfDue: () => Promise<void>;
}
