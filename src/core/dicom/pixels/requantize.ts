import type { JobOptions } from "@/core/tasks/job-options";
import { DicomError } from "../dicom-error";
import type { Frame, Rescale } from "../scanning/frame";
import type { ImportServices } from "../scanning/input-file";
import { createKernelRunner } from "./kernel-runner";
import { createRangeDispatch, getRangePipeline } from "./range-kernel";
import { streamFrames } from "./stream-frames";

export const REQUANTIZED_FORMAT = { bitsAllocated: 16, bitsStored: 16, signed: false } as const;
export const MAX_REQUANTIZED_VALUE = 0xffff;

export function hasUniformRescale(frames: readonly Frame[]): boolean {
  const { slope, intercept } = frames[0].rescale;
  return frames.every(({ rescale }) => rescale.slope === slope && rescale.intercept === intercept);
}

/** Returns the lowest and the highest rescaled value of each frame, in no particular order. */
async function listExtremeValues(
  services: ImportServices,
  frames: readonly Frame[],
  options: JobOptions,
): Promise<number[]> {
  const runner = createKernelRunner(services, getRangePipeline);
  const extremeValues: number[] = [];
  const transform = (pixels: Uint8Array, sliceIndex: number): Promise<Uint8Array> =>
    runner.runKernel(() => createRangeDispatch(pixels, frames[sliceIndex].instance.format));
  const consume = (rowRanges: Uint8Array, sliceIndex: number): void => {
    const { slope, intercept } = frames[sliceIndex].rescale;
    const storedValues = new Int32Array(rowRanges.slice().buffer).sort();
    for (const storedValue of [storedValues[0], storedValues[storedValues.length - 1]]) {
      extremeValues.push(storedValue * slope + intercept);
    }
  };
  await streamFrames(services, frames, { transform, consume }, options).finally(runner.close);
  return extremeValues;
}

/** Reads every frame to find the finest rescale that holds all of their values in 16 bits. */
export async function computeCommonRescale(
  services: ImportServices,
  frames: readonly Frame[],
  options: JobOptions,
): Promise<Rescale> {
  const extremeValues = await listExtremeValues(services, frames, options);
  const intercept = Math.min(...extremeValues);
  const valueRange = Math.max(...extremeValues) - intercept;
  if (!Number.isFinite(valueRange)) {
    throw new DicomError("malformed-file", `The range of rescaled values is ${valueRange}`);
  }
  const finestSlope = Math.min(...frames.map(({ rescale }) => Math.abs(rescale.slope)));
  return { slope: Math.max(finestSlope, valueRange / MAX_REQUANTIZED_VALUE), intercept };
}
