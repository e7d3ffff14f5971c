import { useCallback, useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Vec2 } from "@/core/geometry/vector";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import { buildLoupeContent, placeLoupe } from "@/core/scene/loupe-content";
import type { ViewContent } from "@/core/scene/scene";
import { RADII } from "@/theme/tokens";
import { GpuView } from "./gpu-view";
import { ShapeOverlay } from "./shape-overlay";

interface LoupeProps {
  /** What the pane shows. */
  readonly content: ViewContent;
  readonly targetPt: Vec2;
}

/** Shows, magnified, the part of a pane that the finger covers. */
export function Loupe({ content, targetPt }: LoupeProps): ReactElement {
  const [presented, setPresented] = useState<ViewContent | null>(null);
  const { centerPt, radiusPt } = placeLoupe(targetPt, content.spec.viewport.size);
  const buildContent = useCallback(
    () => buildLoupeContent(content, targetPt, radiusPt),
    [content, targetPt, radiusPt],
  );
  const frame = {
    left: centerPt[0] - radiusPt,
    top: centerPt[1] - radiusPt,
    width: 2 * radiusPt,
    height: 2 * radiusPt,
  };
  return (
    <View testID="loupe" style={[styles.loupe, frame, !presented && styles.pending]}>
      <GpuView buildContent={buildContent} onPresent={setPresented} />
      {presented && <ShapeOverlay shapes={presented.shapes} />}
      <View style={[StyleSheet.absoluteFill, styles.ring]} />
    </View>
  );
}

const styles = StyleSheet.create({
  loupe: {
    position: "absolute",
    overflow: "hidden",
    pointerEvents: "none",
    borderRadius: RADII.pill,
    backgroundColor: OVERLAY_COLORS.paneBackground,
  },
  // Android creates no surface for a fully transparent view.
  pending: { opacity: 0.01 },
  ring: { borderRadius: RADII.pill, borderWidth: 2, borderColor: OVERLAY_COLORS.text },
});
