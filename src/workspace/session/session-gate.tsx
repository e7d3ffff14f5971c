import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { LaminaMark } from "@/components/lamina-mark";
import { OverlayHost } from "@/components/overlay-host";
import { ProgressState } from "@/components/progress-state";
import { useAppNavigation } from "@/components/use-app-navigation";
import { useColors } from "@/theme/color-scheme";
import { SPACING } from "@/theme/tokens";
import { OpeningError } from "./opening-error";
import { SessionContext } from "./session-context";
import { useSessionLoader } from "./use-session-loader";

interface SessionGateProps {
  readonly studyId: string;
  readonly children: ReactNode;
}

/** Shows the progress or failure of opening a study, and then `children` inside its session. */
export function SessionGate({ studyId, children }: SessionGateProps): ReactElement {
  const colors = useColors();
  const navigation = useAppNavigation();
  const { state, retryOpening } = useSessionLoader(studyId);

  if (state.status === "open") {
    return (
      <SessionContext value={state.session}>
        <OverlayHost>{children}</OverlayHost>
      </SessionContext>
    );
  }
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        {state.status === "failed" ? (
          <OpeningError studyId={studyId} error={state.error} onRetry={retryOpening} />
        ) : (
          <View style={styles.progress}>
            <View style={styles.mark}>
              <LaminaMark sizePt={96} />
            </View>
            <ProgressState
              stage="Opening study"
              fraction={state.fraction}
              onCancel={() => navigation.goBack()}
            />
          </View>
        )}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, justifyContent: "center", padding: SPACING.xl },
  progress: { alignSelf: "center", width: "100%", maxWidth: 420, gap: SPACING.xxl },
  mark: { alignItems: "center" },
});
