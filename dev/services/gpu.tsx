import { useCallback, type CSSProperties, type ReactElement } from "react";
import type { AppServices, GpuCanvasProps, GpuSurface } from "@/components/services-context";
import { trackGpu } from "@test/services/gpu-tracker";
import { createProxyGpu } from "../webgpu-proxy/client/proxy-gpu";
import { createReadBackSurface } from "../webgpu-proxy/client/read-back-surface";

const CANVAS_STYLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  pointerEvents: "none",
};

function createBrowserSurface(canvas: HTMLCanvasElement): GpuSurface {
  const context = canvas.getContext("webgpu") as GPUCanvasContext;
  return {
    configure(device, widthPx, heightPx) {
      Object.assign(canvas, { width: widthPx, height: heightPx });
      context.configure({ device, format: navigator.gpu.getPreferredCanvasFormat() });
    },
    getCurrentTexture: () => context.getCurrentTexture(),
    present: async () => context.getConfiguration()?.device.queue.onSubmittedWorkDone(),
  };
}

function createGpuCanvas(
  createSurface: (canvas: HTMLCanvasElement) => GpuSurface,
): AppServices["GpuCanvas"] {
  return function GpuCanvas({ onSurfaceChange }: GpuCanvasProps): ReactElement {
    const attachCanvas = useCallback(
      (canvas: HTMLCanvasElement | null) => {
        onSurfaceChange(canvas && createSurface(canvas));
      },
      [onSurfaceChange],
    );
    return <canvas ref={attachCanvas} style={CANVAS_STYLE} />;
  };
}

/** Uses the browser's WebGPU where it has a hardware adapter, and the dev server's otherwise. */
export async function createGpuServices(): Promise<Pick<AppServices, "gpu" | "GpuCanvas">> {
  const adapter = await navigator.gpu?.requestAdapter();
  const hasHardwareAdapter = adapter && !adapter.info.isFallbackAdapter;
  const { gpu, countResources } = trackGpu(hasHardwareAdapter ? navigator.gpu : createProxyGpu());
  // For the browser's console and the stress scripts.
  Object.assign(window, { countGpuResources: countResources });
  const createSurface = hasHardwareAdapter ? createBrowserSurface : createReadBackSurface;
  return { gpu, GpuCanvas: createGpuCanvas(createSurface) };
}
