import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { ErrorState } from "@/components/error-state";
import { LoadingState } from "@/components/loading-state";
import { useServices } from "@/components/services-context";
import { useColors } from "@/theme/color-scheme";
import { SPACING } from "@/theme/tokens";
import { recoverDevice } from "@/workspace/session/open-session";
import { useSession, useStudyStore } from "@/workspace/session/session-context";

/** Covers its parent while the study has no GPU device. */
export function GpuStatusNotice(): ReactElement | null {
  const colors = useColors();
  const services = useServices();
  const session = useSession();
  const gpuStatus = useStudyStore((state) => state.gpuStatus);
  if (gpuStatus === "ready") return null;
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
      contentContainerStyle={styles.content}
    >
      {gpuStatus === "recovering" ? (
        <LoadingState message="Restoring the view" />
      ) : (
        <ErrorState
          title="The view couldn’t be restored"
          message="The system reset this device’s graphics. Your work is intact, and you can still save it. Close other apps and try again."
          actions={[{ label: "Try again", onPress: () => void recoverDevice(services, session) }]}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", padding: SPACING.xl },
});
