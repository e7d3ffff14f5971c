import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useContext, type ReactElement } from "react";
import type { RootStackParamList } from "@/core/routes";
import { ImportScreen } from "@/features/import/screens/import-screen";
import { ColorSchemeContext } from "@/theme/color-scheme";
import { NAVIGATION_THEMES } from "./navigation-theme";
import { RouteLayout } from "./route-layout";
import { StudyNavigator } from "./study-navigator";
import { TabNavigator } from "./tab-navigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const colorScheme = useContext(ColorSchemeContext);
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[colorScheme]}>
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) => (
          <RouteLayout isAlwaysDark={route.name === "Study"}>{children}</RouteLayout>
        )}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Import" component={ImportScreen} />
        {/* Only a swipe from the edge goes back, because a swipe elsewhere belongs to a pane. */}
        <Stack.Screen
          name="Study"
          component={StudyNavigator}
          options={{ fullScreenGestureEnabled: false }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
