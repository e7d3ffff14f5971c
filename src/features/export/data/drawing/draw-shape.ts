/** Draws an `OverlayShape` with Skia as `ShapeOverlay` draws it with SVG. */
import type {
  PaintStyle,
  SkCanvas,
  SkPaint,
  StrokeCap,
  StrokeJoin,
} from "@shopify/react-native-skia";
import { measureLabel } from "@/core/overlay/label-metrics";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import {
  DASH_PATTERN_PT,
  formatPathData,
  type LabelShape,
  type OverlayShape,
  type PathShape,
  type ShapeStyle,
} from "@/core/overlay/overlay-shape";
import type { SkiaApi } from "@/core/services";
import type { TextStyle } from "../../domain/page";
import { drawText, measureTextWidthPt } from "./draw-text";
import type { FontLibrary } from "./fonts";
import { drawWithPaint } from "./paint";

// Importing Skia's enums as values would load its native module.
const SKIA_STYLE_STROKE = 1 as PaintStyle.Stroke;
const SKIA_CAP_ROUND = 1 as StrokeCap.Round;
const SKIA_JOIN_ROUND = 1 as StrokeJoin.Round;

function fillAndStroke(
  skia: SkiaApi,
  { fillColor, strokeColor, strokeWidthPt = 1, isDashed }: ShapeStyle,
  draw: (paint: SkPaint) => void,
): void {
  if (fillColor) drawWithPaint(skia, fillColor, draw);
  if (!strokeColor) return;
  drawWithPaint(skia, strokeColor, (paint) => {
    paint.setStyle(SKIA_STYLE_STROKE);
    paint.setStrokeWidth(strokeWidthPt);
    paint.setStrokeCap(SKIA_CAP_ROUND);
    paint.setStrokeJoin(SKIA_JOIN_ROUND);
    const dashes = isDashed ? skia.PathEffect.MakeDash([...DASH_PATTERN_PT], 0) : null;
    if (dashes) paint.setPathEffect(dashes);
    draw(paint);
    dashes?.dispose();
  });
}

function drawPath(skia: SkiaApi, canvas: SkCanvas, shape: PathShape): void {
  if (shape.pointsPt.length === 0) return;
  const path = skia.Path.MakeFromSVGString(formatPathData(shape));
  if (!path) throw new Error(`Skia rejected a path of ${shape.pointsPt.length} points`);
  fillAndStroke(skia, shape, (paint) => canvas.drawPath(path, paint));
  path.dispose();
}

function drawLabel(fonts: FontLibrary, canvas: SkCanvas, label: LabelShape): void {
  const { widthPt, heightPt, cornerRadiusPt, baselinesPt } = measureLabel(label);
  const [x, y] = label.centerPt;
  const rect = { x: x - widthPt / 2, y: y - heightPt / 2, width: widthPt, height: heightPt };
  drawWithPaint(fonts.skia, OVERLAY_COLORS.labelBackground, (paint) =>
    canvas.drawRRect({ rect, rx: cornerRadiusPt, ry: cornerRadiusPt }, paint),
  );
  const style: TextStyle = {
    fontName: "displayMedium",
    sizePt: label.fontSizePt,
    color: label.color,
  };
  label.lines.forEach((line, index) => {
    const leftPt = x - measureTextWidthPt(fonts, line, style) / 2;
    drawText(fonts, canvas, line, style, [leftPt, y + baselinesPt[index]]);
  });
}

export function drawShape(fonts: FontLibrary, canvas: SkCanvas, shape: OverlayShape): void {
  switch (shape.kind) {
    case "path":
      return drawPath(fonts.skia, canvas, shape);
    case "circle":
      return fillAndStroke(fonts.skia, shape, (paint) =>
        canvas.drawCircle(...shape.centerPt, shape.radiusPt, paint),
      );
    case "label":
      return drawLabel(fonts, canvas, shape);
  }
}
