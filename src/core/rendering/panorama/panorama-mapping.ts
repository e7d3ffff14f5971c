import { d, std, tgpu, type TgpuRoot } from "typegpu";
import { ARCH_SAMPLE_COUNT, type ArchCurve } from "@/core/arch/arch-curve";
import {
  TROUGH_CENTER_INDEX,
  TROUGH_LEVEL_STEP_MM,
  TROUGH_LEVELS,
  TROUGH_STATION_STEP_MM,
} from "@/core/arch/focal-trough";
import { computeSignedDistanceMm, getPlaneNormal } from "@/core/geometry/slice-plane";
import { computeVoxelStepMm } from "@/core/geometry/slice-stack";
import { computeGridExtentMm, getGridCenterMm, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { TROUGH_STATION_COUNT, type FocalTrough } from "@/core/study/records/arch";
import { ImageRay, type ImageMapping } from "../image/image-mapping";
import type { PanoramaViewSpec } from "../view-spec";

/** Maps panoramas. They share their uniform buffers, so submit each before mapping the next. */
interface PanoramaMapper {
  mapPanorama(spec: PanoramaViewSpec): ImageMapping;
  destroy(): void;
}

const LAST_SEGMENT_INDEX = ARCH_SAMPLE_COUNT - 2;
/** The unsharp mask is one voxel wide, so finer voxels need more of it to look as crisp. */
const SHARPENING_MM = 1;
const MAX_SHARPENING = 4;
const LEVELS = d.vec4f(...TROUGH_LEVELS);

const Surface = d.struct({
  originMm: d.vec3f,
  startMm: d.f32,
  rightAxis: d.vec3f,
  stepMm: d.f32,
  downAxis: d.vec3f,
  buccalOffsetMm: d.f32,
});

/** Each is a point of the curve in xy and its tangent in zw. */
const CurveSamples = d.arrayOf(d.vec4f, ARCH_SAMPLE_COUNT);

const Trough = d.arrayOf(d.vec4f, TROUGH_STATION_COUNT);

const layout = tgpu.bindGroupLayout({
  surface: { uniform: Surface },
  samples: { uniform: CurveSamples },
  trough: { uniform: Trough },
});

const sampleTrough = tgpu.fn(
  [d.vec2f],
  d.f32,
)((imagePointMm) => {
  "use gpu";
  const position = std.clamp(
    imagePointMm.x / TROUGH_STATION_STEP_MM + TROUGH_CENTER_INDEX,
    0,
    TROUGH_STATION_COUNT - 1,
  );
  const offsetsMm = std.mix(
    layout.$.trough[d.i32(position)],
    layout.$.trough[d.i32(std.ceil(position))],
    std.fract(position),
  );
  const level = std.clamp(-imagePointMm.y / TROUGH_LEVEL_STEP_MM, LEVELS.x, LEVELS.w);
  return std.dot(offsetsMm, std.saturate(d.vec4f(1).sub(std.abs(LEVELS.sub(level)))));
});

const computePanoramaRay = tgpu.fn(
  [d.vec2f],
  ImageRay,
)((imagePointMm) => {
  "use gpu";
  const surface = layout.$.surface;
  const position = (imagePointMm.x - surface.startMm) / surface.stepMm;
  const index = std.clamp(d.i32(position), 0, LAST_SEGMENT_INDEX);
  const curveSample = std.mix(
    layout.$.samples[index],
    layout.$.samples[index + 1],
    position - d.f32(index),
  );
  const buccal = std.normalize(
    surface.rightAxis.mul(curveSample.w).sub(surface.downAxis.mul(curveSample.z)),
  );
  const inferior = std.cross(surface.downAxis, surface.rightAxis);
  const archPointMm = surface.originMm
    .add(surface.rightAxis.mul(curveSample.x))
    .add(surface.downAxis.mul(curveSample.y));
  return ImageRay({
    originMm: archPointMm
      .add(buccal.mul(surface.buccalOffsetMm + sampleTrough(imagePointMm)))
      .add(inferior.mul(imagePointMm.y)),
    direction: buccal,
  });
});

function encodeSamples({ pointsMm, tangents }: ArchCurve): ArrayBuffer {
  const values = new Float32Array(4 * ARCH_SAMPLE_COUNT);
  pointsMm.forEach((pointMm, index) => {
    values.set(pointMm, 4 * index);
    values.set(tangents[index], 4 * index + 2);
  });
  return values.buffer;
}

function encodeTrough(trough: FocalTrough = []): ArrayBuffer {
  const values = new Float32Array(4 * TROUGH_STATION_COUNT);
  values.set(trough.flat());
  return values.buffer;
}

export function createPanoramaMapper(root: TgpuRoot, grid: VoxelGrid): PanoramaMapper {
  const surface = root.createUniform(Surface);
  const samples = root.createUniform(CurveSamples);
  const trough = root.createUniform(Trough);
  const bindGroup = root.createBindGroup(layout, { surface, samples, trough });
  const gridCenterMm = getGridCenterMm(grid);
  return {
    mapPanorama(spec) {
      const { curve, buccalOffsetMm } = spec;
      const { plane, startMm, endMm, stepMm } = curve;
      surface.write({ ...plane, startMm, stepMm, buccalOffsetMm });
      samples.buffer.write(encodeSamples(curve));
      trough.buffer.write(encodeTrough(spec.trough));
      const superior = getPlaneNormal(plane);
      const centerDepthMm = -computeSignedDistanceMm(plane, gridCenterMm);
      const halfHeightMm = computeGridExtentMm(grid, superior) / 2;
      const axialPitchMm = Math.min(
        computeVoxelStepMm(grid, plane.rightAxis),
        computeVoxelStepMm(grid, plane.downAxis),
      );
      return {
        computeRay: computePanoramaRay,
        bindGroup,
        minMm: [startMm, centerDepthMm - halfHeightMm],
        maxMm: [endMm, centerDepthMm + halfHeightMm],
        pitchMm: [axialPitchMm, computeVoxelStepMm(grid, superior), axialPitchMm],
        isVoxelAligned: false,
        sharpening: Math.min(SHARPENING_MM / axialPitchMm, MAX_SHARPENING),
      };
    },
    destroy() {
      surface.buffer.destroy();
      samples.buffer.destroy();
      trough.buffer.destroy();
    },
  };
}
