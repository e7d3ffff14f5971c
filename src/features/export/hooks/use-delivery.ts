import { useEffect, useState } from "react";
import { useServices } from "@/components/services-context";
import { useShowToast } from "@/components/toast";
import { useJob, type Job } from "@/components/use-job";
import type { SharedFile, Source } from "@/core/services";
import type { JobOptions } from "@/core/tasks/job-options";
import type { ExportRequest } from "../data/export-context";
import { reselectSource } from "../data/study-source";
import { writeExport } from "../data/write-export";

export interface ReadyFile extends SharedFile {
  readonly byteLength: number;
}

export interface Delivery {
  readonly job: Job;
  /** The file of the current choices, once it is written. */
  readonly readyFile: ReadyFile | null;
  readonly isCheckingSource: boolean;
  readonly shareExport: () => void;
  readonly saveExport: () => void;
  readonly changeSource: (sources: readonly Source[]) => void;
}

/** Writes the export on the first Share or Save, and reuses the file until a choice changes. */
export function useDelivery(request: ExportRequest): Delivery {
  const services = useServices();
  const showToast = useShowToast();
  const job = useJob();
  const [written, setWritten] = useState<{ request: ExportRequest; file: ReadyFile } | null>(null);
  const [isCheckingSource, setIsCheckingSource] = useState(false);
  const readyFile = written?.request === request ? written.file : null;
  const resetJob = job.reset;
  useEffect(() => resetJob(), [resetJob, request.options]);

  const identifiedFilePath = request.options.includesPatientDetails ? readyFile?.path : undefined;
  // The receiving app reads a shared file after the share sheet closes, and so before this cleanup.
  useEffect(() => {
    if (identifiedFilePath === undefined) return undefined;
    // After a failed removal, `cleanUpExports` removes the file at the next launch.
    return () => void services.files.remove(identifiedFilePath).catch(() => undefined);
  }, [services, identifiedFilePath]);

  async function prepareFile(options: JobOptions): Promise<SharedFile> {
    // The system may have cleared the cache since the file was written.
    if (readyFile && (await services.files.getInfo(readyFile.path))) return readyFile;
    setWritten(null);
    const file = await writeExport(services, request, options);
    const info = await services.files.getInfo(file.path);
    if (info) setWritten({ request, file: { ...file, byteLength: info.byteLength } });
    return file;
  }

  async function shareFile(options: JobOptions): Promise<void> {
    await services.share.shareFile(await prepareFile(options));
  }

  async function saveFile(options: JobOptions): Promise<void> {
    const file = await prepareFile(options);
    const outcome = await services.share.saveFile(file);
    if (outcome === "completed") showToast({ message: "Export saved", tone: "success" });
    // Only a shared file has to outlast its sheet, and a ready one may have been shared.
    if (request.options.includesPatientDetails && file !== readyFile) {
      setWritten(null);
      await services.files.remove(file.path);
    }
  }

  async function checkSource(sources: readonly Source[], options: JobOptions): Promise<void> {
    setIsCheckingSource(true);
    await reselectSource(services, request.scene.study, sources, options).finally(() =>
      setIsCheckingSource(false),
    );
    showToast({ message: "Source found. You can export now.", tone: "success" });
  }

  return {
    job,
    readyFile,
    isCheckingSource,
    shareExport: () => void job.start(shareFile),
    saveExport: () => void job.start(saveFile),
    changeSource: (sources) => void job.start((options) => checkSource(sources, options)),
  };
}
