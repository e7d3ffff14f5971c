import { useContext, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import type { ViewSize } from "@/core/geometry/viewport";
import type { HeaderExtent } from "@/core/overlay/orientation-labels";
import { OVERLAY_COLORS } from "@/core/overlay/overlay-colors";
import { getViewBadges } from "@/core/scene/appearance";
import type { ViewContent } from "@/core/scene/scene";
import { PaneCellContext } from "@/workspace/frame/pane-grid";
import { usePaneGesture } from "@/workspace/gestures/use-pane-gesture";
import { useSession } from "@/workspace/session/session-context";
import { GpuView } from "./gpu-view";
import {
  convertActionToTouches,
  PANE_ACCESSIBILITY_ACTIONS,
  type PaneActionName,
} from "./pane-actions";
import { PaneHeader } from "./pane-header";
import { ContentLayer, FeedbackLayer, OrientationLayer, StatusLayer } from "./pane-layers";
import { createPaneStore, publishContent } from "./pane-store";
import { useMaximize } from "./use-maximize";
import { usePaneTouches, type PaneTouchOptions } from "./use-pane-touches";
import { ViewControls } from "./view-controls";

export interface PaneProps<Content extends ViewContent> extends PaneTouchOptions<Content> {
  /** Outlines the pane in its color. */
  readonly isActive?: boolean;
  /** Drawn over the image, such as a `PaneButton`. */
  readonly children?: ReactNode;
}

/** Shows any view with its overlay, and gives it pinch, pan, a one-finger tool and the loupe. */
export function Pane<Content extends ViewContent>(props: PaneProps<Content>): ReactElement {
  const { paneId, buildContent, isActive, onActivate, children } = props;
  const { study } = useSession();
  const cellId = useContext(PaneCellContext);
  const [paneStore] = useState(createPaneStore<Content>);
  const [size, setSize] = useState<ViewSize | null>(null);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const title = useStore(paneStore, ({ content }) => content?.title);
  const color = useStore(
    paneStore,
    ({ content }) => content?.color ?? OVERLAY_COLORS.paneBackground,
  );
  const badges = useStore(
    paneStore,
    useShallow(({ content }) => (content ? getViewBadges(study, content.spec) : [])),
  );
  const maximizeControl = useMaximize(onActivate);
  const handleTouch = usePaneTouches(paneStore, props, maximizeControl?.toggleMaximized);
  const gesture = usePaneGesture(handleTouch);

  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    const isHidden = layout.width === 0 || layout.height === 0;
    if (!isHidden) setSize({ widthPt: layout.width, heightPt: layout.height });
  };
  const changeHeaderExtent = (change: Partial<HeaderExtent>): void =>
    paneStore.setState(({ headerExtent }) => ({ headerExtent: { ...headerExtent, ...change } }));
  const performAction = (name: PaneActionName): void => {
    if (size) convertActionToTouches(name, size).forEach(handleTouch);
  };

  return (
    <View testID={`pane-${cellId ?? paneId}`} onLayout={handleLayout} style={styles.pane}>
      {size && (
        <GpuView
          key={attemptIndex}
          buildContent={(scene) => buildContent(scene, size)}
          onPresent={(content) => publishContent(paneStore, content)}
          onStatusChange={(status) => paneStore.setState({ status })}
        />
      )}
      <ContentLayer paneStore={paneStore} />
      {isActive && !maximizeControl?.isMaximized && (
        <View style={[StyleSheet.absoluteFill, styles.outline, { borderColor: color }]} />
      )}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={title === undefined ? "View" : `${title} view`}
          accessibilityActions={PANE_ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            performAction(nativeEvent.actionName as PaneActionName)
          }
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      <StatusLayer
        paneStore={paneStore}
        size={size}
        onRetry={() => setAttemptIndex(attemptIndex + 1)}
      />
      {size && title !== undefined && (
        <PaneHeader
          paneWidthPt={size.widthPt}
          title={title}
          color={color}
          badges={badges}
          maximizeControl={maximizeControl}
          onExtentChange={changeHeaderExtent}
        />
      )}
      {maximizeControl?.isMaximized && <ViewControls paneId={paneId} onAction={performAction} />}
      {children}
      {size && <OrientationLayer paneStore={paneStore} size={size} />}
      <FeedbackLayer paneStore={paneStore} />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, overflow: "hidden", backgroundColor: OVERLAY_COLORS.paneBackground },
  outline: { borderWidth: 1, pointerEvents: "none" },
});
