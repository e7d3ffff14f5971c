import type { ClipOp, ImageFormat, SkCanvas, SkImage, SkSurface } from "@shopify/react-native-skia";
import { submitInBatches } from "@/core/gpu/submissions";
import { renderToPixels } from "@/core/rendering/capture-view";
import type { Renderer } from "@/core/rendering/renderer";
import type { PixelSize } from "@/core/rendering/view-renderer";
import type { JobOptions } from "@/core/tasks/job-options";
import { createTimeSlicer, yieldToEventLoop } from "@/core/tasks/time-slicer";
import type { FigureElement, Page } from "../../domain/page";
import { getBaselinePt } from "../../domain/text-layout";
import { drawPixels, readCanvasPixels, type RgbaImage } from "./canvas-pixels";
import { drawShape } from "./draw-shape";
import { drawText } from "./draw-text";
import type { FontLibrary } from "./fonts";
import { drawWithPaint } from "./paint";

// Importing Skia's enums as values would load its native module.
const SKIA_CLIP_INTERSECT = 1 as ClipOp.Intersect;
const SKIA_FORMAT_JPEG = 3 as ImageFormat.JPEG;
const JPEG_QUALITY = 92;

export interface DrawingContext {
  readonly renderer: Renderer;
  readonly fonts: FontLibrary;
}

/** A page and the size of its image. */
export interface Raster extends PixelSize {
  readonly page: Page;
}

export function createRaster(page: Page, longSidePx: number): Raster {
  const pxPerPt = longSidePx / Math.max(page.widthPt, page.heightPt);
  return {
    page,
    widthPx: Math.round(page.widthPt * pxPerPt),
    heightPx: Math.round(page.heightPt * pxPerPt),
  };
}

/** Renders the view at the size of its frame in whole pixels, so that it is never resampled. */
async function drawFigure(
  { renderer, fonts }: DrawingContext,
  canvas: SkCanvas,
  raster: Raster,
  figure: FigureElement,
): Promise<void> {
  const [xScale, yScale] = [
    raster.widthPx / raster.page.widthPt,
    raster.heightPx / raster.page.heightPt,
  ];
  const size = {
    widthPx: Math.round(figure.widthPt * xScale),
    heightPx: Math.round(figure.heightPt * yScale),
  };
  const viewSize = {
    widthPt: figure.widthPt / figure.overlayScale,
    heightPt: figure.heightPt / figure.overlayScale,
  };
  const { spec, shapes } = figure.buildContent(viewSize);
  const pixels = await renderToPixels(renderer, spec, size);

  canvas.save();
  canvas.translate(Math.round(figure.leftPt * xScale), Math.round(figure.topPt * yScale));
  await drawPixels(fonts.skia, canvas, { ...size, pixels });
  canvas.clipRect(
    { x: 0, y: 0, width: size.widthPx, height: size.heightPx },
    SKIA_CLIP_INTERSECT,
    false,
  );
  canvas.scale(size.widthPx / viewSize.widthPt, size.heightPx / viewSize.heightPt);
  const yieldIfDue = createTimeSlicer();
  for (const shape of shapes) {
    drawShape(fonts, canvas, shape);
    await yieldIfDue();
  }
  canvas.restore();
}

async function drawPage(
  context: DrawingContext,
  canvas: SkCanvas,
  raster: Raster,
  options: JobOptions,
): Promise<void> {
  const { fonts, renderer } = context;
  const { page } = raster;
  canvas.clear(fonts.skia.Color(page.backgroundColor));
  const figures = page.elements.filter((element) => element.kind === "figure");
  const batching = { itemCount: figures.length, batchSize: 1 };
  await submitInBatches(
    renderer.volume.root,
    batching,
    (index) => drawFigure(context, canvas, raster, figures[index]),
    options,
  );

  canvas.scale(raster.widthPx / page.widthPt, raster.heightPx / page.heightPt);
  const yieldIfDue = createTimeSlicer(options.signal);
  for (const element of page.elements) {
    if (element.kind === "text") {
      drawText(fonts, canvas, element.text, element.style, [
        element.leftPt,
        getBaselinePt(element),
      ]);
    } else if (element.kind === "rectangle") {
      const rect = {
        x: element.leftPt,
        y: element.topPt,
        width: element.widthPt,
        height: element.heightPt,
      };
      drawWithPaint(fonts.skia, element.color, (paint) => canvas.drawRect(rect, paint));
    }
    await yieldIfDue();
  }
}

async function rasterizePage<Result>(
  context: DrawingContext,
  raster: Raster,
  readSurface: (surface: SkSurface) => Promise<Result>,
  options: JobOptions = {},
): Promise<Result> {
  const surface = context.fonts.skia.Surface.Make(raster.widthPx, raster.heightPx);
  if (!surface)
    throw new Error(`Skia could not allocate a ${raster.widthPx} × ${raster.heightPx} surface`);
  try {
    await drawPage(context, surface.getCanvas(), raster, options);
    return await readSurface(surface);
  } finally {
    surface.dispose();
  }
}

async function encodeSurface<Result>(
  surface: SkSurface,
  encodeImage: (image: SkImage) => Result,
): Promise<Result> {
  // Encoding is one synchronous call, so it gets a task of its own.
  await yieldToEventLoop();
  const image = surface.makeImageSnapshot();
  try {
    return encodeImage(image);
  } finally {
    image.dispose();
  }
}

export function rasterizeToPixels(
  context: DrawingContext,
  raster: Raster,
  options?: JobOptions,
): Promise<RgbaImage> {
  return rasterizePage(
    context,
    raster,
    (surface) => readCanvasPixels(surface.getCanvas(), raster),
    options,
  );
}

export function rasterizeToJpeg(
  context: DrawingContext,
  raster: Raster,
  options?: JobOptions,
): Promise<Uint8Array> {
  const encodeImage = (image: SkImage): Uint8Array =>
    image.encodeToBytes(SKIA_FORMAT_JPEG, JPEG_QUALITY);
  return rasterizePage(context, raster, (surface) => encodeSurface(surface, encodeImage), options);
}

export function rasterizeToDataUri(
  context: DrawingContext,
  raster: Raster,
  options?: JobOptions,
): Promise<string> {
  const encodeImage = (image: SkImage): string =>
    `data:image/jpeg;base64,${image.encodeToBase64(SKIA_FORMAT_JPEG, JPEG_QUALITY)}`;
  return rasterizePage(context, raster, (surface) => encodeSurface(surface, encodeImage), options);
}
