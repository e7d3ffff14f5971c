import { createMetalReducer, type MetalReducer } from "@/core/enhancement/metal/metal-reducer";
import type { Vec2, Vec3 } from "@/core/geometry/vector";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { createImageRenderer } from "./image/image-renderer";
import { createSliceRenderer } from "./image/slice-renderer";
import { createMeshRenderer } from "./mesh/mesh-renderer";
import { createPanoramaRenderer } from "./panorama/panorama-renderer";
import { OFFSCREEN_FORMAT, type RenderTarget, type ViewRenderer } from "./view-renderer";
import type { ViewSpec, VolumeViewSpec } from "./view-spec";
import { createVolumeRenderer } from "./volume/volume-renderer";

/** Draws every view of one study: panes, the loupe, thumbnails and exports. */
export interface Renderer {
  readonly volume: GpuVolume;
  /** 2D views show its correction as far as it is computed. */
  readonly metalReducer: MetalReducer;
  /** Submits one frame. Returns false when the frame lacks something that `prepareView` builds. */
  renderView(spec: ViewSpec, target: RenderTarget): boolean;
  /** `format` is that of the target, and defaults to that of the latest frame. */
  prepareView(spec: ViewSpec, format?: GPUTextureFormat): Promise<void>;
  /** Returns the patient point on the surface that `spec` shows at `positionPt`, or null. */
  pickSurface(spec: VolumeViewSpec, positionPt: Vec2): Promise<Vec3 | null>;
  /** Frees everything but `volume`. */
  destroy(): void;
}

type ViewRenderers = { [Spec in ViewSpec as Spec["kind"]]: ViewRenderer<Spec> };

export function createRenderer(volume: GpuVolume): Renderer {
  const metalReducer = createMetalReducer(volume);
  const imageRenderer = createImageRenderer(volume, metalReducer);
  const volumeRenderer = createVolumeRenderer(volume);
  const renderers: ViewRenderers = {
    slice: createSliceRenderer(volume, imageRenderer),
    panorama: createPanoramaRenderer(volume, imageRenderer),
    volume: volumeRenderer,
    mesh: createMeshRenderer(volume.root),
  };
  const getRenderer = (spec: ViewSpec): ViewRenderer<ViewSpec> => renderers[spec.kind];
  let latestFormat: GPUTextureFormat = OFFSCREEN_FORMAT;
  return {
    volume,
    metalReducer,
    renderView(spec, target) {
      latestFormat = target.format;
      return getRenderer(spec).render(spec, target);
    },
    prepareView: (spec, format = latestFormat) => getRenderer(spec).prepare(spec, format),
    pickSurface: (spec, positionPt) => volumeRenderer.pickSurface(spec, positionPt),
    destroy() {
      for (const renderer of Object.values(renderers)) renderer.destroy();
      imageRenderer.destroy();
      metalReducer.destroy();
    },
  };
}
