import type { VideoOptions, VideoWriter } from "@/core/services";
import { NativeVideoEncoder } from "@/specs/NativeVideoEncoder";
import { getExactBuffer } from "./buffer-range";
import { callNative } from "./call-native";

export async function createVideoWriter(options: VideoOptions): Promise<VideoWriter> {
  const { outputPath, widthPx, heightPx, framesPerSecond } = options;
  const handle = await callNative("createVideoWriter", () =>
    NativeVideoEncoder.openWriter(outputPath, widthPx, heightPx, framesPerSecond),
  );
  return {
    appendFrame: (rgbaPixels) =>
      callNative("appendFrame", () =>
        NativeVideoEncoder.appendFrame(handle, getExactBuffer(rgbaPixels)),
      ),
    finish: () => callNative("finish", () => NativeVideoEncoder.finish(handle)),
    cancel: () => callNative("cancel", () => NativeVideoEncoder.cancel(handle)),
  };
}
