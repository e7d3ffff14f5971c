/** Turns crossed edges into vertices. A vertex depends only on its edge, so chunks meet exactly. */
import { d, std, tgpu } from "typegpu";
import { isPadding, loadIntensity } from "@/core/volume/volume-sampling";
import { transformPoint, transformVector } from "@/core/volume/voxel-transform";
import { loadMaskBits } from "./mask-buffer";
import { Crossing, defineElementKernel, meshLayout, MeshVertex } from "./mesh-layout";

export const VERTICES_PER_FACE = 4;
export const TRIANGLES_PER_FACE = 2;
/** Keeps vertices apart at a voxel's center, so that no triangle is degenerate. */
const MIN_FRACTION = 0.02;
/** How far, in voxels, a smooth vertex may lie from the exact surface. */
const MAX_FACE_DISTANCE = 1;

export const crossingSlot =
  tgpu.slot<(insideVoxel: d.v3i, direction: d.v3i) => d.Infer<typeof Crossing>>();

const createVertex = tgpu.fn(
  [d.vec3f, d.vec3f],
  MeshVertex,
)((voxelPosition, voxelNormal) => {
  "use gpu";
  const parameters = meshLayout.$.parameters;
  const scaledNormal = voxelNormal.div(parameters.spacingMm.mul(parameters.spacingMm));
  const normal = std.normalize(transformVector(parameters.voxelToPatient, scaledNormal));
  return MeshVertex({
    positionMm: transformPoint(parameters.voxelToPatient, voxelPosition),
    packedNormal: std.pack4x8unorm(d.vec4f(normal.mul(0.5).add(0.5), 0)),
  });
});

/** Where the scan, the crop box or padding ends the surface, it closes on the voxel's face. */
export const findThresholdCrossing = tgpu.fn(
  [d.vec3i, d.vec3i],
  Crossing,
)((insideVoxel, direction) => {
  "use gpu";
  const threshold = meshLayout.$.parameters.thresholdIntensity;
  const inside = loadIntensity(insideVoxel);
  const outside = loadIntensity(insideVoxel.add(direction));
  let fraction = 0.5;
  if (outside < threshold && !isPadding(outside)) {
    fraction = (inside - threshold) / (inside - outside);
  }
  return Crossing({ normal: d.vec3f(direction), fraction });
});

/** One invocation an edge. */
export const placeSmoothVertices = defineElementKernel(({ id }) => {
  "use gpu";
  if (id.x >= meshLayout.$.vertices.length) {
    return;
  }
  const direction = d.vec3i(meshLayout.$.edges[id.x].direction);
  const sampleVoxel = d.vec3i(meshLayout.$.edges[id.x].insideVoxel);
  const stride = meshLayout.$.parameters.stride;
  // With a stride, an edge spans several voxels; its vertex still lies on the full-detail surface.
  let insideStep = 0;
  for (let step = 1; step < stride; step++) {
    insideStep += d.i32(loadMaskBits(sampleVoxel.add(direction.mul(insideStep + 1)), 1));
  }
  const crossing = crossingSlot.$(sampleVoxel.add(direction.mul(insideStep)), direction);
  const faceDistance = crossing.fraction + meshLayout.$.parameters.outwardOffset - 0.5;
  const distance = std.clamp(
    d.f32(insideStep) + 0.5 + std.clamp(faceDistance, -MAX_FACE_DISTANCE, MAX_FACE_DISTANCE),
    MIN_FRACTION,
    d.f32(stride) - MIN_FRACTION,
  );
  const voxelPosition = d.vec3f(sampleVoxel).add(d.vec3f(direction).mul(distance));
  meshLayout.$.vertices[id.x] = createVertex(voxelPosition, crossing.normal);
});

/** One invocation for each corner of the voxel face that an edge crosses. */
export const placeExactFaces = defineElementKernel(({ id }) => {
  "use gpu";
  if (id.x >= meshLayout.$.vertices.length) {
    return;
  }
  const edgeIndex = std.intdiv(id.x, VERTICES_PER_FACE);
  const corner = id.x % VERTICES_PER_FACE;
  const edge = meshLayout.$.edges[edgeIndex];
  const normal = d.vec3f(edge.direction);
  const tangent = normal.zxy;
  const bitangent = std.cross(normal, tangent);
  const cornerDirection = normal
    .add(std.select(std.neg(tangent), tangent, corner === 1 || corner === 2))
    .add(std.select(std.neg(bitangent), bitangent, corner >= 2));
  const halfSize = d.f32(meshLayout.$.parameters.stride) / 2;
  const voxelPosition = d.vec3f(edge.insideVoxel).add(cornerDirection.mul(halfSize));
  meshLayout.$.vertices[id.x] = createVertex(voxelPosition, normal);
  if (corner < TRIANGLES_PER_FACE) {
    const indexOffset = 3 * (edgeIndex * TRIANGLES_PER_FACE + corner);
    meshLayout.$.indices[indexOffset] = id.x - corner;
    meshLayout.$.indices[indexOffset + 1] = id.x + 1;
    meshLayout.$.indices[indexOffset + 2] = id.x + 2;
  }
});
