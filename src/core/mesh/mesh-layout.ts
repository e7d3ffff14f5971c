/** The buffers that hold one batch of a surface while it is built. */
import { d, tgpu } from "typegpu";

const ELEMENT_WORKGROUP_SIZE = 64;

export const SurfaceParameters = d.struct({
  voxelToPatient: d.mat4x4f,
  spacingMm: d.vec3f,
  stride: d.i32,
  thresholdIntensity: d.f32,
  /** Moves each vertex of a smooth surface outward along its edge, in voxels. */
  outwardOffset: d.f32,
});

/** A line between two neighboring samples, of which exactly one is in the mask. */
export const CrossedEdge = d.struct({
  insideVoxel: d.vec3i,
  /** The unit step toward the outside sample. */
  direction: d.vec3i,
});

/** Where a smooth surface passes between a voxel of the mask and its neighbor outside. */
export const Crossing = d.struct({
  /** Points outward, in voxel units, with any length. */
  normal: d.vec3f,
  /** From 0 at the inside voxel to 1 at the outside voxel. */
  fraction: d.f32,
});

export const MeshVertex = d.struct({
  positionMm: d.vec3f,
  /** The unit normal in patient coordinates, mapped to 0 to 1 and packed as four bytes. */
  packedNormal: d.u32,
});

export const meshLayout = tgpu.bindGroupLayout({
  parameters: { uniform: SurfaceParameters },
  edges: { storage: d.arrayOf(CrossedEdge), access: "mutable" },
  vertices: { storage: d.arrayOf(MeshVertex), access: "mutable" },
  /** Three a triangle, counterclockwise as seen from outside. */
  indices: { storage: d.arrayOf(d.u32), access: "mutable" },
});

/** Defines a kernel that has one invocation for each element of a list. */
export const defineElementKernel = tgpu.computeFn({
  workgroupSize: [ELEMENT_WORKGROUP_SIZE],
  in: { id: d.builtin.globalInvocationId },
});

export function countWorkgroups(elementCount: number): number {
  return Math.ceil(elementCount / ELEMENT_WORKGROUP_SIZE);
}
