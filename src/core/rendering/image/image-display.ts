import { common, d, std, tgpu, type TgpuCommandEncoder } from "typegpu";
import { parseColor } from "@/core/gpu/color";
import { drawFullScreen } from "@/core/gpu/passes";
import { cachePerFormat, cachePerKey } from "@/core/gpu/root-cache";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import { isInsideVolume } from "@/core/volume/volume-sampling";
import { createVoxelTransform, PATIENT_GRID, transformPoint } from "@/core/volume/voxel-transform";
import type { RenderTarget } from "../view-renderer";
import {
  getFrameRect,
  imageRaySlot,
  ImageRect,
  type ImageView,
  type RayFunction,
} from "./image-mapping";
import { sampleImageIntensity, type IntensityImage } from "./intensity-image";

/** Magnifies an `IntensityImage` to the target and applies the window and the tint. */
interface ImageDisplay {
  draw(
    encoder: TgpuCommandEncoder,
    view: ImageView,
    image: IntensityImage,
    target: RenderTarget,
  ): void;
  destroy(): void;
}

const TINT_OPACITY = 0.45;

const Tint = d.struct({ color: d.vec4f, start: d.vec3f, intensity: d.f32, end: d.vec3f });

const Display = d.struct({
  patientToVoxel: d.mat4x4f,
  frame: ImageRect,
  tint: Tint,
  minMm: d.vec2f,
  maxMm: d.vec2f,
  latticeOriginMm: d.vec2f,
  latticePitchMm: d.vec2f,
  blackIntensity: d.f32,
  whiteIntensity: d.f32,
  sharpening: d.f32,
});

const layout = tgpu.bindGroupLayout({ display: { uniform: Display } });

const computeTintOpacity = tgpu.fn(
  [d.f32, d.vec3f],
  d.f32,
)((intensity, voxelIndex) => {
  "use gpu";
  const tint = layout.$.display.tint;
  const coverage = (intensity - tint.intensity) / std.max(std.fwidth(intensity), 0.001) + 0.5;
  const position = voxelIndex.add(0.5);
  const isInBox = std.all(std.ge(position, tint.start)) && std.all(std.le(position, tint.end));
  return std.select(0, std.saturate(coverage) * tint.color.w, isInBox);
});

const shadeImage = tgpu.fragmentFn({ in: { uv: d.vec2f }, out: d.vec4f })(({ uv }) => {
  "use gpu";
  const display = layout.$.display;
  const pointMm = display.frame.minMm.add(uv.mul(display.frame.sizeMm));
  const position = pointMm.sub(display.latticeOriginMm).div(display.latticePitchMm);
  const intensity = sampleImageIntensity(position, display.sharpening);
  const gray = std.saturate(
    (intensity - display.blackIntensity) / (display.whiteIntensity - display.blackIntensity),
  );
  const voxelIndex = transformPoint(display.patientToVoxel, imageRaySlot.$(pointMm).originMm);
  const tintOpacity = computeTintOpacity(intensity, voxelIndex);
  const color = std.mix(d.vec3f(gray), display.tint.color.xyz, tintOpacity);
  const isInImage = std.allEq(pointMm, std.clamp(pointMm, display.minMm, display.maxMm));
  return d.vec4f(std.select(d.vec3f(), color, isInImage && isInsideVolume(voxelIndex)), 1);
});

export const getDisplayPipeline = cachePerKey((computeRay: RayFunction) =>
  cachePerFormat((root, format) =>
    root.with(imageRaySlot, computeRay).createRenderPipeline({
      vertex: common.fullScreenTriangle,
      fragment: shadeImage,
      targets: { format },
    }),
  ),
);

function encodeTint(tint: ImageView["tint"]): d.InferInput<typeof Tint> {
  if (!tint) return { color: [0, 0, 0, 0], start: [0, 0, 0], end: [0, 0, 0], intensity: 0 };
  const { intensity, cropBox } = tint.region;
  return { color: [...parseColor(tint.color), TINT_OPACITY], ...cropBox, intensity };
}

export function createImageDisplay(volume: GpuVolume): ImageDisplay {
  const { root } = volume;
  const patientToVoxel = createVoxelTransform(PATIENT_GRID, volume.study);
  const display = root.createUniform(Display);
  const bindGroup = root.createBindGroup(layout, { display });
  return {
    draw(encoder, { mapping, frame, window, tint }, image, target) {
      const halfWidth = (window.isInverted ? -0.5 : 0.5) * window.width;
      display.write({
        patientToVoxel,
        frame: getFrameRect(frame),
        tint: encodeTint(tint),
        minMm: mapping.minMm,
        maxMm: mapping.maxMm,
        latticeOriginMm: image.lattice.originMm,
        latticePitchMm: image.lattice.pitchMm,
        blackIntensity: window.center - halfWidth,
        whiteIntensity: window.center + halfWidth,
        sharpening: mapping.sharpening,
      });
      const pipeline = getDisplayPipeline(mapping.computeRay)(root, target.format);
      const bindGroups = [volume.bindGroup, mapping.bindGroup, image.bindGroup, bindGroup];
      drawFullScreen(encoder, pipeline, bindGroups, { view: target.view });
    },
    destroy: () => display.buffer.destroy(),
  };
}
