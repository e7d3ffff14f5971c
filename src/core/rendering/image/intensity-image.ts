import { d, std, tgpu, type TgpuBindGroup, type TgpuRoot } from "typegpu";
import type { Vec2 } from "@/core/geometry/vector";
import { getNearestSampler } from "@/core/gpu/samplers";
import type { SampleLattice } from "./sample-lattice";

/** Intensities on a lattice, before windowing. */
export interface IntensityImage {
  readonly lattice: SampleLattice;
  /** At least the lattice's size. */
  readonly textureSize: Vec2;
  /** Fills `intensityInputLayout`. */
  readonly bindGroup: TgpuBindGroup;
}

const intensityInputLayout = tgpu.bindGroupLayout({
  intensities: { texture: d.texture2d(d.f32), sampleType: "unfilterable-float" },
  nearestSampler: { sampler: "non-filtering" },
});

export const INTENSITY_FORMAT = "r32float";

interface IntensityTexture {
  readonly view: GPUTextureView;
  readonly size: Vec2;
  readonly inputBindGroup: TgpuBindGroup;
  readonly destroy: () => void;
}

export function createIntensityTexture(root: TgpuRoot, size: [number, number]): IntensityTexture {
  const usage =
    GPUTextureUsage.TEXTURE_BINDING |
    GPUTextureUsage.STORAGE_BINDING |
    GPUTextureUsage.RENDER_ATTACHMENT;
  const texture = root.device.createTexture({ size, format: INTENSITY_FORMAT, usage });
  const view = texture.createView();
  const inputBindGroup = root.createBindGroup(intensityInputLayout, {
    intensities: view,
    nearestSampler: getNearestSampler(root),
  });
  return { view, size, inputBindGroup, destroy: () => texture.destroy() };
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

/** Returns the 4 × 4 texels around `position`, each row of them as a column of the matrix. */
export const gatherNeighborhood = tgpu.fn(
  [d.vec2f, d.vec2f],
  d.mat4x4f,
)((position, texelSize) => {
  "use gpu";
  const uvs = std
    .floor(position)
    .xyxy.add(d.vec4f(0, 0, 2, 2))
    .mul(texelSize.xyxy);
  const topLeft = gatherIntensities(uvs.xy);
  const topRight = gatherIntensities(uvs.zy);
  const bottomLeft = gatherIntensities(uvs.xw);
  const bottomRight = gatherIntensities(uvs.zw);
  return d.mat4x4f(
    d.vec4f(topLeft.xy, topRight.xy),
    d.vec4f(topLeft.zw, topRight.zw),
    d.vec4f(bottomLeft.xy, bottomRight.xy),
    d.vec4f(bottomLeft.zw, bottomRight.zw),
  );
});
