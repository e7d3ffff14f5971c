/**
 * Draws an image as a grid of cells, each an instance of two triangles. Only their vertices evaluate
 * the mapping, so a pixel does no more than filter and window its intensity.
 */
import { d, std, tgpu } from "typegpu";
import { volumeLayout } from "@/core/volume/volume-sampling";
import { computeBSplineWeights, computeCatmullRomWeights } from "./cubic-filter";
import { imageRaySlot, ImageRect } from "./image-mapping";
import { gatherNeighborhood } from "./intensity-image";

export const isTonedSlot = tgpu.slot<boolean>();

export const Display = d.struct({
  frame: ImageRect,
  targetSize: d.vec2f,
  minMm: d.vec2f,
  maxMm: d.vec2f,
  cellCounts: d.vec2u,
  latticeOriginMm: d.vec2f,
  latticePitchMm: d.vec2f,
  texelSize: d.vec2f,
  blackIntensity: d.f32,
  grayPerIntensity: d.f32,
  /** 1 for an inverted window, otherwise 0. */
  blackGray: d.f32,
  sharpening: d.f32,
  shadowGain: d.f32,
});

export const displayLayout = tgpu.bindGroupLayout({ display: { uniform: Display } });

/** `volumePosition` runs from 0 to 1 between the volume's outer faces. */
const Varyings = { latticePosition: d.vec2f, volumePosition: d.vec3f };

export const placeCellCorner = tgpu.vertexFn({
  in: { corner: d.builtin.vertexIndex, cell: d.builtin.instanceIndex },
  out: { position: d.builtin.position, ...Varyings },
})(({ corner, cell }) => {
  "use gpu";
  const display = displayLayout.$.display;
  const frame = display.frame;
  const column = (cell % display.cellCounts.x) + (corner & 1);
  const row = std.intdiv(cell, display.cellCounts.x) + (corner >>> 1);
  const fraction = d.vec2f(column, row).div(d.vec2f(display.cellCounts));
  const offsetMm = std.mix(display.minMm, display.maxMm, fraction).sub(frame.minMm);
  // The rasterizer would round a corner inside a pixel, which would shift the image.
  const cornerPx = std.round(std.saturate(offsetMm.div(frame.sizeMm)).mul(display.targetSize));
  const uv = cornerPx.div(display.targetSize);
  const pointMm = frame.minMm.add(uv.mul(frame.sizeMm));
  const voxelIndex = imageRaySlot.$(pointMm).voxelIndex;
  return {
    position: d.vec4f(2 * uv.x - 1, 1 - 2 * uv.y, 0, 1),
    latticePosition: pointMm.sub(display.latticeOriginMm).div(display.latticePitchMm),
    volumePosition: voxelIndex.add(0.5).div(d.vec3f(volumeLayout.$.format.dims)),
  };
});

/** Interpolates bicubically. The result is never below its darkest input, sharpened or not. */
const magnifyImage = tgpu.fn(
  [d.vec2f],
  d.f32,
)((position) => {
  "use gpu";
  const rows = gatherNeighborhood(position, displayLayout.$.display.texelSize);
  const fraction = std.fract(position);
  let intensity = std.dot(
    rows.mul(computeCatmullRomWeights(fraction.y)),
    computeCatmullRomWeights(fraction.x),
  );
  if (isTonedSlot.$) {
    const blurred = std.dot(
      rows.mul(computeBSplineWeights(fraction.y)),
      computeBSplineWeights(fraction.x),
    );
    intensity += displayLayout.$.display.sharpening * (intensity - blurred);
  }
  const minima = std.min(rows.columns[0], rows.columns[1], rows.columns[2], rows.columns[3]);
  return std.max(intensity, std.min(minima.x, minima.y, minima.z, minima.w));
});

export const shadeImage = tgpu.fragmentFn({ in: Varyings, out: d.vec4f })((input) => {
  "use gpu";
  const display = displayLayout.$.display;
  const intensity = magnifyImage(input.latticePosition);
  let gray = std.saturate((intensity - display.blackIntensity) * display.grayPerIntensity);
  if (isTonedSlot.$) {
    gray *= display.shadowGain / (1 + (display.shadowGain - 1) * gray);
  }
  const isInVolume = std.allEq(input.volumePosition, std.saturate(input.volumePosition));
  return d.vec4f(d.vec3f(std.select(0, std.abs(display.blackGray - gray), isInVolume)), 1);
});
