import { common, type TgpuRenderPipeline } from "typegpu";
import { cachePerRoot, cachePerVariant } from "@/core/gpu/root-cache";
import { shadeComposite } from "./composite-shader";
import { shadeOcclusion } from "./occlusion-shader";
import { shadeSurface } from "./surface-shader";
import {
  classifyTeeth,
  classifyXray,
  shadeTranslucent,
  transferFunctionSlot,
} from "./translucent-shaders";

export const COLOR_FORMAT = "rgba8unorm";
export const GEOMETRY_FORMAT = "rgba16float";
export const OCCLUSION_FORMAT = "r8unorm";

const vertex = common.fullScreenTriangle;
const RAY_TARGETS = {
  color: { format: COLOR_FORMAT },
  geometry: { format: GEOMETRY_FORMAT },
} as const;

/** By preset. A pipeline compiles when it is first used. */
export const getRayPipelines = cachePerRoot((root) => {
  const createTranslucentPipeline = (classify: typeof classifyXray): TgpuRenderPipeline =>
    root
      .with(transferFunctionSlot, classify)
      .createRenderPipeline({ vertex, fragment: shadeTranslucent, targets: RAY_TARGETS });
  return {
    bone: root.createRenderPipeline({ vertex, fragment: shadeSurface, targets: RAY_TARGETS }),
    teeth: createTranslucentPipeline(classifyTeeth),
    xray: createTranslucentPipeline(classifyXray),
  };
});

export const getOcclusionPipeline = cachePerRoot((root) =>
  root.createRenderPipeline({
    vertex,
    fragment: shadeOcclusion,
    targets: { format: OCCLUSION_FORMAT },
  }),
);

export const getCompositePipeline = cachePerVariant((root, format: GPUTextureFormat) =>
  root.createRenderPipeline({ vertex, fragment: shadeComposite, targets: { format } }),
);
