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
}

export type OverlayShape = PathShape | CircleShape | LabelShape;
