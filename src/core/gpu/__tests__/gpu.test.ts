import { CanceledError } from "@/core/tasks/cancellation";
import { getDawnGpu } from "@test/services/dawn";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { createGpuRoot, GpuUnavailableError, subscribeToDeviceLoss } from "../gpu-root";
import { createScratchResources } from "../scratch-resources";
import { pauseSubmissions, submitInBatches } from "../submissions";

const getRoot = setUpGpuRoot();
const BATCHING = { itemCount: 5, batchSize: 2 };

test("a platform without WebGPU is reported as such", async () => {
  await expect(createGpuRoot(null)).rejects.toThrow(GpuUnavailableError);
});

test("only current subscribers hear of a device loss", async () => {
  const root = await createGpuRoot(getDawnGpu());
  const calls: string[] = [];
  subscribeToDeviceLoss(root, () => calls.push("current"));
  const unsubscribe = subscribeToDeviceLoss(root, () => calls.push("former"));
  unsubscribe();

  root.device.destroy();
  await root.device.lost;

  expect(calls).toEqual(["current"]);
});

test("batches cover every item once", async () => {
  const submitBatch = jest.fn();

  await submitInBatches(getRoot(), BATCHING, submitBatch);

  expect(submitBatch.mock.calls).toEqual([
    [0, 2],
    [2, 2],
    [4, 1],
  ]);
});

test("a canceled job submits no further batch", async () => {
  const controller = new AbortController();
  const submitBatch = jest.fn(() => controller.abort());

  const job = submitInBatches(getRoot(), BATCHING, submitBatch, { signal: controller.signal });

  await expect(job).rejects.toThrow(CanceledError);
  expect(submitBatch).toHaveBeenCalledTimes(1);
});

test("a paused job submits nothing until it is resumed", async () => {
  const resume = pauseSubmissions();
  const submitBatch = jest.fn();
  const job = submitInBatches(getRoot(), BATCHING, submitBatch);
  await getRoot().device.queue.onSubmittedWorkDone();
  expect(submitBatch).not.toHaveBeenCalled();

  resume();
  await job;

  expect(submitBatch).toHaveBeenCalledTimes(3);
});

test("scratch resources are reallocated only to grow", () => {
  const allocate = jest.fn((size: [number, number]) => ({ size, destroy: jest.fn() }));
  const scratch = createScratchResources(allocate);

  for (const [width, height] of [
    [100, 10],
    [10, 100],
    [100, 100],
  ])
    scratch.reserve(width, height);

  expect(allocate.mock.calls).toEqual([[[128, 64]], [[128, 128]]]);
});
