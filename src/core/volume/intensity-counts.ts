import { d, std, tgpu, type TgpuBindGroup, type TgpuRoot } from "typegpu";
import type { Vec3 } from "@/core/geometry/vector";
import { countVoxels } from "@/core/geometry/voxel-grid";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { readBuffer } from "@/core/gpu/read-back";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { waitUntilResumed } from "@/core/gpu/submissions";
import { loadIntensity } from "./volume-sampling";

export interface IntensityCount {
  readonly intensity: number;
  readonly count: number;
  /** How many of the samples lie on the twelve edges of the volume's box. */
  readonly edgeCount: number;
}

const BIN_COUNT = 65536;
const MAX_SAMPLE_COUNT = 500_000;
const WORKGROUP_SIZE = 8;

const Lattice = d.struct({ dims: d.vec3u, step: d.vec3f, minIntensity: d.f32 });
const Bins = d.arrayOf(d.atomic(d.u32), 2 * BIN_COUNT);

const layout = tgpu.bindGroupLayout({
  lattice: { uniform: Lattice },
  bins: { storage: Bins, access: "mutable" },
});

const countSamples = tgpu.computeFn({
  workgroupSize: [WORKGROUP_SIZE, WORKGROUP_SIZE],
  in: { id: d.builtin.globalInvocationId },
})(({ id }) => {
  "use gpu";
  const lattice = layout.$.lattice;
  if (std.any(std.ge(id, lattice.dims))) {
    return;
  }
  const voxelIndex = d.vec3i(std.round(d.vec3f(id).mul(lattice.step)));
  const bin = d.u32(loadIntensity(voxelIndex) - lattice.minIntensity);
  std.atomicAdd(layout.$.bins[bin], 1);
  const faceDistances = std.min(std.min(id, lattice.dims.sub(id).sub(1)), d.vec3u(1));
  if (faceDistances.x + faceDistances.y + faceDistances.z <= 1) {
    std.atomicAdd(layout.$.bins[BIN_COUNT + bin], 1);
  }
});

export const getCountingPipeline = cachePerRoot((root) =>
  root.createComputePipeline({ compute: countSamples }),
);

/**
 * Counts intensities on a regular lattice that includes the outermost voxels, in ascending order.
 * `minIntensity` is the lowest intensity that the volume's format can hold.
 */
export async function countIntensities(
  root: TgpuRoot,
  volumeBindGroup: TgpuBindGroup,
  dims: Vec3,
  minIntensity: number,
): Promise<IntensityCount[]> {
  await compilePipelines([getCountingPipeline(root)]);
  await waitUntilResumed(root);
  const stride = Math.max(1, Math.cbrt(countVoxels({ dims }) / MAX_SAMPLE_COUNT));
  const [x, y, z] = dims.map((length) => Math.ceil(length / stride));
  const [stepX, stepY, stepZ] = [x, y, z].map(
    (length, axis) => (dims[axis] - 1) / Math.max(1, length - 1),
  );
  const lattice = root.createUniform(Lattice, {
    dims: [x, y, z],
    step: [stepX, stepY, stepZ],
    minIntensity,
  });
  const bins = root.createBuffer(Bins).$usage("storage");
  try {
    getCountingPipeline(root)
      .with(volumeBindGroup)
      .with(root.createBindGroup(layout, { lattice, bins }))
      .dispatchWorkgroups(Math.ceil(x / WORKGROUP_SIZE), Math.ceil(y / WORKGROUP_SIZE), z);
    const counts = new Uint32Array(await readBuffer(root, root.unwrap(bins), d.sizeOf(Bins)));
    return listOccupiedBins(counts, minIntensity);
  } finally {
    bins.destroy();
    lattice.buffer.destroy();
  }
}

function listOccupiedBins(counts: Uint32Array, minIntensity: number): IntensityCount[] {
  const occupiedBins: IntensityCount[] = [];
  for (let bin = 0; bin < BIN_COUNT; bin++) {
    if (counts[bin] === 0) continue;
    const edgeCount = counts[BIN_COUNT + bin];
    occupiedBins.push({ intensity: minIntensity + bin, count: counts[bin], edgeCount });
  }
  return occupiedBins;
}
