import { waitUntilResumed } from "@/core/gpu/submissions";
import { VideoInterruptedError } from "@/core/services";
import { throwIfAborted } from "@/core/tasks/cancellation";
import type { JobOptions } from "@/core/tasks/job-options";
import { layOutSquareSheet } from "../domain/sheet-layout";
import { FRAMES_PER_SECOND, planVideo } from "../domain/video-plan";
import { createRaster, rasterizeToPixels } from "./drawing/rasterize-page";
import type { ExportContext } from "./export-context";

/** A multiple of H.264's 16-pixel macroblock, within every phone encoder's 1080 lines. */
const FRAME_SIDE_PX = 1024;

/** Holds one frame at a time, so memory does not grow with the video's length. */
async function encodeVideo(
  context: ExportContext,
  outputPath: string,
  { signal, onProgress }: JobOptions,
): Promise<void> {
  const plan = planVideo(context.scene, context.options);
  const writer = await context.services.createVideoWriter({
    outputPath,
    widthPx: FRAME_SIDE_PX,
    heightPx: FRAME_SIDE_PX,
    framesPerSecond: FRAMES_PER_SECOND,
  });
  try {
    let frameIndex = 0;
    while (frameIndex < plan.frameCount) {
      const stepIndex = plan.getStepIndex(frameIndex);
      const raster = createRaster(
        layOutSquareSheet(context, plan.listRows(stepIndex)),
        FRAME_SIDE_PX,
      );
      const { pixels } = await rasterizeToPixels(context, raster, { signal });
      while (frameIndex < plan.frameCount && plan.getStepIndex(frameIndex) === stepIndex) {
        throwIfAborted(signal);
        await writer.appendFrame(pixels);
        frameIndex++;
        onProgress?.(frameIndex / plan.frameCount);
      }
    }
    await writer.finish();
  } catch (error) {
    await writer.cancel();
    throw error;
  }
}

/** The system stops the encoder when the app leaves the screen, so the video restarts on its return. */
export async function writeVideo(
  context: ExportContext,
  outputPath: string,
  options: JobOptions,
): Promise<void> {
  try {
    await encodeVideo(context, outputPath, options);
  } catch (error) {
    if (!(error instanceof VideoInterruptedError)) throw error;
    await waitUntilResumed(context.renderer.volume.root);
    await writeVideo(context, outputPath, options);
  }
}
