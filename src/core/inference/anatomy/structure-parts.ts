import { encloseGrid } from "@/core/inference/model-grid";
import type { ProbabilityMap } from "@/core/inference/probability-map";
import { filterComponents } from "@/core/mask/connected-components";
import { createEmptyMask, type Mask } from "@/core/mask/mask";
import { subtractMasks, uniteMasks } from "@/core/mask/mask-operations";
import { processInOrder } from "@/core/tasks/process-in-order";
import { extractMask } from "./extract-mask";

/** The smallest part that is kept, by channel: lower jaw, upper jaw, upper teeth, lower teeth. */
const MIN_PART_VOLUMES_MM3 = [600, 300, 30, 30];

/** On the map's grid, so that finding them costs the same whatever the study's voxel size. */
export interface StructureParts {
  /** For each channel, its connected parts that are large enough to be that structure. */
  readonly structures: readonly Mask[];
  /** The other parts of every channel. */
  readonly smallParts: Mask;
}

export async function findStructureParts(
  map: ProbabilityMap,
  signal?: AbortSignal,
): Promise<StructureParts> {
  const { grid } = map;
  const bounds = encloseGrid(grid);
  const structures: Mask[] = [];
  let smallParts = createEmptyMask(grid);
  // The GPU extracts the next channel while JavaScript filters the last.
  await processInOrder([...MIN_PART_VOLUMES_MM3.keys()], {
    concurrency: 1,
    load: (channelIndex) => extractMask(map, { channelIndex, grid, bounds }, { signal }),
    async consume(mask, channelIndex) {
      const minVolumeMm3 = MIN_PART_VOLUMES_MM3[channelIndex];
      const structure = await filterComponents(mask, { minVolumeMm3 }, { signal });
      structures.push(structure);
      smallParts = await uniteMasks(smallParts, await subtractMasks(mask, structure));
    },
  });
  return { structures, smallParts };
}
