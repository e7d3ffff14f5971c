import { createZipWriter } from "@/core/archive/zip-writer";
import type { StudySourceDetails } from "@/core/dicom/importing/study-source";
import { createDerivedSeriesAttributes } from "@/core/dicom/writing/derived-attributes";
import { createDicomUid, encodeDicomFile } from "@/core/dicom/writing/encode-dicom-file";
import { writeFile } from "@/core/files/file-io";
import { convertVoxelToPatient, countVoxels, type VoxelGrid } from "@/core/geometry/voxel-grid";
import type { Renderer } from "@/core/rendering/renderer";
import type { Enhancement } from "@/core/rendering/view-spec";
import type { Services } from "@/core/services";
import type { JobOptions } from "@/core/tasks/job-options";
import { createEnhancedImageAttributes, encodeSourceReference } from "./enhanced-attributes";
import { BYTES_PER_ENHANCED_PIXEL, getEnhancedGrid, readEnhancedSlices } from "./enhanced-slices";

interface EnhancedSeriesRequest {
  readonly renderer: Renderer;
  readonly enhancement: Enhancement;
  /** Null when the source is gone; the copy then refers to the source series but not its images. */
  readonly source: StudySourceDetails | null;
  /** Copies the patient's details from `source`. */
  readonly includesPatientDetails: boolean;
  readonly outputPath: string;
}

/** A DICOM header and the entry's two ZIP headers. */
const OVERHEAD_BYTES_PER_SLICE = 1500;

export function estimateEnhancedSeriesByteLength(
  study: VoxelGrid,
  enhancement: Enhancement,
): number {
  const grid = getEnhancedGrid(study, enhancement);
  return countVoxels(grid) * BYTES_PER_ENHANCED_PIXEL + grid.dims[2] * OVERHEAD_BYTES_PER_SLICE;
}

/** Streams an enhanced copy of the study, as a new CT series with a file a slice, into a ZIP. */
export async function writeEnhancedSeries(
  { files, codecs, device }: Pick<Services, "files" | "codecs" | "device">,
  { renderer, enhancement, source, includesPatientDetails, outputPath }: EnhancedSeriesRequest,
  options?: JobOptions,
): Promise<void> {
  const { study } = renderer.volume;
  const grid = getEnhancedGrid(study, enhancement);
  const seriesAttributes = {
    ...createDerivedSeriesAttributes(
      study,
      includesPatientDetails ? source : null,
      device.appVersion,
    ),
    ...createEnhancedImageAttributes(renderer.volume, grid, enhancement),
  };
  const encodeSlice = (pixelBytes: Uint8Array, sliceIndex: number): Uint8Array =>
    encodeDicomFile({
      ...seriesAttributes,
      SOPInstanceUID: createDicomUid(),
      InstanceNumber: sliceIndex + 1,
      ImagePositionPatient: convertVoxelToPatient(grid, [0, 0, sliceIndex]),
      SourceImageSequence: source
        ? [encodeSourceReference(source.sliceReferences[sliceIndex])]
        : undefined,
      PixelData: pixelBytes,
    });

  await writeFile(files, outputPath, async (output) => {
    const zip = createZipWriter(codecs, output);
    const addSlice = (pixelBytes: Uint8Array, sliceIndex: number): Promise<void> => {
      const name = `IMG${String(sliceIndex + 1).padStart(4, "0")}.dcm`;
      return zip.addEntry(name, encodeSlice(pixelBytes, sliceIndex), "store");
    };
    await readEnhancedSlices(renderer, enhancement, addSlice, options);
    await zip.finish();
  });
}
