import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { OverlayHost } from "@/components/overlay-host";
import { SettingsContext } from "@/components/settings-context";
import { ToastProvider } from "@/components/toast";
import type { Renderer } from "@/core/rendering/renderer";
import type { Services } from "@/core/services";
import { loadSettingsStore } from "@/core/settings/settings-store";
import { SessionContext } from "@/workspace/session/session-context";
import { createStudySession, type StudySession } from "@/workspace/session/study-session";
import { renderWithServices } from "./render-with-services";
import { createNodeServices } from "./services/node-services";

const Stack = createNativeStackNavigator();

/** Renders `element` as the only screen of a new session of `renderer`'s study. */
export async function renderWithSession(
  element: ReactElement,
  renderer: Renderer,
  services: Services = createNodeServices(),
): Promise<StudySession> {
  const session = createStudySession(renderer, 1, new AbortController().signal);
  await renderWithServices(
    <SettingsContext value={await loadSettingsStore(services.preferences)}>
      <ToastProvider>
        <NavigationContainer>
          <SessionContext value={session}>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Study">{() => <OverlayHost>{element}</OverlayHost>}</Stack.Screen>
            </Stack.Navigator>
          </SessionContext>
        </NavigationContainer>
      </ToastProvider>
    </SettingsContext>,
    services,
  );
  return session;
}
