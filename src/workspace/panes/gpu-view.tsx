import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { useServices, type GpuSurface } from "@/components/services-context";
import { useStableCallback } from "@/components/use-stable-callback";
import type { Scene, ViewContent } from "@/core/scene/scene";
import { useIsAppInForeground } from "@/workspace/session/app-visibility";
import { useSession, useStudyStore } from "@/workspace/session/session-context";
import { FrameLoop, type FrameStatus } from "./frame-loop";

interface GpuViewProps<Content extends ViewContent> {
  readonly buildContent: (scene: Scene) => Content;
  readonly onPresent: (content: Content) => void;
  readonly onStatusChange?: (status: FrameStatus) => void;
}

/** A canvas that follows the study store without re-rendering. It draws only while it is seen. */
export function GpuView<Content extends ViewContent>(props: GpuViewProps<Content>): ReactElement {
  const { gpu, GpuCanvas } = useServices();
  const { store } = useSession();
  const renderer = useStudyStore((state) => (state.gpuStatus === "ready" ? state.renderer : null));
  const isFocused = useIsFocused();
  const isInForeground = useIsAppInForeground();
  const [surface, setSurface] = useState<GpuSurface | null>(null);
  const loopRef = useRef<FrameLoop<Content> | null>(null);
  const buildContent = useStableCallback(() => props.buildContent(store.getState()));
  const onPresent = useStableCallback(props.onPresent);
  const onStatusChange = useStableCallback((status: FrameStatus) => props.onStatusChange?.(status));

  useEffect(() => {
    if (!gpu || !renderer || !surface || !isFocused || !isInForeground) return undefined;
    const loop = new FrameLoop(
      { renderer, surface, format: gpu.getPreferredCanvasFormat(), pixelRatio: PixelRatio.get() },
      { buildContent, onPresent, onStatusChange },
    );
    loopRef.current = loop;
    loop.requestFrame();
    const unsubscribe = store.subscribe(() => loop.requestFrame());
    return () => {
      unsubscribe();
      loop.stopDrawing();
    };
  }, [
    gpu,
    store,
    renderer,
    surface,
    isFocused,
    isInForeground,
    buildContent,
    onPresent,
    onStatusChange,
  ]);

  useEffect(() => loopRef.current?.requestFrame(), [props.buildContent]);

  return (
    <View style={StyleSheet.absoluteFill}>
      <GpuCanvas onSurfaceChange={setSurface} />
    </View>
  );
}
