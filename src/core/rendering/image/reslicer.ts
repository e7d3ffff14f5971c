import type { TgpuCommandEncoder, TgpuComputePipeline } from "typegpu";
import { dispatchGrid } from "@/core/gpu/passes";
import { cachePerKey, cachePerRoot } from "@/core/gpu/root-cache";
import { createScratchResources } from "@/core/gpu/scratch-resources";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { createVoxelTransform, PATIENT_GRID } from "@/core/volume/voxel-transform";
import type { Slab } from "../view-spec";
import { imageRaySlot, type ImageMapping, type ImageView, type RayFunction } from "./image-mapping";
import { createIntensityTexture, type IntensityImage, type SampleLattice } from "./intensity-image";
import {
  resliceLayout,
  resliceVolume,
  Reslicing,
  voxelFilterSlot,
  type VoxelFilter,
} from "./reslice-kernel";

type ResliceRequest = Pick<ImageView, "mapping" | "slab" | "enhancement">;

/** Samples the volume along a mapping's rays. Each result is valid until the next one. */
export interface Reslicer {
  prepare(request: ResliceRequest): Promise<void>;
  reslice(
    encoder: TgpuCommandEncoder,
    request: ResliceRequest,
    lattice: SampleLattice,
  ): IntensityImage;
  destroy(): void;
}

const MIN_DITHERED_STEP_COUNT = 24;

const getPipelines = cachePerKey((computeRay: RayFunction) =>
  cachePerRoot((root) => {
    const createPipeline = (filter: VoxelFilter): TgpuComputePipeline =>
      root
        .with(imageRaySlot, computeRay)
        .with(voxelFilterSlot, filter)
        .createComputePipeline({ compute: resliceVolume });
    return {
      linear: createPipeline("linear"),
      cubic: createPipeline("cubic"),
      dithered: createPipeline("dithered"),
    };
  }),
);

/** A slab is at least one voxel thick. */
export function countSlabSteps(mapping: ImageMapping, slab: Slab): number {
  return Math.max(1, slab.thicknessMm / mapping.pitchMm[2]);
}

function selectFilter({ mapping, slab }: ResliceRequest): VoxelFilter {
  const stepCount = countSlabSteps(mapping, slab);
  if (stepCount < 2 && !mapping.isVoxelAligned) return "cubic";
  const canDither = slab.mode === "average" || mapping.isVoxelAligned;
  return canDither && stepCount >= MIN_DITHERED_STEP_COUNT ? "dithered" : "linear";
}

export function createReslicer(volume: GpuVolume): Reslicer {
  const { root } = volume;
  const patientToVoxel = createVoxelTransform(PATIENT_GRID, volume.study);
  const reslicing = root.createUniform(Reslicing);
  const bindGroup = root.createBindGroup(resliceLayout, { reslicing });
  const scratch = createScratchResources((size) => createIntensityTexture(root, size));
  const getPipeline = (request: ResliceRequest): TgpuComputePipeline =>
    getPipelines(request.mapping.computeRay)(root)[selectFilter(request)];

  return {
    prepare: (request) => getPipeline(request).initAsync(),
    reslice(encoder, request, lattice) {
      const { mapping, slab } = request;
      const output = scratch.reserve(...lattice.size);
      reslicing.write({
        ...lattice,
        patientToVoxel,
        stepMm: mapping.pitchMm[2],
        halfStepCount: countSlabSteps(mapping, slab) / 2,
        isMaximum: Number(slab.mode === "maximum"),
      });
      const bindGroups = [volume.bindGroup, mapping.bindGroup, bindGroup, output.outputBindGroup];
      dispatchGrid(encoder, getPipeline(request), bindGroups, lattice.size);
      return { lattice, bindGroup: output.inputBindGroup };
    },
    destroy() {
      scratch.destroy();
      reslicing.buffer.destroy();
    },
  };
}
