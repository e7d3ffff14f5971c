import { createContext, useContext, type ComponentType } from "react";
import type { Services } from "@/core/services";

/** An on-screen render target in `gpu.getPreferredCanvasFormat()`. */
export interface GpuSurface {
  /** Sets the drawing buffer's size. The image is stretched over the canvas. */
  configure(device: GPUDevice, widthPx: number, heightPx: number): void;
  getCurrentTexture(): GPUTexture;
  /** Shows the frame; call it after `submit`. Resolves when the next frame may be drawn. */
  present(): Promise<void>;
}

export interface GpuCanvasProps {
  /** Receives the surface once it can be configured, and null when it is gone. */
  readonly onSurfaceChange: (surface: GpuSurface | null) => void;
}

export interface AppServices extends Services {
  /** Fills its parent and ignores touches. */
  readonly GpuCanvas: ComponentType<GpuCanvasProps>;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices was called outside ServicesContext");
  return services;
}
