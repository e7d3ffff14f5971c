import { randomUUID } from "node:crypto";
import type { TgpuRoot } from "typegpu";
import { writeBytes } from "@/core/files/file-io";
import { scaleVector, translatePoint, type Vec3 } from "@/core/geometry/vector";
import {
  convertVoxelToPatient,
  countVoxels,
  getGridAxes,
  getGridCenterMm,
} from "@/core/geometry/voxel-grid";
import type { FileService } from "@/core/services";
import type { Study } from "@/core/study/records/study";
import { getStudyDirectory, STUDIES_DIRECTORY_NAME } from "@/core/study/study-paths";
import { createVolume, type GpuVolume } from "@/core/volume/gpu-volume";

/** Returns the stored value of the voxel whose center is `pointMm`. */
export type Phantom = (pointMm: Vec3) => number;

/** Without an `originMm`, the study is centered on the patient origin. */
export function createPhantomStudy(overrides: Partial<Study>): Study {
  const id = overrides.id ?? randomUUID();
  const study: Study = {
    id,
    dims: [32, 32, 32],
    spacingMm: [1, 1, 1],
    originMm: [0, 0, 0],
    orientation: [1, 0, 0, 0, 1, 0],
    studyInstanceUid: "2.25.1",
    seriesInstanceUid: "2.25.2",
    frameOfReferenceUid: "2.25.3",
    checksum: "0".repeat(64),
    label: "Study 1",
    importedAt: "2026-01-02T03:04:05.000Z",
    acquisitionDate: "2026-01-01",
    sources: [],
    volumePath: `${STUDIES_DIRECTORY_NAME}/${id}/volume.raw`,
    bitsAllocated: 16,
    bitsStored: 16,
    signed: true,
    hasInvertedPolarity: false,
    rescaleSlope: 1,
    rescaleIntercept: 0,
    paddingValue: null,
    downsampleFactor: 1,
    isDerived: false,
    isSynthetic: false,
    ...overrides,
  };
  return { ...study, originMm: overrides.originMm ?? scaleVector(getGridCenterMm(study), -1) };
}

function encodeVoxels(study: Study, phantom: Phantom): ArrayBuffer {
  const [columnCount, rowCount, sliceCount] = study.dims;
  const voxels = new (study.bitsAllocated === 8 ? Uint8Array : Uint16Array)(countVoxels(study));
  const [columnAxis] = getGridAxes(study);
  let voxelIndex = 0;
  for (let slice = 0; slice < sliceCount; slice++) {
    for (let row = 0; row < rowCount; row++) {
      const rowStartMm = convertVoxelToPatient(study, [0, row, slice]);
      for (let column = 0; column < columnCount; column++) {
        const pointMm = translatePoint(rowStartMm, columnAxis, column * study.spacingMm[0]);
        voxels[voxelIndex++] = Math.round(phantom(pointMm));
      }
    }
  }
  return voxels.buffer;
}

export function createPhantomVolume(
  root: TgpuRoot,
  phantom: Phantom,
  overrides: Partial<Study> = {},
): Promise<GpuVolume> {
  const study = createPhantomStudy(overrides);
  const bytes = encodeVoxels(study, phantom);
  const read = (byteOffset: number, byteLength: number): Promise<ArrayBuffer> =>
    Promise.resolve(bytes.slice(byteOffset, byteOffset + byteLength));
  return createVolume(root, { byteLength: bytes.byteLength, read }, study);
}

/** Writes the study's volume file, but not its record. */
export async function writePhantomStudy(
  files: FileService,
  phantom: Phantom,
  overrides: Partial<Study> = {},
): Promise<Study> {
  const study = createPhantomStudy(overrides);
  await files.createDirectory(getStudyDirectory(files, study.id));
  const bytes = new Uint8Array(encodeVoxels(study, phantom));
  await writeBytes(files, `${files.dataDirectory}/${study.volumePath}`, bytes);
  return study;
}

/** Stacks axial slices of `columnCount` columns into a volume with cubic voxels. */
export function createSliceStackVolume(
  root: TgpuRoot,
  slices: readonly ArrayLike<number>[],
  columnCount: number,
  spacingMm: number,
): Promise<GpuVolume> {
  const phantom: Phantom = (pointMm) => {
    const [column, row, slice] = pointMm.map((mm) => Math.round(mm / spacingMm));
    return slices[slice][row * columnCount + column];
  };
  return createPhantomVolume(root, phantom, {
    dims: [columnCount, slices[0].length / columnCount, slices.length],
    spacingMm: [spacingMm, spacingMm, spacingMm],
    originMm: [0, 0, 0],
  });
}

/** Names and study overrides of grids that each hold a ball of 15 mm about the patient origin. */
export const GRID_VARIANTS: [string, Partial<Study>][] = [
  ["plain", {}],
  ["flipped", { orientation: [-1, 0, 0, 0, 1, 0] }],
  ["sagittal", { orientation: [0, 1, 0, 0, 0, -1], dims: [64, 32, 40], spacingMm: [0.5, 1, 0.8] }],
  ["tilted", { orientation: [6 / 7, 2 / 7, 3 / 7, -3 / 7, 6 / 7, 2 / 7] }],
];
