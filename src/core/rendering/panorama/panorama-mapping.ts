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
import { encodeVoxelPlane, VoxelPlane } from "../image/plane-mapping";
import type { PanoramaViewSpec } from "../view-spec";

/** Maps panoramas. They share their uniform buffers, so submit each before mapping the next. */
interface PanoramaMapper {
  mapPanorama(spec: PanoramaViewSpec): ImageMapping;
  destroy(): void;
}

const LAST_SEGMENT_INDEX = ARCH_SAMPLE_COUNT - 2;
/** About 2 mm wide, over which the arch strays under 0.05 mm from a line. */
const CELL_COUNTS = [96, 8] as const;
const LEVELS = d.vec4f(...TROUGH_LEVELS);

const Surface = d.struct({
  plane: VoxelPlane,
  startMm: d.f32,
  stepMm: d.f32,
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
  const plane = surface.plane;
  const tangent = std.normalize(curveSample.zw);
  const buccal = plane.right.mul(tangent.y).sub(plane.down.mul(tangent.x));
  return ImageRay({
    voxelIndex: plane.origin
      .add(plane.right.mul(curveSample.x))
      .add(plane.down.mul(curveSample.y))
      .add(buccal.mul(surface.buccalOffsetMm + sampleTrough(imagePointMm)))
      .sub(plane.normal.mul(imagePointMm.y)),
    voxelsPerMm: buccal,
  });
});

function encodeSamples({ pointsMm, tangents }: ArchCurve): ArrayBuffer {
  const values = new Float32Array(4 * ARCH_SAMPLE_COUNT);
  for (let index = 0; index < ARCH_SAMPLE_COUNT; index++) {
    values[4 * index] = pointsMm[index][0];
    values[4 * index + 1] = pointsMm[index][1];
    values[4 * index + 2] = tangents[index][0];
    values[4 * index + 3] = tangents[index][1];
  }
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
      surface.write({ plane: encodeVoxelPlane(grid, plane), startMm, stepMm, buccalOffsetMm });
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
        cellCounts: CELL_COUNTS,
      };
    },
    destroy() {
      surface.buffer.destroy();
      samples.buffer.destroy();
      trough.buffer.destroy();
    },
  };
}
