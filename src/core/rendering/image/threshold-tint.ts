import { common, d, std, tgpu, type TgpuCommandEncoder } from "typegpu";
import { parseColor } from "@/core/gpu/color";
import type { Pipeline } from "@/core/gpu/compile-pipelines";
import { drawFullScreen, OVERLAY_BLEND } from "@/core/gpu/passes";
import { cachePerVariant } from "@/core/gpu/root-cache";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { isPadding, loadIntensity, sampleIntensity } from "@/core/volume/volume-sampling";
import type { RenderTarget } from "../view-renderer";
import { getFrameRect, ImageRect, type ImageView } from "./image-mapping";
import { computePlaneRay } from "./plane-mapping";

/** Marks the part of a slice that a threshold surface encloses. */
interface ThresholdTint {
  listPipelines(view: ImageView, format: GPUTextureFormat): Pipeline[];
  draw(encoder: TgpuCommandEncoder, view: ImageView, target: RenderTarget): void;
  destroy(): void;
}

const TINT_OPACITY = 0.45;

const Tint = d.struct({
  frame: ImageRect,
  color: d.vec3f,
  intensity: d.f32,
  start: d.vec3f,
  end: d.vec3f,
});

const layout = tgpu.bindGroupLayout({ tint: { uniform: Tint } });

/** Interpolates the source voxels linearly, as the mesher does. The image's own filter overshoots. */
const shadeTint = tgpu.fragmentFn({ in: { uv: d.vec2f }, out: d.vec4f })(({ uv }) => {
  "use gpu";
  const tint = layout.$.tint;
  const voxelIndex = computePlaneRay(tint.frame.minMm.add(uv.mul(tint.frame.sizeMm))).voxelIndex;
  const position = voxelIndex.add(0.5);
  const isInBox = std.all(std.ge(position, tint.start)) && std.all(std.le(position, tint.end));
  const isEnclosed =
    isInBox &&
    !isPadding(loadIntensity(d.vec3i(position))) &&
    sampleIntensity(voxelIndex) >= tint.intensity;
  return d.vec4f(tint.color, TINT_OPACITY * d.f32(isEnclosed));
});

const getPipeline = cachePerVariant((root, format: GPUTextureFormat) =>
  root.createRenderPipeline({
    vertex: common.fullScreenTriangle,
    fragment: shadeTint,
    targets: { format, blend: OVERLAY_BLEND },
  }),
);

export function createThresholdTint(volume: GpuVolume): ThresholdTint {
  const { root } = volume;
  const uniform = root.createUniform(Tint);
  const bindGroup = root.createBindGroup(layout, { tint: uniform });
  return {
    listPipelines: ({ tint }, format) => (tint ? [getPipeline(root, format)] : []),
    draw(encoder, { mapping, frame, tint }, target) {
      if (!tint) return;
      const { intensity, cropBox } = tint.region;
      const color = parseColor(tint.color);
      uniform.write({ frame: getFrameRect(frame), color, intensity, ...cropBox });
      drawFullScreen(
        encoder,
        getPipeline(root, target.format),
        [volume.bindGroup, mapping.bindGroup, bindGroup],
        { view: target.view, loadOp: "load" },
      );
    },
    destroy: () => uniform.buffer.destroy(),
  };
}
