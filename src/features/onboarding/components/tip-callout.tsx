import { useState, type ReactElement } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutRectangle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "@/components/app-text";
import { Button } from "@/components/button";
import { Card } from "@/components/card";
import type { AnchorView } from "@/components/tip-anchor";
import { ColorSchemeContext } from "@/theme/color-scheme";
import { COLORS, RADII, SPACING } from "@/theme/tokens";
import { ARROW_SIZE_PT, computeTipPlacement } from "../domain/tip-placement";
import type { Tip } from "../domain/tips";
import { useAnchorFrame } from "../hooks/use-anchor-frame";

interface TipCalloutProps {
  readonly tip: Tip;
  readonly anchor: AnchorView;
  readonly onDismiss: () => void;
  readonly onDisableTips: () => void;
}

/** A light card over the dark study screen. The screen under it stays usable. */
export function TipCallout({
  tip,
  anchor,
  onDismiss,
  onDisableTips,
}: TipCalloutProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [layer, setLayer] = useState<AnchorView | null>(null);
  const [layerFrame, setLayerFrame] = useState<LayoutRectangle | null>(null);
  const anchorFrame = useAnchorFrame(anchor, layer);
  const isAnchorInView =
    anchorFrame &&
    layerFrame &&
    anchorFrame.width > 0 &&
    anchorFrame.y >= 0 &&
    anchorFrame.y < layerFrame.height;
  const placement = isAnchorInView ? computeTipPlacement(anchorFrame, layerFrame, fontScale) : null;
  return (
    <View
      ref={setLayer}
      onLayout={(event) => setLayerFrame(event.nativeEvent.layout)}
      style={[StyleSheet.absoluteFill, styles.layer, { right: insets.right }]}
    >
      {placement && (
        <ColorSchemeContext value="light">
          <View style={[styles.ring, placement.ring]} />
          <View style={[styles.arrow, placement.arrow]} />
          <Card role="note" aria-live="polite" style={[styles.card, placement.card]}>
            <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
              <AppText variant="heading">{tip.title}</AppText>
              <AppText color="textSecondary">{tip.message}</AppText>
            </ScrollView>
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
    borderRadius: RADII.card,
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
    gap: SPACING.xs,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
    borderWidth: 0,
  },
  text: { gap: SPACING.xs },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    marginTop: SPACING.xs,
  },
});
