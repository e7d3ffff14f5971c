import type { TgpuRoot } from "typegpu";
import { createZipWriter } from "@/core/archive/zip-writer";
import { writeFile } from "@/core/files/file-io";
import { ServiceError, type Services } from "@/core/services";
import { createExportJob, runExportJob } from "@/core/study/exports/export-jobs";
import { createFileName } from "@/core/study/exports/file-name";
import type { ExportJob } from "@/core/study/records/export-job";
import type { Study } from "@/core/study/records/study";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import type { SurfacePlan } from "./plan-surface";
import { computeStlByteLength, writeStl } from "./write-stl";

export interface NamedPlan {
  readonly name: string;
  readonly plan: SurfacePlan;
}

interface StlExport {
  readonly root: TgpuRoot;
  readonly study: Pick<Study, "id" | "label">;
  readonly surfaces: readonly NamedPlan[];
  /** Names the ZIP file that holds several surfaces. */
  readonly archiveName?: string;
}

export function computeExportByteLength(surfaces: readonly NamedPlan[]): number {
  return surfaces.reduce((sum, { plan }) => sum + computeStlByteLength(plan.triangleCount), 0);
}

/** Numbers repeated names, which a file system that ignores case would extract to one file. */
function createEntryNames(surfaces: readonly NamedPlan[]): string[] {
  const usedNames = new Set<string>();
  return surfaces.map(({ name }) => {
    let entryName = createFileName([name], "stl");
    for (let number = 2; usedNames.has(entryName.toLowerCase()); number++) {
      entryName = createFileName([`${number}`, name], "stl");
    }
    usedNames.add(entryName.toLowerCase());
    return entryName;
  });
}

/** Writes one surface as an STL file, or several as a ZIP of them, and returns the ready job. */
export function exportStl(
  { files, codecs }: Pick<Services, "files" | "codecs">,
  { root, study, surfaces, archiveName = "Surfaces" }: StlExport,
  options: JobOptions = {},
): Promise<ExportJob> {
  const isArchive = surfaces.length > 1;
  const job = createExportJob({
    studyId: study.id,
    type: "stl",
    nameParts: [study.label, isArchive ? archiveName : surfaces[0].name],
    extension: isArchive ? "zip" : "stl",
  });
  return runExportJob(files, job, async (outputPath) => {
    const byteLength = computeExportByteLength(surfaces);
    const freeByteCount = await files.getFreeByteCount();
    if (byteLength > freeByteCount) {
      throw new ServiceError(
        "disk-full",
        `byteLength is ${byteLength}; ${freeByteCount} bytes are free`,
      );
    }
    await writeFile(files, outputPath, async (writer) => {
      if (!isArchive) return writeStl(root, surfaces[0].plan, writer, options);
      const zipWriter = createZipWriter(codecs, writer);
      for (const [index, entryName] of createEntryNames(surfaces).entries()) {
        const entryOptions = createStageOptions(
          options,
          index / surfaces.length,
          (index + 1) / surfaces.length,
        );
        await zipWriter.addStreamedEntry(entryName, (entry) =>
          writeStl(root, surfaces[index].plan, entry, entryOptions),
        );
      }
      return zipWriter.finish();
    });
  });
}
