import { d, std, tgpu, type TgpuBindGroup, type TgpuRoot } from "typegpu";
import type { Vec2 } from "@/core/geometry/vector";
import { getNearestSampler } from "@/core/gpu/samplers";
import { computeBSplineWeights, computeCatmullRomWeights } from "./cubic-filter";

/** Regularly spaced points in image coordinates. */
export interface SampleLattice {
  readonly originMm: Vec2;
  readonly pitchMm: Vec2;
  readonly size: Vec2;
}

/** Intensities on a lattice, before windowing. */
export interface IntensityImage {
  readonly lattice: SampleLattice;
  /** Fills `intensityInputLayout`. */
  readonly bindGroup: TgpuBindGroup;
}

const intensityInputLayout = tgpu.bindGroupLayout({
  intensities: { texture: d.texture2d(d.f32), sampleType: "unfilterable-float" },
  nearestSampler: { sampler: "non-filtering" },
});

/** The layout entry through which a kernel writes an `IntensityTexture`. */
export const INTENSITY_OUTPUT = { storageTexture: d.textureStorage2d("r32float", "write-only") };

interface IntensityTexture {
  readonly view: GPUTextureView;
  readonly inputBindGroup: TgpuBindGroup;
  readonly destroy: () => void;
}

export function createIntensityTexture(root: TgpuRoot, size: [number, number]): IntensityTexture {
  const usage = GPUTextureUsage.TEXTURE_BINDING | GPUTextureUsage.STORAGE_BINDING;
  const texture = root.device.createTexture({ size, format: "r32float", usage });
  const view = texture.createView();
  const inputBindGroup = root.createBindGroup(intensityInputLayout, {
    intensities: view,
    nearestSampler: getNearestSampler(root),
  });
  return { view, inputBindGroup, destroy: () => texture.destroy() };
}

export const loadImageIntensity = tgpu.fn(
  [d.vec2i],
  d.f32,
)((texel) => {
  "use gpu";
  return std.textureLoad(intensityInputLayout.$.intensities, texel, 0).x;
});

/** Returns the four texels that meet at `uv`, in row-major order. */
const gatherIntensities = tgpu.fn(
  [d.vec2f],
  d.vec4f,
)((uv) => {
  "use gpu";
  return std.textureGather(
    0,
    intensityInputLayout.$.intensities,
    intensityInputLayout.$.nearestSampler,
    uv,
  ).wzxy;
});

/** Interpolates bicubically without undershoot, and adds an unsharp mask times `sharpening`. */
export const sampleImageIntensity = tgpu.fn(
  [d.vec2f, d.f32],
  d.f32,
)((position, sharpening) => {
  "use gpu";
  const size = d.vec2f(std.textureDimensions(intensityInputLayout.$.intensities));
  const uvs = std
    .floor(position)
    .xyxy.add(d.vec4f(0, 0, 2, 2))
    .div(size.xyxy);
  const topLeft = gatherIntensities(uvs.xy);
  const topRight = gatherIntensities(uvs.zy);
  const bottomLeft = gatherIntensities(uvs.xw);
  const bottomRight = gatherIntensities(uvs.zw);
  const rows = d.mat4x4f(
    d.vec4f(topLeft.xy, topRight.xy),
    d.vec4f(topLeft.zw, topRight.zw),
    d.vec4f(bottomLeft.xy, bottomRight.xy),
    d.vec4f(bottomLeft.zw, bottomRight.zw),
  );
  const fraction = std.fract(position);
  const intensity = std.dot(
    rows.mul(computeCatmullRomWeights(fraction.y)),
    computeCatmullRomWeights(fraction.x),
  );
  const blurred = std.dot(
    rows.mul(computeBSplineWeights(fraction.y)),
    computeBSplineWeights(fraction.x),
  );
  const minima = std.min(topLeft, topRight, bottomLeft, bottomRight);
  const sharpened = intensity + sharpening * (intensity - blurred);
  return std.max(sharpened, std.min(minima.x, minima.y, minima.z, minima.w));
});
