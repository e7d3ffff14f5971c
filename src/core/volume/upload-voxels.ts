import type { TgpuRoot } from "typegpu";
import { allocateChecked } from "@/core/gpu/allocation";
import { submitInBatches } from "@/core/gpu/submissions";
import { ServiceError, type FileReader } from "@/core/services";
import type { Study } from "@/core/study/records/study";
import type { JobOptions } from "@/core/tasks/job-options";

/** Bounds the copies in flight, and the time for which one `writeTexture` blocks JavaScript. */
const SLAB_BYTE_LENGTH = 4 * 2 ** 20;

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
  const uploadSlab = async (startSlice: number, count: number): Promise<void> => {
    root.device.queue.writeTexture(
      { texture, origin: [0, 0, startSlice] },
      await reader.read(startSlice * sliceByteLength, count * sliceByteLength),
      { bytesPerRow, rowsPerImage: rowCount },
      [columnCount, rowCount, count],
    );
  };
  try {
    const batchSize = Math.ceil(SLAB_BYTE_LENGTH / sliceByteLength);
    await submitInBatches(root, { itemCount: sliceCount, batchSize }, uploadSlab, options);
    return texture;
  } catch (error) {
    texture.destroy();
    throw error;
  }
}
