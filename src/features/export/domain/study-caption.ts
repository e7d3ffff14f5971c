import { formatDate } from "@/core/format/dates";
import type { LayoutContext } from "./export-scene";
import type { TextStyle } from "./page";
import { truncateText } from "./text-layout";

/** Returns "Study 3 · 14 Mar 2026", with the label shortened until the whole fits `widthPt`. */
export function formatStudyCaption(
  { scene, measureText }: LayoutContext,
  style: TextStyle,
  widthPt: number,
): string {
  const { label, acquisitionDate } = scene.study;
  const suffix = acquisitionDate ? ` · ${formatDate(acquisitionDate)}` : "";
  return truncateText(measureText, label, style, widthPt - measureText(suffix, style)) + suffix;
}
