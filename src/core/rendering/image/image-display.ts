import type { TgpuCommandEncoder } from "typegpu";
import type { Pipeline } from "@/core/gpu/compile-pipelines";
import { cachePerKey, cachePerVariant } from "@/core/gpu/root-cache";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import type { RenderTarget } from "../view-renderer";
import {
  Display,
  displayLayout,
  isTonedSlot,
  placeCellCorner,
  shadeImage,
} from "./display-shaders";
import { getFrameRect, imageRaySlot, type ImageView, type RayFunction } from "./image-mapping";
import type { IntensityImage } from "./intensity-image";

/** Magnifies an `IntensityImage` to the target and applies the window. */
interface ImageDisplay {
  listPipelines(view: ImageView, format: GPUTextureFormat): Pipeline[];
  draw(
    encoder: TgpuCommandEncoder,
    view: ImageView,
    image: IntensityImage,
    target: RenderTarget,
  ): void;
  destroy(): void;
}

const CORNERS_PER_CELL = 4;
const OPAQUE_BLACK = [0, 0, 0, 1];
const NO_TONING = { sharpening: 0, shadowGain: 1 };

export const getDisplayPipeline = cachePerKey((computeRay: RayFunction) =>
  cachePerVariant((root, format: GPUTextureFormat, isToned: boolean) =>
    root
      .with(imageRaySlot, computeRay)
      .with(isTonedSlot, isToned)
      .createRenderPipeline({
        vertex: placeCellCorner,
        fragment: shadeImage,
        primitive: { topology: "triangle-strip" },
        targets: { format },
      }),
  ),
);

export function createImageDisplay(volume: GpuVolume): ImageDisplay {
  const { root } = volume;
  const display = root.createUniform(Display);
  const displayBindGroup = root.createBindGroup(displayLayout, { display });
  return {
    listPipelines: ({ mapping, toning }, format) => [
      getDisplayPipeline(mapping.computeRay)(root, format, Boolean(toning)),
    ],
    draw(encoder, { mapping, frame, window, toning }, image, target) {
      const { minMm, maxMm, cellCounts } = mapping;
      display.write({
        frame: getFrameRect(frame),
        targetSize: [target.widthPx, target.heightPx],
        minMm,
        maxMm,
        cellCounts,
        latticeOriginMm: image.lattice.originMm,
        latticePitchMm: image.lattice.pitchMm,
        texelSize: [1 / image.textureSize[0], 1 / image.textureSize[1]],
        blackIntensity: window.center - window.width / 2,
        grayPerIntensity: 1 / window.width,
        blackGray: Number(window.isInverted),
        ...(toning ?? NO_TONING),
      });
      const pass = encoder.beginRenderPass({
        colorAttachments: { view: target.view, clearValue: OPAQUE_BLACK },
      });
      pass.setPipeline(
        getDisplayPipeline(mapping.computeRay)(root, target.format, Boolean(toning)),
      );
      for (const { bindGroup } of [volume, mapping, image]) pass.setBindGroup(bindGroup);
      pass.setBindGroup(displayBindGroup);
      pass.draw(CORNERS_PER_CELL, cellCounts[0] * cellCounts[1]);
      pass.end();
    },
    destroy: () => display.buffer.destroy(),
  };
}
