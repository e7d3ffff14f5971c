import { d, std, tgpu } from "typegpu";
import { sceneLayout } from "./volume-scene";

/** Bone scatters red light farthest, so creases are warm and not gray. */
const OCCLUSION_EXPONENTS = d.vec3f(2.3, 2.6, 3);
const MAX_EDGE_BLUR_PX = 1.5;

export const compositeLayout = tgpu.bindGroupLayout({
  color: { texture: d.texture2d(d.f32) },
  occlusion: { texture: d.texture2d(d.f32) },
  tubes: { texture: d.texture2d(d.f32) },
  linearSampler: { sampler: "filtering" },
});

/** The textures can be larger than the view, whose pixels start at their top-left corner. */
const convertPixelToUv = tgpu.fn(
  [d.vec2f],
  d.vec2f,
)((positionPx) => {
  "use gpu";
  const texel = std.min(positionPx, sceneLayout.$.scene.sizePx.sub(0.5));
  return texel.div(d.vec2f(std.textureDimensions(compositeLayout.$.color)));
});

const sampleColor = tgpu.fn(
  [d.vec2f],
  d.vec3f,
)((positionPx) => {
  "use gpu";
  const uv = convertPixelToUv(positionPx);
  return std.textureSampleLevel(compositeLayout.$.color, compositeLayout.$.linearSampler, uv, 0)
    .xyz;
});

/** Blurs along edges only, which removes their staircase. */
const sampleAntialiasedColor = tgpu.fn(
  [d.vec2f],
  d.vec3f,
)((positionPx) => {
  "use gpu";
  const diagonal = d.vec2f(0.5, -0.5);
  const downRight = sampleColor(positionPx.add(0.5)).y - sampleColor(positionPx.sub(0.5)).y;
  const upRight = sampleColor(positionPx.add(diagonal)).y - sampleColor(positionPx.sub(diagonal)).y;
  const tangent = d.vec2f(upRight - downRight, upRight + downRight);
  const offsetPx = tangent.mul(MAX_EDGE_BLUR_PX / 2 / (std.length(tangent) + 0.15));
  return sampleColor(positionPx.add(offsetPx))
    .add(sampleColor(positionPx.sub(offsetPx)))
    .div(2);
});

/** Four bilinear taps average the 4 × 4 tile over which the occlusion taps are spread. */
const averageOcclusion = tgpu.fn(
  [d.vec2f],
  d.f32,
)((positionPx) => {
  "use gpu";
  let sum = d.f32(0);
  for (const y of tgpu.unroll([-1.5, 0.5])) {
    for (const x of tgpu.unroll([-1.5, 0.5])) {
      const uv = convertPixelToUv(positionPx.add(d.vec2f(x, y)));
      sum += std.textureSampleLevel(
        compositeLayout.$.occlusion,
        compositeLayout.$.linearSampler,
        uv,
        0,
      ).x;
    }
  }
  return sum / 4;
});

export const shadeComposite = tgpu.fragmentFn({
  in: { position: d.builtin.position },
  out: d.vec4f,
})(({ position }) => {
  "use gpu";
  const visibility = std.pow(d.vec3f(1 - averageOcclusion(position.xy)), OCCLUSION_EXPONENTS);
  const color = sampleAntialiasedColor(position.xy).mul(visibility);
  const tube = std.textureLoad(compositeLayout.$.tubes, d.vec2i(position.xy), 0);
  return d.vec4f(color.mul(1 - tube.w).add(tube.xyz), 1);
});
