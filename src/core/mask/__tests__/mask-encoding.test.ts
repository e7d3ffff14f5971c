import { createBoxMask, createMaskGrid } from "@test/builders/mask";
import { decodeMask, encodeMask } from "../mask-encoding";

const MASK = createBoxMask([30, 1, 2], [35, 4, 5], createMaskGrid({ originMm: [-1.1, 2.2, 3.3] }));
const FIRST_KEY_OFFSET = 128;
const SECOND_KEY_OFFSET = FIRST_KEY_OFFSET + 4100;

test("restores the voxels and the grid from unaligned bytes", async () => {
  const bytes = Uint8Array.from([0, ...encodeMask(MASK)]).subarray(1);

  expect(await decodeMask(bytes)).toEqual(MASK);
});

test.each([0, 5, 200])("rejects a file truncated to %i bytes", async (byteLength) => {
  await expect(decodeMask(encodeMask(MASK).subarray(0, byteLength))).rejects.toMatchObject({
    reason: "damaged",
  });
});

test.each<[string, (bytes: Buffer) => void]>([
  ["another signature", (bytes) => bytes.writeUInt32LE(0, 0)],
  ["a huge block count", (bytes) => bytes.writeUInt32LE(0xffffffff, 4)],
  ["a huge grid", (bytes) => bytes.writeDoubleLE(1e9, 8)],
  ["a spacing that is not a number", (bytes) => bytes.writeDoubleLE(NaN, 32)],
  ["a block outside the grid", (bytes) => bytes.writeUInt32LE(8, FIRST_KEY_OFFSET)],
  ["a repeated block", (bytes) => bytes.writeUInt32LE(0, SECOND_KEY_OFFSET)],
  ["a voxel outside the grid", (bytes) => bytes.writeUInt32LE(1 << 8, SECOND_KEY_OFFSET + 4)],
  ["an empty block", (bytes) => bytes.fill(0, SECOND_KEY_OFFSET + 4)],
])("rejects %s", async (_title, damageBytes) => {
  const bytes = Buffer.from(encodeMask(MASK));
  damageBytes(bytes);

  await expect(decodeMask(bytes)).rejects.toMatchObject({ reason: "damaged" });
});
