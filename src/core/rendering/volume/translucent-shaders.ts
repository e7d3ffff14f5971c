import { d, std, tgpu } from "typegpu";
import { transformVector } from "@/core/volume/voxel-transform";
import { createFieldRay, findOccupiedSpan, MISS_DEPTH_MM, sampleDensity } from "./ray-marching";
import { BONE_ALBEDO, ENAMEL_ALBEDO, encodeColor, KEY_LIGHT, RAY_OUTPUTS } from "./surface-shader";
import { convertToContrast, sceneLayout } from "./volume-scene";

/** Tissue under this contrast (0 is soft tissue, 1 is bone) is transparent. */
const MIN_VISIBLE_CONTRAST = 0.25;
const MIN_TRANSMITTANCE = 0.02;
const STEP_IN_VOXELS = 0.8;
/** Its dot product with a pixel's position, modulo 1, is an even dither (Roberts' R2 sequence). */
const DITHER_GRADIENT = d.vec2f(0.7548777, 0.5698403);
const XRAY_COLOR = d.vec3f(0.9, 1.05, 1.15);

/** Returns the linear color of a point, and in `w` its extinction per mm. */
export const transferFunctionSlot = tgpu.slot<(fieldIndex: d.v3f, contrast: number) => d.v4f>();

const sampleContrast = tgpu.fn(
  [d.vec3f],
  d.f32,
)((fieldIndex) => {
  "use gpu";
  return convertToContrast(sampleDensity(fieldIndex));
});

/** No threshold separates dentin from cortical bone, so roots show through translucent bone. */
export const classifyTeeth = tgpu.fn(
  [d.vec3f, d.f32],
  d.vec4f,
)((fieldIndex, contrast) => {
  "use gpu";
  const scene = sceneLayout.$.scene;
  const towardLight = transformVector(scene.viewToField, KEY_LIGHT.mul(0.8));
  const exposure = std.smoothstep(
    -0.3,
    0.7,
    contrast - sampleContrast(fieldIndex.add(towardLight)),
  );
  const albedo = std.mix(BONE_ALBEDO.mul(0.75), ENAMEL_ALBEDO, std.smoothstep(0.85, 1.6, contrast));
  const extinction =
    0.015 * std.smoothstep(MIN_VISIBLE_CONTRAST, 0.6, contrast) +
    0.13 * std.smoothstep(0.75, 1.25, contrast) +
    0.6 * std.smoothstep(1.3, 2.3, contrast);
  return d.vec4f(albedo.mul(0.15 + 1.15 * exposure), extinction);
});

export const classifyXray = tgpu.fn(
  [d.vec3f, d.f32],
  d.vec4f,
)((_fieldIndex, contrast) => {
  "use gpu";
  const excess = contrast - MIN_VISIBLE_CONTRAST;
  return d.vec4f(XRAY_COLOR.mul(0.25 + 0.75 * excess), 0.03 * excess);
});

/** Composites `transferFunctionSlot` front to back. */
export const shadeTranslucent = tgpu.fragmentFn({ in: { uv: d.vec2f }, out: RAY_OUTPUTS })(({
  uv,
}) => {
  "use gpu";
  const scene = sceneLayout.$.scene;
  const minDensity = std.mix(scene.softTissueDensity, scene.boneDensity, MIN_VISIBLE_CONTRAST);
  const stepMm = scene.pitchMm * STEP_IN_VOXELS;
  const ray = createFieldRay(uv);
  let color = d.vec3f();
  let transmittance = d.f32(1);
  const dither = std.fract(std.dot(uv.mul(scene.sizePx), DITHER_GRADIENT));
  let depthMm = ray.entryDepthMm + dither * stepMm;
  while (transmittance > MIN_TRANSMITTANCE && depthMm < ray.exitDepthMm) {
    const span = findOccupiedSpan(ray, depthMm, minDensity);
    // Skipping whole steps keeps the blocks from showing in the image.
    depthMm += std.ceil((span.x - depthMm) / stepMm) * stepMm;
    while (depthMm < span.y) {
      const fieldIndex = ray.origin.add(ray.direction.mul(depthMm));
      const contrast = sampleContrast(fieldIndex);
      if (contrast > MIN_VISIBLE_CONTRAST) {
        const material = transferFunctionSlot.$(fieldIndex, contrast);
        const absorbed = transmittance * (1 - std.exp(-material.w * stepMm));
        color = color.add(material.xyz.mul(absorbed));
        transmittance -= absorbed;
      }
      depthMm += stepMm;
    }
  }
  return { color: encodeColor(color), geometry: d.vec4f(0, 0, 0, MISS_DEPTH_MM) };
});
