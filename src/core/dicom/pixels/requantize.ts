import type { JobOptions } from "@/core/tasks/job-options";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import type { Frame, Rescale } from "../scanning/frame";
import type { ImportServices } from "../scanning/input-file";
import { decodeStoredValue, viewPixelWords } from "./stored-values";
import { streamFrames } from "./stream-frames";

export const REQUANTIZED_FORMAT = { bitsAllocated: 16, bitsStored: 16, signed: false } as const;

const MAX_STORED_VALUE = 0xffff;
const PIXELS_PER_STEP = 16_384;

export function hasUniformRescale(frames: readonly Frame[]): boolean {
  const { slope, intercept } = frames[0].rescale;
  return frames.every(({ rescale }) => rescale.slope === slope && rescale.intercept === intercept);
}

async function visitRescaledValues(
  pixels: Uint8Array,
  { instance: { format }, rescale: { slope, intercept } }: Frame,
  visitValue: (value: number, pixelIndex: number) => void,
): Promise<void> {
  const words = viewPixelWords(pixels, format.bitsAllocated);
  const yieldIfDue = createTimeSlicer();
  for (let startIndex = 0; startIndex < words.length; startIndex += PIXELS_PER_STEP) {
    const endIndex = Math.min(startIndex + PIXELS_PER_STEP, words.length);
    for (let index = startIndex; index < endIndex; index++) {
      visitValue(decodeStoredValue(words[index], format) * slope + intercept, index);
    }
    await yieldIfDue();
  }
}

/** Reads every frame to find the finest rescale that holds all of their values in 16 bits. */
export async function computeCommonRescale(
  services: ImportServices,
  frames: readonly Frame[],
  options: JobOptions,
): Promise<Rescale> {
  let minValue = Infinity;
  let maxValue = -Infinity;
  const extendRange = (value: number): void => {
    if (value < minValue) minValue = value;
    if (value > maxValue) maxValue = value;
  };
  await streamFrames(
    services,
    frames,
    (pixels, index) => visitRescaledValues(pixels, frames[index], extendRange),
    options,
  );
  const finestSlope = Math.min(...frames.map(({ rescale }) => Math.abs(rescale.slope)));
  return {
    slope: Math.max(finestSlope, (maxValue - minValue) / MAX_STORED_VALUE),
    intercept: minValue,
  };
}

/** Converts `pixels` from the rescale of `frame` to `target`, in `REQUANTIZED_FORMAT`. */
export async function requantizeFrame(
  pixels: Uint8Array,
  frame: Frame,
  target: Rescale,
): Promise<Uint8Array> {
  const words = new Uint16Array((pixels.length * 8) / frame.instance.format.bitsAllocated);
  await visitRescaledValues(pixels, frame, (value, index) => {
    words[index] = Math.round((value - target.intercept) / target.slope);
  });
  return new Uint8Array(words.buffer);
}
