import type { GpuVolume } from "@/core/volume/gpu-volume";
import type { ViewRenderer } from "../view-renderer";
import type { SliceViewSpec } from "../view-spec";
import type { ImageView } from "./image-mapping";
import { createPlaneMapper } from "./plane-mapping";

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
    prepare: (spec) => imageRenderer.prepare(createImageView(spec)),
    render: (spec, target) => imageRenderer.render(createImageView(spec), target),
    destroy: () => planeMapper.destroy(),
  };
}
