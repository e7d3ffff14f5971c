import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import { convertErrorToRefusal, type Refusal } from "@/core/dicom/dicom-error";
import { importSeries } from "@/core/dicom/importing/import-series";
import { hasUniformRescale } from "@/core/dicom/pixels/requantize";
import { viewPixelWords, type ValueFormat } from "@/core/dicom/pixels/stored-values";
import { streamFrames } from "@/core/dicom/pixels/stream-frames";
import type { ImportServices } from "@/core/dicom/scanning/input-file";
import { scanSources } from "@/core/dicom/scanning/scan-sources";
import type { Series } from "@/core/dicom/scanning/series";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { FileService, Source } from "@/core/services";
import { readVolumeSlice } from "@/core/study/library/study-repository";
import type { Study } from "@/core/study/records/study";
import { createSource } from "./services/node-sources";

export type SeriesReport = { readonly seriesInstanceUid?: string } & (
  | ({ readonly outcome: "accept"; readonly volumeSha256: string } & VoxelGrid)
  | ({ readonly outcome: "reject" } & Refusal)
);

function decodeStoredValues(pixels: Uint8Array, format: ValueFormat): Int32Array {
  const values = new Int32Array(viewPixelWords(pixels, format.bitsAllocated));
  const shift = 32 - format.bitsStored;
  const mask = format.signed ? -1 : 2 ** format.bitsStored - 1;
  for (let index = 0; index < values.length; index++) {
    values[index] = ((values[index] << shift) >> shift) & mask;
  }
  return values;
}

/** Returns one slice of a study's volume file, masked to BitsStored and sign-extended. */
export async function readStoredSlice(
  files: FileService,
  study: Study,
  sliceIndex: number,
): Promise<Int32Array> {
  return decodeStoredValues(await readVolumeSlice(files, study, sliceIndex), study);
}

/** Hashes the volume file, or the decoded frames where the import requantized their values. */
async function computeVolumeSha256(
  services: ImportServices,
  { frames }: Series,
  study: Study,
): Promise<string> {
  const hash = createHash("sha256");
  if (hasUniformRescale(frames)) {
    for (let sliceIndex = 0; sliceIndex < study.dims[2]; sliceIndex++) {
      hash.update(await readStoredSlice(services.files, study, sliceIndex));
    }
  } else {
    const { format } = frames[0].instance;
    await streamFrames(
      services,
      frames,
      {
        transform: (pixels) => decodeStoredValues(pixels, format),
        consume: (values) => void hash.update(values),
      },
      {},
    );
  }
  return hash.digest("hex");
}

function reportError(error: unknown): SeriesReport {
  const refusal = convertErrorToRefusal(error);
  if (!refusal) throw error;
  return { outcome: "reject", ...refusal };
}

async function inspectSeries(
  services: ImportServices,
  series: Series,
  sources: readonly Source[],
): Promise<SeriesReport> {
  if (series.outcome === "reject") return { outcome: "reject", ...series.refusal };
  const study = await importSeries(services, { series, sources, downsampleFactor: 1 });
  const { dims, spacingMm, originMm, orientation } = study;
  const volumeSha256 = await computeVolumeSha256(services, series, study);
  return { outcome: "accept", dims, spacingMm, originMm, orientation, volumeSha256 };
}

/** Imports every series at `path` into `services`, and reports each in rank order. */
export async function inspectDicom(
  services: ImportServices,
  path: string,
): Promise<SeriesReport[]> {
  if (!existsSync(path)) return [{ outcome: "reject", reason: "unreadable-source" }];
  try {
    const sources = [createSource(path)];
    const scan = await scanSources(services, sources);
    const reports: SeriesReport[] = [];
    for (const series of scan.series) {
      const report = await inspectSeries(services, series, sources).catch(reportError);
      reports.push({ ...report, seriesInstanceUid: series.seriesInstanceUid });
    }
    return reports.concat(scan.fileRefusals.map((refusal) => ({ outcome: "reject", ...refusal })));
  } catch (error) {
    return [reportError(error)];
  }
}
