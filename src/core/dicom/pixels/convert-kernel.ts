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

/** Enough for the largest frame to fit in WebGPU's 65,535 workgroups. */
const WORDS_PER_BLOCK = 8;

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

const convertPixel = tgpu.fn(
  [Conversion, d.u32, d.u32],
  d.u32,
)((conversion, column, row) => {
  "use gpu";
  const inputIndex = (row * conversion.inputColumnCount + column) * conversion.downsampleFactor;
  const bits = loadInput(inputIndex, conversion.inputBitCount) & conversion.storedBitMask;
  const storedValue = d.f32(bits ^ conversion.signBit) - d.f32(conversion.signBit);
  const value = std.floor(storedValue * conversion.slope + conversion.intercept + 0.5);
  return d.u32(std.clamp(value, 0, MAX_REQUANTIZED_VALUE));
});

const convertBlock = defineFrameKernel(({ id }) => {
  "use gpu";
  const conversion = Conversion(layout.$.conversion);
  const firstIndex = std.intdiv(id.x * WORDS_PER_BLOCK * 32, conversion.outputBitCount);
  let row = std.intdiv(firstIndex, conversion.outputColumnCount);
  let column = firstIndex - row * conversion.outputColumnCount;
  for (let wordIndex = d.u32(0); wordIndex < WORDS_PER_BLOCK; wordIndex++) {
    let word = d.u32(0);
    for (let shift = d.u32(0); shift < 32; shift += conversion.outputBitCount) {
      word |= convertPixel(conversion, column, row) << shift;
      column++;
      if (column === conversion.outputColumnCount) {
        column = 0;
        row++;
      }
    }
    storeOutput(id.x * WORDS_PER_BLOCK + wordIndex, word);
  }
});

export const getConversionPipeline = cachePerRoot((root) =>
  root.createComputePipeline({ compute: convertBlock }),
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
  const outputByteLength = (pixelCount * mapping.outputBitCount) / 8;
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
    invocationCount: Math.ceil(outputByteLength / (WORDS_PER_BLOCK * 4)),
    outputByteLength,
  };
}
