import { d, std, tgpu, type TgpuBindGroup, type TgpuRoot } from "typegpu";
import type { Vec2 } from "@/core/geometry/vector";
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

export const intensityInputLayout = tgpu.bindGroupLayout({
  intensities: { texture: d.texture2d(d.f32), sampleType: "unfilterable-float" },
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
  const inputBindGroup = root.createBindGroup(intensityInputLayout, { intensities: view });
  return { view, inputBindGroup, destroy: () => texture.destroy() };
}

export const loadImageIntensity = tgpu.fn(
  [d.vec2i],
  d.f32,
)((texel) => {
  "use gpu";
  return std.textureLoad(intensityInputLayout.$.intensities, texel, 0).x;
});

/** Interpolates bicubically without undershoot, and adds an unsharp mask times `sharpening`. */
export const sampleImageIntensity = tgpu.fn(
  [d.vec2f, d.f32],
  d.f32,
)((position, sharpening) => {
  "use gpu";
  const start = d.vec2i(std.floor(position)).sub(1);
  const fraction = std.fract(position);
  const weightsY = computeCatmullRomWeights(fraction.y);
  const blurWeightsY = computeBSplineWeights(fraction.y);
  let columns = d.vec4f();
  let blurredColumns = d.vec4f();
  let minima = d.vec4f(loadImageIntensity(start));
  for (let y = 0; y < 4; y++) {
    const row = d.vec4f();
    for (const x of tgpu.unroll(std.range(4))) {
      row[x] = loadImageIntensity(start.add(d.vec2i(x, y)));
    }
    columns = columns.add(row.mul(weightsY[y]));
    blurredColumns = blurredColumns.add(row.mul(blurWeightsY[y]));
    minima = std.min(minima, row);
  }
  const intensity = std.dot(columns, computeCatmullRomWeights(fraction.x));
  const blurred = std.dot(blurredColumns, computeBSplineWeights(fraction.x));
  const sharpened = intensity + sharpening * (intensity - blurred);
  return std.max(sharpened, std.min(minima.x, minima.y, minima.z, minima.w));
});
