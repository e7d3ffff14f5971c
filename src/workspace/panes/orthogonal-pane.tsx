import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import type { ReactElement } from "react";
import type { OrthogonalPlaneKind } from "@/core/geometry/slice-plane";
import { buildCrosshairLines, buildRotationHandles } from "@/core/overlay/crosshair-shapes";
import { setObliqueAxes } from "@/core/scene/crosshair";
import { getOrthogonalSlice } from "@/core/scene/orthogonal-slice";
import type { Scene } from "@/core/scene/scene";
import type { SliceDefinition } from "@/core/scene/slice-content";
import { startNavigateDrag } from "@/workspace/gestures/navigate-drag";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { PaneButton } from "./pane-button";
import { SlicePane, type SlicePaneProps } from "./slice-pane";

interface OrthogonalPaneProps extends Omit<SlicePaneProps, "paneId" | "getSlice" | "onScroll"> {
  readonly kind: OrthogonalPlaneKind;
  readonly adaptSlice?: (slice: SliceDefinition, scene: Scene) => SliceDefinition;
}

/** One of the three slices through the crosshair. A touch that `tool` declines navigates. */
export function OrthogonalPane({
  kind,
  tool,
  adaptSlice = (slice) => slice,
  children,
  ...paneProps
}: OrthogonalPaneProps): ReactElement {
  const session = useSession();
  const isOblique = useStudyStore(({ view }) => view.obliqueAxes !== null);
  const hasRotationHandles = paneProps.isActive === true && tool === undefined;

  const getSlice = (scene: Scene): SliceDefinition => {
    const buildShapes: SliceDefinition["buildShapes"] = (viewport) => [
      ...buildCrosshairLines(scene.view, kind, viewport),
      ...(hasRotationHandles ? buildRotationHandles(scene.view, kind, viewport) : []),
    ];
    return adaptSlice({ ...getOrthogonalSlice(scene, kind), buildShapes }, scene);
  };

  return (
    <SlicePane
      {...paneProps}
      paneId={kind}
      getSlice={getSlice}
      tool={(pointer, content) =>
        tool?.(pointer, content) ??
        startNavigateDrag(session, { kind, hasRotationHandles }, pointer)
      }
    >
      {isOblique && (
        <PaneButton
          corner="bottomLeft"
          icon={RotateCcw}
          label="Reset rotation"
          onPress={() => session.updateView((scene) => setObliqueAxes(scene, null))}
        />
      )}
      {children}
    </SlicePane>
  );
}
