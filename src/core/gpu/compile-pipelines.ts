import { yieldToEventLoop } from "@/core/tasks/time-slicer";

/** Generating a shader blocks JavaScript for milliseconds, so each pipeline gets its own task. */
export async function compilePipelines(
  pipelines: readonly { initAsync(): Promise<void> }[],
): Promise<void> {
  await yieldToEventLoop();
  for (const pipeline of pipelines) await pipeline.initAsync();
}
