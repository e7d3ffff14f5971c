import { useEffect, useState, type ReactElement } from "react";
import { AppProviders } from "@/components/app-providers";
import { ErrorBoundary } from "@/components/error-boundary";
import type { AppServices } from "@/components/services-context";
import { loadSettingsStore, type SettingsStore } from "@/core/settings/settings-store";
import { RootNavigator } from "@/navigation/root-navigator";
import { pauseGpuJobsInBackground } from "@/workspace/session/app-visibility";

export function App({ services }: { readonly services: AppServices }): ReactElement | null {
  const [settingsStore, setSettingsStore] = useState<SettingsStore | null>(null);

  useEffect(() => {
    void loadSettingsStore(services.preferences).then(setSettingsStore);
  }, [services]);
  useEffect(() => pauseGpuJobsInBackground(), []);

  if (!settingsStore) return null;
  return (
    <AppProviders services={services} settingsStore={settingsStore}>
      <ErrorBoundary>
        <RootNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
