import type { Services } from "@/core/services";
import { layOutPreviewPages } from "../domain/preview-pages";
import { createRaster, rasterizeToDataUri } from "./drawing/rasterize-page";
import { createExportContext, type ExportRequest } from "./export-context";

/** A report's small print needs more pixels than an image's labels do. */
const REPORT_LONG_SIDE_PX = 1500;
const SHEET_LONG_SIDE_PX = 1024;

export interface PreviewImage {
  /** A data URI, so that a preview leaves no file behind. */
  readonly uri: string;
  readonly aspectRatio: number;
  readonly pageIndex: number;
  readonly pageCount: number;
}

/** Draws the page at `requestedPageIndex`, or the last where there are fewer. */
export async function renderPreview(
  services: Services,
  request: ExportRequest,
  requestedPageIndex: number,
  signal?: AbortSignal,
): Promise<PreviewImage> {
  const context = await createExportContext(services, request, signal);
  const pages = await layOutPreviewPages(context, signal);
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);
  const raster = createRaster(
    pages[pageIndex],
    request.options.type === "pdf" ? REPORT_LONG_SIDE_PX : SHEET_LONG_SIDE_PX,
  );
  const uri = await rasterizeToDataUri(context, raster, { signal });
  return { uri, aspectRatio: raster.widthPx / raster.heightPx, pageIndex, pageCount: pages.length };
}
