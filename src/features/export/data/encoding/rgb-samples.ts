/** Repacks RGBA pixels as the three-byte pixels of DICOM and PNG. */
import { d, std, tgpu, type TgpuRoot } from "typegpu";
import { cachePerRoot } from "@/core/gpu/root-cache";
import type { RgbaImage } from "../drawing/canvas-pixels";
import { byteLayout, createBytePipeline, runByteKernel } from "./byte-kernel";

const SAMPLES_PER_PIXEL = 3;
/** PNG's filter that stores each sample as its difference from the one above. */
const PNG_FILTER_UP = 2;

const defineIndexFunction = tgpu.fn([d.u32], d.u32);

const loadSample = defineIndexFunction((sampleIndex) => {
  "use gpu";
  const pixel = byteLayout.$.pixels[std.intdiv(sampleIndex, SAMPLES_PER_PIXEL)];
  return std.extractBits(pixel, (sampleIndex % SAMPLES_PER_PIXEL) * 8, 8);
});

/** A scanline is the filter's number and then the row's filtered samples. */
const computeScanlineByte = defineIndexFunction((byteIndex) => {
  "use gpu";
  const rowSampleCount = byteLayout.$.widthPx * SAMPLES_PER_PIXEL;
  if (byteIndex % (rowSampleCount + 1) === 0) {
    return PNG_FILTER_UP;
  }
  const rowIndex = std.intdiv(byteIndex, rowSampleCount + 1);
  const sampleIndex = byteIndex - rowIndex - 1;
  if (rowIndex === 0) {
    return loadSample(sampleIndex);
  }
  return (loadSample(sampleIndex) - loadSample(sampleIndex - rowSampleCount)) & 0xff;
});

const getSamplePipeline = cachePerRoot((root) => createBytePipeline(root, loadSample));
const getScanlinePipeline = cachePerRoot((root) => createBytePipeline(root, computeScanlineByte));

export function packRgbSamples(root: TgpuRoot, image: RgbaImage): Promise<Uint8Array> {
  const byteLength = image.widthPx * image.heightPx * SAMPLES_PER_PIXEL;
  return runByteKernel(root, getSamplePipeline(root), image, byteLength);
}

export function packPngScanlines(root: TgpuRoot, image: RgbaImage): Promise<Uint8Array> {
  const byteLength = (1 + image.widthPx * SAMPLES_PER_PIXEL) * image.heightPx;
  return runByteKernel(root, getScanlinePipeline(root), image, byteLength);
}
