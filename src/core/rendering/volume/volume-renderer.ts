import type { TgpuBindGroup, TgpuCommandEncoder, TgpuRenderPipeline, TgpuRoot } from "typegpu";
import type { Vec2, Vec3 } from "@/core/geometry/vector";
import {
  arePipelinesCompiled,
  compilePipelines,
  type Pipeline,
} from "@/core/gpu/compile-pipelines";
import { clearView, drawFullScreen } from "@/core/gpu/passes";
import { getLinearSampler } from "@/core/gpu/samplers";
import { createScratchResources } from "@/core/gpu/scratch-resources";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import type { RenderTarget, ViewRenderer } from "../view-renderer";
import type { VolumeViewSpec } from "../view-spec";
import { compositeLayout } from "./composite-shader";
import { createDensityField, type DensityField } from "./density-field";
import { geometryLayout } from "./occlusion-shader";
import { pickSurface } from "./pick-surface";
import { createTubeLayer, getTubePipeline } from "./tube-layer";
import {
  COLOR_FORMAT,
  GEOMETRY_FORMAT,
  getCompositePipeline,
  getOcclusionPipeline,
  getRayPipelines,
  OCCLUSION_FORMAT,
} from "./volume-pipelines";
import { encodeScene, sceneLayout, VolumeScene } from "./volume-scene";

interface VolumeRenderer extends ViewRenderer<VolumeViewSpec> {
  pickSurface(spec: VolumeViewSpec, positionPt: Vec2): Promise<Vec3 | null>;
}

interface FrameTextures {
  readonly views: Record<"color" | "geometry" | "occlusion" | "tubes", GPUTextureView>;
  readonly geometryBindGroup: TgpuBindGroup;
  readonly compositeBindGroup: TgpuBindGroup;
  destroy(): void;
}

function createFrameTextures(root: TgpuRoot, size: [number, number]): FrameTextures {
  const usage = GPUTextureUsage.RENDER_ATTACHMENT | GPUTextureUsage.TEXTURE_BINDING;
  const textures = ([COLOR_FORMAT, GEOMETRY_FORMAT, OCCLUSION_FORMAT, COLOR_FORMAT] as const).map(
    (format) => root.device.createTexture({ size, format, usage }),
  );
  const [color, geometry, occlusion, tubes] = textures.map((texture) => texture.createView());
  const linearSampler = getLinearSampler(root);
  return {
    views: { color, geometry, occlusion, tubes },
    geometryBindGroup: root.createBindGroup(geometryLayout, { geometry }),
    compositeBindGroup: root.createBindGroup(compositeLayout, {
      color,
      occlusion,
      tubes,
      linearSampler,
    }),
    destroy: () => textures.forEach((texture) => texture.destroy()),
  };
}

/** The density field is built by the first `prepare`, so that it never delays the first slice. */
export function createVolumeRenderer(volume: GpuVolume): VolumeRenderer {
  const { root } = volume;
  const scene = root.createUniform(VolumeScene);
  const sceneBindGroup = root.createBindGroup(sceneLayout, { scene });
  const scratch = createScratchResources((size) => createFrameTextures(root, size));
  const tubeLayer = createTubeLayer(root);
  const lifetime = new AbortController();
  let field: DensityField | undefined;
  let pendingField: Promise<DensityField> | undefined;

  async function loadField(): Promise<DensityField> {
    pendingField ??= createDensityField(volume, lifetime.signal);
    try {
      field = await pendingField;
      return field;
    } catch (error) {
      pendingField = undefined;
      throw error;
    }
  }

  function getRayPipeline({ preset, region }: VolumeViewSpec): TgpuRenderPipeline {
    return getRayPipelines(root)[region ? "bone" : preset];
  }

  function listPipelines(spec: VolumeViewSpec, format: GPUTextureFormat): Pipeline[] {
    return [
      getRayPipeline(spec),
      getOcclusionPipeline(root),
      getTubePipeline(root),
      getCompositePipeline(root, format),
    ];
  }

  function encodeFrame(
    encoder: TgpuCommandEncoder,
    densityField: DensityField,
    spec: VolumeViewSpec,
    target: RenderTarget,
  ): void {
    const size: Vec2 = [target.widthPx, target.heightPx];
    const { views, geometryBindGroup, compositeBindGroup } = scratch.reserve(...size);
    scene.write(encodeScene(volume, densityField, spec, target));

    const rayTargets = [{ view: views.color }, { view: views.geometry }];
    const rayGroups = [sceneBindGroup, densityField.bindGroup];
    drawFullScreen(encoder, getRayPipeline(spec), rayGroups, rayTargets, size);

    const geometryGroups = [sceneBindGroup, geometryBindGroup];
    const occlusionTarget = { view: views.occlusion };
    drawFullScreen(encoder, getOcclusionPipeline(root), geometryGroups, occlusionTarget, size);

    const tubePass = encoder.beginRenderPass({ colorAttachments: { view: views.tubes } });
    tubePass.setViewport(0, 0, ...size, 0, 1);
    tubeLayer.draw(tubePass, spec, geometryGroups);
    tubePass.end();

    const composite = getCompositePipeline(root, target.format);
    drawFullScreen(encoder, composite, [sceneBindGroup, compositeBindGroup], { view: target.view });
  }

  return {
    async prepare(spec, format) {
      await Promise.all([loadField(), compilePipelines(listPipelines(spec, format))]);
    },
    render(spec, target) {
      if (!field || !arePipelinesCompiled(listPipelines(spec, target.format))) {
        clearView(root, target.view);
        return false;
      }
      const encoder = root.createCommandEncoder();
      encodeFrame(encoder, field, spec, target);
      encoder.submit();
      return true;
    },
    pickSurface: async (spec, positionPt) =>
      pickSurface(volume, await loadField(), spec, positionPt),
    destroy() {
      lifetime.abort();
      field?.destroy();
      scratch.destroy();
      tubeLayer.destroy();
      scene.buffer.destroy();
    },
  };
}
