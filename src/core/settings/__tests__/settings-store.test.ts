import { createNodeServices } from "@test/services/node-services";
import { loadSettingsStore } from "../settings-store";

test("a fresh install allows 30% of memory and shows one decimal", async () => {
  const store = await loadSettingsStore(createNodeServices().preferences);

  expect(store.getState()).toMatchObject({ memoryPercent: 30, decimalCount: 1 });
});

test("a changed setting survives a restart", async () => {
  const { preferences } = createNodeServices();
  (await loadSettingsStore(preferences)).setState({ decimalCount: 2 });

  const restartedStore = await loadSettingsStore(preferences);

  expect(restartedStore.getState().decimalCount).toBe(2);
});

test("an invalid stored field takes its default and leaves the others", async () => {
  const { preferences } = createNodeServices();
  await preferences.setItem(
    "settings",
    JSON.stringify({ version: 1, state: { memoryPercent: 95, decimalCount: 2 } }),
  );

  const store = await loadSettingsStore(preferences);

  expect(store.getState()).toMatchObject({ memoryPercent: 30, decimalCount: 2 });
});
