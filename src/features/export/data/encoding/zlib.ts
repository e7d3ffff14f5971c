/** PNG and PDF take zlib streams (RFC 1950): a header, a raw deflate stream and an Adler-32 checksum. */
import { d, std, tgpu, type TgpuRoot } from "typegpu";
import { concatenateBytes } from "@/core/files/byte-arrays";
import { cachePerRoot } from "@/core/gpu/root-cache";
import type { CodecService } from "@/core/services";
import { byteLayout, BYTES_PER_WORD, createBytePipeline, runByteKernel } from "./byte-kernel";

const ZLIB_HEADER = Uint8Array.of(0x78, 0x9c);
const ADLER_MODULUS = 65521;
/** Short enough that the sums of a block cannot overflow 32 bits. */
const BLOCK_BYTE_LENGTH = 4096;

/** Returns the two Adler sums of one block, each started from 0, in the halves of a word. */
const sumBlock = tgpu.fn(
  [d.u32],
  d.u32,
)((blockIndex) => {
  "use gpu";
  const inputByteLength = byteLayout.$.parameter;
  const endOffset = std.min((blockIndex + 1) * BLOCK_BYTE_LENGTH, inputByteLength);
  let byteSum = d.u32(0);
  let runningSum = d.u32(0);
  for (let offset = blockIndex * BLOCK_BYTE_LENGTH; offset < endOffset; offset++) {
    byteSum += std.extractBits(byteLayout.$.inputWords[offset >>> 2], (offset & 3) * 8, 8);
    runningSum += byteSum;
  }
  return ((runningSum % ADLER_MODULUS) << 16) | (byteSum % ADLER_MODULUS);
});

const getSumPipeline = cachePerRoot((root) => createBytePipeline(root, sumBlock));

/** Returns the checksum's four bytes, most significant first. */
async function computeAdler32(root: TgpuRoot, input: Uint8Array<ArrayBuffer>): Promise<Uint8Array> {
  const outputByteLength = Math.ceil(input.length / BLOCK_BYTE_LENGTH) * BYTES_PER_WORD;
  const output = await runByteKernel(root, {
    pipeline: getSumPipeline(root),
    input,
    parameter: input.length,
    outputByteLength,
  });
  let byteSum = 1;
  let runningSum = 0;
  new Uint32Array(output.buffer).forEach((blockSums, blockIndex) => {
    const byteLength = Math.min(BLOCK_BYTE_LENGTH, input.length - blockIndex * BLOCK_BYTE_LENGTH);
    runningSum = (runningSum + byteSum * byteLength + (blockSums >>> 16)) % ADLER_MODULUS;
    byteSum = (byteSum + (blockSums & 0xffff)) % ADLER_MODULUS;
  });
  return Uint8Array.of(runningSum >> 8, runningSum & 0xff, byteSum >> 8, byteSum & 0xff);
}

export async function compressZlib(
  root: TgpuRoot,
  codecs: CodecService,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<Uint8Array> {
  const [deflated, checksum] = await Promise.all([
    codecs.deflate(bytes),
    computeAdler32(root, bytes),
  ]);
  return concatenateBytes([ZLIB_HEADER, new Uint8Array(deflated), checksum]);
}
