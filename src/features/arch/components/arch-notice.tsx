import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { ProgressState } from "@/components/progress-state";
import type { Job, JobState } from "@/components/use-job";
import type { Jaw } from "@/core/study/records/primitives";
import { useColors } from "@/theme/color-scheme";
import { MAX_BAR_FONT_SCALE, SPACING } from "@/theme/tokens";
import { useStudyLayout } from "@/workspace/frame/use-study-layout";
import { useSession } from "@/workspace/session/session-context";
import { useArchView } from "../hooks/use-arch";
import { selectMode } from "../store/arch-actions";

interface NoticeText {
  readonly title: string;
  readonly message: string;
}

function describeMissingArch({ status }: JobState, jaw: Jaw): NoticeText {
  switch (status) {
    case "failed":
      return {
        title: "The search didn’t finish",
        message: "Nothing was lost. Try again, or draw the arch yourself.",
      };
    case "canceled":
      return { title: "Search canceled", message: "Try again, or draw the arch yourself." };
    default:
      return {
        title: `No ${jaw} arch found`,
        message: "This scan may show too little of the jaw. Draw the arch on the axial slice.",
      };
  }
}

function NoticeFrame({
  text,
  children,
}: {
  readonly text?: NoticeText;
  readonly children?: ReactNode;
}): ReactElement {
  const colors = useColors();
  const { hasSidePanel } = useStudyLayout();
  const isShortFrame = useArchView("mode") === "draw" || hasSidePanel;
  const textProps = isShortFrame ? { maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } : {};
  return (
    <ScrollView
      tabIndex={0}
      alwaysBounceVertical={false}
      style={{ backgroundColor: colors.surface }}
      contentContainerStyle={styles.content}
    >
      {text && (
        <View aria-live="polite" style={styles.text}>
          <AppText role="heading" variant="heading" align="center" {...textProps}>
            {text.title}
          </AppText>
          <AppText variant="caption" color="textSecondary" align="center" {...textProps}>
            {text.message}
          </AppText>
        </View>
      )}
      {children}
    </ScrollView>
  );
}

/** Takes the panorama's place while there is no arch. */
export function ArchNotice({ search }: { readonly search: Job }): ReactElement {
  const session = useSession();
  const jaw = useArchView("jaw");
  const isDrawing = useArchView("mode") === "draw";
  const hasSearched = useArchView("proposals") !== null;
  const { state } = search;

  if (isDrawing) {
    const message =
      "Set the height, then tap along the teeth from one end to the other. The panorama appears here.";
    return <NoticeFrame text={{ title: `Draw the ${jaw} arch`, message }} />;
  }
  if (state.status === "running" || (state.status === "idle" && !hasSearched)) {
    return (
      <NoticeFrame>
        <ProgressState
          stage="Finding the arches"
          fraction={state.status === "running" ? state.fraction : 0}
          onCancel={search.cancel}
        />
      </NoticeFrame>
    );
  }
  return (
    <NoticeFrame text={describeMissingArch(state, jaw)}>
      <View style={styles.actions}>
        {!hasSearched && (
          <Button
            label="Try again"
            variant="secondary"
            size="medium"
            isCompact
            onPress={search.reset}
          />
        )}
        <Button
          label="Draw arch"
          size="medium"
          isCompact
          onPress={() => selectMode(session, "draw")}
        />
      </View>
    </NoticeFrame>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: "100%",
    maxWidth: 420,
    alignSelf: "center",
    justifyContent: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
  },
  text: { gap: SPACING.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", gap: SPACING.sm },
});
