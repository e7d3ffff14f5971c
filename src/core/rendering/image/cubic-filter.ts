import { d, std, tgpu } from "typegpu";
import { sampleNearestIntensity, VolumeFormat, volumeLayout } from "@/core/volume/volume-sampling";

/** Returns the weights of four consecutive samples at `fraction` between the middle two. */
export const computeCatmullRomWeights = tgpu.fn(
  [d.f32],
  d.vec4f,
)((fraction) => {
  "use gpu";
  const quadratic = d
    .vec4f(-0.5, 1.5, -1.5, 0.5)
    .mul(fraction)
    .add(d.vec4f(1, -2.5, 2, -0.5));
  const linear = quadratic.mul(fraction).add(d.vec4f(-0.5, 0, 0.5, 0));
  return linear.mul(fraction).add(d.vec4f(0, 1, 0, 0));
});

export const computeBSplineWeights = tgpu.fn(
  [d.f32],
  d.vec4f,
)((fraction) => {
  "use gpu";
  const quadratic = d
    .vec4f(-1, 3, -3, 1)
    .mul(fraction)
    .add(d.vec4f(3, -6, 3, 0));
  const linear = quadratic.mul(fraction).add(d.vec4f(-3, 0, 3, 0));
  return linear
    .mul(fraction)
    .add(d.vec4f(1, 4, 1, 0))
    .div(6);
});

/**
 * Interpolates tricubically. The result is never below its darkest input, because the filter's
 * undershoot beside enamel or metal would read as decay.
 */
export const sampleIntensityCubic = tgpu.fn(
  [d.vec3f],
  d.f32,
)((voxelIndex) => {
  "use gpu";
  const format = VolumeFormat(volumeLayout.$.format);
  const start = std.floor(voxelIndex).sub(1);
  const weightsX = computeCatmullRomWeights(std.fract(voxelIndex.x));
  const weightsY = computeCatmullRomWeights(std.fract(voxelIndex.y));
  const weightsZ = computeCatmullRomWeights(std.fract(voxelIndex.z));
  let sum = d.f32(0);
  let minima = d.vec4f(sampleNearestIntensity(format, start));
  for (let z = 0; z < 4; z++) {
    for (let y = 0; y < 4; y++) {
      const row = d.vec4f();
      for (const x of tgpu.unroll(std.range(4))) {
        row[x] = sampleNearestIntensity(format, start.add(d.vec3f(x, y, z)));
      }
      sum += std.dot(row, weightsX) * weightsY[y] * weightsZ[z];
      minima = std.min(minima, row);
    }
  }
  return std.max(sum, std.min(minima.x, minima.y, minima.z, minima.w));
});
