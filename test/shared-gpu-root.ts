import type { TgpuRoot } from "typegpu";
import { createGpuRoot } from "@/core/gpu/gpu-root";
import { getDawnGpu } from "./services/dawn";

/** Gives a test file one device, so that shaders compile once, and fails a test on a WebGPU error. */
export function setUpGpuRoot(): () => TgpuRoot {
  let root: TgpuRoot;
  beforeAll(async () => {
    root = await createGpuRoot(getDawnGpu());
  });
  beforeEach(() => {
    root.device.pushErrorScope("validation");
  });
  afterEach(async () => {
    expect((await root.device.popErrorScope())?.message).toBeUndefined();
  });
  afterAll(() => root.device.destroy());
  return () => root;
}
