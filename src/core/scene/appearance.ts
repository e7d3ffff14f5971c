import { formatLengthMm } from "@/core/format/quantities";
import { isProjection } from "@/core/measurement/annotation-plane";
import type { ImageAppearance, MaskLayer, ViewSpec } from "@/core/rendering/view-spec";
import type { Study } from "@/core/study/records/study";
import type { ReviewDocument } from "@/core/study/review-document";
import { isOverlayVisible, type Scene } from "./scene";

function getAcceptedMaskLayers({ segments }: ReviewDocument): MaskLayer[] {
  return segments.flatMap(({ id, acceptedMask, color, opacity, isVisible }) =>
    isVisible && acceptedMask ? [{ id, mask: acceptedMask, color, opacity }] : [],
  );
}

/** Returns the window, enhancement and masks of a 2D view. */
export function getImageAppearance(
  { view, document, isShowingOriginal, correctionRevision }: Scene,
  masks: readonly MaskLayer[] = getAcceptedMaskLayers(document),
): Omit<ImageAppearance, "slab"> {
  const isEnhanced = Object.values(view.enhancement).some((strength) => strength > 0);
  return {
    window: view.window,
    enhancement: isEnhanced && !isShowingOriginal ? view.enhancement : undefined,
    correctionRevision,
    masks: isOverlayVisible(view, "segments") ? masks : [],
  };
}

/** Names each way in which the image differs from an original scan at full resolution. */
export function getViewBadges(study: Study, spec: ViewSpec): string[] {
  const isEnhanced = "enhancement" in spec && spec.enhancement !== undefined;
  return [
    ...(spec.kind === "slice" && isProjection(spec.slab)
      ? [`${formatLengthMm(spec.slab.thicknessMm, 1)} slab`]
      : []),
    ...(isEnhanced ? ["Enhanced"] : []),
    ...(study.downsampleFactor > 1 ? ["Reduced resolution"] : []),
    ...(study.isDerived ? ["Derived"] : []),
    ...(study.isSynthetic ? ["Synthetic"] : []),
  ];
}
