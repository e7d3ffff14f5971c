import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";
import type { RootScreenProps } from "@/components/use-app-navigation";
import type { TabName } from "@/core/routes";
import { useExportCleanup } from "@/features/export/hooks/use-export-cleanup";
import { useHelpLinks } from "@/features/help/hooks/use-help-links";
import { HelpScreen } from "@/features/help/screens/help-screen";
import { useOpenedFiles } from "@/features/import/hooks/use-opened-files";
import { LibraryScreen } from "@/features/library/screens/library-screen";
import { SettingsScreen } from "@/features/settings/screens/settings-screen";
import { useWindowLayout } from "@/theme/window-layout";
import { MainTabBar } from "./main-tab-bar";

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

export function TabNavigator({ navigation, route }: RootScreenProps<"Tabs">): ReactElement {
  useExportCleanup();
  useHelpLinks();
  // Resetting closes an open study, which first asks about its unsaved edits.
  useOpenedFiles((source) =>
    navigation.reset({
      index: 1,
      routes: [
        { key: route.key, name: "Tabs" },
        { name: "Import", params: { sources: [source] } },
      ],
    }),
  );

  const { isLandscape } = useWindowLayout();
  const tabBarPosition = isLandscape ? "left" : "bottom";
  // The tab bar covers the inset of its own edge.
  const screenInsets = { ...useSafeAreaInsets(), [tabBarPosition]: 0 };
  return (
    <Tab.Navigator
      tabBar={(props) => <MainTabBar {...props} />}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      )}
      screenOptions={{ headerShown: false, tabBarPosition }}
    >
      <Tab.Screen name="Library" component={LibraryScreen} />
      <Tab.Screen name="Help" component={HelpScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
