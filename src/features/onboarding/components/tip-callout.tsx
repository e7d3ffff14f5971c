import { useState, type ReactElement } from "react";
import { StyleSheet, View, type LayoutRectangle, type ViewStyle } from "react-native";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import type { AnchorView } from "@/components/tip-anchor";
import { clampValue } from "@/core/geometry/scalar";
import { ColorSchemeContext } from "@/theme/color-scheme";
import { COLORS, RADII, SPACING } from "@/theme/tokens";
import type { Tip } from "../domain/tips";
import { useAnchorFrame } from "../hooks/use-anchor-frame";

const CARD_WIDTH_PT = 288;
const ARROW_SIZE_PT = 14;
const ANCHOR_GAP_PT = 14;

interface TipCalloutProps {
  readonly tip: Tip;
  readonly anchor: AnchorView;
  readonly onDismiss: () => void;
  readonly onDisableTips: () => void;
}

/** Puts the card on the side of the anchor that has more room. */
function computePlacement(
  { x, y, width, height }: LayoutRectangle,
  layer: LayoutRectangle,
): Record<"ring" | "card" | "arrow", ViewStyle> {
  const centerX = x + width / 2;
  const isAbove = y + height / 2 > layer.height / 2;
  const edge = isAbove ? "bottom" : "top";
  const edgeOffsetPt = ANCHOR_GAP_PT + (isAbove ? layer.height - y : y + height);
  return {
    ring: { left: x, top: y, width, height },
    card: {
      [edge]: edgeOffsetPt,
      left: clampValue(
        centerX - CARD_WIDTH_PT / 2,
        SPACING.sm,
        layer.width - CARD_WIDTH_PT - SPACING.sm,
      ),
    },
    arrow: { [edge]: edgeOffsetPt - ARROW_SIZE_PT / 2, left: centerX - ARROW_SIZE_PT / 2 },
  };
}

/** A light card over the dark study screen. The screen under it stays usable. */
export function TipCallout({
  tip,
  anchor,
  onDismiss,
  onDisableTips,
}: TipCalloutProps): ReactElement {
  const [layer, setLayer] = useState<AnchorView | null>(null);
  const [layerFrame, setLayerFrame] = useState<LayoutRectangle | null>(null);
  const anchorFrame = useAnchorFrame(anchor, layer);
  const isAnchorInView =
    anchorFrame &&
    layerFrame &&
    anchorFrame.width > 0 &&
    anchorFrame.y >= 0 &&
    anchorFrame.y < layerFrame.height;
  const placement = isAnchorInView ? computePlacement(anchorFrame, layerFrame) : null;
  return (
    <View
      ref={setLayer}
      onLayout={(event) => setLayerFrame(event.nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.layer]}
    >
      {placement && (
        <ColorSchemeContext value="light">
          <View style={[styles.ring, placement.ring]} />
          <View style={[styles.arrow, placement.arrow]} />
          <Card role="note" aria-live="polite" style={[styles.card, placement.card]}>
            <AppText variant="heading">{tip.title}</AppText>
            <AppText color="textSecondary">{tip.message}</AppText>
            <View style={styles.actions}>
              <Button label="Hide tips" variant="plain" size="medium" onPress={onDisableTips} />
              <Button label="Got it" size="medium" onPress={onDismiss} />
            </View>
          </Card>
        </ColorSchemeContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: "box-none" },
  ring: {
    position: "absolute",
    borderWidth: 2,
    borderRadius: RADII.field,
    borderColor: COLORS.light.surface,
    pointerEvents: "none",
  },
  arrow: {
    position: "absolute",
    width: ARROW_SIZE_PT,
    height: ARROW_SIZE_PT,
    backgroundColor: COLORS.light.surface,
    transform: [{ rotate: "45deg" }],
  },
  card: {
    position: "absolute",
    width: CARD_WIDTH_PT,
    gap: SPACING.xs,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
    borderWidth: 0,
  },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    marginTop: SPACING.xs,
  },
});
