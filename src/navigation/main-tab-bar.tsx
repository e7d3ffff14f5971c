import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import Library from "lucide-react-native/icons/library";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LaminaMark } from "@/components/lamina-mark";
import { TabBar } from "@/components/tab-bar";
import { SIZES, SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";

const TABS = [
  { name: "Library", icon: Library },
  { name: "Help", icon: LifeBuoy },
  { name: "Settings", icon: Settings },
] as const;

export function MainTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { isLandscape } = useWindowLayout();
  return (
    <TabBar
      tabs={TABS}
      selectedName={state.routeNames[state.index]}
      isRail={isLandscape}
      leading={
        isLandscape && (
          <View style={[styles.mark, { marginTop: insets.top }]}>
            <LaminaMark sizePt={SIZES.touchTarget} />
          </View>
        )
      }
      onSelect={(name) => navigation.navigate(name)}
    />
  );
}

const styles = StyleSheet.create({
  mark: { alignItems: "center", paddingTop: SPACING.sm, paddingBottom: SPACING.md },
});
