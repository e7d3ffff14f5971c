import type { TgpuRoot } from "typegpu";
import { allocateChecked } from "@/core/gpu/allocation";
import { waitUntilResumed } from "@/core/gpu/submissions";
import type { Study } from "@/core/study/records/study";
import { createBackgroundQueue } from "@/core/tasks/background-queue";

/** What it takes to read the bytes of a volume file. */
export type VoxelFormat = Pick<
  Study,
  "dims" | "bitsAllocated" | "bitsStored" | "signed" | "hasInvertedPolarity" | "paddingValue"
>;

/** The GPU copies one batch while the next is queued, so two of them bound the staging memory. */
const BATCH_BYTE_LENGTH = 12 * 2 ** 20;

export function getSliceByteLength({ dims, bitsAllocated }: VoxelFormat): number {
  return (dims[0] * dims[1] * bitsAllocated) / 8;
}

export function createVoxelTexture(root: TgpuRoot, format: VoxelFormat): Promise<GPUTexture> {
  return allocateChecked(root, () =>
    root.device.createTexture({
      dimension: "3d",
      size: [...format.dims],
      format: format.bitsAllocated === 8 ? "r8unorm" : "rg8unorm",
      // Dawn zeroes a texture that is not renderable through one buffer, which fails over 256 MiB.
      usage:
        GPUTextureUsage.TEXTURE_BINDING |
        GPUTextureUsage.COPY_DST |
        GPUTextureUsage.RENDER_ATTACHMENT,
    }),
  );
}

/** Returns a function that copies the next whole slices into `texture`, without decoding them. */
export function createSliceUploader(
  root: TgpuRoot,
  texture: GPUTexture,
  format: VoxelFormat,
): (voxels: Uint8Array) => Promise<void> {
  const { queue } = root.device;
  const [columnCount, rowCount] = format.dims;
  const sliceByteLength = getSliceByteLength(format);
  const dataLayout = { bytesPerRow: sliceByteLength / rowCount, rowsPerImage: rowCount };
  const submittedBatches = createBackgroundQueue(1);
  let startSlice = 0;
  let batchByteLength = 0;

  return async (voxels) => {
    await waitUntilResumed(root);
    const size = [columnCount, rowCount, voxels.length / sliceByteLength];
    queue.writeTexture({ texture, origin: [0, 0, startSlice] }, voxels, dataLayout, size);
    startSlice += size[2];
    batchByteLength += voxels.length;
    if (batchByteLength < BATCH_BYTE_LENGTH) return;
    batchByteLength = 0;
    await submittedBatches.addStep(() => queue.onSubmittedWorkDone());
  };
}
