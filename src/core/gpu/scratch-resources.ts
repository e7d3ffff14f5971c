interface Destroyable {
  destroy(): void;
}

/** Intermediate textures and their bind groups, shared by views of different sizes. */
interface ScratchResources<Resources> extends Destroyable {
  /** Returns resources of at least `width` × `height` texels. Earlier ones may be destroyed. */
  reserve(width: number, height: number): Resources;
}

/** Rounding sizes up keeps a pinch or a resize from reallocating on every frame. */
const SIZE_STEP = 64;

export function createScratchResources<Resources extends Destroyable>(
  allocate: (size: [number, number]) => Resources,
): ScratchResources<Resources> {
  let resources: Resources | undefined;
  let size: [number, number] = [0, 0];
  const growLength = (current: number, required: number): number =>
    Math.max(current, Math.ceil(required / SIZE_STEP) * SIZE_STEP);
  return {
    reserve(width, height) {
      if (resources && width <= size[0] && height <= size[1]) return resources;
      resources?.destroy();
      size = [growLength(size[0], width), growLength(size[1], height)];
      resources = allocate(size);
      return resources;
    },
    destroy: () => resources?.destroy(),
  };
}
