/** Shader functions that read a `GpuVolume`. Bind it with `pipeline.with(volume.bindGroup)`. */
import { d, std, tgpu } from "typegpu";

/** A sample this near a voxel center, in voxels, differs from it only by rounding. */
const CENTER_TOLERANCE = 0.001;

export const VolumeFormat = d.struct({
  dims: d.vec3i,
  /** A voxel's size in texture coordinates. */
  texelSize: d.vec3f,
  /** 2 to the power of BitsStored, and its reciprocal. */
  storedRange: d.vec2f,
  /** The share of that range that is negative: 0.5 for a signed volume, otherwise 0. */
  negativeShare: d.f32,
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
   * which is slower than a sampler on a software driver.
   */
  voxels: { texture: d.texture3d(d.f32) },
  nearestSampler: { sampler: "non-filtering" },
  format: { uniform: VolumeFormat },
});

/** Exact, because every factor is a power of two. Conversions to integers would double its cost. */
const decodeVoxel = tgpu.fn(
  [VolumeFormat, d.vec3f],
  d.f32,
)((format, voxelIndex) => {
  "use gpu";
  const uvw = voxelIndex.add(0.5).mul(format.texelSize);
  const texel = std.textureSampleLevel(
    volumeLayout.$.voxels,
    volumeLayout.$.nearestSampler,
    uvw,
    0,
  );
  const bytes = std.round(texel.xy.mul(255));
  // `fract` drops the bits above BitsStored, and the shift around it extends the sign.
  const share = std.fract((bytes.x + 256 * bytes.y) * format.storedRange.y + format.negativeShare);
  return (share - format.negativeShare) * (format.storedRange.x * format.polarity);
});

/** Returns a voxel's exact intensity. An index outside the volume reads the nearest voxel. */
export const loadIntensity = tgpu.fn(
  [d.vec3i],
  d.f32,
)((voxelIndex) => {
  "use gpu";
  return decodeVoxel(volumeLayout.$.format, d.vec3f(voxelIndex));
});

export const isPadding = tgpu.fn(
  [d.f32],
  d.bool,
)((intensity) => {
  "use gpu";
  return intensity === volumeLayout.$.format.paddingIntensity;
});

/**
 * Reads extreme padding as air, so that it never bleeds into a filtered result or a surface.
 * `format` is a parameter so that a loop can load it once.
 */
export const sampleNearestIntensity = tgpu.fn(
  [VolumeFormat, d.vec3f],
  d.f32,
)((format, voxelIndex) => {
  "use gpu";
  const intensity = decodeVoxel(format, voxelIndex);
  return std.select(intensity, format.paddingSubstitute, intensity === format.paddingIntensity);
});

/** `sampleNearestIntensity` for a whole index. */
export const loadTissueIntensity = tgpu.fn(
  [d.vec3i],
  d.f32,
)((voxelIndex) => {
  "use gpu";
  return sampleNearestIntensity(volumeLayout.$.format, d.vec3f(voxelIndex));
});

const interpolateRow = tgpu.fn(
  [VolumeFormat, d.vec3f, d.f32],
  d.f32,
)((format, start, fraction) => {
  "use gpu";
  const end = start.add(d.vec3f(1, 0, 0));
  return std.mix(
    sampleNearestIntensity(format, start),
    sampleNearestIntensity(format, end),
    fraction,
  );
});

const interpolateSlice = tgpu.fn(
  [VolumeFormat, d.vec3f, d.vec2f],
  d.f32,
)((format, start, fraction) => {
  "use gpu";
  const end = start.add(d.vec3f(0, 1, 0));
  return std.mix(
    interpolateRow(format, start, fraction.x),
    interpolateRow(format, end, fraction.x),
    fraction.y,
  );
});

/** Interpolates trilinearly. Integer components of `voxelIndex` are voxel centers. */
export const sampleIntensity = tgpu.fn(
  [d.vec3f],
  d.f32,
)((voxelIndex) => {
  "use gpu";
  const format = VolumeFormat(volumeLayout.$.format);
  if (std.isCloseTo(voxelIndex, std.round(voxelIndex), CENTER_TOLERANCE)) {
    return sampleNearestIntensity(format, voxelIndex);
  }
  const start = std.floor(voxelIndex);
  const fraction = voxelIndex.sub(start);
  return std.mix(
    interpolateSlice(format, start, fraction.xy),
    interpolateSlice(format, start.add(d.vec3f(0, 0, 1)), fraction.xy),
    fraction.z,
  );
});

/** Equals `sampleIntensity` where at most one component of `voxelIndex` is fractional. */
export const sampleIntensityOnAxis = tgpu.fn(
  [d.vec3f],
  d.f32,
)((voxelIndex) => {
  "use gpu";
  const format = VolumeFormat(volumeLayout.$.format);
  const nearestCenter = std.round(voxelIndex);
  const offset = voxelIndex.sub(nearestCenter);
  const distance = std.max(std.length(offset), CENTER_TOLERANCE);
  return std.mix(
    sampleNearestIntensity(format, nearestCenter),
    sampleNearestIntensity(format, nearestCenter.add(offset.div(distance))),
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
