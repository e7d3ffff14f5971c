import { importSeries } from "@/core/dicom/importing/import-series";
import type { ImportServices } from "@/core/dicom/scanning/input-file";
import { scanSources } from "@/core/dicom/scanning/scan-sources";
import type { AcceptedSeries } from "@/core/dicom/scanning/series";
import type { Source } from "@/core/services";
import type { Study } from "@/core/study/records/study";
import type { JobOptions } from "@/core/tasks/job-options";
import { createSource } from "./services/node-sources";

interface ImportPathOptions extends JobOptions {
  readonly downsampleFactor?: number;
  readonly reselectedStudyId?: string;
}

export async function findBestSeries(
  services: ImportServices,
  sources: readonly Source[],
): Promise<AcceptedSeries> {
  const scan = await scanSources(services, sources);
  const series = scan.series.at(0);
  if (series?.outcome === "accept") return series;
  const { reason } = series?.refusal ?? scan.fileRefusals[0];
  throw new Error(`${sources[0].uri} was refused: ${reason}`);
}

/** Imports the best series of a DICOM file, directory or ZIP through the real importer. */
export async function importPath(
  services: ImportServices,
  path: string,
  { downsampleFactor = 1, reselectedStudyId, ...options }: ImportPathOptions = {},
): Promise<Study> {
  const sources = [createSource(path)];
  const series = await findBestSeries(services, sources);
  return importSeries(services, { series, sources, downsampleFactor, reselectedStudyId }, options);
}
