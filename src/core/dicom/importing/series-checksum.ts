import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { CodecService } from "@/core/services";
import type { JobOptions } from "@/core/tasks/job-options";
import { createTimeSlicer } from "@/core/tasks/time-slicer";
import { streamFrames } from "../pixels/stream-frames";
import type { ImportServices } from "../scanning/input-file";
import type { AcceptedSeries } from "../scanning/series";

/** The SHA-256 of the full-resolution little-endian pixels, in slice order, and the geometry. */
interface SeriesHash {
  /** `pixels` must stay unchanged until `digest` resolves. */
  readonly addFrame: (pixels: Uint8Array) => Promise<void>;
  readonly digest: (grid: VoxelGrid) => Promise<string>;
}

const HASH_CHUNK_BYTE_LENGTH = 2 ** 20;
const GEOMETRY_SCALE = 1_000_000;

/** Saved states hold the checksum, so this encoding must never change. */
function encodeGeometry({ dims, spacingMm, originMm, orientation }: VoxelGrid): Uint8Array {
  const scaledValues = [...spacingMm, ...originMm, ...orientation].map((value) =>
    Math.round(value * GEOMETRY_SCALE),
  );
  return new TextEncoder().encode([...dims, ...scaledValues].join());
}

/**
 * Hashing occupies the JavaScript thread. The last `maxDeferredByteLength` bytes are left to
 * `digest`, which a caller can run while it waits for other threads.
 */
export function createSeriesHash(codecs: CodecService, maxDeferredByteLength = 0): SeriesHash {
  const hash = codecs.createSha256();
  const yieldIfDue = createTimeSlicer();
  const deferredChunks: Uint8Array[] = [];
  let deferredByteLength = 0;

  async function hashUntil(remainingByteLength: number): Promise<void> {
    while (deferredByteLength > remainingByteLength) {
      await yieldIfDue();
      const [chunk] = deferredChunks.splice(0, 1);
      hash.update(chunk);
      deferredByteLength -= chunk.length;
    }
  }

  return {
    addFrame(pixels) {
      for (let offset = 0; offset < pixels.length; offset += HASH_CHUNK_BYTE_LENGTH) {
        deferredChunks.push(pixels.subarray(offset, offset + HASH_CHUNK_BYTE_LENGTH));
      }
      deferredByteLength += pixels.length;
      return hashUntil(maxDeferredByteLength);
    },
    async digest(grid) {
      await hashUntil(0);
      hash.update(encodeGeometry(grid));
      return hash.digestHex();
    },
  };
}

export async function computeSeriesChecksum(
  services: ImportServices,
  { frames, grid }: AcceptedSeries,
  options: JobOptions,
): Promise<string> {
  const hash = createSeriesHash(services.codecs);
  const stages = { transform: (pixels: Uint8Array) => pixels, consume: hash.addFrame };
  await streamFrames(services, frames, stages, options);
  return hash.digest(grid);
}
