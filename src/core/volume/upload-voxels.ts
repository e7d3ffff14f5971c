import type { TgpuRoot } from "typegpu";
import { allocateChecked } from "@/core/gpu/allocation";
import { submitInBatches } from "@/core/gpu/submissions";
import { ServiceError, type FileReader } from "@/core/services";
import type { Study } from "@/core/study/records/study";
import type { JobOptions } from "@/core/tasks/job-options";
import { processInOrder } from "@/core/tasks/process-in-order";

/** Bounds the time for which one `writeTexture` blocks JavaScript. */
const SLAB_BYTE_LENGTH = 4 * 2 ** 20;
/** Bounds the copies in flight. */
const SLABS_PER_BATCH = 4;

interface Slab {
  readonly startSlice: number;
  /** In slices. */
  readonly depth: number;
}

function listSlabs(sliceCount: number, sliceByteLength: number): Slab[] {
  const maxDepth = Math.ceil(SLAB_BYTE_LENGTH / sliceByteLength);
  return Array.from({ length: Math.ceil(sliceCount / maxDepth) }, (_, index) => {
    const startSlice = index * maxDepth;
    return { startSlice, depth: Math.min(maxDepth, sliceCount - startSlice) };
  });
}

/** Streams a volume file into a new 3D texture, a slab at a time, without decoding it. */
export async function uploadVoxels(
  root: TgpuRoot,
  reader: Omit<FileReader, "close">,
  { dims, bitsAllocated }: Study,
  options: JobOptions,
): Promise<GPUTexture> {
  const [columnCount, rowCount, sliceCount] = dims;
  const bytesPerRow = (columnCount * bitsAllocated) / 8;
  const sliceByteLength = bytesPerRow * rowCount;
  if (reader.byteLength !== sliceByteLength * sliceCount) {
    throw new ServiceError(
      "invalid-data",
      `The volume's byteLength is ${reader.byteLength}; expected ${sliceByteLength * sliceCount}`,
    );
  }

  const texture = await allocateChecked(root, () =>
    root.device.createTexture({
      dimension: "3d",
      size: [columnCount, rowCount, sliceCount],
      format: bitsAllocated === 8 ? "r8uint" : "r16uint",
      // Dawn zeroes a texture that is not renderable through one buffer, which fails over 256 MiB.
      usage:
        GPUTextureUsage.TEXTURE_BINDING |
        GPUTextureUsage.COPY_DST |
        GPUTextureUsage.RENDER_ATTACHMENT,
    }),
  );
  const slabs = listSlabs(sliceCount, sliceByteLength);
  const uploadSlabs = (startIndex: number, count: number): Promise<void> =>
    processInOrder(slabs.slice(startIndex, startIndex + count), {
      concurrency: 1,
      load: ({ startSlice, depth }) =>
        reader.read(startSlice * sliceByteLength, depth * sliceByteLength),
      async consume(bytes, index) {
        const { startSlice, depth } = slabs[startIndex + index];
        root.device.queue.writeTexture(
          { texture, origin: [0, 0, startSlice] },
          bytes,
          { bytesPerRow, rowsPerImage: rowCount },
          [columnCount, rowCount, depth],
        );
      },
    });
  try {
    const batching = { itemCount: slabs.length, batchSize: SLABS_PER_BATCH };
    await submitInBatches(root, batching, uploadSlabs, options);
    return texture;
  } catch (error) {
    texture.destroy();
    throw error;
  }
}
