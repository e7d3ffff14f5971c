import { z } from "zod";
import { createJSONStorage, persist } from "zustand/middleware";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { PreferenceService } from "@/core/services";
import { SEGMENT_COLOR_PRESET_NAMES } from "./segment-colors";

export const SETTINGS_STORAGE_KEY = "settings";
export const MIN_MEMORY_PERCENT = 10;
export const MAX_MEMORY_PERCENT = 50;

/** A missing or invalid field takes its default and leaves the other fields as stored. */
const settingsSchema = z.object({
  segmentColorPreset: z.enum(SEGMENT_COLOR_PRESET_NAMES).catch("natural"),
  /** Decimals of a length in mm. */
  decimalCount: z.literal([1, 2]).catch(1),
  /** The share of device memory that an open study may take. */
  memoryPercent: z.int().min(MIN_MEMORY_PERCENT).max(MAX_MEMORY_PERCENT).catch(30),
  /** That of the latest report. */
  paperSize: z.enum(["A4", "Letter"]).catch("A4"),
  hasAcknowledgedDisclaimer: z.boolean().catch(false),
  hasSeenTutorial: z.boolean().catch(false),
  areTipsEnabled: z.boolean().catch(true),
  seenTipIds: z.array(z.string()).readonly().catch([]),
});

export type Settings = Readonly<z.infer<typeof settingsSchema>>;
export type SettingsStore = StoreApi<Settings>;

const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

/** Resolves once the stored settings are loaded. Every later `setState` is persisted. */
export async function loadSettingsStore(preferences: PreferenceService): Promise<SettingsStore> {
  const store = createStore<Settings>()(
    persist(() => DEFAULT_SETTINGS, {
      name: SETTINGS_STORAGE_KEY,
      version: 1,
      storage: createJSONStorage(() => preferences),
      merge: (storedSettings) => settingsSchema.parse(storedSettings ?? {}),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}
