import Rotate3d from "lucide-react-native/icons/rotate-3d";
import { useState, type ReactElement } from "react";
import { useShowToast } from "@/components/toast";
import type { Vec3 } from "@/core/geometry/vector";
import { subtractVectors2 } from "@/core/geometry/vector2";
import { pickMeshPoint } from "@/core/rendering/mesh/pick-mesh";
import type { MeshViewSpec, VolumeViewSpec } from "@/core/rendering/view-spec";
import { computeCameraAngles, setCameraAngles } from "@/core/scene/camera";
import type { ViewContent } from "@/core/scene/scene";
import type { CameraAngles } from "@/core/study/records/view-state";
import type { PanePointer, PointerTool } from "@/workspace/gestures/pointer-tool";
import { useSession } from "@/workspace/session/session-context";
import { Pane, type PaneProps } from "./pane";
import { PaneButton } from "./pane-button";
import { StandardViewsSheet } from "./standard-views-sheet";

const ORBIT_DEG_PER_PT = 0.5;

type OrbitContent = ViewContent<VolumeViewSpec | MeshViewSpec>;

interface OrbitPaneProps extends Omit<PaneProps<OrbitContent>, "tool"> {
  /** Receives the tapped point on the surface. */
  readonly onPick?: (pointMm: Vec3) => void;
}

/** A 3D view, which one finger orbits. */
export function OrbitPane({ onPick, children, ...paneProps }: OrbitPaneProps): ReactElement {
  const { paneId } = paneProps;
  const { store, updateView } = useSession();
  const showToast = useShowToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const turnCamera = (angles: CameraAngles): void =>
    updateView(({ view }) => setCameraAngles(view, paneId, angles));

  const pickPoint = async (
    spec: OrbitContent["spec"],
    { positionPt }: PanePointer,
  ): Promise<void> => {
    const { renderer } = store.getState();
    const pointMm =
      spec.kind === "mesh"
        ? pickMeshPoint(spec, positionPt)
        : await renderer.pickSurface(spec, positionPt);
    if (pointMm) onPick?.(pointMm);
  };
  const reportPickFailure = (): void =>
    showToast({ message: "That point couldn’t be picked. Tap it again.", tone: "danger" });

  const startOrbit: PointerTool<OrbitContent> = (start, { spec }) => {
    const startAngles = computeCameraAngles(spec.viewport.plane);
    return {
      maximizesOnDoubleTap: true,
      onMove: ({ positionPt, isTap }) => {
        if (isTap) return;
        const [rightPt, downPt] = subtractVectors2(positionPt, start.positionPt);
        turnCamera({
          azimuthDeg: startAngles.azimuthDeg - rightPt * ORBIT_DEG_PER_PT,
          elevationDeg: startAngles.elevationDeg + downPt * ORBIT_DEG_PER_PT,
        });
      },
      onEnd: (pointer) => {
        if (pointer.isTap && onPick) pickPoint(spec, pointer).catch(reportPickFailure);
      },
    };
  };

  return (
    <Pane {...paneProps} tool={startOrbit}>
      <PaneButton
        corner="bottomRight"
        icon={Rotate3d}
        label="Standard views"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <StandardViewsSheet paneId={paneId} onClose={() => setIsSheetOpen(false)} />}
      {children}
    </Pane>
  );
}
