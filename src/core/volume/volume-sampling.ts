/** Shader functions that read a `GpuVolume`. Bind it with `pipeline.with(volume.bindGroup)`. */
import { d, std, tgpu } from "typegpu";

/** A sample this near a voxel center, in voxels, differs from it only by rounding. */
const CENTER_TOLERANCE = 0.001;

export const VolumeFormat = d.struct({
  dims: d.vec3i,
  /** A voxel's size in texture coordinates. */
  texelSize: d.vec3f,
  storedBitMask: d.i32,
  /** The most significant stored bit of a signed volume; 0 for an unsigned one. */
  signBit: d.i32,
  /** -1 when denser tissue has lower stored values, otherwise 1. */
  polarity: d.f32,
  paddingIntensity: d.f32,
  /** What `loadTissueIntensity` returns for padding. */
  paddingSubstitute: d.f32,
  airIntensity: d.f32,
});

export const volumeLayout = tgpu.bindGroupLayout({
  /**
   * The low and the high byte of each stored value. An integer format would need `textureLoad`,
   * which takes 2.5 times as long as a sampler on a software driver.
   */
  voxels: { texture: d.texture3d(d.f32) },
  nearestSampler: { sampler: "non-filtering" },
  format: { uniform: VolumeFormat },
});

/** Returns a voxel's exact intensity. An index outside the volume reads the nearest voxel. */
export const loadIntensity = tgpu.fn(
  [d.vec3i],
  d.f32,
)((voxelIndex) => {
  "use gpu";
  const format = volumeLayout.$.format;
  const uvw = d.vec3f(voxelIndex).add(0.5).mul(format.texelSize);
  const texel = std.textureSampleLevel(
    volumeLayout.$.voxels,
    volumeLayout.$.nearestSampler,
    uvw,
    0,
  );
  const bytes = std.round(texel.xy.mul(255));
  const bits = d.i32(bytes.x + 256 * bytes.y) & format.storedBitMask;
  return (d.f32(bits ^ format.signBit) - d.f32(format.signBit)) * format.polarity;
});

export const isPadding = tgpu.fn(
  [d.f32],
  d.bool,
)((intensity) => {
  "use gpu";
  return intensity === volumeLayout.$.format.paddingIntensity;
});

/** Reads extreme padding as air, so that it never bleeds into a filtered result or a surface. */
export const loadTissueIntensity = tgpu.fn(
  [d.vec3i],
  d.f32,
)((voxelIndex) => {
  "use gpu";
  const intensity = loadIntensity(voxelIndex);
  return std.select(intensity, volumeLayout.$.format.paddingSubstitute, isPadding(intensity));
});

const interpolateRow = tgpu.fn(
  [d.vec3i, d.f32],
  d.f32,
)((start, fraction) => {
  "use gpu";
  const end = start.add(d.vec3i(1, 0, 0));
  return std.mix(loadTissueIntensity(start), loadTissueIntensity(end), fraction);
});

const interpolateSlice = tgpu.fn(
  [d.vec3i, d.vec2f],
  d.f32,
)((start, fraction) => {
  "use gpu";
  const end = start.add(d.vec3i(0, 1, 0));
  return std.mix(interpolateRow(start, fraction.x), interpolateRow(end, fraction.x), fraction.y);
});

/** Interpolates trilinearly. Integer components of `voxelIndex` are voxel centers. */
export const sampleIntensity = tgpu.fn(
  [d.vec3f],
  d.f32,
)((voxelIndex) => {
  "use gpu";
  const nearestCenter = std.round(voxelIndex);
  if (std.isCloseTo(voxelIndex, nearestCenter, CENTER_TOLERANCE)) {
    return loadTissueIntensity(d.vec3i(nearestCenter));
  }
  const start = d.vec3i(std.floor(voxelIndex));
  const fraction = voxelIndex.sub(d.vec3f(start));
  return std.mix(
    interpolateSlice(start, fraction.xy),
    interpolateSlice(start.add(d.vec3i(0, 0, 1)), fraction.xy),
    fraction.z,
  );
});

/** Equals `sampleIntensity` where at most one component of `voxelIndex` is fractional. */
export const sampleIntensityOnAxis = tgpu.fn(
  [d.vec3f],
  d.f32,
)((voxelIndex) => {
  "use gpu";
  const nearestCenter = std.round(voxelIndex);
  const offset = voxelIndex.sub(nearestCenter);
  const distance = std.max(std.length(offset), CENTER_TOLERANCE);
  const nextCenter = nearestCenter.add(std.round(offset.div(distance)));
  return std.mix(
    loadTissueIntensity(d.vec3i(nearestCenter)),
    loadTissueIntensity(d.vec3i(nextCenter)),
    std.select(0, distance, distance > CENTER_TOLERANCE),
  );
});

/** True up to the outer faces of the outermost voxels. */
export const isInsideVolume = tgpu.fn(
  [d.vec3f],
  d.bool,
)((voxelIndex) => {
  "use gpu";
  const maxIndex = d.vec3f(volumeLayout.$.format.dims).sub(0.5);
  return std.all(std.ge(voxelIndex, d.vec3f(-0.5))) && std.all(std.le(voxelIndex, maxIndex));
});
