/** The parts of a pane that re-render during a gesture. */
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import type { ViewSize } from "@/core/geometry/viewport";
import { isEdgeLabel, moveClearOfHeader } from "@/core/overlay/orientation-labels";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { ViewContent } from "@/core/scene/scene";
import { useColors } from "@/theme/color-scheme";
import { RADII, SPACING } from "@/theme/tokens";
import { isSameValue } from "./is-same-value";
import { Loupe } from "./loupe";
import type { PaneStore } from "./pane-store";
import { ShapeOverlay } from "./shape-overlay";

interface LayerProps<Content extends ViewContent> {
  readonly paneStore: PaneStore<Content>;
}

export function ContentLayer<Content extends ViewContent>({
  paneStore,
}: LayerProps<Content>): ReactElement | null {
  const shapes = useStore(
    paneStore,
    useShallow(({ content }) => content?.shapes.filter((shape): boolean => !isEdgeLabel(shape))),
  );
  return shapes ? <ShapeOverlay shapes={shapes} /> : null;
}

/** The orientation labels. They avoid the header, and no badge or button is drawn over them. */
export function OrientationLayer<Content extends ViewContent>({
  paneStore,
  size,
}: LayerProps<Content> & { readonly size: ViewSize }): ReactElement | null {
  const headerExtent = useStore(paneStore, (state) => state.headerExtent);
  const labels = useStore(
    paneStore,
    useShallow(({ content }) => content?.shapes.filter(isEdgeLabel) ?? []),
  );
  if (labels.length === 0) return null;
  return (
    <ShapeOverlay shapes={labels.map((label) => moveClearOfHeader(label, headerExtent, size))} />
  );
}

export function FeedbackLayer<Content extends ViewContent>({
  paneStore,
}: LayerProps<Content>): ReactElement | null {
  const feedback = useStore(paneStore, (state) => state.feedback);
  const content = useStore(paneStore, (state) => (state.feedback ? state.content : null));
  if (!feedback || !content) return null;
  return (
    <>
      {feedback.shapes.length > 0 && <ShapeOverlay shapes={feedback.shapes} />}
      {feedback.loupeTargetPt && <Loupe content={content} targetPt={feedback.loupeTargetPt} />}
    </>
  );
}

interface StatusLayerProps<Content extends ViewContent> extends LayerProps<Content> {
  readonly size: ViewSize | null;
  readonly onRetry: () => void;
}

export function StatusLayer<Content extends ViewContent>({
  paneStore,
  size,
  onRetry,
}: StatusLayerProps<Content>): ReactElement {
  const colors = useColors();
  const status = useStore(paneStore, (state) => state.status);
  const isResizing = useStore(
    paneStore,
    ({ content }) => !isSameValue(content?.spec.viewport.size, size),
  );
  if (status === "failed") {
    return (
      <View style={[StyleSheet.absoluteFill, styles.center, styles.failure]}>
        <AppText role="alert" variant="caption" color="textSecondary" align="center">
          This view couldn’t be drawn. Your work is intact.
        </AppText>
        <Button label="Try again" variant="secondary" size="medium" onPress={onRetry} />
      </View>
    );
  }
  return (
    <View
      aria-busy={status !== "complete" || isResizing}
      style={[StyleSheet.absoluteFill, styles.center, styles.passThrough]}
    >
      {status === "loading" && (
        <ActivityIndicator
          aria-label="Preparing view"
          color={colors.accent}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: "center", justifyContent: "center" },
  passThrough: { pointerEvents: "none" },
  failure: { gap: SPACING.sm, padding: SPACING.md, backgroundColor: OVERLAY_COLORS.paneBackground },
  spinner: {
    padding: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: OVERLAY_COLORS.labelBackground,
  },
});
