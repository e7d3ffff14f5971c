import type { TgpuCommandEncoder, TgpuComputePipeline } from "typegpu";
import type { MetalReducer } from "@/core/enhancement/metal/metal-reducer";
import { createSuperResolver } from "@/core/enhancement/super-resolution/super-resolver";
import { dispatchGrid } from "@/core/gpu/passes";
import { cachePerKey, cachePerRoot } from "@/core/gpu/root-cache";
import { createScratchResources } from "@/core/gpu/scratch-resources";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { createVoxelTransform, PATIENT_GRID } from "@/core/volume/voxel-transform";
import type { Enhancement, Slab } from "../view-spec";
import { imageRaySlot, type ImageMapping, type ImageView, type RayFunction } from "./image-mapping";
import { createIntensityTexture, type IntensityImage, type SampleLattice } from "./intensity-image";
import {
  resliceLayout,
  resliceVolume,
  Reslicing,
  voxelFilterSlot,
  type VoxelFilter,
} from "./reslice-kernel";

export type ResliceRequest = Pick<ImageView, "mapping" | "slab" | "enhancement">;

/** Samples the volume along a mapping's rays and enhances it. Each result is valid until the next one. */
interface Reslicer {
  prepare(request: ResliceRequest): Promise<void>;
  reslice(
    encoder: TgpuCommandEncoder,
    request: ResliceRequest,
    lattice: SampleLattice,
  ): IntensityImage;
  destroy(): void;
}

const MIN_DITHERED_STEP_COUNT = 24;
const NO_ENHANCEMENT: Enhancement = { superResolutionStrength: 0, metalReductionStrength: 0 };

export const getReslicePipelines = cachePerKey((computeRay: RayFunction) =>
  cachePerRoot((root) => {
    const createPipeline = (filter: VoxelFilter): TgpuComputePipeline =>
      root
        .with(imageRaySlot, computeRay)
        .with(voxelFilterSlot, filter)
        .createComputePipeline({ compute: resliceVolume });
    return {
      aligned: createPipeline("aligned"),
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
  if (canDither && stepCount >= MIN_DITHERED_STEP_COUNT) return "dithered";
  return mapping.isVoxelAligned ? "aligned" : "linear";
}

export function createReslicer(volume: GpuVolume, metalReducer: MetalReducer): Reslicer {
  const { root } = volume;
  const patientToVoxel = createVoxelTransform(PATIENT_GRID, volume.study);
  const reslicing = root.createUniform(Reslicing);
  const scratch = createScratchResources((size) => {
    const texture = createIntensityTexture(root, size);
    return {
      ...texture,
      bindGroup: root.createBindGroup(resliceLayout, { reslicing, output: texture.view }),
    };
  });
  const superResolver = createSuperResolver(volume);
  const getPipeline = (request: ResliceRequest): TgpuComputePipeline =>
    getReslicePipelines(request.mapping.computeRay)(root)[selectFilter(request)];

  return {
    async prepare(request) {
      const { superResolutionStrength, metalReductionStrength } =
        request.enhancement ?? NO_ENHANCEMENT;
      // A pane may draw with this pipeline at any moment, which `initAsync` would make throw.
      getPipeline(request).initSync();
      if (superResolutionStrength > 0) await superResolver.prepare();
      if (metalReductionStrength > 0) await metalReducer.correctSlices();
    },
    reslice(encoder, request, lattice) {
      const { mapping, slab } = request;
      const { superResolutionStrength, metalReductionStrength } =
        request.enhancement ?? NO_ENHANCEMENT;
      const output = scratch.reserve(...lattice.size);
      reslicing.write({
        ...lattice,
        patientToVoxel,
        stepMm: mapping.pitchMm[2],
        halfStepCount: countSlabSteps(mapping, slab) / 2,
        isMaximum: Number(slab.mode === "maximum"),
        metalReductionStrength,
      });
      const bindGroups = [
        volume.bindGroup,
        mapping.bindGroup,
        metalReducer.getBindGroup(),
        output.bindGroup,
      ];
      dispatchGrid(encoder, getPipeline(request), bindGroups, lattice.size);
      const image = { lattice, bindGroup: output.inputBindGroup };
      return superResolutionStrength > 0
        ? superResolver.upscale(encoder, image, superResolutionStrength)
        : image;
    },
    destroy() {
      superResolver.destroy();
      scratch.destroy();
      reslicing.buffer.destroy();
    },
  };
}
