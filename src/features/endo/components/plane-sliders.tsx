import type { ReactElement } from "react";
import { TICK_SPACING_PT } from "@/components/ruler-paths";
import { RulerSlider } from "@/components/ruler-slider";
import {
  DEPTH_MARGIN_MM,
  getAlignedFrame,
  getFocusDepthMm,
  getFocusView,
  moveFocusToDepth,
} from "@/core/endo/tooth-planes";
import { formatLengthMm } from "@/core/format/quantities";
import type { OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import { moveToSlice } from "@/core/scene/crosshair";
import { getSliceIndex, getSliceStack } from "@/core/scene/orthogonal-slice";
import { PLANE_TITLES } from "@/core/scene/plane-axes";
import type { Scene } from "@/core/scene/scene";
import type { EndoTooth, ToothFrame } from "@/core/study/records/endo";
import { MAX_TOOTH_ROTATION_DEG } from "@/core/study/records/endo-view";
import { PlaneSwitch } from "@/workspace/segments/plane-switch";
import { SliderRow } from "@/workspace/segments/slider-row";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { moveFocus, updateEndoView } from "../store/endo-store";

const DEPTH_STEP_MM = 0.1;
const DRAG_DISTANCE_PER_DEPTH_STEP_PT = 2;
/** Puts a tick at every 3°, and so at 0°. */
const DRAG_DISTANCE_PER_DEG_PT = TICK_SPACING_PT / 3;
/** One slider turns both long planes, so the switch skips the second. */
const ALIGNED_SLIDER_KINDS = ["axial", "sagittal"] as const;

function RotationSlider(): ReactElement {
  const session = useSession();
  const rotationDeg = useStudyStore(({ view }) => view.endo.rotationDeg);
  return (
    <RulerSlider
      label="Rotate"
      value={rotationDeg}
      valueText={`${rotationDeg}°`}
      minimum={-MAX_TOOTH_ROTATION_DEG}
      maximum={MAX_TOOTH_ROTATION_DEG}
      step={1}
      ptPerStep={DRAG_DISTANCE_PER_DEG_PT}
      markerColor={OVERLAY_COLORS.sagittal}
      onChange={(value) => updateEndoView(session, { rotationDeg: value })}
    />
  );
}

function DepthSlider({ frame }: { readonly frame: ToothFrame }): ReactElement {
  const session = useSession();
  const focusOffsetMm = useStudyStore(({ view }) => view.endo.focusOffsetMm);
  const depthMm = getFocusDepthMm(frame, focusOffsetMm);
  return (
    <RulerSlider
      label="Depth"
      value={depthMm}
      valueText={formatLengthMm(depthMm, 1)}
      minimum={-DEPTH_MARGIN_MM}
      maximum={Math.floor(frame.lengthMm) + DEPTH_MARGIN_MM}
      step={DEPTH_STEP_MM}
      ptPerStep={DRAG_DISTANCE_PER_DEPTH_STEP_PT}
      markerColor={OVERLAY_COLORS.axial}
      onChange={(value) =>
        updateEndoView(session, { focusOffsetMm: moveFocusToDepth(frame, focusOffsetMm, value) })
      }
    />
  );
}

interface AcquiredSliceSliderProps {
  readonly tooth: EndoTooth;
  readonly kind: OrthogonalPlaneKind;
}

function AcquiredSliceSlider({ tooth, kind }: AcquiredSliceSliderProps): ReactElement {
  const session = useSession();
  const getFocusScene = (scene: Scene): Scene => ({
    ...scene,
    view: getFocusView(scene.view, tooth),
  });
  const sliceIndex = useStudyStore((scene) => getSliceIndex(getFocusScene(scene), kind));
  const sliceCount = useStudyStore((scene) => getSliceStack(getFocusScene(scene), kind).sliceCount);
  const showSlice = (index: number): void => {
    const { crosshairMm } = moveToSlice(getFocusScene(session.store.getState()), kind, index);
    moveFocus(session, tooth, crosshairMm);
  };
  return (
    <RulerSlider
      label={PLANE_TITLES[kind]}
      value={sliceIndex}
      valueText={`${sliceIndex + 1} / ${sliceCount}`}
      minimum={0}
      maximum={sliceCount - 1}
      step={1}
      markerColor={OVERLAY_COLORS[kind]}
      onChange={showSlice}
    />
  );
}

interface PlaneSlidersProps {
  readonly tooth: EndoTooth;
  /** Shows one slider: that of the pane that was last touched, or that its button selects. */
  readonly isCompact: boolean;
}

/** One slider for the long planes, and one that moves from crown to apex. */
export function PlaneSliders({ tooth, isCompact }: PlaneSlidersProps): ReactElement {
  const session = useSession();
  const frame = useStudyStore(({ view }) => getAlignedFrame(tooth, view.endo));
  const activePlane = useStudyStore(({ view }) => view.endo.activePlane);
  const longPlane = activePlane === "axial" ? "sagittal" : activePlane;
  const renderSlider = (kind: OrthogonalPlaneKind): ReactElement => {
    if (!frame) return <AcquiredSliceSlider key={kind} tooth={tooth} kind={kind} />;
    return kind === "axial" ? (
      <DepthSlider key="depth" frame={frame} />
    ) : (
      <RotationSlider key="rotation" />
    );
  };
  if (!isCompact) return <>{[renderSlider(longPlane), renderSlider("axial")]}</>;
  const planeSwitch = (
    <PlaneSwitch
      kind={activePlane}
      kinds={frame && ALIGNED_SLIDER_KINDS}
      onChange={(kind) => updateEndoView(session, { activePlane: kind })}
    />
  );
  return <SliderRow button={planeSwitch}>{renderSlider(activePlane)}</SliderRow>;
}
