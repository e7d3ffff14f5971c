import type { GpuVolume } from "@/core/volume/gpu-volume";
import type { ImageView } from "../image/image-mapping";
import type { ViewRenderer } from "../view-renderer";
import type { PanoramaViewSpec } from "../view-spec";
import { createPanoramaMapper } from "./panorama-mapping";
import { computePanoramaWindow } from "./panorama-window";

/** `imageRenderer` is borrowed: destroying the panorama renderer leaves it intact. */
export function createPanoramaRenderer(
  { root, study, levels }: GpuVolume,
  imageRenderer: ViewRenderer<ImageView>,
): ViewRenderer<PanoramaViewSpec> {
  const mapper = createPanoramaMapper(root, study);

  function createImageView(spec: PanoramaViewSpec): ImageView {
    const { plane, size, mmPerPt } = spec.viewport;
    return {
      ...spec,
      window: computePanoramaWindow(levels, spec.slab, spec.isInverted),
      mapping: mapper.mapPanorama(spec),
      frame: { centerMm: [plane.originMm[0], plane.originMm[1]], size, mmPerPt },
    };
  }

  return {
    prepare: (spec) => imageRenderer.prepare(createImageView(spec)),
    render: (spec, target) => imageRenderer.render(createImageView(spec), target),
    destroy: () => mapper.destroy(),
  };
}
