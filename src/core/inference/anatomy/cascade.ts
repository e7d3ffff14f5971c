import { getGridCenterMm } from "@/core/geometry/voxel-grid";
import { createInputMapping } from "@/core/inference/gray-levels";
import { runWithSession, type InferenceServices } from "@/core/inference/model-session";
import type { JobOptions } from "@/core/tasks/job-options";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { resampleVolume } from "@/core/volume/resample-volume";
import { PATIENT_GRID } from "@/core/volume/voxel-transform";
import { createModelGrid, type Bounds } from "@/core/inference/model-grid";
import { createProbabilityMap, type ProbabilityMap } from "@/core/inference/probability-map";
import { storeTile } from "./store-tile";
import { createTiles } from "./tiling";

/** Keep in step with training/anatomy/stages.py. */
const NETWORK_SPACINGS_MM = { locator: 1.5, jaws: 0.6, canal: 0.5 };
/** Larger than any study. */
const UNIFORM_PRIOR_SIZE_MM = 1e4;

/** Runs networks in turn. Each one's result is the prior that limits the next one's. */
export interface Cascade {
  /** The map stays valid until the next call of `predict` or `destroy`. */
  predict(
    networkName: keyof typeof NETWORK_SPACINGS_MM,
    bounds: Bounds,
    options: JobOptions,
  ): Promise<ProbabilityMap>;
  destroy(): void;
}

/** Returns a one-voxel map that allows every structure everywhere. */
async function createUniformPrior({ root, study }: GpuVolume): Promise<ProbabilityMap> {
  const prior = await createProbabilityMap(root, {
    ...PATIENT_GRID,
    originMm: getGridCenterMm(study),
    spacingMm: [UNIFORM_PRIOR_SIZE_MM, UNIFORM_PRIOR_SIZE_MM, UNIFORM_PRIOR_SIZE_MM],
  });
  const texel = Uint8Array.of(255, 255, 255, 255);
  root.device.queue.writeTexture({ texture: prior.texture }, texel, {}, [1, 1, 1]);
  return prior;
}

export async function createCascade(
  services: InferenceServices,
  volume: GpuVolume,
  signal: AbortSignal,
): Promise<Cascade> {
  const mapping = createInputMapping(volume.histogram);
  let latestMap = await createUniformPrior(volume);

  const predict: Cascade["predict"] = (networkName, bounds, { onProgress }) =>
    runWithSession(services, networkName, async (session) => {
      const prior = latestMap;
      const grid = createModelGrid(bounds, NETWORK_SPACINGS_MM[networkName]);
      const tiles = createTiles(grid);
      latestMap = await createProbabilityMap(volume.root, grid);
      try {
        for (const [tileIndex, tile] of tiles.entries()) {
          const [width, height, depth] = tile.dims;
          const values = await resampleVolume(volume, tile, { mapping, signal });
          const output = await session.run({ shape: [1, 1, depth, height, width], values }, signal);
          await storeTile(latestMap, prior, { tile, probabilities: output.values });
          onProgress?.((tileIndex + 1) / tiles.length);
        }
        return latestMap;
      } finally {
        prior.texture.destroy();
      }
    });

  return { predict, destroy: () => latestMap.texture.destroy() };
}
