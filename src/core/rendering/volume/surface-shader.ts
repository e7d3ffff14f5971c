import { d, std, tgpu } from "typegpu";
import { transformPoint } from "@/core/volume/voxel-transform";
import { createFieldRay, findSurfaceDepth, MISS_DEPTH_MM, sampleDensity } from "./ray-marching";
import { convertToContrast, sceneLayout } from "./volume-scene";

/** A ray's sRGB color, and its surface's view-space normal and depth. */
export const RAY_OUTPUTS = { color: d.vec4f, geometry: d.vec4f };

// Albedos and lights are linear. Directions point from the surface to the light.
const SKIN_ALBEDO = d.vec3f(0.72, 0.45, 0.36);
export const BONE_ALBEDO = d.vec3f(0.74, 0.55, 0.33);
const DENSE_BONE_ALBEDO = d.vec3f(0.82, 0.67, 0.45);
export const ENAMEL_ALBEDO = d.vec3f(0.95, 0.94, 0.9);
export const KEY_LIGHT = std.normalize(d.vec3f(-0.4, -0.55, -0.75));
const FILL_LIGHT = std.normalize(d.vec3f(0.75, 0.25, -0.5));
const KEY_HALF_VECTOR = std.normalize(KEY_LIGHT.add(d.vec3f(0, 0, -1)));
/** Central differences over more than a voxel smooth out noise and the voxel lattice. */
const GRADIENT_RADIUS_IN_VOXELS = 1.1;

/** The density, lowered outside the visible region so that a cut surface is flat. */
const sampleClippedDensity = tgpu.fn(
  [d.vec3f],
  d.f32,
)((viewPoint) => {
  "use gpu";
  const scene = sceneLayout.$.scene;
  const fieldIndex = transformPoint(scene.viewToField, viewPoint);
  const toFaces = std.min(fieldIndex.sub(scene.minCorner), scene.maxCorner.sub(fieldIndex));
  const toCut = std.dot(scene.cutPlane, d.vec4f(viewPoint, 1)) / scene.pitchMm;
  const insideDistance = std.min(toFaces.x, toFaces.y, toFaces.z, toCut);
  const slope = (scene.boneDensity - scene.softTissueDensity) * 0.6;
  return std.min(sampleDensity(fieldIndex), scene.surfaceDensity + insideDistance * slope);
});

const computeNormal = tgpu.fn(
  [d.vec3f],
  d.vec3f,
)((viewPoint) => {
  "use gpu";
  const descent = d.vec3f(0, 0, -1e-4);
  for (let axis = 0; axis < 3; axis++) {
    const offset = d.vec3f();
    offset[axis] = sceneLayout.$.scene.pitchMm * GRADIENT_RADIUS_IN_VOXELS;
    descent[axis] +=
      sampleClippedDensity(viewPoint.sub(offset)) - sampleClippedDensity(viewPoint.add(offset));
  }
  return std.normalize(descent);
});

/** Every surface has the same density, so its material shows only beneath it. */
const findSubsurfaceDensity = tgpu.fn(
  [d.vec3f, d.vec3f],
  d.f32,
)((viewPoint, inward) => {
  "use gpu";
  const scene = sceneLayout.$.scene;
  const stepMm = std.max(scene.pitchMm, 0.4) * 0.9;
  let density = d.f32(0);
  for (let step = d.f32(1); step <= 3; step += 1) {
    const point = viewPoint.add(inward.mul(step * stepMm));
    density = std.max(density, sampleDensity(transformPoint(scene.viewToField, point)));
  }
  return density;
});

/** From 0 for bone and dentin to 1 for enamel. */
const computeEnamelWeight = tgpu.fn(
  [d.f32],
  d.f32,
)((density) => {
  "use gpu";
  const scene = sceneLayout.$.scene;
  const range = std.max(scene.enamelDensity - scene.boneDensity, 0.02);
  return std.smoothstep(0.3, 0.75, (density - scene.boneDensity) / range);
});

export const encodeColor = tgpu.fn(
  [d.vec3f],
  d.vec4f,
)((linearColor) => {
  "use gpu";
  return d.vec4f(std.pow(std.max(linearColor, d.vec3f(1e-8)), d.vec3f(1 / 2.2)), 1);
});

const lightSurface = tgpu.fn(
  [d.vec3f, d.f32],
  d.vec3f,
)((normal, density) => {
  "use gpu";
  const contrast = convertToContrast(density);
  const enamelWeight = computeEnamelWeight(density);
  let albedo = std.mix(SKIN_ALBEDO, BONE_ALBEDO, std.smoothstep(0.15, 0.35, contrast));
  albedo = std.mix(albedo, DENSE_BONE_ALBEDO, std.smoothstep(0.4, 1.3, contrast));
  albedo = std.mix(albedo, ENAMEL_ALBEDO, enamelWeight);

  const key = std.saturate(std.dot(normal, KEY_LIGHT) * 0.85 + 0.15) ** 2;
  const fill = std.saturate(std.dot(normal, FILL_LIGHT)) ** 2;
  const irradiance = d.vec3f(0.05 + 0.92 * key).add(d.vec3f(0.16, 0.19, 0.24).mul(fill));
  const alignment = std.max(std.dot(normal, KEY_HALF_VECTOR), 1e-4);
  const gloss =
    std.pow(alignment, std.mix(18, 70, enamelWeight)) * std.mix(0.06, 0.35, enamelWeight);
  return albedo.mul(irradiance.add(0.12 * enamelWeight)).add(gloss);
});

export const shadeSurface = tgpu.fragmentFn({ in: { uv: d.vec2f }, out: RAY_OUTPUTS })(({ uv }) => {
  "use gpu";
  const ray = createFieldRay(uv);
  const depthMm = findSurfaceDepth(ray);
  if (depthMm === MISS_DEPTH_MM) {
    return { color: d.vec4f(), geometry: d.vec4f(0, 0, 0, MISS_DEPTH_MM) };
  }
  const viewPoint = d.vec3f(uv.sub(0.5).mul(sceneLayout.$.scene.sizeMm), depthMm);
  const normal = computeNormal(viewPoint);
  // A cut face shows the material at the cut itself.
  const inward = std.select(std.neg(normal), d.vec3f(), depthMm <= ray.entryDepthMm);
  const color = lightSurface(normal, findSubsurfaceDensity(viewPoint, inward));
  return { color: encodeColor(color), geometry: d.vec4f(normal, depthMm) };
});
