import type { ReactElement } from "react";
import { RulerSlider } from "@/components/ruler-slider";
import { formatLengthMm } from "@/core/format/quantities";
import { convertToDegrees, convertToRadians } from "@/core/geometry/scalar";
import type { OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import { getCameraAngles, setCameraAngles } from "@/core/scene/camera";
import { setCrosshairAngle, zoomAboutCrosshair } from "@/core/scene/crosshair";
import { getPaneTransform, MAX_ZOOM, MIN_ZOOM } from "@/core/scene/pane-transform";
import { getCrosshairAngleRad } from "@/core/scene/plane-axes";
import { SliceSlider } from "@/workspace/panes/slice-slider";
import { useSession, useStudyStore } from "@/workspace/session/session-context";

const MAX_SLAB_THICKNESS_MM = 30;
const ANGLE_RANGE = { minimum: -180, maximum: 180, step: 1 };

interface PlaneSliderProps {
  readonly kind: OrthogonalPlaneKind;
}

export function SlabSlider(): ReactElement {
  const { updateView } = useSession();
  const slab = useStudyStore(({ view }) => view.slab);
  return (
    <RulerSlider
      label="Thickness"
      value={slab.thicknessMm}
      valueText={slab.thicknessMm === 0 ? "1 voxel" : formatLengthMm(slab.thicknessMm, 1)}
      minimum={0}
      maximum={MAX_SLAB_THICKNESS_MM}
      step={0.5}
      onChange={(thicknessMm) => updateView({ slab: { ...slab, thicknessMm } })}
    />
  );
}

export function ZoomSlider({ kind }: PlaneSliderProps): ReactElement {
  const { updateView } = useSession();
  const zoom = useStudyStore(({ view }) => getPaneTransform(view, kind).zoom);
  return (
    <RulerSlider
      key={kind}
      label="Zoom"
      value={zoom}
      valueText={`${zoom.toFixed(1)}×`}
      minimum={MIN_ZOOM}
      maximum={MAX_ZOOM}
      step={0.1}
      ptPerStep={3.5}
      markerColor={OVERLAY_COLORS[kind]}
      onChange={(nextZoom) => updateView((scene) => zoomAboutCrosshair(scene, kind, nextZoom))}
    />
  );
}

export function RotationSlider({ kind }: PlaneSliderProps): ReactElement {
  const { updateView } = useSession();
  const angleDeg = useStudyStore(({ view }) =>
    Math.round(convertToDegrees(getCrosshairAngleRad(view, kind))),
  );
  return (
    <RulerSlider
      key={kind}
      label="Rotate"
      value={angleDeg}
      valueText={`${angleDeg}°`}
      {...ANGLE_RANGE}
      ptPerStep={3.5}
      markerColor={OVERLAY_COLORS[kind]}
      onChange={(nextAngleDeg) =>
        updateView((scene) => setCrosshairAngle(scene, kind, convertToRadians(nextAngleDeg)))
      }
    />
  );
}

function OrbitSlider(): ReactElement {
  const { updateView } = useSession();
  const angles = useStudyStore(({ view }) => getCameraAngles(view, "volume"));
  return (
    <RulerSlider
      label="Turn 3D"
      value={angles.azimuthDeg}
      valueText={`${Math.round(angles.azimuthDeg)}°`}
      {...ANGLE_RANGE}
      ptPerStep={1.4}
      onChange={(azimuthDeg) =>
        updateView(({ view }) => setCameraAngles(view, "volume", { ...angles, azimuthDeg }))
      }
    />
  );
}

/** Moves through the slices of the active pane, or turns it when it is the 3D view. */
export function ActivePaneSlider(): ReactElement {
  const activePane = useStudyStore(({ view }) => view.activePane);
  return activePane === "volume" ? <OrbitSlider /> : <SliceSlider kind={activePane} />;
}
