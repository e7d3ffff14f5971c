import type { Source, SourceFile } from "@/core/services";
import type { JobOptions } from "@/core/tasks/job-options";
import { processInOrder } from "@/core/tasks/process-in-order";
import { createTimeSlicer, yieldToEventLoop } from "@/core/tasks/time-slicer";
import { convertErrorToRefusal, type Refusal } from "../dicom-error";
import { rejectShortenedVolumes } from "./damaged-end-slices";
import { createFrame } from "./frame";
import { FrameGroups } from "./frame-groups";
import { identifyFile } from "./identify-file";
import {
  enforceFileCount,
  listArchiveFiles,
  listSourceFiles,
  type ImportServices,
  type InputFile,
} from "./input-file";
import { indicatesDamage, selectFileRefusals } from "./select-file-refusals";
import { compareSeries, createSeries, isVolume, type Series } from "./series";

/** It holds patient identity: keep it in memory only. */
export interface SourceScan {
  readonly fileCount: number;
  /** In rank order. */
  readonly series: readonly Series[];
  /** What is wrong with files that belong to no series. Never empty when `series` is. */
  readonly fileRefusals: readonly Refusal[];
}

interface Findings {
  readonly frameGroups: FrameGroups;
  readonly archives: SourceFile[];
  readonly refusals: Refusal[];
  readonly damagedFiles: InputFile[];
}

const CONCURRENT_HEADER_COUNT = 12;

function scanFiles(
  services: ImportServices,
  files: readonly InputFile[],
  findings: Findings,
  { signal, onProgress }: JobOptions,
): Promise<void> {
  const yieldIfDue = createTimeSlicer(signal);
  return processInOrder(files, {
    concurrency: CONCURRENT_HEADER_COUNT,
    load: (file) => identifyFile(services, file, signal),
    async consume(content, index) {
      if (content.kind === "zip") findings.archives.push(files[index].sourceFile);
      if (content.kind === "blank") findings.damagedFiles.push(files[index]);
      if (content.kind === "other") {
        findings.refusals.push(content.refusal);
        if (indicatesDamage(content.refusal)) findings.damagedFiles.push(files[index]);
      }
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
  for (const archive of findings.archives) {
    try {
      files = files.concat(await listArchiveFiles(services, archive, signal));
    } catch (error) {
      const refusal = convertErrorToRefusal(error);
      if (!refusal) throw error;
      findings.refusals.push(refusal);
    }
    enforceFileCount(files.length);
  }
  return files;
}

async function rankSeries(
  { frameGroups, damagedFiles }: Findings,
  signal?: AbortSignal,
): Promise<Series[]> {
  await yieldToEventLoop();
  const yieldIfDue = createTimeSlicer(signal);
  const series: Series[] = [];
  for (const frames of frameGroups.listGroups()) {
    series.push(...createSeries(frames));
    await yieldIfDue();
  }
  return rejectShortenedVolumes(series, damagedFiles).sort(compareSeries);
}

/** Finds, groups, validates and ranks the series in `sources`, from their headers alone. */
export async function scanSources(
  services: ImportServices,
  sources: readonly Source[],
  options: JobOptions = {},
): Promise<SourceScan> {
  const findings: Findings = {
    frameGroups: new FrameGroups(),
    archives: [],
    refusals: [],
    damagedFiles: [],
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
