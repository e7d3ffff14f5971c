import { setUpGpuRoot } from "@test/shared-gpu-root";
import { dispatchFrameKernel } from "../frame-kernel";
import { createRleDispatch, getRlePipeline } from "../rle-kernel";

const getRoot = setUpGpuRoot();

async function decodeSegments(pixelCount: number, ...segments: number[][]) {
  const header = Buffer.alloc(64);
  header.writeUInt32LE(segments.length, 0);
  header.writeUInt32LE(64, 4);
  header.writeUInt32LE(64 + segments[0].length, 8);
  const bits = segments.length * 8;
  const format = {
    columnCount: pixelCount,
    rowCount: 1,
    bitsAllocated: bits,
    bitsStored: bits,
    signed: false,
  };
  const dispatch = createRleDispatch(Uint8Array.of(...header, ...segments.flat()), format);
  return [...(await dispatchFrameKernel(getRoot(), getRlePipeline(getRoot()), dispatch))];
}

test("decodes literal and repeated runs", async () => {
  expect(await decodeSegments(5, [1, 7, 8, 254, 9])).toEqual([7, 8, 9, 9, 9]);
});

test("skips the no-operation control byte", async () => {
  expect(await decodeSegments(2, [128, 0, 7, 128, 128, 0, 8, 128])).toEqual([7, 8]);
});

test("interleaves the high and low planes as little-endian", async () => {
  expect(await decodeSegments(2, [255, 0x12], [1, 0x34, 0x56])).toEqual([0x34, 0x12, 0x56, 0x12]);
});

test("continues a literal run across a block boundary", async () => {
  const zeroRuns = Array(5).fill([155, 0]).flat();

  const pixels = await decodeSegments(514, [...zeroRuns, 3, 1, 2, 3, 4]);

  expect(pixels).toEqual([...Array(510).fill(0), 1, 2, 3, 4]);
});

test("rejects a segment that ends before its last pixel", async () => {
  await expect(decodeSegments(4, [3, 7, 8])).rejects.toMatchObject({ reason: "malformed-file" });
});
