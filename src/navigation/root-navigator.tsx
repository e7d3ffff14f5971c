import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useContext, type ReactElement } from "react";
import { OverlayHost } from "@/components/overlay-host";
import { useSetting } from "@/components/settings-context";
import type { RootStackParamList } from "@/core/routes";
import { ExportScreen } from "@/features/export/screens/export-screen";
import { AboutScreen } from "@/features/help/screens/about-screen";
import { ArticleScreen } from "@/features/help/screens/article-screen";
import { FeedbackScreen } from "@/features/help/screens/feedback-screen";
import { GuideScreen } from "@/features/help/screens/guide-screen";
import { LicenseScreen } from "@/features/help/screens/license-screen";
import { LicensesScreen } from "@/features/help/screens/licenses-screen";
import { ImportScreen } from "@/features/import/screens/import-screen";
import { DisclaimerScreen } from "@/features/onboarding/screens/disclaimer-screen";
import { TutorialScreen } from "@/features/onboarding/screens/tutorial-screen";
import { ColorSchemeContext } from "@/theme/color-scheme";
import type { ColorScheme } from "@/theme/tokens";
import { NAVIGATION_THEMES } from "./navigation-theme";
import { StudyNavigator } from "./study-navigator";
import { TabNavigator } from "./tab-navigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

const FIRST_LAUNCH_STATE = { index: 1, routes: [{ name: "Tabs" }, { name: "Tutorial" }] };

export function RootNavigator(): ReactElement {
  const colorScheme = useContext(ColorSchemeContext);
  const hasAcknowledgedDisclaimer = useSetting("hasAcknowledgedDisclaimer");
  const hasSeenTutorial = useSetting("hasSeenTutorial");
  const getRouteScheme = (routeName: keyof RootStackParamList): ColorScheme =>
    routeName === "Study" ? "dark" : colorScheme;

  if (!hasAcknowledgedDisclaimer) return <DisclaimerScreen />;
  return (
    <NavigationContainer
      initialState={hasSeenTutorial ? undefined : FIRST_LAUNCH_STATE}
      theme={NAVIGATION_THEMES[colorScheme]}
    >
      <Stack.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          // On iOS, a native stack overrides React Native's `StatusBar`.
          statusBarStyle: getRouteScheme(route.name) === "dark" ? "light" : "dark",
        })}
        screenLayout={({ route, children }) => (
          <ColorSchemeContext value={getRouteScheme(route.name)}>
            <OverlayHost>{children}</OverlayHost>
          </ColorSchemeContext>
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
        <Stack.Screen
          name="Export"
          component={ExportScreen}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Tutorial" component={TutorialScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="Licenses" component={LicensesScreen} />
        <Stack.Screen name="License" component={LicenseScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
