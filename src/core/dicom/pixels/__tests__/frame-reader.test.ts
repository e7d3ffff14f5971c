import { leaseSharedDevice } from "@/core/gpu/shared-device";
import { pauseSubmissions } from "@/core/gpu/submissions";
import { createSeriesDirectory } from "@test/import-fixtures";
import { findBestSeries } from "@test/import-path";
import { createNodeServices } from "@test/services/node-services";
import { createSource } from "@test/services/node-sources";
import { createFrameReader } from "../frame-reader";
import { createKernelRunner } from "../kernel-runner";
import { createRangeDispatch, getRangePipeline } from "../range-kernel";

test("closes a multi-frame file after its last frame", async () => {
  const services = createNodeServices();
  const directory = createSeriesDirectory({ isMultiFrame: true });
  const { frames } = await findBestSeries(services, [createSource(directory)]);
  const file = await services.sources.openReader(frames[0].instance.file.sourceFile);
  const close = jest.spyOn(file, "close");
  services.sources.openReader = async () => file;
  const reader = createFrameReader(services, {});

  await Promise.all(frames.map((frame) => reader.readPixels(frame)));

  expect(close).toHaveBeenCalledTimes(1);
});

test("dispatches no kernel while the app is in the background", async () => {
  const services = createNodeServices();
  const format = { columnCount: 1, rowCount: 1, bitsAllocated: 8, bitsStored: 8, signed: false };
  const createDispatch = jest.fn(() => createRangeDispatch(Uint8Array.of(7), format));
  const lease = leaseSharedDevice(services);
  const runner = createKernelRunner(services, getRangePipeline);
  await runner.runKernel(createDispatch);
  const resume = pauseSubmissions();

  const pausedRun = runner.runKernel(createDispatch);
  await (await lease.getRoot()).device.queue.onSubmittedWorkDone();
  const dispatchCount = createDispatch.mock.calls.length;

  resume();
  await pausedRun.finally(runner.close).finally(lease.release);
  expect(dispatchCount).toBe(1);
});
