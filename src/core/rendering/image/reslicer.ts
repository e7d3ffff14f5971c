import { common, type TgpuCommandEncoder, type TgpuRenderPipeline } from "typegpu";
import type { MetalReducer } from "@/core/enhancement/metal/metal-reducer";
import {
  createSuperResolver,
  getSuperResolutionPipelines,
} from "@/core/enhancement/super-resolution/super-resolver";
import type { Pipeline } from "@/core/gpu/compile-pipelines";
import { drawFullScreen } from "@/core/gpu/passes";
import { cachePerKey, cachePerVariant } from "@/core/gpu/root-cache";
import { createScratchResources } from "@/core/gpu/scratch-resources";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import type { Enhancement, Slab } from "../view-spec";
import { imageRaySlot, type ImageMapping, type ImageView, type RayFunction } from "./image-mapping";
import { createIntensityTexture, INTENSITY_FORMAT, type IntensityImage } from "./intensity-image";
import {
  isSlabSlot,
  reducesMetalSlot,
  resliceLayout,
  resliceVolume,
  Reslicing,
  voxelFilterSlot,
  type VoxelFilter,
} from "./reslice-kernel";
import type { SampleLattice } from "./sample-lattice";

export type ResliceRequest = Pick<ImageView, "mapping" | "slab" | "enhancement">;

/** Samples the volume along a mapping's rays and enhances it. Each result is valid until the next one. */
interface Reslicer {
  listPipelines(request: ResliceRequest): Pipeline[];
  reslice(
    encoder: TgpuCommandEncoder,
    request: ResliceRequest,
    lattice: SampleLattice,
  ): IntensityImage;
  destroy(): void;
}

const MIN_DITHERED_STEP_COUNT = 24;
/** With coarser voxels, dithering shows as ripples in thin cortex. */
const MAX_DITHERED_PITCH_MM = 0.35;
/** An average of fewer samples would be visibly noisier than that of every voxel. */
const MIN_STRIDED_STEP_COUNT = 64;
const NO_ENHANCEMENT: Enhancement = { superResolutionStrength: 0, metalReductionStrength: 0 };

export const getReslicePipeline = cachePerKey((computeRay: RayFunction) =>
  cachePerVariant((root, filter: VoxelFilter, isSlab: boolean, reducesMetal: boolean) =>
    root
      .with(imageRaySlot, computeRay)
      .with(voxelFilterSlot, filter)
      .with(isSlabSlot, isSlab)
      .with(reducesMetalSlot, reducesMetal)
      .createRenderPipeline({
        vertex: common.fullScreenTriangle,
        fragment: resliceVolume,
        targets: { format: INTENSITY_FORMAT },
      }),
  ),
);

/** A slab is at least one voxel thick. */
export function countSlabSteps(mapping: ImageMapping, slab: Slab): number {
  return Math.max(1, slab.thicknessMm / mapping.pitchMm[2]);
}

function selectFilter({ mapping, slab }: ResliceRequest): VoxelFilter {
  const stepCount = countSlabSteps(mapping, slab);
  if (stepCount < 2 && !mapping.isVoxelAligned) return "cubic";
  const canDither =
    mapping.isVoxelAligned ||
    (slab.mode === "average" && mapping.pitchMm[2] <= MAX_DITHERED_PITCH_MM);
  if (canDither && stepCount >= MIN_DITHERED_STEP_COUNT) return "dithered";
  return mapping.isVoxelAligned ? "aligned" : "linear";
}

/** Returns the step along a ray, in voxels. A thick average needs none finer than the lattice. */
function selectStride({ mapping, slab }: ResliceRequest, lattice: SampleLattice): number {
  if (slab.mode !== "average" || mapping.isVoxelAligned) return 1;
  const maxStride = countSlabSteps(mapping, slab) / MIN_STRIDED_STEP_COUNT;
  return Math.max(1, Math.min(lattice.pitchMm[0] / mapping.pitchMm[0], maxStride));
}

export function createReslicer(volume: GpuVolume, metalReducer: MetalReducer): Reslicer {
  const { root } = volume;
  const reslicing = root.createUniform(Reslicing);
  const bindGroup = root.createBindGroup(resliceLayout, { reslicing });
  const scratch = createScratchResources((size) => createIntensityTexture(root, size));
  const superResolver = createSuperResolver(volume);

  function getPipeline(request: ResliceRequest): TgpuRenderPipeline {
    const { mapping, slab, enhancement = NO_ENHANCEMENT } = request;
    const isSlab = countSlabSteps(mapping, slab) > 1;
    const reducesMetal = enhancement.metalReductionStrength > 0;
    return getReslicePipeline(mapping.computeRay)(
      root,
      selectFilter(request),
      isSlab,
      reducesMetal,
    );
  }

  return {
    listPipelines: (request) => [
      getPipeline(request),
      ...(request.enhancement?.superResolutionStrength ? getSuperResolutionPipelines(root) : []),
    ],
    reslice(encoder, request, lattice) {
      const { mapping, slab } = request;
      const { superResolutionStrength, metalReductionStrength } =
        request.enhancement ?? NO_ENHANCEMENT;
      const output = scratch.reserve(...lattice.size);
      const stride = selectStride(request, lattice);
      reslicing.write({
        ...lattice,
        stepMm: mapping.pitchMm[2] * stride,
        halfStepCount: countSlabSteps(mapping, slab) / stride / 2,
        isMaximum: Number(slab.mode === "maximum"),
        metalReductionStrength,
      });
      const bindGroups = [
        volume.bindGroup,
        mapping.bindGroup,
        metalReducer.getBindGroup(),
        bindGroup,
      ];
      drawFullScreen(
        encoder,
        getPipeline(request),
        bindGroups,
        { view: output.view },
        lattice.size,
      );
      const image = { lattice, textureSize: output.size, bindGroup: output.inputBindGroup };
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
