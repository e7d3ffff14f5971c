import { useEffect, useRef, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Canvas, type CanvasRef, type RNCanvasContext } from "react-native-webgpu";
import type { GpuCanvasProps, GpuSurface } from "@/components/services-context";

/** The default SurfaceView ignores clipping, transforms and stacking order. */
const ANDROID_OPTIONS = { surfaceType: "TextureView" } as const;

function createSurface(context: RNCanvasContext): GpuSurface {
  let queue: GPUQueue | null = null;
  return {
    configure(device, widthPx, heightPx) {
      Object.assign(context.canvas, { width: widthPx, height: heightPx });
      context.configure({
        device,
        format: navigator.gpu.getPreferredCanvasFormat(),
        alphaMode: "opaque",
      });
      queue = device.queue;
    },
    getCurrentTexture: () => context.getCurrentTexture(),
    async present() {
      context.present();
      await queue?.onSubmittedWorkDone();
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
