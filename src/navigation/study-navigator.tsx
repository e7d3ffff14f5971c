/* eslint-disable @typescript-eslint/no-require-imports -- `getComponent` must load synchronously. */
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { RootScreenProps } from "@/components/use-app-navigation";
import type { StudyScreenName } from "@/core/routes";
import { useColors } from "@/theme/color-scheme";
import { GpuStatusNotice } from "@/workspace/frame/gpu-status-notice";
import { StudyHeader } from "@/workspace/frame/study-header";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { SessionGate } from "@/workspace/session/session-gate";
import { StatesHost } from "@/workspace/states/states-host";
import { StudyToolbar } from "./study-toolbar";

const Tab = createBottomTabNavigator<Record<StudyScreenName, undefined>>();

/** Each screen's module is evaluated when the screen is first shown. */
function StudyScreens(): ReactElement {
  const colors = useColors();
  const { hasSidePanel } = useStudyLayout();
  return (
    <Tab.Navigator
      backBehavior="none"
      tabBar={(props) => <StudyToolbar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: hasSidePanel ? "left" : "bottom",
        sceneStyle: { backgroundColor: colors.background },
      }}
    >
      <Tab.Screen
        name="Slices"
        getComponent={() => require("@/features/slices/screens/slices-screen").SlicesScreen}
      />
      <Tab.Screen
        name="Endo"
        getComponent={() => require("@/features/endo/screens/endo-screen").EndoScreen}
      />
      <Tab.Screen
        name="Surface"
        getComponent={() => require("@/features/surface/screens/surface-screen").SurfaceScreen}
      />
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
      <StatesHost stateId={stateId} />
    </SessionGate>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
