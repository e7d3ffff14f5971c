import { d, std, tgpu } from "typegpu";
import { MeshVertex } from "@/core/mesh/mesh-layout";

/** The depth buffer spans this distance, centered on the view's plane. */
export const DEPTH_RANGE_MM = 2000;
/** About 2 µm: keeps a surface from passing the test against its own depth. */
const PEEL_DEPTH_BIAS = 1e-6;
const GAMMA = 2.2;
/** In view space: x right, y up, z toward the viewer. */
const KEY_LIGHT = std.normalize(d.vec3f(-0.42, 0.55, 0.72));
const KEY_HALF_VECTOR = std.normalize(KEY_LIGHT.add(d.vec3f(0, 0, 1)));
const FILL_LIGHT = std.normalize(d.vec3f(0.7, -0.25, 0.65));
const AMBIENT_STRENGTH = 0.05;
const KEY_STRENGTH = 0.72;
const FILL_STRENGTH = 0.2;
const SPECULAR_STRENGTH = 0.2;
const SPECULAR_EXPONENT = 48;
/** Limits how much denser a translucent surface is drawn where it is seen edge-on. */
const MIN_FACING = 0.35;

export const MeshCamera = d.struct({
  originMm: d.vec3f,
  rightAxis: d.vec3f,
  upAxis: d.vec3f,
  halfSizeMm: d.vec2f,
});

export const cameraLayout = tgpu.bindGroupLayout({ camera: { uniform: MeshCamera } });

/** The sRGB color and the opacity of each layer. A draw selects one through its instance index. */
export const materialLayout = tgpu.bindGroupLayout({ colors: { storage: d.arrayOf(d.vec4f) } });

/** A translucent pass keeps the fragments that lie between these two depths. */
export const peelLayout = tgpu.bindGroupLayout({
  nearDepth: { texture: d.textureDepth2d() },
  opaqueDepth: { texture: d.textureDepth2d() },
});

export const meshVertexLayout = tgpu.vertexLayout(d.arrayOf(MeshVertex));

export const convertToView = tgpu.fn(
  [d.vec3f],
  d.vec3f,
)((vector) => {
  "use gpu";
  const camera = cameraLayout.$.camera;
  const towardViewer = std.cross(camera.rightAxis, camera.upAxis);
  return d.vec3f(
    std.dot(vector, camera.rightAxis),
    std.dot(vector, camera.upAxis),
    std.dot(vector, towardViewer),
  );
});

export const projectToClip = tgpu.fn(
  [d.vec3f],
  d.vec4f,
)((pointMm) => {
  "use gpu";
  const viewMm = convertToView(pointMm.sub(cameraLayout.$.camera.originMm));
  return d.vec4f(
    viewMm.xy.div(cameraLayout.$.camera.halfSizeMm),
    0.5 - viewMm.z / DEPTH_RANGE_MM,
    1,
  );
});

export const SurfaceVaryings = { position: d.builtin.position, normal: d.vec3f, color: d.vec4f };

export const transformMeshVertex = tgpu.vertexFn({
  in: { positionMm: d.vec3f, packedNormal: d.u32, layerIndex: d.builtin.instanceIndex },
  out: SurfaceVaryings,
})(({ positionMm, packedNormal, layerIndex }) => {
  "use gpu";
  return {
    position: projectToClip(positionMm),
    normal: convertToView(std.unpack4x8unorm(packedNormal).xyz.mul(2).sub(1)),
    color: d.vec4f(materialLayout.$.colors[layerIndex]),
  };
});

/** Returns the lit sRGB color, premultiplied by its opacity. */
const lightSurface = tgpu.fn(
  [d.vec3f, d.vec4f],
  d.vec4f,
)((viewNormal, color) => {
  "use gpu";
  const normal = std.normalize(viewNormal);
  const diffuse =
    AMBIENT_STRENGTH +
    KEY_STRENGTH * std.saturate(std.dot(normal, KEY_LIGHT)) +
    FILL_STRENGTH * std.saturate(std.dot(normal, FILL_LIGHT));
  const specular =
    SPECULAR_STRENGTH * std.saturate(std.dot(normal, KEY_HALF_VECTOR)) ** SPECULAR_EXPONENT;
  const radiance = std.pow(color.rgb, d.vec3f(GAMMA)).mul(diffuse).add(specular);
  // A slanted ray travels farther through a shell, which outlines a translucent surface.
  const pathLength = 1 / std.max(normal.z, MIN_FACING);
  const opacity = std.select(1 - std.pow(1 - color.a, pathLength), 1, color.a === 1);
  return d.vec4f(std.pow(std.saturate(radiance), d.vec3f(1 / GAMMA)), 1).mul(opacity);
});

const defineSurfaceShader = tgpu.fragmentFn({ in: SurfaceVaryings, out: d.vec4f });

export const shadeOpaqueSurface = defineSurfaceShader(({ normal, color }) => {
  "use gpu";
  return lightSurface(normal, color);
});

export const shadePeeledSurface = defineSurfaceShader(({ position, normal, color }) => {
  "use gpu";
  const texel = d.vec2i(position.xy);
  const nearDepth = std.textureLoad(peelLayout.$.nearDepth, texel, 0) + PEEL_DEPTH_BIAS;
  const farDepth = std.textureLoad(peelLayout.$.opaqueDepth, texel, 0) - PEEL_DEPTH_BIAS;
  if (position.z < nearDepth || position.z > farDepth) {
    std.discard();
  }
  return lightSurface(normal, color);
});
