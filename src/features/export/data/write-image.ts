import { writeBytes } from "@/core/files/file-io";
import { createStageOptions, type JobOptions } from "@/core/tasks/job-options";
import { layOutSheet } from "../domain/sheet-layout";
import type { RgbaImage } from "./drawing/canvas-pixels";
import { createRaster, rasterizeToPixels } from "./drawing/rasterize-page";
import { encodePng } from "./encoding/encode-png";
import type { ExportContext } from "./export-context";

const LONG_SIDE_PX = 2048;
/** The share of the progress that drawing takes. Encoding takes the rest. */
const DRAWING_FRACTION = 0.8;

export function renderSheet(context: ExportContext, options: JobOptions): Promise<RgbaImage> {
  const raster = createRaster(layOutSheet(context), LONG_SIDE_PX);
  return rasterizeToPixels(context, raster, createStageOptions(options, 0, DRAWING_FRACTION));
}

export async function writeImage(
  context: ExportContext,
  outputPath: string,
  options: JobOptions,
): Promise<void> {
  const { files, codecs } = context.services;
  const image = await renderSheet(context, options);
  await writeBytes(files, outputPath, await encodePng(context.renderer.volume.root, codecs, image));
}
