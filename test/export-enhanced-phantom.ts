import { join } from "node:path";
import type { TgpuRoot } from "typegpu";
import { readStudySource } from "@/core/dicom/importing/study-source";
import { writeEnhancedSeries } from "@/core/enhancement/series/write-enhanced-series";
import { createRenderer } from "@/core/rendering/renderer";
import type { Study } from "@/core/study/records/study";
import { loadVolume } from "@/core/volume/gpu-volume";
import { writeDicomSeries } from "./builders/dicom-series";
import { importPath } from "./import-path";
import { createNodeServices, createTemporaryDirectory } from "./services/node-services";

export const SUPER_RESOLUTION = { superResolutionStrength: 1, metalReductionStrength: 0 };

/** Imports a flipped, anisotropic ramp that names the canary patient, and exports it enhanced. */
export async function exportEnhancedPhantom(
  root: TgpuRoot,
  { includesPatientDetails = false, hasSource = true } = {},
): Promise<{ study: Study; sourceDirectory: string; outputPath: string }> {
  const services = createNodeServices();
  const sourceDirectory = writeDicomSeries(createTemporaryDirectory(), {
    dims: [15, 11, 3],
    spacingMm: [0.2, 0.4, 0.5],
    originMm: [10, 20, 30],
    orientation: [-1, 0, 0, 0, 1, 0],
    getValue: (column, row, slice) => 40 * column + 4 * row - 1000 * slice,
  });
  const study = await importPath(services, sourceDirectory);
  const outputPath = join(services.files.cacheDirectory, "enhanced.zip");
  await writeEnhancedSeries(services, {
    renderer: createRenderer(await loadVolume(root, services.files, study)),
    enhancement: SUPER_RESOLUTION,
    source: hasSource ? await readStudySource(services, study) : null,
    includesPatientDetails,
    outputPath,
  });
  return { study, sourceDirectory, outputPath };
}
