import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { OverlayHost } from "@/components/overlay-host";
import { SettingsContext } from "@/components/settings-context";
import { ToastProvider } from "@/components/toast";
import type { RootStackParamList } from "@/core/routes";
import type { Services } from "@/core/services";
import { loadSettingsStore } from "@/core/settings/settings-store";
import { ImportScreen } from "@/features/import/screens/import-screen";
import { LibraryScreen } from "@/features/library/screens/library-screen";
import { renderWithServices } from "./render-with-services";

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Renders Library and Import. The routes that they lead to show only their parameter. */
export async function renderLibraryFlow(services: Services): Promise<void> {
  await renderWithServices(
    <SettingsContext value={await loadSettingsStore(services.preferences)}>
      <ToastProvider>
        <NavigationContainer>
          <Stack.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <OverlayHost>{children}</OverlayHost>}
          >
            <Stack.Screen name="Tabs" component={LibraryScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Study">
              {({ route }) => <Text>Opened study {route.params.studyId}</Text>}
            </Stack.Screen>
            <Stack.Screen name="Article">
              {({ route }) => <Text>Opened article {route.params.slug}</Text>}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </ToastProvider>
    </SettingsContext>,
    services,
  );
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole("button", { name }));
}
