import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/app-text";
import { ProgressState } from "@/components/progress-state";
import { ToolButton } from "@/components/tool-button";
import type { LatestJob } from "@/components/use-latest-job";
import { isMaskEmpty } from "@/core/mask/mask";
import type { SurfaceSource } from "@/core/mesh/surface-source";
import { UNCROPPED_RANGES } from "@/core/study/records/surface-view";
import { SMALL_PART_VOLUME_MM3 } from "@/core/mesh/threshold-surface";
import { updateSurface } from "@/features/surface/store/surface-store";
import { useColors } from "@/theme/color-scheme";
import { RADII, SIZES, SPACING } from "@/theme/tokens";
import { useWindowLayout } from "@/theme/window-layout";
import { useSession, useStudyStore } from "@/workspace/session/session-context";

function NoticeCard({ children }: { readonly children: ReactNode }): ReactElement {
  const colors = useColors();
  // The card clears the pane's title, unless large text needs the height.
  const paddingTop = useWindowLayout().hasLargeText ? SPACING.xs : SIZES.touchTarget;
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, { paddingTop }]}>
      <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        {children}
      </View>
    </View>
  );
}

interface MessageCardProps {
  readonly title: string;
  readonly message: string;
  readonly actionLabel: string;
  readonly onAction: () => void;
}

function MessageCard({ title, message, actionLabel, onAction }: MessageCardProps): ReactElement {
  return (
    <NoticeCard>
      <View accessible role="alert" style={styles.text}>
        <AppText variant="heading" isCompact numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" isCompact numberOfLines={3}>
          {message}
        </AppText>
      </View>
      <View>
        <ToolButton icon={RotateCcw} label={actionLabel} onPress={onAction} />
      </View>
    </NoticeCard>
  );
}

interface ResultNoticeProps {
  readonly job: LatestJob<SurfaceSource>;
  /** Set while an export waits for the job. */
  readonly onCancelExport: (() => void) | null;
}

/** Shown over the panes while the user waits for the result, and when it is empty or failed. */
export function ResultNotice({
  job: { state, retry },
  onCancelExport,
}: ResultNoticeProps): ReactElement | null {
  const session = useSession();
  const removesSmallParts = useStudyStore(({ view }) => view.surface.removesSmallParts);
  if (state.status === "running" && (removesSmallParts || onCancelExport)) {
    return (
      <NoticeCard>
        <View style={styles.text}>
          <ProgressState
            stage={removesSmallParts ? "Removing small parts" : "Finding the surface"}
            fraction={state.fraction}
            onCancel={
              onCancelExport ?? (() => updateSurface(session, { removesSmallParts: false }))
            }
          />
        </View>
      </NoticeCard>
    );
  }
  if (state.status === "failed") {
    return (
      <MessageCard
        title="The surface couldn’t be built"
        message="Your work is intact. Close other apps and try again."
        actionLabel="Try again"
        onAction={retry}
      />
    );
  }
  if (state.status !== "ready" || !isMaskEmpty(state.value.mask)) return null;
  const cause = removesSmallParts
    ? `No part reaches ${SMALL_PART_VOLUME_MM3} mm³.`
    : "Nothing is this dense.";
  return (
    <MessageCard
      title="No surface"
      message={`${cause} Lower the threshold or widen the crop.`}
      actionLabel="Reset"
      onAction={() =>
        updateSurface(session, {
          intensity: null,
          cropRanges: UNCROPPED_RANGES,
          removesSmallParts: false,
        })
      }
    />
  );
}

const styles = StyleSheet.create({
  layer: {
    alignItems: "center",
    paddingHorizontal: SPACING.md,
    pointerEvents: "box-none",
  },
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    width: "100%",
    maxWidth: 340,
    padding: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  text: { flex: 1 },
});
