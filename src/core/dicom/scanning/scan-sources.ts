import type { Source, SourceFile } from "@/core/services";
import type { JobOptions } from "@/core/tasks/job-options";
import { processInOrder } from "@/core/tasks/process-in-order";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { convertErrorToRefusal, type Refusal } from "../dicom-error";
import { MAX_FILE_COUNT } from "../import-limits";
import { assessSliceLoss, type UnreadFile } from "./damaged-end-slices";
import { createFrame } from "./frame";
import { FrameGroups } from "./frame-groups";
import { identifyFile } from "./identify-file";
import {
  listArchiveFiles,
  listSourceFiles,
  type ImportServices,
  type InputFile,
} from "./input-file";
import { selectFileRefusals } from "./select-file-refusals";
import { compareSeries, createSeries, isVolume, rejectFrames, type Series } from "./series";

/** It holds patient identity: keep it in memory only. */
export interface SourceScan {
  readonly fileCount: number;
  /** In rank order. */
  readonly series: readonly Series[];
  /** What is wrong with files that belong to no series. Never empty when `series` is. */
  readonly fileRefusals: readonly Refusal[];
}

interface ScanOptions extends JobOptions {
  /** For finding an imported study's series, whose known geometry shows whether it is complete. */
  readonly ignoresDamagedFiles?: boolean;
}

interface Findings {
  readonly frameGroups: FrameGroups;
  readonly archives: SourceFile[];
  readonly refusals: Refusal[];
  readonly unreadFiles: UnreadFile[];
}

const CONCURRENT_HEADER_COUNT = 12;
const TRUNCATED_FILE: Refusal = { reason: "truncated-file" };

function scanFiles(
  services: ImportServices,
  files: readonly InputFile[],
  findings: Findings,
  { signal, onProgress, ignoresDamagedFiles }: ScanOptions,
): Promise<void> {
  const yieldIfDue = createTimeSlicer(signal);
  return processInOrder(files, {
    concurrency: CONCURRENT_HEADER_COUNT,
    load: (file) => identifyFile(services, file, signal),
    async consume(content, index) {
      if (content.kind === "zip") findings.archives.push(files[index].sourceFile);
      if (content.kind === "unread" && !ignoresDamagedFiles) {
        findings.unreadFiles.push({ ...content, file: files[index] });
      }
      if ("refusal" in content) findings.refusals.push(content.refusal);
      if (content.kind === "image") {
        for (let frameIndex = 0; frameIndex < content.instance.frameCount; frameIndex++) {
          findings.frameGroups.addFrame(createFrame(content.instance, frameIndex));
          await yieldIfDue();
        }
      }
      onProgress?.(index / files.length);
      await yieldIfDue();
    },
  });
}

async function listArchivedFiles(
  services: ImportServices,
  findings: Findings,
  signal?: AbortSignal,
): Promise<InputFile[]> {
  let files: InputFile[] = [];
  // The largest is most likely the scan, so it is the others that meet the limit.
  for (const archive of findings.archives.sort((a, b) => b.byteLength - a.byteLength)) {
    try {
      const maxFileCount = MAX_FILE_COUNT - files.length;
      files = files.concat(await listArchiveFiles(services, archive, maxFileCount, signal));
    } catch (error) {
      const refusal = convertErrorToRefusal(error);
      if (!refusal) throw error;
      findings.refusals.push(refusal);
    }
  }
  return files;
}

/** Also adds a refusal to `findings` for a damaged file that a volume opens without. */
async function rankSeries(
  { frameGroups, unreadFiles, refusals }: Findings,
  signal?: AbortSignal,
): Promise<Series[]> {
  const yieldIfDue = createTimeSlicer(signal);
  const seriesList: Series[] = [];
  for (const frames of frameGroups.listGroups()) {
    await yieldIfDue();
    seriesList.push(...createSeries(frames));
  }
  const checkedSeries: Series[] = [];
  for (const series of seriesList) {
    await yieldIfDue();
    const loss = isVolume(series) ? assessSliceLoss(series, seriesList, unreadFiles) : "none";
    if (loss === "possible") refusals.push(TRUNCATED_FILE);
    checkedSeries.push(loss === "probable" ? rejectFrames(series.frames, TRUNCATED_FILE) : series);
  }
  return checkedSeries.sort(compareSeries);
}

/** Finds, groups, validates and ranks the series in `sources`, from their headers alone. */
export async function scanSources(
  services: ImportServices,
  sources: readonly Source[],
  options: ScanOptions = {},
): Promise<SourceScan> {
  const findings: Findings = {
    frameGroups: new FrameGroups(),
    archives: [],
    refusals: [],
    unreadFiles: [],
  };
  const files = await listSourceFiles(services, sources);
  await scanFiles(services, files, findings, options);
  let series = await rankSeries(findings, options.signal);
  let fileCount = files.length;

  // The ZIPs beside an original volume are a disc's viewer software or a second copy.
  const hasOriginalVolume = series.some((entry) => isVolume(entry) && !entry.isDerived);
  if (findings.archives.length > 0 && !hasOriginalVolume) {
    const archivedFiles = await listArchivedFiles(services, findings, options.signal);
    await scanFiles(services, archivedFiles, findings, options);
    series = await rankSeries(findings, options.signal);
    fileCount += Math.max(0, archivedFiles.length - findings.archives.length);
  }
  return { fileCount, series, fileRefusals: selectFileRefusals(findings.refusals, series) };
}
