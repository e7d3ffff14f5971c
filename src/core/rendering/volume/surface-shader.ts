import { d, std, tgpu } from "typegpu";
import { transformPoint } from "@/core/volume/voxel-transform";
import { getCubeCorner } from "../ray-box";
import { createFieldRay, findSurfaceDepth, MISS_DEPTH_MM, sampleDensity } from "./ray-marching";
import { convertToContrast, sceneLayout } from "./volume-scene";

/** A ray's sRGB color, and its surface's view-space normal and depth. */
export const RAY_OUTPUTS = { color: d.vec4f, geometry: d.vec4f };

// Albedos and lights are linear. Directions point from the surface to the light.
const SKIN_ALBEDO = d.vec3f(0.72, 0.45, 0.36);
export const BONE_ALBEDO = d.vec3f(0.8, 0.56, 0.32);
const DENSE_BONE_ALBEDO = d.vec3f(0.88, 0.68, 0.43);
export const ENAMEL_ALBEDO = d.vec3f(1, 0.95, 0.84);
export const KEY_LIGHT = std.normalize(d.vec3f(-0.4, -0.55, -0.75));
const FILL_LIGHT = std.normalize(d.vec3f(0.75, 0.25, -0.5));
const KEY_HALF_VECTOR = std.normalize(KEY_LIGHT.add(d.vec3f(0, 0, -1)));
/** Differences across a cube wider than a voxel smooth out noise and the voxel lattice. */
const GRADIENT_RADII_IN_VOXELS = { bone: 1.15, crowns: 0.8 };
const CROWN_HEIGHT_RANGE_MM = d.vec2f(6, 16);
const ARCH_RADIUS_RANGE_MM = d.vec2f(36, 50);
const SUBSURFACE_STEP_MM = 0.45;
const SUBSURFACE_STEP_COUNT = 5;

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
  return std.min(sampleDensity(fieldIndex), scene.surfaceDensityRange.x + insideDistance * slope);
});

const computeNormal = tgpu.fn(
  [d.vec3f, d.f32],
  d.vec3f,
)((viewPoint, radiusInVoxels) => {
  "use gpu";
  const radiusMm = sceneLayout.$.scene.pitchMm * radiusInVoxels;
  let descent = d.vec3f(0, 0, -1e-4);
  for (let corner = d.u32(0); corner < 8; corner++) {
    const direction = getCubeCorner(corner).mul(2).sub(1);
    descent = descent.sub(
      direction.mul(sampleClippedDensity(viewPoint.add(direction.mul(radiusMm)))),
    );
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
  let maximum = d.f32(0);
  let sum = d.f32(0);
  for (let step = d.f32(1); step <= SUBSURFACE_STEP_COUNT; step += 1) {
    const point = viewPoint.add(inward.mul(step * SUBSURFACE_STEP_MM));
    const density = sampleDensity(transformPoint(scene.viewToField, point));
    maximum = std.max(maximum, density);
    sum += density;
  }
  return (maximum + sum / SUBSURFACE_STEP_COUNT) / 2;
});

/** From 1 among the crowns to 0 away from them. */
const computeCrownProximity = tgpu.fn(
  [d.vec3f],
  d.f32,
)((viewPoint) => {
  "use gpu";
  const offsetMm = transformPoint(sceneLayout.$.scene.viewToDentition, viewPoint);
  const acrossPlane = std.smoothstep(
    CROWN_HEIGHT_RANGE_MM.x,
    CROWN_HEIGHT_RANGE_MM.y,
    std.abs(offsetMm.z),
  );
  const alongPlane = std.smoothstep(
    ARCH_RADIUS_RANGE_MM.x,
    ARCH_RADIUS_RANGE_MM.y,
    std.length(offsetMm.xy),
  );
  return 1 - std.max(acrossPlane, alongPlane);
});

export const encodeColor = tgpu.fn(
  [d.vec3f],
  d.vec4f,
)((linearColor) => {
  "use gpu";
  return d.vec4f(std.pow(std.max(linearColor, d.vec3f(1e-8)), d.vec3f(1 / 2.2)), 1);
});

const lightSurface = tgpu.fn(
  [d.vec3f, d.f32, d.f32],
  d.vec3f,
)((normal, contrast, enamelWeight) => {
  "use gpu";
  const surfaceContrast = convertToContrast(sceneLayout.$.scene.surfaceDensityRange.x);
  const boneWeight = std.smoothstep(0.1, 0.35, std.max(contrast, surfaceContrast));
  let albedo = std.mix(SKIN_ALBEDO, BONE_ALBEDO, boneWeight);
  albedo = std.mix(albedo, DENSE_BONE_ALBEDO, std.smoothstep(0.4, 1.3, contrast));
  albedo = std.mix(albedo, ENAMEL_ALBEDO, enamelWeight);

  const key = std.saturate(std.dot(normal, KEY_LIGHT) * 0.85 + 0.15) ** 2;
  const fill = std.saturate(std.dot(normal, FILL_LIGHT)) ** 2;
  const irradiance = d.vec3f(0.04 + key).add(d.vec3f(0.16, 0.19, 0.24).mul(fill));
  const alignment = std.max(std.dot(normal, KEY_HALF_VECTOR), 1e-4);
  const gloss =
    std.pow(alignment, std.mix(18, 70, enamelWeight)) * std.mix(0.09, 0.35, enamelWeight);
  return albedo.mul(irradiance.add(0.16 * enamelWeight)).add(gloss);
});

export const shadeSurface = tgpu.fragmentFn({ in: { uv: d.vec2f }, out: RAY_OUTPUTS })(({ uv }) => {
  "use gpu";
  const ray = createFieldRay(uv);
  const depthMm = findSurfaceDepth(ray);
  if (depthMm === MISS_DEPTH_MM) {
    return { color: d.vec4f(), geometry: d.vec4f(0, 0, 0, MISS_DEPTH_MM) };
  }
  const viewPoint = d.vec3f(uv.sub(0.5).mul(sceneLayout.$.scene.sizeMm), depthMm);
  const crownProximity = computeCrownProximity(viewPoint);
  const normal = computeNormal(
    viewPoint,
    std.mix(GRADIENT_RADII_IN_VOXELS.bone, GRADIENT_RADII_IN_VOXELS.crowns, crownProximity),
  );
  // A cut face shows the material at the cut itself.
  const inward = std.select(std.neg(normal), d.vec3f(), depthMm <= ray.entryDepthMm);
  const contrast = convertToContrast(findSubsurfaceDensity(viewPoint, inward));
  // In a CBCT scan the chin can be denser than a molar's enamel, so position counts too.
  const enamelWeight = std.smoothstep(2.05, 2.45, contrast + crownProximity);
  const color = lightSurface(normal, contrast, enamelWeight);
  return { color: encodeColor(color), geometry: d.vec4f(normal, depthMm) };
});
