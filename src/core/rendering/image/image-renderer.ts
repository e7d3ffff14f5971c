import type { MetalReducer } from "@/core/enhancement/metal/metal-reducer";
import {
  arePipelinesCompiled,
  compilePipelines,
  type Pipeline,
} from "@/core/gpu/compile-pipelines";
import { clearView } from "@/core/gpu/passes";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import type { RenderTarget, ViewRenderer } from "../view-renderer";
import { createImageDisplay } from "./image-display";
import type { ImageView } from "./image-mapping";
import { createMaskOverlay } from "./mask-overlay";
import { createReslicer } from "./reslicer";
import { planLattice } from "./sample-lattice";
import { createThresholdTint } from "./threshold-tint";

/** A plain slice, which stands in for the few frames in which a view's own pipelines compile. */
function createDraftView({ mapping, frame, window }: ImageView): ImageView {
  const slab = { thicknessMm: 0, mode: "average" } as const;
  return { mapping: { ...mapping, isVoxelAligned: true }, frame, window, slab };
}

/**
 * Draws every 2D view. The volume is sampled once for each voxel in view and then magnified, so the
 * cost of a slab does not grow with the screen's resolution.
 */
export function createImageRenderer(
  volume: GpuVolume,
  metalReducer: MetalReducer,
): ViewRenderer<ImageView> {
  const reslicer = createReslicer(volume, metalReducer);
  const display = createImageDisplay(volume);
  const tint = createThresholdTint(volume);
  const maskOverlay = createMaskOverlay(volume);
  const stages = [reslicer, display, tint, maskOverlay] as const;

  function listPipelines(view: ImageView, format: GPUTextureFormat): Pipeline[] {
    return stages.flatMap((stage) => stage.listPipelines(view, format));
  }

  /** Returns false, having drawn nothing, when a pipeline is not compiled. */
  function drawView(view: ImageView, target: RenderTarget): boolean {
    if (!arePipelinesCompiled(listPipelines(view, target.format))) return false;
    const encoder = volume.root.createCommandEncoder();
    const image = reslicer.reslice(encoder, view, planLattice(view, target));
    display.draw(encoder, view, image, target);
    tint.draw(encoder, view, target);
    maskOverlay.draw(encoder, view, target);
    encoder.submit();
    return true;
  }

  return {
    prepare: (view, format) => compilePipelines(listPipelines(view, format)),
    render(view, target) {
      if (drawView(view, target)) return true;
      if (!drawView(createDraftView(view), target)) clearView(volume.root, target.view);
      return false;
    },
    destroy() {
      for (const stage of stages) stage.destroy();
    },
  };
}
