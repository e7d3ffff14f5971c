import type { TgpuRoot } from "typegpu";
import type { MaskLayer } from "../view-spec";
import {
  createMaskSurface,
  releaseMaskSurface,
  updateMaskSurface,
  type MaskSurface,
  type MeshingOptions,
} from "./mask-surface";

interface SurfaceCache {
  /** Returns the layer's latest mesh, which may be that of an earlier mask. */
  getSurface(layerId: string): MaskSurface | undefined;
  /** Resolves when every one of `layers` has the mesh of its mask. */
  updateLayers(layers: readonly MaskLayer[]): Promise<void>;
  destroy(): void;
}

/** Shared equally by the layers of a view, so that a phone orbits it smoothly. */
const VIEW_TRIANGLE_BUDGET = 1_500_000;
/** Meshes that no view shows stay on the GPU up to this number, so that showing them is instant. */
const MAX_HIDDEN_SURFACE_COUNT = 8;

export function createSurfaceCache(root: TgpuRoot): SurfaceCache {
  /** By layer id, least recently updated first. */
  const surfaces = new Map<string, MaskSurface>();
  const controller = new AbortController();
  let lastUpdate: Promise<unknown> = Promise.resolve();

  async function updateLayer({ id, mask }: MaskLayer, options: MeshingOptions): Promise<void> {
    const previous = surfaces.get(id);
    let surface = previous ?? (await createMaskSurface(root, mask, options));
    if (surface.mask !== mask) surface = await updateMaskSurface(root, surface, mask, options);
    if (previous) releaseMaskSurface(previous, surface);
    surfaces.delete(id);
    surfaces.set(id, surface);
  }

  function evictSurfaces(maxCount: number): void {
    for (const [id, surface] of [...surfaces].slice(0, Math.max(surfaces.size - maxCount, 0))) {
      releaseMaskSurface(surface);
      surfaces.delete(id);
    }
  }

  return {
    getSurface: (layerId) => surfaces.get(layerId),
    updateLayers(layers) {
      const options = {
        maxTriangleCount: VIEW_TRIANGLE_BUDGET / layers.length,
        signal: controller.signal,
      };
      // An update reads the result of the one before it, so updates run in sequence.
      const update = Promise.allSettled([lastUpdate]).then(async () => {
        for (const layer of layers) await updateLayer(layer, options);
        evictSurfaces(layers.length + MAX_HIDDEN_SURFACE_COUNT);
      });
      lastUpdate = update;
      return update;
    },
    destroy() {
      controller.abort();
      evictSurfaces(0);
    },
  };
}
