import { yieldToEventLoop } from "@/core/tasks/time-slicer";
import { getDawnGpu } from "@test/services/dawn";
import { trackGpu } from "@test/services/gpu-tracker";
import { leaseSharedDevice } from "../shared-device";

function createTwoLeases() {
  const services = trackGpu(getDawnGpu());
  const countDevices = async () => {
    await yieldToEventLoop();
    return services.countResources().deviceCount;
  };
  return { first: leaseSharedDevice(services), second: leaseSharedDevice(services), countDevices };
}

test("two leases share one device", () => {
  const { first, second } = createTwoLeases();

  expect(first.getRoot()).toBe(second.getRoot());

  first.release();
  second.release();
});

test("the device lives until the last lease is released", async () => {
  const { first, second, countDevices } = createTwoLeases();
  await first.getRoot();

  first.release();
  const countWithOneLease = await countDevices();
  second.release();

  expect([countWithOneLease, await countDevices()]).toEqual([1, 0]);
});

test("a lost device is replaced", async () => {
  const lease = leaseSharedDevice({ gpu: getDawnGpu() });
  const lostRoot = await lease.getRoot();
  lostRoot.device.destroy();
  await lostRoot.device.lost.then(yieldToEventLoop);

  const root = await lease.getRoot();

  lease.release();
  expect(root === lostRoot).toBe(false);
});
