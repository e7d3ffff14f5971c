import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { RootScreenProps } from "@/components/use-app-navigation";
import type { StudyScreenName } from "@/core/routes";
import { ArchScreen } from "@/features/arch/screens/arch-screen";
import { EndoScreen } from "@/features/endo/screens/endo-screen";
import { ScreenTips } from "@/features/onboarding/components/screen-tips";
import { SegmentsScreen } from "@/features/segments/screens/segments-screen";
import { SlicesScreen } from "@/features/slices/screens/slices-screen";
import { SurfaceScreen } from "@/features/surface/screens/surface-screen";
import { useColors } from "@/theme/color-scheme";
import { MetalReductionHost } from "@/workspace/enhance/metal-reduction-host";
import { GpuStatusNotice } from "@/workspace/frame/gpu-status-notice";
import { StudyHeader } from "@/workspace/frame/study-header";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { SessionGate } from "@/workspace/session/session-gate";
import { StatesHost } from "@/workspace/states/states-host";
import { StudyToolbar } from "./study-toolbar";

const Tab = createBottomTabNavigator<Record<StudyScreenName, undefined>>();

function StudyScreens(): ReactElement {
  const colors = useColors();
  const { hasSidePanel } = useStudyLayout();
  return (
    <Tab.Navigator
      backBehavior="none"
      tabBar={(props) => <StudyToolbar {...props} />}
      screenLayout={({ route, children }) => (
        <ScreenTips screenName={route.name}>{children}</ScreenTips>
      )}
      screenOptions={{
        headerShown: false,
        tabBarPosition: hasSidePanel ? "left" : "bottom",
        sceneStyle: { backgroundColor: colors.background },
      }}
    >
      <Tab.Screen name="Slices" component={SlicesScreen} />
      <Tab.Screen name="Arch" component={ArchScreen} />
      <Tab.Screen name="Segments" component={SegmentsScreen} />
      <Tab.Screen name="Endo" component={EndoScreen} />
      <Tab.Screen name="Surface" component={SurfaceScreen} />
    </Tab.Navigator>
  );
}

export function StudyNavigator({ route }: RootScreenProps<"Study">): ReactElement {
  const { studyId, stateId } = route.params;
  return (
    <SessionGate key={studyId} studyId={studyId}>
      <StudyHeader />
      <View style={styles.screens}>
        <StudyScreens />
        <GpuStatusNotice />
      </View>
      <MetalReductionHost />
      <StatesHost stateId={stateId} />
    </SessionGate>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
