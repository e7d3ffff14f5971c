import { common } from "typegpu";
import { cachePerRoot, cachePerVariant } from "@/core/gpu/root-cache";
import { compositeLayers } from "./composite-shader";
import { DEPTH_FORMAT, LAYER_FORMAT } from "./layer-targets";
import {
  meshVertexLayout,
  shadeOpaqueSurface,
  shadePeeledSurface,
  transformMeshVertex,
} from "./mesh-shaders";
import { transformCapsuleVertex } from "./tube-shader";

/** Keeps the nearest front face of each pixel. */
const NEAREST_FACE = {
  primitive: { cullMode: "back" },
  targets: { format: LAYER_FORMAT },
  depthStencil: { format: DEPTH_FORMAT, depthWriteEnabled: true, depthCompare: "less" },
} as const;

const NO_DEPTH_TEST = { format: DEPTH_FORMAT, depthWriteEnabled: false } as const;
const BLEND_OVER = { srcFactor: "one", dstFactor: "one-minus-src-alpha" } as const;
const BLEND_BY_CONSTANT = { srcFactor: "constant", dstFactor: "one-minus-constant" } as const;

export const getMeshPipelines = cachePerRoot((root) => {
  const mesh = { ...NEAREST_FACE, attribs: meshVertexLayout.attrib, vertex: transformMeshVertex };
  const tube = { ...NEAREST_FACE, vertex: transformCapsuleVertex, fragment: shadeOpaqueSurface };
  return {
    opaque: root.createRenderPipeline({ ...mesh, fragment: shadeOpaqueSurface }),
    nextTranslucent: root.createRenderPipeline({ ...mesh, fragment: shadePeeledSurface }),
    remainingTranslucent: root.createRenderPipeline({
      ...mesh,
      fragment: shadePeeledSurface,
      targets: { format: LAYER_FORMAT, blend: { color: BLEND_OVER, alpha: BLEND_OVER } },
      depthStencil: NO_DEPTH_TEST,
    }),
    visibleTubes: root.createRenderPipeline(tube),
    hiddenTubes: root.createRenderPipeline({
      ...tube,
      targets: { format: LAYER_FORMAT, blend: { color: BLEND_BY_CONSTANT, alpha: BLEND_OVER } },
      depthStencil: NO_DEPTH_TEST,
    }),
  };
});

export const getCompositePipeline = cachePerVariant((root, format: GPUTextureFormat) =>
  root.createRenderPipeline({
    vertex: common.fullScreenTriangle,
    fragment: compositeLayers,
    targets: { format },
  }),
);
