import { d, type TgpuCommandEncoder } from "typegpu";
import { dispatchGrids, type GridDispatch } from "@/core/gpu/passes";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { createScratchResources } from "@/core/gpu/scratch-resources";
import {
  createIntensityTexture,
  type IntensityImage,
} from "@/core/rendering/image/intensity-image";
import type { SampleLattice } from "@/core/rendering/image/sample-lattice";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import {
  applyUpdates,
  BackProjection,
  backProjectionLayout,
  computeUpdates,
  initializeEstimate,
  UPSCALE_FACTOR,
} from "./back-projection-kernels";

/** Doubles the resolution of an image. Each result is valid until the next one. */
interface SuperResolver {
  upscale(encoder: TgpuCommandEncoder, image: IntensityImage, strength: number): IntensityImage;
  destroy(): void;
}

const ITERATION_COUNT = 3;
/** The largest gain with which the iteration converges is 2. */
const MAX_GAIN = 1.9;
/** As a share of the difference between bone and soft tissue. */
const NOISE_CONTRAST = 0.005;

/** In the order in which they run. */
export const getSuperResolutionPipelines = cachePerRoot((root) => {
  const [initialize, compare, apply] = [initializeEstimate, computeUpdates, applyUpdates].map(
    (compute) => root.createComputePipeline({ compute }),
  );
  return [
    initialize,
    apply,
    ...Array.from({ length: ITERATION_COUNT }, () => [compare, apply]).flat(),
  ];
});

function subdivideLattice({ originMm, pitchMm, size }: SampleLattice): SampleLattice {
  const [pitchX, pitchY] = pitchMm.map((mm) => mm / UPSCALE_FACTOR);
  return {
    originMm: [originMm[0] - pitchX / 2, originMm[1] - pitchY / 2],
    pitchMm: [pitchX, pitchY],
    size: [size[0] * UPSCALE_FACTOR, size[1] * UPSCALE_FACTOR],
  };
}

export function createSuperResolver({ root, levels }: GpuVolume): SuperResolver {
  const noiseIntensity = NOISE_CONTRAST * (levels.bone - levels.softTissue);
  const parameters = root.createUniform(BackProjection);
  const scratch = createScratchResources(([width, height]) => {
    const pixelCount = width * height;
    const limits = root.createBuffer(d.arrayOf(d.vec2f, pixelCount)).$usage("storage");
    const updates = root.createBuffer(d.arrayOf(d.f32, pixelCount)).$usage("storage");
    const estimateCount = pixelCount * UPSCALE_FACTOR ** 2;
    const estimates = root.createBuffer(d.arrayOf(d.f32, estimateCount)).$usage("storage");
    const output = createIntensityTexture(root, [width * UPSCALE_FACTOR, height * UPSCALE_FACTOR]);
    return {
      estimates,
      output,
      bindGroup: root.createBindGroup(backProjectionLayout, {
        parameters,
        limits,
        updates,
        estimates,
        output: output.view,
      }),
      destroy: (): void =>
        [limits, updates, estimates, output].forEach((resource) => resource.destroy()),
    };
  });

  return {
    upscale(encoder, image, strength) {
      const { size } = image.lattice;
      const lattice = subdivideLattice(image.lattice);
      const { estimates, output, bindGroup } = scratch.reserve(...size);
      const bindGroups = [bindGroup, image.bindGroup];
      // The result saturates as the gain grows; squaring spreads it evenly over the strengths.
      parameters.write({ size, gain: MAX_GAIN * strength ** 2, noiseIntensity });

      estimates.clear(encoder);
      dispatchGrids(
        encoder,
        bindGroups,
        getSuperResolutionPipelines(root).map((pipeline): GridDispatch => [pipeline, size]),
      );
      return { lattice, textureSize: output.size, bindGroup: output.inputBindGroup };
    },
    destroy() {
      scratch.destroy();
      parameters.buffer.destroy();
    },
  };
}
