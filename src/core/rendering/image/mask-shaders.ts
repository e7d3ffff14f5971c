import { d, std, tgpu } from "typegpu";
import { transformPoint, transformVector } from "@/core/volume/voxel-transform";
import { getCubeCorner } from "../ray-box";
import { loadMaskVoxel, maskLayout } from "./gpu-mask";
import { imageRaySlot, ImageRect } from "./image-mapping";

const OUTLINE_HALF_WIDTH_PT = 0.65;
const DASH_PERIOD_PT = 7;
const MAX_FILL_OPACITY = 0.28;

export const MaskFrame = d.struct({
  rect: ImageRect,
  /** The part of the coverage texture that is in use: one texel for each layout point. */
  coverageSize: d.vec2f,
  ptPerPx: d.f32,
  stepMm: d.f32,
  halfStepCount: d.f32,
});

export const maskFrameLayout = tgpu.bindGroupLayout({ frame: { uniform: MaskFrame } });

export const coverageLayout = tgpu.bindGroupLayout({
  coverage: { texture: d.texture2d(d.f32) },
  linearSampler: { sampler: "filtering" },
});

const sampleMask = tgpu.fn(
  [d.vec3f],
  d.f32,
)((voxelIndex) => {
  "use gpu";
  const start = std.floor(voxelIndex);
  let coverage = d.f32(0);
  for (let corner = d.u32(0); corner < 8; corner++) {
    const index = start.add(getCubeCorner(corner));
    const weights = d.vec3f(1).sub(std.abs(index.sub(voxelIndex)));
    coverage += weights.x * weights.y * weights.z * loadMaskVoxel(d.vec3i(index));
  }
  return coverage;
});

/** Projects the mask through the slab. Its boundary is where the result is one half. */
export const shadeCoverage = tgpu.fragmentFn({ in: { uv: d.vec2f }, out: d.vec4f })(({ uv }) => {
  "use gpu";
  const frame = maskFrameLayout.$.frame;
  const ray = imageRaySlot.$(frame.rect.minMm.add(uv.mul(frame.rect.sizeMm)));
  const center = transformPoint(maskLayout.$.layer.studyToMask, ray.voxelIndex);
  const step = transformVector(maskLayout.$.layer.studyToMask, ray.voxelsPerMm.mul(frame.stepMm));
  let coverage = sampleMask(center);
  for (let index = d.f32(1); index <= frame.halfStepCount && coverage < 1; index += 1) {
    const behind = loadMaskVoxel(d.vec3i(std.round(center.add(step.mul(index)))));
    const inFront = loadMaskVoxel(d.vec3i(std.round(center.sub(step.mul(index)))));
    coverage = std.max(coverage, behind, inFront);
  }
  return d.vec4f(coverage);
});

const sampleCoverage = tgpu.fn(
  [d.vec2f],
  d.f32,
)((positionPt) => {
  "use gpu";
  const texel = std.min(positionPt, maskFrameLayout.$.frame.coverageSize.sub(0.5));
  const uv = texel.div(d.vec2f(std.textureDimensions(coverageLayout.$.coverage)));
  return std.textureSampleLevel(coverageLayout.$.coverage, coverageLayout.$.linearSampler, uv, 0).x;
});

export const shadeOutline = tgpu.fragmentFn({ in: { uv: d.vec2f }, out: d.vec4f })(({ uv }) => {
  "use gpu";
  const frame = maskFrameLayout.$.frame;
  const layer = maskLayout.$.layer;
  const positionPt = uv.mul(frame.coverageSize);
  const topLeft = sampleCoverage(positionPt.add(d.vec2f(-0.5, -0.5)));
  const topRight = sampleCoverage(positionPt.add(d.vec2f(0.5, -0.5)));
  const bottomLeft = sampleCoverage(positionPt.add(d.vec2f(-0.5, 0.5)));
  const bottomRight = sampleCoverage(positionPt.add(d.vec2f(0.5, 0.5)));
  const coverage = (topLeft + topRight + bottomLeft + bottomRight) / 4;
  const gradient = d
    .vec2f(
      topRight + bottomRight - topLeft - bottomLeft,
      bottomLeft + bottomRight - topLeft - topRight,
    )
    .div(2);
  const insideDistancePt = (coverage - 0.5) / std.max(std.length(gradient), 0.001);

  const alongOutlinePt = std.select(
    positionPt.x,
    positionPt.y,
    std.abs(gradient.x) > std.abs(gradient.y),
  );
  const isGap = layer.isDashed === 1 && std.fract(alongOutlinePt / DASH_PERIOD_PT) > 0.55;
  const outline = (OUTLINE_HALF_WIDTH_PT - std.abs(insideDistancePt)) / frame.ptPerPx + 0.5;
  const fill = std.step(0, insideDistancePt) * layer.opacity * MAX_FILL_OPACITY;
  return d.vec4f(layer.color, std.max(fill, std.select(std.saturate(outline), 0, isGap)));
});
