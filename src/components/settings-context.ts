import { createContext, useContext } from "react";
import { useStore } from "zustand";
import type { Settings, SettingsStore } from "@/core/settings/settings-store";

export const SettingsContext = createContext<SettingsStore | null>(null);

export function useSettingsStore(): SettingsStore {
  const store = useContext(SettingsContext);
  if (!store) throw new Error("useSettingsStore was called outside SettingsContext");
  return store;
}

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(useSettingsStore(), (settings) => settings[name]);
}
