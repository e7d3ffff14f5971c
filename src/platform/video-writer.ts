import { AppState } from "react-native";
import {
  VideoInterruptedError,
  type ServiceError,
  type VideoOptions,
  type VideoWriter,
} from "@/core/services";
import { NativeVideoEncoder } from "@/specs/NativeVideoEncoder";
import { getExactBuffer } from "./buffer-range";
import { callNative } from "./call-native";

let appStateChangeCount = 0;
AppState.addEventListener("change", () => appStateChangeCount++);

export async function createVideoWriter(options: VideoOptions): Promise<VideoWriter> {
  const { outputPath, widthPx, heightPx, framesPerSecond } = options;
  const initialChangeCount = appStateChangeCount;

  // iOS reports an encoder that it stopped in the background with several error codes.
  const callEncoder: typeof callNative = (operationName, operation) =>
    callNative(operationName, operation).catch((error: ServiceError) => {
      const wasInterrupted = error.code === "failed" && appStateChangeCount > initialChangeCount;
      throw wasInterrupted ? new VideoInterruptedError(error.message) : error;
    });

  const handle = await callEncoder("createVideoWriter", () =>
    NativeVideoEncoder.openWriter(outputPath, widthPx, heightPx, framesPerSecond),
  );
  return {
    appendFrame: (rgbaPixels) =>
      callEncoder("appendFrame", () =>
        NativeVideoEncoder.appendFrame(handle, getExactBuffer(rgbaPixels)),
      ),
    finish: () => callEncoder("finish", () => NativeVideoEncoder.finish(handle)),
    cancel: () => callNative("cancel", () => NativeVideoEncoder.cancel(handle)),
  };
}
