import { d, std, tgpu, writeToArrayBuffer } from "typegpu";
import { cachePerRoot } from "@/core/gpu/root-cache";
import type { PixelFormat } from "../scanning/image-instance";
import { defineFrameKernel, loadInput, storeOutput, type FrameDispatch } from "./frame-kernel";
import { getSignBit } from "./stored-values";

const RowFormat = d.struct({
  columnCount: d.u32,
  bitsAllocated: d.u32,
  storedBitMask: d.u32,
  signBit: d.u32,
});

const layout = tgpu.bindGroupLayout({ rowFormat: { storage: RowFormat } });

const findRowRange = defineFrameKernel(({ id }) => {
  "use gpu";
  const format = RowFormat(layout.$.rowFormat);
  let minBits = format.storedBitMask;
  let maxBits = d.u32(0);
  for (let column = d.u32(0); column < format.columnCount; column++) {
    const word = loadInput(id.x * format.columnCount + column, format.bitsAllocated);
    // With the sign bit flipped, signed values are in unsigned order.
    const bits = (word & format.storedBitMask) ^ format.signBit;
    minBits = std.min(minBits, bits);
    maxBits = std.max(maxBits, bits);
  }
  storeOutput(id.x * 2, minBits - format.signBit);
  storeOutput(id.x * 2 + 1, maxBits - format.signBit);
});

export const getRangePipeline = cachePerRoot((root) =>
  root.createComputePipeline({ compute: findRowRange }),
);

/** The output is the lowest and the highest stored value of each row, as int32. */
export function createRangeDispatch(pixels: Uint8Array, format: PixelFormat): FrameDispatch {
  const parameters = new ArrayBuffer(d.sizeOf(RowFormat));
  writeToArrayBuffer(parameters, RowFormat, {
    ...format,
    storedBitMask: 2 ** format.bitsStored - 1,
    signBit: getSignBit(format),
  });
  return {
    input: pixels,
    parameters,
    bindParameters: (root, rowFormat) => root.createBindGroup(layout, { rowFormat }),
    invocationCount: format.rowCount,
    outputByteLength: format.rowCount * 2 * Int32Array.BYTES_PER_ELEMENT,
  };
}
