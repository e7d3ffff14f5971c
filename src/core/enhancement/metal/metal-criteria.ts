/** In metal kernels a voxel's value is its contrast: 0 for soft tissue and 1 for bone. */
import { d, std, tgpu } from "typegpu";
import { getCubeCorner } from "@/core/rendering/ray-box";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { convertIntensityToContrast } from "@/core/volume/tissue-levels";
import { loadTissueIntensity } from "@/core/volume/volume-sampling";

/** The densest enamel in the scans that we have reaches 3.5. */
const CORE_CONTRAST = 4.2;
const EDGE_CONTRAST = 2.5;
/** The distance over which a scanner blurs the edge of metal. */
const EDGE_REACH_MM = 0.9;
/** Where values clip under this contrast, bone itself clips, and metal cannot be told from it. */
const MIN_CLIPPING_CONTRAST = 1.5;
/** Enamel can clip too, but it is too thin to hold a ball of this radius. */
const CLIPPED_CORE_RADIUS_MM = 1.5;
/** A typical contrast of metal above `EDGE_CONTRAST`, for scans that do not record it. */
const CLIPPED_EXCESS_CONTRAST = 5;

/** Metal is a core that nothing else can be, and the dense voxels within reach of it. */
export const MetalCriteria = d.struct({
  /** The radius, in voxels, of the ball that a core fills. */
  coreRadius: d.vec3f,
  coreContrast: d.f32,
  edgeContrast: d.f32,
  reachMm: d.f32,
  minExcessContrast: d.f32,
  airContrast: d.f32,
  softTissueIntensity: d.f32,
  intensityPerContrast: d.f32,
});

export function getMetalCriteria({
  study,
  levels,
  clippingIntensity,
}: GpuVolume): d.InferInput<typeof MetalCriteria> {
  const unclippedCriteria = {
    coreRadius: d.vec3f(),
    coreContrast: CORE_CONTRAST,
    edgeContrast: EDGE_CONTRAST,
    reachMm: EDGE_REACH_MM,
    minExcessContrast: 0,
    airContrast: convertIntensityToContrast(levels, levels.air),
    softTissueIntensity: levels.softTissue,
    intensityPerContrast: levels.bone - levels.softTissue,
  };
  const clippingContrast = convertIntensityToContrast(levels, clippingIntensity ?? Infinity);
  if (clippingContrast >= CORE_CONTRAST || clippingContrast < MIN_CLIPPING_CONTRAST) {
    return unclippedCriteria;
  }
  return {
    ...unclippedCriteria,
    coreRadius: d.vec3f(CLIPPED_CORE_RADIUS_MM).div(d.vec3f(...study.spacingMm)),
    coreContrast: 0.99 * clippingContrast,
    edgeContrast: 0.95 * clippingContrast,
    reachMm: CLIPPED_CORE_RADIUS_MM + EDGE_REACH_MM,
    minExcessContrast: CLIPPED_EXCESS_CONTRAST,
  };
}

export const convertToContrast = tgpu.fn(
  [MetalCriteria, d.f32],
  d.f32,
)((criteria, intensity) => {
  "use gpu";
  return (intensity - criteria.softTissueIntensity) / criteria.intensityPerContrast;
});

const reachesCoreContrast = tgpu.fn(
  [MetalCriteria, d.vec3f],
  d.bool,
)((criteria, voxelIndex) => {
  "use gpu";
  const intensity = loadTissueIntensity(d.vec3i(std.round(voxelIndex)));
  return convertToContrast(criteria, intensity) >= criteria.coreContrast;
});

export const isMetalCore = tgpu.fn(
  [MetalCriteria, d.vec3f],
  d.bool,
)((criteria, voxelIndex) => {
  "use gpu";
  let isCore = reachesCoreContrast(criteria, voxelIndex);
  for (let corner = d.u32(0); corner < 8 && isCore; corner++) {
    const direction = std.normalize(getCubeCorner(corner).sub(0.5));
    isCore = reachesCoreContrast(criteria, voxelIndex.add(direction.mul(criteria.coreRadius)));
  }
  return isCore;
});
