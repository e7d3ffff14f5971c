import { tgpu } from "typegpu";
import { yieldToEventLoop } from "@/core/tasks/time-slicer";
import { getPixelIndex } from "./pixel-index";

export interface Pipeline {
  initAsync(): Promise<void>;
}

const compiledPipelines = new WeakSet<Pipeline>();
let generatorWarmUp: Promise<void> | undefined;

/** The first shader of a process takes twice as long to generate, so a small one goes first. */
async function warmUpGenerator(): Promise<void> {
  await yieldToEventLoop();
  tgpu.resolve([getPixelIndex]);
}

/** Generating a shader blocks JavaScript for 10 to 40 ms, so each pipeline gets its own task. */
export async function compilePipelines(pipelines: readonly Pipeline[]): Promise<void> {
  await (generatorWarmUp ??= warmUpGenerator());
  for (const pipeline of pipelines) {
    if (compiledPipelines.has(pipeline)) continue;
    await yieldToEventLoop();
    await pipeline.initAsync();
    compiledPipelines.add(pipeline);
  }
}

/** A frame checks this first: any other pipeline would block while it compiles, or throw. */
export function arePipelinesCompiled(pipelines: readonly Pipeline[]): boolean {
  return pipelines.every((pipeline) => compiledPipelines.has(pipeline));
}
