import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import type { Attributes } from "@/core/dicom/writing/encode-data-set";
import type { Vec3 } from "@/core/geometry/vector";
import { convertVoxelToPatient, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { encodeImageFile, type FileLayout } from "./dicom-file";

export interface SeriesOptions extends Partial<VoxelGrid>, FileLayout {
  readonly bitsAllocated?: 8 | 16;
  readonly bitsStored?: number;
  readonly signed?: boolean;
  /** Writes one enhanced multi-frame file in place of a file per slice. */
  readonly isMultiFrame?: boolean;
  readonly getValue?: (column: number, row: number, slice: number) => number;
  /** Overrides for every file. */
  readonly attributes?: Attributes;
  /** Overrides for one slice's file or per-frame item. */
  readonly getSliceAttributes?: (sliceIndex: number) => Attributes;
}

const DEFAULT_OPTIONS = {
  dims: [8, 6, 4],
  spacingMm: [0.2, 0.2, 0.2],
  originMm: [0, 0, 0],
  orientation: [1, 0, 0, 0, 1, 0],
  bitsAllocated: 16,
  signed: true,
  getValue: (column, row, slice) => column + 10 * row + 100 * slice,
} as const satisfies SeriesOptions;

type ResolvedOptions = SeriesOptions & Required<Pick<SeriesOptions, keyof typeof DEFAULT_OPTIONS>>;

const CT_IMAGE_STORAGE = "1.2.840.10008.5.1.4.1.1.2";
const ENHANCED_CT_IMAGE_STORAGE = "1.2.840.10008.5.1.4.1.1.2.1";

function createPixels(
  { dims, bitsAllocated, getValue }: ResolvedOptions,
  slice: number,
): Uint8Array {
  const [columnCount, rowCount] = dims;
  const words = new (bitsAllocated === 8 ? Uint8Array : Uint16Array)(columnCount * rowCount);
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      words[row * columnCount + column] = getValue(column, row, slice);
    }
  }
  return new Uint8Array(words.buffer);
}

function createInstanceAttributes(options: ResolvedOptions, instanceNumber: number): Attributes {
  const { dims, bitsAllocated, bitsStored = bitsAllocated } = options;
  return {
    ImageType: ["ORIGINAL", "PRIMARY", "AXIAL"],
    SOPClassUID: options.isMultiFrame ? ENHANCED_CT_IMAGE_STORAGE : CT_IMAGE_STORAGE,
    SOPInstanceUID: `2.25.4.${instanceNumber}`,
    StudyDate: "20260314",
    Modality: "CT",
    PatientName: "CANARY^PLACEHOLDER",
    PatientID: "CANARY-0042",
    PatientBirthDate: "19010203",
    StudyInstanceUID: "2.25.1",
    SeriesInstanceUID: "2.25.2",
    FrameOfReferenceUID: "2.25.3",
    InstanceNumber: instanceNumber,
    SamplesPerPixel: 1,
    PhotometricInterpretation: "MONOCHROME2",
    Columns: dims[0],
    Rows: dims[1],
    BitsAllocated: bitsAllocated,
    BitsStored: bitsStored,
    HighBit: bitsStored - 1,
    PixelRepresentation: Number(options.signed),
  };
}

function createPixelMeasures(spacingMm: Vec3): Attributes {
  return { PixelSpacing: [spacingMm[1], spacingMm[0]], SliceThickness: spacingMm[2] };
}

function createPosition(grid: VoxelGrid, sliceIndex: number): Attributes {
  const positionMm = convertVoxelToPatient(grid, [0, 0, sliceIndex]);
  return { ImagePositionPatient: positionMm.map((value) => value.toFixed(6)) };
}

function encodeSliceFile(options: ResolvedOptions, sliceIndex: number): Buffer {
  const attributes = {
    ...createInstanceAttributes(options, sliceIndex + 1),
    ...createPixelMeasures(options.spacingMm),
    ...createPosition(options, sliceIndex),
    ImageOrientationPatient: options.orientation,
    ...options.attributes,
    ...options.getSliceAttributes?.(sliceIndex),
  };
  return encodeImageFile(attributes, [createPixels(options, sliceIndex)], options);
}

function encodeMultiFrameFile(options: ResolvedOptions): Buffer {
  // Descending, as Sirona writes them, so that an importer that trusts frame order fails.
  const sliceIndices = [...Array(options.dims[2]).keys()].reverse();
  const attributes = {
    ...createInstanceAttributes(options, 1),
    NumberOfFrames: sliceIndices.length,
    SharedFunctionalGroupsSequence: [
      {
        PixelMeasuresSequence: [createPixelMeasures(options.spacingMm)],
        PlaneOrientationSequence: [{ ImageOrientationPatient: options.orientation }],
      },
    ],
    PerFrameFunctionalGroupsSequence: sliceIndices.map((sliceIndex) => ({
      PlanePositionSequence: [createPosition(options, sliceIndex)],
      ...options.getSliceAttributes?.(sliceIndex),
    })),
    ...options.attributes,
  };
  const frames = sliceIndices.map((sliceIndex) => createPixels(options, sliceIndex));
  return encodeImageFile(attributes, frames, options);
}

/** Writes a series as "0.dcm", "1.dcm" and so on, and returns `outputDirectory`. */
export function writeDicomSeries(outputDirectory: string, overrides: SeriesOptions = {}): string {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  const fileCount = options.isMultiFrame ? 1 : options.dims[2];
  const encodeFile = options.isMultiFrame ? encodeMultiFrameFile : encodeSliceFile;
  mkdirSync(outputDirectory, { recursive: true });
  for (let index = 0; index < fileCount; index++) {
    writeFileSync(join(outputDirectory, `${index}.dcm`), encodeFile(options, index));
  }
  return outputDirectory;
}
