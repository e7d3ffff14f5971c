import { useEffect } from "react";
import type { GpuCanvasProps, GpuSurface } from "@/components/services-context";
import { getDawnGpu } from "./dawn";

function createOffscreenSurface(): GpuSurface {
  let texture: GPUTexture | undefined;
  return {
    configure(device, widthPx, heightPx) {
      texture?.destroy();
      texture = device.createTexture({
        size: [widthPx, heightPx],
        format: getDawnGpu().getPreferredCanvasFormat(),
        usage: GPUTextureUsage.RENDER_ATTACHMENT,
      });
    },
    getCurrentTexture() {
      if (!texture) throw new Error("getCurrentTexture was called before configure");
      return texture;
    },
    present: () => Promise.resolve(),
  };
}

/** Lets panes render for real in component tests, to a texture that is never displayed. */
export function OffscreenGpuCanvas({ onSurfaceChange }: GpuCanvasProps): null {
  useEffect(() => {
    onSurfaceChange(createOffscreenSurface());
    return () => onSurfaceChange(null);
  }, [onSurfaceChange]);
  return null;
}
