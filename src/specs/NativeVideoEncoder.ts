/**
 * Silent H.264 MP4 encoding, implemented with MediaCodec in Kotlin and AVAssetWriter in Swift.
 *
 * Calls run in order on one native thread. A rejection's message is "<ServiceErrorCode>: <detail>".
 */
import { TurboModuleRegistry, type TurboModule } from "react-native";

export interface Spec extends TurboModule {
  /** Replaces any file at `outputPath` and returns a handle. Both dimensions are even. */
  openWriter(
    outputPath: string,
    widthPx: number,
    heightPx: number,
    framesPerSecond: number,
  ): Promise<number>;
  /** Takes tightly packed RGBA rows; resolves once the encoder has accepted the frame. */
  appendFrame(writerHandle: number, rgbaPixels: ArrayBuffer): Promise<void>;
  /** Invalidates the handle. On failure, the output file is deleted. */
  finish(writerHandle: number): Promise<void>;
  /** Deletes the output file. Ignores a handle that is no longer valid. */
  cancel(writerHandle: number): Promise<void>;
}

export const NativeVideoEncoder = TurboModuleRegistry.getEnforcing<Spec>("VideoEncoder");
