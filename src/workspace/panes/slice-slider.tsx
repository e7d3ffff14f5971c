import { useMemo, type ReactElement } from "react";
import { RulerSlider } from "@/components/ruler-slider";
import { createOrthogonalPlane, type OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import { moveToSlice } from "@/core/scene/crosshair";
import {
  getAnnotatedSliceIndices,
  getSliceIndex,
  getSliceStack,
} from "@/core/scene/orthogonal-slice";
import { PLANE_TITLES } from "@/core/scene/plane-axes";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { getCommittedAnnotations } from "@/workspace/session/study-store";

const DRAG_DISTANCE_PER_SLICE_PT = 3.5;

/** Moves through the slices of one plane, and marks those that have an annotation. */
export function SliceSlider({ kind }: { readonly kind: OrthogonalPlaneKind }): ReactElement {
  const { study, updateView } = useSession();
  const sliceIndex = useStudyStore((scene) => getSliceIndex(scene, kind));
  const sliceCount = useStudyStore((scene) => getSliceStack(scene, kind).sliceCount);
  const annotations = useStudyStore(getCommittedAnnotations);
  const axes = useStudyStore(({ view }) => view.obliqueAxes?.[kind]);
  const marks = useMemo(() => {
    const plane = { ...createOrthogonalPlane(kind, study.originMm), ...axes };
    return getAnnotatedSliceIndices(annotations, plane, study);
  }, [annotations, axes, kind, study]);
  return (
    <RulerSlider
      key={kind}
      label={PLANE_TITLES[kind]}
      value={sliceIndex}
      valueText={`${sliceIndex + 1} / ${sliceCount}`}
      minimum={0}
      maximum={sliceCount - 1}
      step={1}
      ptPerStep={DRAG_DISTANCE_PER_SLICE_PT}
      markerColor={OVERLAY_COLORS[kind]}
      marks={marks}
      onChange={(index) => updateView((scene) => moveToSlice(scene, kind, index))}
    />
  );
}
