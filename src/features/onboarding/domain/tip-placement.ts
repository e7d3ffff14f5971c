import type { LayoutRectangle, ViewStyle } from "react-native";
import { clampValue } from "@/core/geometry/scalar";

export const ARROW_SIZE_PT = 14;
/** Holds a title, three lines and the buttons at the default text size. */
const CARD_SIZE_PT = { width: 288, height: 170 };
const ANCHOR_GAP_PT = 16;
const LAYER_MARGIN_PT = 8;
const RING_OUTSET_PT = 5;
/** From the card's corner to an arrow on its side. */
const ARROW_INSET_PT = 48;

type Size = Pick<LayoutRectangle, "width" | "height">;
type CardPlacement = Record<"card" | "arrow", ViewStyle>;

/** Returns the edge of `layer` to position the card from, and the card's distance from it. */
function findVerticalOffset(anchor: LayoutRectangle, layer: Size): ["top" | "bottom", number] {
  const isCardAbove = anchor.y + anchor.height / 2 > layer.height / 2;
  return isCardAbove
    ? ["bottom", layer.height - anchor.y + ANCHOR_GAP_PT]
    : ["top", anchor.y + anchor.height + ANCHOR_GAP_PT];
}

function computeVerticalPlacement(anchor: LayoutRectangle, layer: Size, card: Size): CardPlacement {
  const [edge, offsetPt] = findVerticalOffset(anchor, layer);
  const centerX = anchor.x + anchor.width / 2;
  const width = Math.min(card.width, layer.width - 2 * LAYER_MARGIN_PT);
  return {
    card: {
      [edge]: offsetPt,
      left: clampValue(centerX - width / 2, LAYER_MARGIN_PT, layer.width - width - LAYER_MARGIN_PT),
      width,
      maxHeight: layer.height - offsetPt - LAYER_MARGIN_PT,
    },
    arrow: { [edge]: offsetPt - ARROW_SIZE_PT / 2, left: centerX - ARROW_SIZE_PT / 2 },
  };
}

function computeLeftPlacement(anchor: LayoutRectangle, layer: Size, card: Size): CardPlacement {
  const centerY = anchor.y + anchor.height / 2;
  const rightX = anchor.x - ANCHOR_GAP_PT;
  const width = Math.min(card.width, rightX - LAYER_MARGIN_PT);
  const maxTop = layer.height - card.height - LAYER_MARGIN_PT;
  const top = Math.max(Math.min(centerY - ARROW_INSET_PT, maxTop), LAYER_MARGIN_PT);
  return {
    card: {
      top,
      left: rightX - width,
      width,
      minHeight: centerY - top + 2 * ARROW_SIZE_PT,
      maxHeight: layer.height - top - LAYER_MARGIN_PT,
    },
    arrow: { top: centerY - ARROW_SIZE_PT / 2, left: rightX - ARROW_SIZE_PT / 2 },
  };
}

/**
 * Puts the card above or below `anchor`, whichever has more room in `layer`, or at its left when
 * neither has enough. The card never leaves `layer`.
 */
export function computeTipPlacement(
  anchor: LayoutRectangle,
  layer: Size,
  fontScale: number,
): CardPlacement & { ring: ViewStyle } {
  const card = { width: CARD_SIZE_PT.width * fontScale, height: CARD_SIZE_PT.height * fontScale };
  const [, offsetPt] = findVerticalOffset(anchor, layer);
  const fitsVertically = offsetPt + card.height + LAYER_MARGIN_PT <= layer.height;
  const fitsAtLeft = anchor.x >= CARD_SIZE_PT.width + ANCHOR_GAP_PT;
  const computePlacement =
    !fitsVertically && fitsAtLeft ? computeLeftPlacement : computeVerticalPlacement;
  return {
    ...computePlacement(anchor, layer, card),
    ring: {
      left: anchor.x - RING_OUTSET_PT,
      top: anchor.y - RING_OUTSET_PT,
      width: anchor.width + 2 * RING_OUTSET_PT,
      height: anchor.height + 2 * RING_OUTSET_PT,
    },
  };
}
