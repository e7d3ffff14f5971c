import { countAppStateListeners } from "@test/stress/device-state";
import { createGatedServices } from "@test/stress/gated-services";
import { addStudy, launchApp, pressControl, waitUntilIdle } from "@test/stress/launch-app";

test("closing a study after a visit to every screen frees all that it held", async () => {
  const services = createGatedServices();
  await addStudy(services);
  await launchApp(services);
  const countResources = async () => {
    await waitUntilIdle(services);
    return {
      ...services.gpuTracker.countResources(),
      handleCount: services.openHandles.size,
      listenerCount: countAppStateListeners(),
    };
  };
  const initialCounts = await countResources();

  await pressControl("button", /^Study 1/);
  for (const tabName of ["Arch", "Segments", "Endo", "Surface"]) await pressControl("tab", tabName);
  await pressControl("button", "Back");

  expect(await countResources()).toEqual(initialCounts);
});
