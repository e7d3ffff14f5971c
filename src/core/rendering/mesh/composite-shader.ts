/** Blends the supersampled layers front to back, and darkens the creases of the opaque layer. */
import { d, std, tgpu } from "typegpu";
import { cameraLayout, DEPTH_RANGE_MM } from "./mesh-shaders";

/** The last of these holds every translucent surface that lies behind the others. */
export const TRANSLUCENT_LAYER_COUNT = 3;
export const LAYER_COUNT = TRANSLUCENT_LAYER_COUNT + 1;
/** The opaque layer follows the translucent ones. */
export const OPAQUE_LAYER_INDEX = LAYER_COUNT - 1;

const OCCLUSION_PAIR_COUNT = 8;
const OCCLUSION_RADIUS_MM = 2;
const OCCLUSION_STRENGTH = 0.8;
/** Ignores the faint ripples that remain of voxel steps. */
const OCCLUSION_BIAS = 0.15;
const GOLDEN_ANGLE_RAD = 2.39996;

export const compositeLayout = tgpu.bindGroupLayout({
  layers: { texture: d.texture2dArray(d.f32) },
  opaqueDepth: { texture: d.textureDepth2d() },
  linearSampler: { sampler: "filtering" },
});

const loadDepthMm = tgpu.fn(
  [d.vec2f],
  d.f32,
)((uv) => {
  "use gpu";
  const size = d.vec2f(std.textureDimensions(compositeLayout.$.opaqueDepth));
  const texel = d.vec2i(std.clamp(uv.mul(size), d.vec2f(), size.sub(1)));
  return std.textureLoad(compositeLayout.$.opaqueDepth, texel, 0) * DEPTH_RANGE_MM;
});

/** Opposite samples cancel on a plane of any slope, so only concave places are occluded. */
const computeOcclusion = tgpu.fn(
  [d.vec2f],
  d.f32,
)((uv) => {
  "use gpu";
  const depthMm = loadDepthMm(uv);
  const uvPerMm = d.vec2f(0.5).div(cameraLayout.$.camera.halfSizeMm);
  let occlusion = d.f32(0);
  for (let pair = d.f32(1); pair <= OCCLUSION_PAIR_COUNT; pair += 1) {
    const distanceMm = (pair / OCCLUSION_PAIR_COUNT) * OCCLUSION_RADIUS_MM;
    const angleRad = pair * GOLDEN_ANGLE_RAD;
    const offset = d.vec2f(std.cos(angleRad), std.sin(angleRad)).mul(distanceMm).mul(uvPerMm);
    const heightsMm = d.vec2f(
      depthMm - loadDepthMm(uv.add(offset)),
      depthMm - loadDepthMm(uv.sub(offset)),
    );
    const sines = heightsMm.div(std.sqrt(heightsMm.mul(heightsMm).add(distanceMm * distanceMm)));
    occlusion += std.saturate(sines.x + sines.y - OCCLUSION_BIAS);
  }
  return occlusion / OCCLUSION_PAIR_COUNT;
});

const sampleLayer = tgpu.fn(
  [d.vec2f, d.i32],
  d.vec4f,
)((uv, layerIndex) => {
  "use gpu";
  return std.textureSampleLevel(
    compositeLayout.$.layers,
    compositeLayout.$.linearSampler,
    uv,
    layerIndex,
    0,
  );
});

export const compositeLayers = tgpu.fragmentFn({ in: { uv: d.vec2f }, out: d.vec4f })(({ uv }) => {
  "use gpu";
  let color = d.vec4f();
  for (let layerIndex = 0; layerIndex < TRANSLUCENT_LAYER_COUNT; layerIndex++) {
    color = color.add(sampleLayer(uv, layerIndex).mul(1 - color.a));
  }
  const opaque = sampleLayer(uv, OPAQUE_LAYER_INDEX);
  if (opaque.a > 0) {
    color = color.add(opaque.mul((1 - color.a) * (1 - OCCLUSION_STRENGTH * computeOcclusion(uv))));
  }
  return d.vec4f(color.rgb, 1);
});
