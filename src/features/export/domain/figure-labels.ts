import { measureLabel } from "@/core/overlay/label-metrics";
import { isEdgeLabel, moveClearOfHeader } from "@/core/overlay/orientation-labels";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import type { LabelShape } from "@/core/overlay/overlay-shape";
import { getViewBadges } from "@/core/scene/appearance";
import type { Scene } from "@/core/scene/scene";
import { COLORS } from "@/theme/tokens";
import type { Figure } from "./page";

const TITLE_FONT_SIZE_PT = 11.5;
const BADGE_FONT_SIZE_PT = 10;
const INSET_PT = 5;
const GAP_PT = 2;

interface FigureLabels {
  /** Replaces the view's own title. Null leaves it out, for a figure that has a caption. */
  readonly title?: string | null;
  readonly subtitle?: string;
  /** Follow the view's own badges. */
  readonly badges?: readonly string[];
}

/** Adds what a pane's header shows to the top-left corner of a figure. */
export function labelFigure(
  { study }: Scene,
  buildContent: Figure,
  labels: FigureLabels = {},
): Figure {
  return (size) => {
    const content = buildContent(size);
    const { title = content.title, subtitle, badges = [] } = labels;
    const shapes: LabelShape[] = [];
    let topPt = INSET_PT;
    const addLabel = (text: string, color: string, fontSizePt: number): void => {
      const { widthPt, heightPt } = measureLabel({ lines: [text], fontSizePt });
      const centerPt = [INSET_PT + widthPt / 2, topPt + heightPt / 2] as const;
      shapes.push({ kind: "label", centerPt, lines: [text], color, fontSizePt });
      topPt += heightPt + GAP_PT;
    };
    if (title) addLabel(title, content.color, TITLE_FONT_SIZE_PT);
    if (subtitle) addLabel(subtitle, OVERLAY_COLORS.text, BADGE_FONT_SIZE_PT);
    for (const badge of [...getViewBadges(study, content.spec), ...badges]) {
      addLabel(badge, COLORS.dark.warning, BADGE_FONT_SIZE_PT);
    }
    const titleRightPt = shapes.length > 0 ? INSET_PT + measureLabel(shapes[0]).widthPt : 0;
    const contentShapes = content.shapes.map((shape) =>
      isEdgeLabel(shape)
        ? moveClearOfHeader(shape, { titleRightPt, bottomPt: topPt }, size)
        : shape,
    );
    return { ...content, shapes: [...contentShapes, ...shapes] };
  };
}
