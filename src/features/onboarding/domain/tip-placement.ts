import type { LayoutRectangle, ViewStyle } from "react-native";
import { clampValue } from "@/core/geometry/scalar";

export const CARD_WIDTH_PT = 288;
export const ARROW_SIZE_PT = 14;
/** Holds a title, three lines and the buttons. */
const CARD_HEIGHT_PT = 170;
const ANCHOR_GAP_PT = 16;
const LAYER_MARGIN_PT = 8;
const RING_OUTSET_PT = 5;
/** From the card's corner to an arrow on its side. */
const ARROW_INSET_PT = 48;

type LayerSize = Pick<LayoutRectangle, "width" | "height">;
type CardPlacement = Record<"card" | "arrow", ViewStyle>;

function placeAboveOrBelow(
  anchor: LayoutRectangle,
  layer: LayerSize,
  edge: "top" | "bottom",
  edgeOffsetPt: number,
): CardPlacement {
  const centerX = anchor.x + anchor.width / 2;
  const maxLeft = layer.width - CARD_WIDTH_PT - LAYER_MARGIN_PT;
  return {
    card: {
      [edge]: edgeOffsetPt,
      left: clampValue(centerX - CARD_WIDTH_PT / 2, LAYER_MARGIN_PT, maxLeft),
    },
    arrow: { [edge]: edgeOffsetPt - ARROW_SIZE_PT / 2, left: centerX - ARROW_SIZE_PT / 2 },
  };
}

function placeAtLeft(anchor: LayoutRectangle): CardPlacement {
  const centerY = anchor.y + anchor.height / 2;
  const rightX = anchor.x - ANCHOR_GAP_PT;
  return {
    card: { top: centerY - ARROW_INSET_PT, left: rightX - CARD_WIDTH_PT },
    arrow: { top: centerY - ARROW_SIZE_PT / 2, left: rightX - ARROW_SIZE_PT / 2 },
  };
}

/**
 * Puts the card above or below `anchor`, whichever has more room in `layer`, or at its left when
 * neither has enough.
 */
export function computeTipPlacement(
  anchor: LayoutRectangle,
  layer: LayerSize,
): CardPlacement & { ring: ViewStyle } {
  const { x, y, width, height } = anchor;
  const isAbove = y + height / 2 > layer.height / 2;
  const edgeOffsetPt = ANCHOR_GAP_PT + (isAbove ? layer.height - y : y + height);
  const fitsVertically = edgeOffsetPt + CARD_HEIGHT_PT <= layer.height;
  const fitsAtLeft = x >= CARD_WIDTH_PT + ANCHOR_GAP_PT;
  const ring = {
    left: x - RING_OUTSET_PT,
    top: y - RING_OUTSET_PT,
    width: width + 2 * RING_OUTSET_PT,
    height: height + 2 * RING_OUTSET_PT,
  };
  if (!fitsVertically && fitsAtLeft) return { ring, ...placeAtLeft(anchor) };
  return { ring, ...placeAboveOrBelow(anchor, layer, isAbove ? "bottom" : "top", edgeOffsetPt) };
}
