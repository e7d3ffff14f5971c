import type { Services, SharedFile } from "@/core/services";
import { createExportJob, getExportFile, runExportJob } from "@/core/study/exports/export-jobs";
import { throwIfAborted } from "@/core/tasks/cancellation";
import type { JobOptions } from "@/core/tasks/job-options";
import { VIEW_LABELS, type ExportOptions } from "../domain/export-options";
import { isOrbitView } from "../domain/video-plan";
import { createExportContext, type ExportContext, type ExportRequest } from "./export-context";
import { writeReport } from "./pdf/write-report";
import { writeEnhancedCopy, writeSecondaryCapture } from "./write-dicom";
import { writeImage } from "./write-image";
import { writeVideo } from "./write-video";

interface FileFormat {
  /** Follows the study's label in the file name. */
  readonly name: string;
  readonly extension: string;
  readonly writeOutput: (
    context: ExportContext,
    outputPath: string,
    options: JobOptions,
  ) => Promise<void>;
}

function getFileFormat({ type, views, videoView }: ExportOptions): FileFormat {
  switch (type) {
    case "png":
      return {
        name: views.length === 1 ? VIEW_LABELS[views[0]] : "Views",
        extension: "png",
        writeOutput: writeImage,
      };
    case "mp4": {
      const name = `${VIEW_LABELS[videoView]} ${isOrbitView(videoView) ? "spin" : "sweep"}`;
      return { name, extension: "mp4", writeOutput: writeVideo };
    }
    case "pdf":
      return { name: "Report", extension: "pdf", writeOutput: writeReport };
    case "dicomSC":
      return { name: "Capture", extension: "dcm", writeOutput: writeSecondaryCapture };
    case "dicomEnhanced":
      return { name: "Enhanced", extension: "zip", writeOutput: writeEnhancedCopy };
    case "stl":
      throw new Error('exportStl writes the type "stl"');
  }
}

/** Runs an `ExportJob` and returns its file. After a rejection no file remains. */
export async function writeExport(
  services: Services,
  request: ExportRequest,
  jobOptions: JobOptions = {},
): Promise<SharedFile> {
  const { study } = request.scene;
  const { type, views, videoView, overlays } = request.options;
  const { name, extension, writeOutput } = getFileFormat(request.options);
  const draft = createExportJob({
    studyId: study.id,
    type,
    views: type === "mp4" ? [videoView] : views,
    overlays,
    nameParts: [study.label, name],
    extension,
  });
  const job = await runExportJob(services.files, draft, async (outputPath) => {
    await writeOutput(
      await createExportContext(services, request, jobOptions.signal),
      outputPath,
      jobOptions,
    );
    throwIfAborted(jobOptions.signal);
  });
  return getExportFile(services.files, job);
}
