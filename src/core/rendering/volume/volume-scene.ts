/**
 * The uniform of a 3D view. View coordinates are in mm from the camera plane's origin: rightward,
 * downward and away from the viewer.
 */
import { d, tgpu } from "typegpu";
import {
  computeSignedDistanceMm,
  getPlaneNormal,
  type SlicePlane,
} from "@/core/geometry/slice-plane";
import { addVectors, type Vec3 } from "@/core/geometry/vector";
import {
  convertPatientToVoxel,
  convertVectorToVoxel,
  convertVoxelToPatient,
  type VoxelGrid,
} from "@/core/geometry/voxel-grid";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { getVoxelVolumeMm3 } from "@/core/volume/reduce-grid";
import { convertContrastToIntensity } from "@/core/volume/tissue-levels";
import { createVoxelTransform, PATIENT_GRID } from "@/core/volume/voxel-transform";
import type { PixelSize } from "../view-renderer";
import type { VolumeViewSpec } from "../view-spec";
import { convertToDensity, type DensityField } from "./density-field";

const MIN_SURFACE_CONTRAST = 0.44;
const MAX_SURFACE_CONTRAST = 0.7;

export const VolumeScene = d.struct({
  viewToField: d.mat4x4f,
  /** A view point `p` is visible where `dot(cutPlane.xyz, p) + cutPlane.w` is not negative. */
  cutPlane: d.vec4f,
  /** To mm from the center of the dental arch, with z across the occlusal plane. */
  viewToDentition: d.mat4x4f,
  /** The visible box, in field voxel indices. */
  minCorner: d.vec3f,
  /** The field's mean voxel spacing. */
  pitchMm: d.f32,
  maxCorner: d.vec3f,
  /** The limits of the surface's density, which adapts to the densest tissue nearby. */
  surfaceDensityRange: d.vec2f,
  sizeMm: d.vec2f,
  sizePx: d.vec2f,
  softTissueDensity: d.f32,
  boneDensity: d.f32,
});

export const sceneLayout = tgpu.bindGroupLayout({ scene: { uniform: VolumeScene } });

/** Returns 0 for soft tissue and 1 for bone. */
export const convertToContrast = tgpu.fn(
  [d.f32],
  d.f32,
)((density) => {
  "use gpu";
  const scene = sceneLayout.$.scene;
  return (density - scene.softTissueDensity) / (scene.boneDensity - scene.softTissueDensity);
});

const FAR_DISTANCE_MM = 1e5;
const NO_CUT_PLANE = [0, 0, 0, FAR_DISTANCE_MM] as const;
const NO_DENTITION: VoxelGrid = { ...PATIENT_GRID, originMm: [0, 0, FAR_DISTANCE_MM] };

/** Returns the grid whose voxel indices are mm along a plane's two axes and its normal. */
export function createPlaneGrid({ originMm, rightAxis, downAxis }: SlicePlane): VoxelGrid {
  return { ...PATIENT_GRID, originMm, orientation: [...rightAxis, ...downAxis] };
}

export function encodeScene(
  volume: GpuVolume,
  { grid: fieldGrid, occlusalPlane }: DensityField,
  { viewport, region, cutPlane }: VolumeViewSpec,
  { widthPx, heightPx }: PixelSize,
): d.InferInput<typeof VolumeScene> {
  const { study, levels } = volume;
  const { plane, size, mmPerPt } = viewport;
  const viewGrid = createPlaneGrid(plane);
  const convertCorner = (corner: Vec3): Vec3 =>
    convertPatientToVoxel(
      fieldGrid,
      convertVoxelToPatient(study, addVectors(corner, [-0.5, -0.5, -0.5])),
    );
  const getSurfaceDensity = (contrast: number): number =>
    convertToDensity(volume, region?.intensity ?? convertContrastToIntensity(levels, contrast));
  return {
    viewToField: createVoxelTransform(viewGrid, fieldGrid),
    cutPlane: cutPlane
      ? [
          ...convertVectorToVoxel(viewGrid, getPlaneNormal(cutPlane)),
          computeSignedDistanceMm(cutPlane, plane.originMm),
        ]
      : NO_CUT_PLANE,
    viewToDentition: createVoxelTransform(
      viewGrid,
      occlusalPlane ? createPlaneGrid(occlusalPlane) : NO_DENTITION,
    ),
    minCorner: convertCorner(region?.cropBox.start ?? [0, 0, 0]),
    maxCorner: convertCorner(region?.cropBox.end ?? study.dims),
    pitchMm: Math.cbrt(getVoxelVolumeMm3(fieldGrid)),
    sizeMm: [size.widthPt * mmPerPt, size.heightPt * mmPerPt],
    sizePx: [widthPx, heightPx],
    surfaceDensityRange: [
      getSurfaceDensity(MIN_SURFACE_CONTRAST),
      getSurfaceDensity(MAX_SURFACE_CONTRAST),
    ],
    softTissueDensity: convertToDensity(volume, levels.softTissue),
    boneDensity: convertToDensity(volume, levels.bone),
  };
}
