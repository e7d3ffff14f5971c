import type { MetalReducer } from "@/core/enhancement/metal/metal-reducer";
import { clampValue } from "@/core/geometry/scalar";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import type { PixelSize, ViewRenderer } from "../view-renderer";
import { createImageDisplay } from "./image-display";
import { getFrameRect, type ImageView } from "./image-mapping";
import type { SampleLattice } from "./intensity-image";
import { createMaskOverlay } from "./mask-overlay";
import { createReslicer } from "./reslicer";

/** Samples beyond the visible ones, for the filters that follow to read. */
const LATTICE_MARGIN = 4;

/** Covers the visible part of the image with one sample a voxel, or a pixel where that is larger. */
function planLattice({ mapping, frame }: ImageView, { widthPx }: PixelSize): SampleLattice {
  const { minMm, sizeMm } = getFrameRect(frame);
  const mmPerPx = sizeMm[0] / widthPx;
  const [x, y] = [0, 1].map((axis) => {
    const stride = Math.max(1, Math.floor(mmPerPx / mapping.pitchMm[axis]));
    const pitchMm = mapping.pitchMm[axis] * stride;
    const getIndex = (positionMm: number): number =>
      Math.floor(clampValue(positionMm, mapping.minMm[axis], mapping.maxMm[axis]) / pitchMm);
    const startIndex = getIndex(minMm[axis]) - LATTICE_MARGIN;
    const endIndex = getIndex(minMm[axis] + sizeMm[axis]) + LATTICE_MARGIN + 2;
    return { originMm: startIndex * pitchMm, pitchMm, count: endIndex - startIndex };
  });
  return {
    originMm: [x.originMm, y.originMm],
    pitchMm: [x.pitchMm, y.pitchMm],
    size: [x.count, y.count],
  };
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
  const maskOverlay = createMaskOverlay(volume.root);
  return {
    prepare: (view) => reslicer.prepare(view),
    render(view, target) {
      const encoder = volume.root.createCommandEncoder();
      const image = reslicer.reslice(encoder, view, planLattice(view, target));
      display.draw(encoder, view, image, target);
      maskOverlay.draw(encoder, view, target);
      encoder.submit();
      return true;
    },
    destroy() {
      reslicer.destroy();
      display.destroy();
      maskOverlay.destroy();
    },
  };
}
