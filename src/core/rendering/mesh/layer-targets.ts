import type { TgpuBindGroup, TgpuRoot } from "typegpu";
import { clampValue } from "@/core/geometry/scalar";
import { getLinearSampler } from "@/core/gpu/samplers";
import type { PixelSize } from "../view-renderer";
import {
  compositeLayout,
  LAYER_COUNT,
  OPAQUE_LAYER_INDEX,
  TRANSLUCENT_LAYER_COUNT,
} from "./composite-shader";
import { peelLayout } from "./mesh-shaders";

export const LAYER_FORMAT = "rgba8unorm";
export const DEPTH_FORMAT = "depth32float";

/** A view is antialiased by supersampling, at the scale that gives about this many samples. */
const SAMPLE_BUDGET = 2_000_000;
const MIN_SUPERSAMPLING = 1.25;
const MAX_SUPERSAMPLING = 2;

export interface LayerTarget {
  readonly colorView: GPUTextureView;
  readonly depthView: GPUTextureView;
}

/** The offscreen images of one output size. */
export interface LayerTargets extends PixelSize {
  readonly opaque: LayerTarget;
  /** Front to back. Each one's bind group holds the depth of the one before it. */
  readonly translucent: readonly (LayerTarget & { readonly peelBindGroup: TgpuBindGroup })[];
  /** What the first translucent layer reads as the depth before it. */
  readonly initialDepthView: GPUTextureView;
  readonly compositeBindGroup: TgpuBindGroup;
  destroy(): void;
}

export function createLayerTargets(root: TgpuRoot, { widthPx, heightPx }: PixelSize): LayerTargets {
  const idealScale = Math.sqrt(SAMPLE_BUDGET / (widthPx * heightPx));
  const scale = clampValue(idealScale, MIN_SUPERSAMPLING, MAX_SUPERSAMPLING);
  const createTexture = (format: GPUTextureFormat, layerCount = 1): GPUTexture =>
    root.device.createTexture({
      size: [Math.round(widthPx * scale), Math.round(heightPx * scale), layerCount],
      format,
      usage: GPUTextureUsage.RENDER_ATTACHMENT | GPUTextureUsage.TEXTURE_BINDING,
    });
  const colors = createTexture(LAYER_FORMAT, LAYER_COUNT);
  const createColorView = (baseArrayLayer: number): GPUTextureView =>
    colors.createView({ dimension: "2d", baseArrayLayer });
  // Translucent layers take turns to write one of two depth textures and to read the other.
  const depths = Array.from({ length: 3 }, () => createTexture(DEPTH_FORMAT));
  const [opaqueDepth, ...peelDepths] = depths.map((texture) => texture.createView());
  return {
    widthPx,
    heightPx,
    opaque: { colorView: createColorView(OPAQUE_LAYER_INDEX), depthView: opaqueDepth },
    translucent: Array.from({ length: TRANSLUCENT_LAYER_COUNT }, (_, index) => ({
      colorView: createColorView(index),
      depthView: peelDepths[(index + 1) % 2],
      peelBindGroup: root.createBindGroup(peelLayout, {
        nearDepth: peelDepths[index % 2],
        opaqueDepth,
      }),
    })),
    initialDepthView: peelDepths[0],
    compositeBindGroup: root.createBindGroup(compositeLayout, {
      layers: colors.createView(),
      opaqueDepth,
      linearSampler: getLinearSampler(root),
    }),
    destroy: () => [colors, ...depths].forEach((texture) => texture.destroy()),
  };
}
