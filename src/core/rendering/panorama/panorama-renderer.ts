import type { GpuVolume } from "@/core/volume/gpu-volume";
import type { ImageView } from "../image/image-mapping";
import type { ViewRenderer } from "../view-renderer";
import type { PanoramaViewSpec } from "../view-spec";
import { createPanoramaMapper } from "./panorama-mapping";
import { computePanoramaWindow } from "./panorama-window";

/** The unsharp mask is one voxel wide, so finer voxels need more of it to look as crisp. */
const SHARPENING_MM = 1;
const MAX_SHARPENING = 4;
/** Keeps sparse bone visible without saturating enamel. */
const SHADOW_GAIN = 1.5;

/** `imageRenderer` is borrowed: destroying the panorama renderer leaves it intact. */
export function createPanoramaRenderer(
  { root, study, levels }: GpuVolume,
  imageRenderer: ViewRenderer<ImageView>,
): ViewRenderer<PanoramaViewSpec> {
  const mapper = createPanoramaMapper(root, study);

  function createImageView(spec: PanoramaViewSpec): ImageView {
    const { plane, size, mmPerPt } = spec.viewport;
    const mapping = mapper.mapPanorama(spec);
    const sharpening = Math.min(SHARPENING_MM / mapping.pitchMm[0], MAX_SHARPENING);
    return {
      ...spec,
      window: computePanoramaWindow(levels, spec.slab, spec.isInverted),
      mapping,
      toning: { sharpening, shadowGain: SHADOW_GAIN },
      frame: { centerMm: [plane.originMm[0], plane.originMm[1]], size, mmPerPt },
    };
  }

  return {
    prepare: (spec, format) => imageRenderer.prepare(createImageView(spec), format),
    render: (spec, target) => imageRenderer.render(createImageView(spec), target),
    destroy: () => mapper.destroy(),
  };
}
