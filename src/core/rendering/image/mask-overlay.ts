import { common, type TgpuCommandEncoder } from "typegpu";
import type { Vec2 } from "@/core/geometry/vector";
import type { Pipeline } from "@/core/gpu/compile-pipelines";
import { drawFullScreen, OVERLAY_BLEND } from "@/core/gpu/passes";
import { cachePerKey, cachePerRoot, cachePerVariant } from "@/core/gpu/root-cache";
import { getLinearSampler } from "@/core/gpu/samplers";
import { createScratchResources } from "@/core/gpu/scratch-resources";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import type { RenderTarget } from "../view-renderer";
import type { MaskLayer } from "../view-spec";
import { createGpuMask, type GpuMask } from "./gpu-mask";
import { getFrameRect, imageRaySlot, type ImageView, type RayFunction } from "./image-mapping";
import {
  coverageLayout,
  MaskFrame,
  maskFrameLayout,
  shadeCoverage,
  shadeOutline,
} from "./mask-shaders";
import { countSlabSteps } from "./reslicer";

/** Draws a view's masks over its image. */
interface MaskOverlay {
  listPipelines(view: ImageView, format: GPUTextureFormat): Pipeline[];
  draw(encoder: TgpuCommandEncoder, view: ImageView, target: RenderTarget): void;
  destroy(): void;
}

/** Masks that no view shows stay on the GPU up to this number, so that showing them is instant. */
const MAX_HIDDEN_MASK_COUNT = 8;

const getCoveragePipeline = cachePerKey((computeRay: RayFunction) =>
  cachePerRoot((root) =>
    root.with(imageRaySlot, computeRay).createRenderPipeline({
      vertex: common.fullScreenTriangle,
      fragment: shadeCoverage,
      targets: { format: "r16float" },
    }),
  ),
);

const getOutlinePipeline = cachePerVariant((root, format: GPUTextureFormat) =>
  root.createRenderPipeline({
    vertex: common.fullScreenTriangle,
    fragment: shadeOutline,
    targets: { format, blend: OVERLAY_BLEND },
  }),
);

export function createMaskOverlay({ root, study }: GpuVolume): MaskOverlay {
  const frameUniform = root.createUniform(MaskFrame);
  const frameBindGroup = root.createBindGroup(maskFrameLayout, { frame: frameUniform });
  const scratch = createScratchResources((size) => {
    const coverage = root.createTexture({ size, format: "r16float" }).$usage("render", "sampled");
    const linearSampler = getLinearSampler(root);
    return {
      view: coverage.createView("render"),
      bindGroup: root.createBindGroup(coverageLayout, { coverage, linearSampler }),
      destroy: () => coverage.destroy(),
    };
  });
  /** By layer id, least recently drawn first. */
  const gpuMasks = new Map<string, GpuMask>();

  function uploadLayer(layer: MaskLayer): GpuMask {
    let gpuMask = gpuMasks.get(layer.id);
    if (!gpuMask?.canHold(layer.mask)) {
      gpuMask?.destroy();
      gpuMask = createGpuMask(root, study, layer.mask);
    }
    gpuMasks.delete(layer.id);
    gpuMasks.set(layer.id, gpuMask);
    gpuMask.update(layer);
    return gpuMask;
  }

  function evictMasks(maxCount: number): void {
    for (const [id, gpuMask] of gpuMasks) {
      if (gpuMasks.size <= maxCount) return;
      gpuMask.destroy();
      gpuMasks.delete(id);
    }
  }

  return {
    listPipelines: ({ mapping, masks = [] }, format) =>
      masks.length > 0
        ? [getCoveragePipeline(mapping.computeRay)(root), getOutlinePipeline(root, format)]
        : [],
    draw(encoder, { mapping, frame, slab, masks = [] }, target) {
      if (masks.length === 0) return;
      const coverageSize: Vec2 = [Math.ceil(frame.size.widthPt), Math.ceil(frame.size.heightPt)];
      const coverage = scratch.reserve(...coverageSize);
      frameUniform.write({
        rect: getFrameRect(frame),
        coverageSize,
        ptPerPx: frame.size.widthPt / target.widthPx,
        stepMm: mapping.pitchMm[2],
        halfStepCount: countSlabSteps(mapping, slab) / 2,
      });
      for (const layer of masks) {
        const bindGroups = [frameBindGroup, uploadLayer(layer).bindGroup];
        drawFullScreen(
          encoder,
          getCoveragePipeline(mapping.computeRay)(root),
          [...bindGroups, mapping.bindGroup],
          { view: coverage.view },
          coverageSize,
        );
        drawFullScreen(
          encoder,
          getOutlinePipeline(root, target.format),
          [...bindGroups, coverage.bindGroup],
          { view: target.view, loadOp: "load" },
        );
      }
      evictMasks(masks.length + MAX_HIDDEN_MASK_COUNT);
    },
    destroy() {
      evictMasks(0);
      scratch.destroy();
      frameUniform.buffer.destroy();
    },
  };
}
