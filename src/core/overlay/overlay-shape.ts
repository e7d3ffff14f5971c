/** What is drawn over an image, in view points: by SVG on screen, and by Skia in exports. */
import type { Vec2 } from "@/core/geometry/vector";

/** Colors are "#RRGGBB" or "#RRGGBBAA". Strokes have round caps and joins. */
export interface ShapeStyle {
  readonly strokeColor?: string;
  readonly strokeWidthPt?: number;
  readonly fillColor?: string;
  readonly isDashed?: boolean;
}

export interface PathShape extends ShapeStyle {
  readonly kind: "path";
  readonly pointsPt: readonly Vec2[];
  readonly isClosed?: boolean;
}

export interface CircleShape extends ShapeStyle {
  readonly kind: "circle";
  readonly centerPt: Vec2;
  readonly radiusPt: number;
}

/** Lines of text on a dark pill. */
export interface LabelShape {
  readonly kind: "label";
  readonly centerPt: Vec2;
  readonly lines: readonly string[];
  readonly color: string;
  readonly fontSizePt: number;
  /** Set on an orientation label: the edge of the view that it names. */
  readonly edge?: "left" | "right" | "top" | "bottom";
}

export type OverlayShape = PathShape | CircleShape | LabelShape;

/** The lengths of a dash and of the gap after it. */
export const DASH_PATTERN_PT: readonly number[] = [3, 4];

/** Returns SVG path data. */
export function formatPathData({ pointsPt, isClosed }: PathShape): string {
  const commands = pointsPt.map(
    ([x, y], index) => `${index === 0 ? "M" : "L"}${x.toFixed(2)} ${y.toFixed(2)}`,
  );
  return commands.join("") + (isClosed && commands.length > 0 ? "Z" : "");
}
