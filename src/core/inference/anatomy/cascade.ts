import { getGridCenterMm } from "@/core/geometry/voxel-grid";
import { createInputMapping } from "@/core/inference/gray-levels";
import { createModelGrid, type Bounds } from "@/core/inference/model-grid";
import { runNetwork, runWithSession, type InferenceServices } from "@/core/inference/model-session";
import { createProbabilityMap, type ProbabilityMap } from "@/core/inference/probability-map";
import type { JobOptions } from "@/core/tasks/job-options";
import { processInOrder } from "@/core/tasks/process-in-order";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { resampleVolume } from "@/core/volume/resample-volume";
import { PATIENT_GRID } from "@/core/volume/voxel-transform";
import { storeTile } from "./store-tile";
import { createTiles, type Region } from "./tiling";

/** Keep in step with training/anatomy/stages.py. */
const NETWORK_SPACINGS_MM = { locator: 1.5, jaws: 0.6, canal: 0.5 };
/** Larger than any study. */
const UNIFORM_PRIOR_SIZE_MM = 1e4;

interface PredictionRequest {
  readonly networkName: keyof typeof NETWORK_SPACINGS_MM;
  /** Of the map. */
  readonly bounds: Bounds;
  /** The part of `bounds` that must be predicted. The rest may be left at 0. */
  readonly region?: Region;
}

/** Runs networks in turn. Each one's result is the prior that limits the next one's. */
export interface Cascade {
  /** The map stays valid until `destroy` is called. */
  predict(request: PredictionRequest, options: JobOptions): Promise<ProbabilityMap>;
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
  const maps = [await createUniformPrior(volume)];

  const predict: Cascade["predict"] = async ({ networkName, bounds, region }, { onProgress }) => {
    const prior = maps[maps.length - 1];
    const grid = createModelGrid(bounds, NETWORK_SPACINGS_MM[networkName]);
    const map = await createProbabilityMap(volume.root, grid);
    maps.push(map);
    const tiles = await createTiles(grid, region, signal);
    // While the network runs on one tile, the next is resampled and the last is stored.
    let previousRun: Promise<unknown> = Promise.resolve();
    await runWithSession(services, networkName, (session) =>
      processInOrder(tiles, {
        concurrency: 2,
        async load(tile) {
          const values = await resampleVolume(volume, tile, { mapping, signal });
          const run = previousRun.then(() => runNetwork(session, { grid: tile, values }, signal));
          previousRun = run;
          return run;
        },
        async consume(prediction, index) {
          await storeTile(map, prior, prediction);
          onProgress?.((index + 1) / tiles.length);
        },
      }),
    );
    return map;
  };

  return { predict, destroy: () => maps.forEach(({ texture }) => texture.destroy()) };
}
