import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import Box from "lucide-react-native/icons/box";
import Focus from "lucide-react-native/icons/focus";
import Layers from "lucide-react-native/icons/layers";
import LayoutGrid from "lucide-react-native/icons/layout-grid";
import Spline from "lucide-react-native/icons/spline";
import { useEffect, type ReactElement } from "react";
import { TabBar } from "@/components/tab-bar";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { useSession, useStudyStore } from "@/workspace/session/session-context";

const TABS = [
  { name: "Slices", icon: LayoutGrid },
  { name: "Arch", icon: Spline },
  { name: "Segments", icon: Layers },
  { name: "Endo", icon: Focus },
  { name: "Surface", icon: Box },
] as const;

/** The view state names the current screen, so that a state restores it; the navigator follows. */
export function StudyToolbar({ navigation }: BottomTabBarProps): ReactElement {
  const { updateView } = useSession();
  const { hasSidePanel } = useStudyLayout();
  const currentScreen = useStudyStore(({ view }) => view.screen);
  useEffect(() => navigation.navigate(currentScreen), [navigation, currentScreen]);
  return (
    <TabBar
      tabs={TABS}
      selectedName={currentScreen}
      isRail={hasSidePanel}
      onSelect={(screen) => updateView({ screen, maximizedPaneId: null })}
    />
  );
}
