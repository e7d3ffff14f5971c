import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Canvas, type CanvasRef, type RNCanvasContext } from "react-native-webgpu";
import type { GpuCanvasProps, GpuSurface } from "@/components/services-context";

/** The default SurfaceView ignores clipping, transforms and stacking order. */
const ANDROID_OPTIONS = { surfaceType: "TextureView" } as const;

function createSurface(context: RNCanvasContext): GpuSurface {
  let configuredDevice: GPUDevice | undefined;
  let latestFrame: Promise<unknown> | undefined;
  return {
    configure(device, widthPx, heightPx) {
      // The context applies the size itself. Configuring it too would rebuild the swapchain twice.
      Object.assign(context.canvas, { width: widthPx, height: heightPx });
      if (device === configuredDevice) return;
      context.configure({
        device,
        format: navigator.gpu.getPreferredCanvasFormat(),
        alphaMode: "opaque",
      });
      configuredDevice = device;
    },
    getCurrentTexture: () => context.getCurrentTexture(),
    async present() {
      context.present();
      // The library settles promises once per display refresh, so waiting for this frame instead
      // of the previous one would halve the frame rate.
      const previousFrame = latestFrame;
      latestFrame = configuredDevice?.queue.onSubmittedWorkDone();
      await previousFrame;
    },
  };
}

export function GpuCanvas({ onSurfaceChange }: GpuCanvasProps): ReactElement {
  const canvasRef = useRef<CanvasRef>(null);

  useEffect(() => {
    // The library keeps a frame offscreen until the native surface exists, so no wait is needed.
    const context = canvasRef.current?.getContext("webgpu");
    onSurfaceChange(context ? createSurface(context) : null);
    return () => onSurfaceChange(null);
  }, [onSurfaceChange]);

  return (
    <Canvas
      ref={canvasRef}
      android={ANDROID_OPTIONS}
      style={[StyleSheet.absoluteFill, styles.canvas]}
    />
  );
}

const styles = StyleSheet.create({
  canvas: { pointerEvents: "none" },
});
