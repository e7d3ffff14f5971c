import { d, type TgpuBindGroup, type TgpuRoot } from "typegpu";
import { scaleVector } from "@/core/geometry/vector";
import { parseColor } from "@/core/gpu/color";
import {
  arePipelinesCompiled,
  compilePipelines,
  type Pipeline,
} from "@/core/gpu/compile-pipelines";
import { clearView, drawFullScreen } from "@/core/gpu/passes";
import type { RenderTarget, ViewRenderer } from "../view-renderer";
import type { MeshViewSpec } from "../view-spec";
import { createLayerTargets, type LayerTargets } from "./layer-targets";
import { drawOpaqueLayer, drawTranslucentLayers, type MeshFrame } from "./mesh-passes";
import { getCompositePipeline, getMeshPipelines } from "./mesh-pipelines";
import { cameraLayout, materialLayout, MeshCamera } from "./mesh-shaders";
import { createSurfaceCache } from "./surface-cache";
import { Capsule, capsuleLayout, listCapsules } from "./tube-shader";

/** The few hundred bytes that describe one frame. */
interface FrameBuffers {
  readonly bindGroups: readonly TgpuBindGroup[];
  readonly capsuleCount: number;
  destroy(): void;
}

function createFrameBuffers(
  root: TgpuRoot,
  { viewport, masks, tubes = [] }: MeshViewSpec,
): FrameBuffers {
  const { plane, size, mmPerPt } = viewport;
  const camera = root.createUniform(MeshCamera, {
    originMm: plane.originMm,
    rightAxis: plane.rightAxis,
    upAxis: scaleVector(plane.downAxis, -1),
    halfSizeMm: [(size.widthPt * mmPerPt) / 2, (size.heightPt * mmPerPt) / 2],
  });
  // A binding cannot be empty, so each array has a spare element.
  const colors = root.createReadonly(d.arrayOf(d.vec4f, masks.length + 1));
  colors.patch(masks.map(({ color, opacity }) => d.vec4f(...parseColor(color), opacity)));
  const capsuleValues = listCapsules(tubes);
  const capsules = root.createReadonly(d.arrayOf(Capsule, capsuleValues.length + 1));
  capsules.patch(capsuleValues);
  return {
    bindGroups: [
      root.createBindGroup(cameraLayout, { camera }),
      root.createBindGroup(materialLayout, { colors }),
      root.createBindGroup(capsuleLayout, { capsules }),
    ],
    capsuleCount: capsuleValues.length,
    destroy: () => [camera, colors, capsules].forEach(({ buffer }) => buffer.destroy()),
  };
}

/** Until `prepare` has meshed an edited mask, `render` draws that layer's previous mesh. */
export function createMeshRenderer(root: TgpuRoot): ViewRenderer<MeshViewSpec> {
  const surfaceCache = createSurfaceCache(root);
  let cachedTargets: LayerTargets | undefined;

  function listPipelines(format: GPUTextureFormat): Pipeline[] {
    return [...Object.values(getMeshPipelines(root)), getCompositePipeline(root, format)];
  }

  function reserveTargets(target: RenderTarget): LayerTargets {
    if (cachedTargets?.widthPx !== target.widthPx || cachedTargets.heightPx !== target.heightPx) {
      cachedTargets?.destroy();
      cachedTargets = createLayerTargets(root, target);
    }
    return cachedTargets;
  }

  return {
    render(spec, target) {
      if (!arePipelinesCompiled(listPipelines(target.format))) {
        clearView(root, target.view);
        return false;
      }
      const encoder = root.createCommandEncoder();
      const meshes = spec.masks.map(({ id, opacity }, colorIndex) => ({
        colorIndex,
        opacity,
        drawables: surfaceCache.getSurface(id)?.drawables ?? [],
      }));
      const opaqueMeshes = meshes.filter(({ opacity }) => opacity === 1);
      const translucentMeshes = meshes.filter(({ opacity }) => opacity > 0 && opacity < 1);
      const buffers = createFrameBuffers(root, spec);
      const targets = reserveTargets(target);
      const frame: MeshFrame = { root, encoder, targets, bindGroups: buffers.bindGroups };
      drawOpaqueLayer(frame, opaqueMeshes, buffers.capsuleCount);
      drawTranslucentLayers(frame, translucentMeshes);
      const bindGroups = [...buffers.bindGroups, targets.compositeBindGroup];
      drawFullScreen(encoder, getCompositePipeline(root, target.format), bindGroups, {
        view: target.view,
      });
      encoder.submit();
      buffers.destroy();
      return spec.masks.every(({ id, mask }) => surfaceCache.getSurface(id)?.mask === mask);
    },
    async prepare({ masks }, format) {
      await compilePipelines(listPipelines(format));
      await surfaceCache.updateLayers(masks);
    },
    destroy() {
      surfaceCache.destroy();
      cachedTargets?.destroy();
    },
  };
}
