import { useEffect, useState } from "react";
import { useServices } from "@/components/services-context";
import { useJob, type Job } from "@/components/use-job";
import { useMemoryBudget } from "@/components/use-memory-budget";
import { useStableCallback } from "@/components/use-stable-callback";
import { DicomError } from "@/core/dicom/dicom-error";
import { importAndLoad, prepareImportDevice } from "@/core/dicom/importing/import-and-load";
import type { ImportRequest } from "@/core/dicom/importing/import-series";
import { isSourceOfStudy } from "@/core/dicom/importing/study-source";
import { scanSources, type SourceScan } from "@/core/dicom/scanning/scan-sources";
import type { RootStackParamList } from "@/core/routes";
import { readStudy } from "@/core/study/library/study-repository";
import type { Study } from "@/core/study/records/study";
import type { JobOptions } from "@/core/tasks/job-options";
import { setImportedRenderer } from "@/workspace/session/imported-renderer";
import { findAutoOpenSeries } from "../domain/series-list";

export type SeriesChoice = Pick<ImportRequest, "series" | "downsampleFactor">;

interface ImportFlow {
  /** Scans while `scan` is null, and imports afterwards. */
  readonly job: Job;
  readonly scan: SourceScan | null;
  readonly openSeries: (choice: SeriesChoice) => void;
}

/** Returns null when nothing in `scan` opens, so that its refusals are shown. */
function findReselectedSeries(scan: SourceScan, study: Study): SeriesChoice | null {
  const acceptedSeries = scan.series.filter((candidate) => candidate.outcome === "accept");
  if (acceptedSeries.length === 0) return null;
  const series = acceptedSeries.find((candidate) => isSourceOfStudy(candidate, study));
  if (!series) throw new DicomError("different-study", `No series matches study ${study.id}`);
  return { series, downsampleFactor: study.downsampleFactor };
}

/** Scans `sources` on mount, then imports the series that the user chooses or that needs no choice. */
export function useImportFlow(
  { sources, reselectedStudyId }: RootStackParamList["Import"],
  onImported: (study: Study) => void,
): ImportFlow {
  const services = useServices();
  const memoryBudgetBytes = useMemoryBudget();
  const job = useJob();
  const [scan, setScan] = useState<SourceScan | null>(null);

  async function importChoice(choice: SeriesChoice, options: JobOptions): Promise<void> {
    const request = { ...choice, sources, reselectedStudyId };
    const { study, renderer } = await importAndLoad(services, request, options);
    setImportedRenderer(renderer);
    onImported(study);
  }

  async function findAutomaticChoice(sourceScan: SourceScan): Promise<SeriesChoice | null> {
    if (reselectedStudyId !== undefined) {
      return findReselectedSeries(sourceScan, await readStudy(services.files, reselectedStudyId));
    }
    const series = findAutoOpenSeries(sourceScan, memoryBudgetBytes);
    return series && { series, downsampleFactor: 1 };
  }

  const startScan = useStableCallback(() => {
    void job.start(async (options) => {
      const ignoresDamagedFiles = reselectedStudyId !== undefined;
      const sourceScan = await scanSources(services, sources, { ...options, ignoresDamagedFiles });
      setScan(sourceScan);
      const choice = await findAutomaticChoice(sourceScan);
      if (choice) await importChoice(choice, options);
    });
  });
  useEffect(() => prepareImportDevice(services), [services]);
  useEffect(() => startScan(), [startScan]);

  return {
    job,
    scan,
    openSeries: (choice) => void job.start((options) => importChoice(choice, options)),
  };
}
