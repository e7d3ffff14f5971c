import { createBottomTabNavigator, type BottomTabBarProps } from "@react-navigation/bottom-tabs";
import Library from "lucide-react-native/icons/library";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { TabBar } from "@/components/tab-bar";
import type { RootScreenProps } from "@/components/use-app-navigation";
import type { TabName } from "@/core/routes";
import { useExportCleanup } from "@/features/export/hooks/use-export-cleanup";
import { useHelpLinks } from "@/features/help/hooks/use-help-links";
import { HelpScreen } from "@/features/help/screens/help-screen";
import { useOpenedFiles } from "@/features/import/hooks/use-opened-files";
import { LibraryScreen } from "@/features/library/screens/library-screen";
import { SettingsScreen } from "@/features/settings/screens/settings-screen";

const TABS = [
  { name: "Library", icon: Library, component: LibraryScreen },
  { name: "Help", icon: LifeBuoy, component: HelpScreen },
  { name: "Settings", icon: Settings, component: SettingsScreen },
] as const;

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

function renderTabBar({ state, navigation }: BottomTabBarProps): ReactElement {
  return (
    <TabBar
      tabs={TABS}
      selectedName={state.routeNames[state.index]}
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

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

  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
