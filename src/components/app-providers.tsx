import type { ReactElement, ReactNode } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import type { SettingsStore } from "@/core/settings/settings-store";
import { ColorSchemeContext } from "@/theme/color-scheme";
import { DoubleTapGuard } from "./double-tap-guard";
import { ServicesContext, type AppServices } from "./services-context";
import { SettingsContext } from "./settings-context";
import { ToastProvider } from "./toast";

interface AppProvidersProps {
  readonly services: AppServices;
  readonly settingsStore: SettingsStore;
  readonly children: ReactNode;
}

export function AppProviders({
  services,
  settingsStore,
  children,
}: AppProvidersProps): ReactElement {
  const colorScheme = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <SettingsContext value={settingsStore}>
            <ColorSchemeContext value={colorScheme}>
              <DoubleTapGuard>
                <ToastProvider>{children}</ToastProvider>
              </DoubleTapGuard>
            </ColorSchemeContext>
          </SettingsContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
