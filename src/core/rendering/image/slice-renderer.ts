import type { TgpuRoot } from "typegpu";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import type { ViewRenderer } from "../view-renderer";
import type { SliceViewSpec } from "../view-spec";
import { getDisplayPipeline } from "./image-display";
import type { ImageView } from "./image-mapping";
import { computePlaneRay, createPlaneMapper } from "./plane-mapping";
import { getReslicePipeline } from "./reslicer";

/** Compiles what an orthogonal slice needs. No slice may be drawn until this resolves. */
export function compileSlicePipelines(root: TgpuRoot, format: GPUTextureFormat): Promise<void> {
  return compilePipelines([
    getReslicePipeline(computePlaneRay)(root, "aligned", false, false),
    getDisplayPipeline(computePlaneRay)(root, format, false),
  ]);
}

/** `imageRenderer` is borrowed: destroying the slice renderer leaves it intact. */
export function createSliceRenderer(
  { root, study }: GpuVolume,
  imageRenderer: ViewRenderer<ImageView>,
): ViewRenderer<SliceViewSpec> {
  const planeMapper = createPlaneMapper(root, study);

  function createImageView(spec: SliceViewSpec): ImageView {
    const { plane, size, mmPerPt } = spec.viewport;
    const { mapping, originMm } = planeMapper.mapPlane(plane);
    return { ...spec, mapping, frame: { centerMm: originMm, size, mmPerPt } };
  }

  return {
    prepare: (spec, format) => imageRenderer.prepare(createImageView(spec), format),
    render: (spec, target) => imageRenderer.render(createImageView(spec), target),
    destroy: () => planeMapper.destroy(),
  };
}
