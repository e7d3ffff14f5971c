/** Screen-space ambient occlusion. It needs only depths, so it follows a threshold or a cut live. */
import { d, std, tgpu } from "typegpu";
import { MISS_DEPTH_MM } from "./ray-marching";
import { sceneLayout } from "./volume-scene";

const TAP_COUNT = 10;
const MAX_RADIUS_MM = 14;
const GOLDEN_ANGLE_RAD = 2.39996323;
/** Each pixel of a 4 × 4 tile takes different taps of one spiral; compositing averages the tile. */
const TILE_PIXEL_COUNT = 16;

export const geometryLayout = tgpu.bindGroupLayout({ geometry: { texture: d.texture2d(d.f32) } });

export const shadeOcclusion = tgpu.fragmentFn({
  in: { position: d.builtin.position },
  out: d.vec4f,
})(({ position }) => {
  "use gpu";
  const scene = sceneLayout.$.scene;
  const pixel = d.vec2i(position.xy);
  const surface = std.textureLoad(geometryLayout.$.geometry, pixel, 0);
  if (surface.w === MISS_DEPTH_MM) {
    return d.vec4f();
  }
  const mmPerPx = scene.sizeMm.div(scene.sizePx);
  const tileIndex = d.f32((pixel.x & 3) + 4 * (pixel.y & 3));
  let occlusion = d.f32(0);
  for (let tap = d.f32(0); tap < TAP_COUNT; tap += 1) {
    const fraction = (tap + (tileIndex + 0.5) / TILE_PIXEL_COUNT) / TAP_COUNT;
    const radiusMm = std.mix(scene.pitchMm, MAX_RADIUS_MM, fraction * fraction);
    const angleRad = (tap + tileIndex * TAP_COUNT) * GOLDEN_ANGLE_RAD;
    const offsetPx = d.vec2f(std.cos(angleRad), std.sin(angleRad)).mul(radiusMm).div(mmPerPx);
    const tapPixel = d.vec2i(std.clamp(position.xy.add(offsetPx), d.vec2f(), scene.sizePx.sub(1)));
    const depthMm = std.textureLoad(geometryLayout.$.geometry, tapPixel, 0).w;
    const toTapMm = d.vec3f(d.vec2f(tapPixel.sub(pixel)).mul(mmPerPx), depthMm - surface.w);
    const distanceMm = std.max(std.length(toTapMm), scene.pitchMm);
    const elevation = std.saturate(std.dot(surface.xyz, toTapMm) / distanceMm - 0.08);
    occlusion += elevation / (1 + (distanceMm / (2 * MAX_RADIUS_MM)) ** 2);
  }
  return d.vec4f(occlusion / TAP_COUNT);
});
