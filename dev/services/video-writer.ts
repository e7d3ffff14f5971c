import { writeBytes } from "@/core/files/file-io";
import { ServiceError, type VideoOptions, type VideoWriter } from "@/core/services";
import { files } from "./files";

function throwEncoderError(error: unknown): never {
  throw new ServiceError("failed", `H.264 encoding failed: ${error}`);
}

/** Encodes with WebCodecs. */
export async function createVideoWriter({
  outputPath,
  widthPx,
  heightPx,
  framesPerSecond,
}: VideoOptions): Promise<VideoWriter> {
  const {
    BufferTarget,
    Mp4OutputFormat,
    Output,
    QUALITY_VERY_HIGH,
    VideoSample,
    VideoSampleSource,
  } = await import("mediabunny");
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const track = new VideoSampleSource({ codec: "avc", bitrate: QUALITY_VERY_HIGH });
  output.addVideoTrack(track, { frameRate: framesPerSecond });
  await output.start();
  let frameCount = 0;
  return {
    async appendFrame(rgbaPixels) {
      const frame = new VideoSample(rgbaPixels, {
        format: "RGBX",
        codedWidth: widthPx,
        codedHeight: heightPx,
        timestamp: frameCount++ / framesPerSecond,
        duration: 1 / framesPerSecond,
      });
      await track
        .add(frame)
        .catch(throwEncoderError)
        .finally(() => frame.close());
    },
    async finish() {
      await output.finalize().catch(throwEncoderError);
      await writeBytes(files, outputPath, new Uint8Array(output.target.buffer as ArrayBuffer));
    },
    cancel: () => output.cancel(),
  };
}
