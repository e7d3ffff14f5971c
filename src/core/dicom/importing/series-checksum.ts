import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { JobOptions } from "@/core/tasks/job-options";
import { yieldToEventLoop } from "@/core/tasks/time-slicer";
import { streamFrames, type FrameConsumer } from "../pixels/stream-frames";
import type { ImportServices } from "../scanning/input-file";
import type { AcceptedSeries } from "../scanning/series";

const HASH_CHUNK_BYTE_LENGTH = 4 * 1024 * 1024;
const GEOMETRY_SCALE = 1_000_000;

/** Saved states hold the checksum, so this encoding must never change. */
function encodeGeometry({ dims, spacingMm, originMm, orientation }: VoxelGrid): Uint8Array {
  const scaledValues = [...spacingMm, ...originMm, ...orientation].map((value) =>
    Math.round(value * GEOMETRY_SCALE),
  );
  return new TextEncoder().encode([...dims, ...scaledValues].join());
}

/**
 * Returns the SHA-256 of the full-resolution little-endian pixels, in slice order, and the geometry.
 * `consumeFrame` shares the same pass over the source.
 */
export async function computeSeriesChecksum(
  services: ImportServices,
  series: AcceptedSeries,
  options: JobOptions,
  consumeFrame?: FrameConsumer,
): Promise<string> {
  const hash = services.codecs.createSha256();
  const hashFrame: FrameConsumer = async (pixels, sliceIndex) => {
    await consumeFrame?.(pixels, sliceIndex);
    for (let offset = 0; offset < pixels.length; offset += HASH_CHUNK_BYTE_LENGTH) {
      if (offset > 0) await yieldToEventLoop();
      hash.update(pixels.subarray(offset, offset + HASH_CHUNK_BYTE_LENGTH));
    }
  };
  await streamFrames(services, series.frames, hashFrame, options);
  hash.update(encodeGeometry(series.grid));
  return hash.digestHex();
}
