/** Repacks RGBA pixels as the three-byte pixels of DICOM and PNG. */
import { d, std, tgpu, type TgpuRoot } from "typegpu";
import { cachePerRoot } from "@/core/gpu/root-cache";
import type { RgbaImage } from "../drawing/canvas-pixels";
import { byteLayout, BYTES_PER_WORD, createBytePipeline, runByteKernel } from "./byte-kernel";

const SAMPLES_PER_PIXEL = 3;
/** PNG's filter that stores each sample as its difference from the one above. */
const PNG_FILTER_UP = 2;

const defineIndexFunction = tgpu.fn([d.u32], d.u32);

const loadSample = defineIndexFunction((sampleIndex) => {
  "use gpu";
  const pixel = byteLayout.$.inputWords[std.intdiv(sampleIndex, SAMPLES_PER_PIXEL)];
  return std.extractBits(pixel, (sampleIndex % SAMPLES_PER_PIXEL) * 8, 8);
});

/** A scanline is the filter's number and then the row's filtered samples. */
const computeScanlineByte = defineIndexFunction((byteIndex) => {
  "use gpu";
  const rowSampleCount = byteLayout.$.parameter;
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

function createWordFunction(
  computeByte: (byteIndex: number) => number,
): (wordIndex: number) => number {
  return defineIndexFunction((wordIndex) => {
    "use gpu";
    let word = d.u32(0);
    for (let offset = d.u32(0); offset < BYTES_PER_WORD; offset++) {
      word |= computeByte(wordIndex * BYTES_PER_WORD + offset) << (offset * 8);
    }
    return word;
  });
}

const getSamplePipeline = cachePerRoot((root) =>
  createBytePipeline(root, createWordFunction(loadSample)),
);
const getScanlinePipeline = cachePerRoot((root) =>
  createBytePipeline(root, createWordFunction(computeScanlineByte)),
);

export function packRgbSamples(
  root: TgpuRoot,
  { pixels, widthPx, heightPx }: RgbaImage,
): Promise<Uint8Array> {
  const outputByteLength = widthPx * heightPx * SAMPLES_PER_PIXEL;
  return runByteKernel(root, {
    pipeline: getSamplePipeline(root),
    input: pixels,
    parameter: 0,
    outputByteLength,
  });
}

export function packPngScanlines(
  root: TgpuRoot,
  { pixels, widthPx, heightPx }: RgbaImage,
): Promise<Uint8Array<ArrayBuffer>> {
  const rowSampleCount = widthPx * SAMPLES_PER_PIXEL;
  const outputByteLength = (rowSampleCount + 1) * heightPx;
  return runByteKernel(root, {
    pipeline: getScanlinePipeline(root),
    input: pixels,
    parameter: rowSampleCount,
    outputByteLength,
  });
}
