import { d, std, tgpu, writeToArrayBuffer } from "typegpu";
import { cachePerRoot } from "@/core/gpu/root-cache";
import type { Frame, Rescale } from "../scanning/frame";
import { defineFrameKernel, loadInput, storeOutput, type FrameDispatch } from "./frame-kernel";
import { MAX_REQUANTIZED_VALUE, REQUANTIZED_FORMAT } from "./requantize";
import { getSignBit } from "./stored-values";

/** How a series' frames differ from the slices of its volume file. */
export interface FrameConversion {
  readonly downsampleFactor: number;
  /** The rescale to requantize to; null keeps the pixels' bits. */
  readonly commonRescale: Rescale | null;
}

const Conversion = d.struct({
  inputColumnCount: d.u32,
  outputColumnCount: d.u32,
  downsampleFactor: d.u32,
  inputBitCount: d.u32,
  outputBitCount: d.u32,
  storedBitMask: d.u32,
  signBit: d.u32,
  slope: d.f32,
  intercept: d.f32,
});

const layout = tgpu.bindGroupLayout({ conversion: { storage: Conversion } });

const convertWord = defineFrameKernel(({ id }) => {
  "use gpu";
  const conversion = Conversion(layout.$.conversion);
  const firstIndex = std.intdiv(id.x * 32, conversion.outputBitCount);
  let row = std.intdiv(firstIndex, conversion.outputColumnCount);
  let column = firstIndex - row * conversion.outputColumnCount;
  let word = d.u32(0);
  for (let shift = d.u32(0); shift < 32; shift += conversion.outputBitCount) {
    const inputIndex = (row * conversion.inputColumnCount + column) * conversion.downsampleFactor;
    const bits = loadInput(inputIndex, conversion.inputBitCount) & conversion.storedBitMask;
    const storedValue = d.f32(bits ^ conversion.signBit) - d.f32(conversion.signBit);
    const value = std.floor(storedValue * conversion.slope + conversion.intercept + 0.5);
    word |= d.u32(std.clamp(value, 0, MAX_REQUANTIZED_VALUE)) << shift;
    column++;
    if (column === conversion.outputColumnCount) {
      column = 0;
      row++;
    }
  }
  storeOutput(id.x, word);
});

export const getConversionPipeline = cachePerRoot((root) =>
  root.createComputePipeline({ compute: convertWord }),
);

type ValueMapping = Pick<
  d.Infer<typeof Conversion>,
  "outputBitCount" | "storedBitMask" | "signBit" | "slope" | "intercept"
>;

function createValueMapping({ instance, rescale }: Frame, target: Rescale | null): ValueMapping {
  const { format } = instance;
  if (!target) {
    const outputBitCount = format.bitsAllocated;
    const storedBitMask = 2 ** outputBitCount - 1;
    return { outputBitCount, storedBitMask, signBit: 0, slope: 1, intercept: 0 };
  }
  return {
    outputBitCount: REQUANTIZED_FORMAT.bitsAllocated,
    storedBitMask: 2 ** format.bitsStored - 1,
    signBit: getSignBit(format),
    slope: rescale.slope / target.slope,
    intercept: (rescale.intercept - target.intercept) / target.slope,
  };
}

/** The output is every `downsampleFactor`th column of every `downsampleFactor`th row, requantized. */
export function createConversionDispatch(
  pixels: Uint8Array,
  frame: Frame,
  { downsampleFactor, commonRescale }: FrameConversion,
): FrameDispatch {
  const { columnCount, rowCount, bitsAllocated } = frame.instance.format;
  const mapping = createValueMapping(frame, commonRescale);
  const outputColumnCount = Math.ceil(columnCount / downsampleFactor);
  const pixelCount = outputColumnCount * Math.ceil(rowCount / downsampleFactor);
  const parameters = new ArrayBuffer(d.sizeOf(Conversion));
  writeToArrayBuffer(parameters, Conversion, {
    inputColumnCount: columnCount,
    inputBitCount: bitsAllocated,
    outputColumnCount,
    downsampleFactor,
    ...mapping,
  });
  return {
    input: pixels,
    parameters,
    bindParameters: (root, conversion) => root.createBindGroup(layout, { conversion }),
    invocationCount: Math.ceil((pixelCount * mapping.outputBitCount) / 32),
    outputByteLength: (pixelCount * mapping.outputBitCount) / 8,
  };
}
