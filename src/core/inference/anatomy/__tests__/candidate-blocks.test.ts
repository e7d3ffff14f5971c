import type { Vec3 } from "@/core/geometry/vector";
import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import { createProbabilityMap } from "@/core/inference/probability-map";
import { listBlockIndices } from "@/core/mask/block-range";
import { PATIENT_GRID } from "@/core/volume/voxel-transform";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { findCandidateBlocks } from "../candidate-blocks";

const getRoot = setUpGpuRoot();

/** Three blocks of 8 mm on each axis. */
const FINE_GRID: VoxelGrid = { ...PATIENT_GRID, dims: [96, 96, 96], spacingMm: [0.25, 0.25, 0.25] };

/** Searches a 1 mm map in which only channel 1 of the texel at `texelMm` is set. */
async function listCandidates(texelMm: Vec3, grid: VoxelGrid, channelIndex = 1) {
  const map = await createProbabilityMap(getRoot(), { ...PATIENT_GRID, dims: [24, 24, 24] });
  const destination = { texture: map.texture, origin: [...texelMm] };
  getRoot().device.queue.writeTexture(destination, Uint8Array.of(0, 255, 0, 0), {}, [1, 1, 1]);
  const isCandidate = await findCandidateBlocks(map, { grid, channelIndex, minProbability: 0.1 });
  return listBlockIndices({ start: [0, 0, 0], end: grid.dims }).filter(isCandidate);
}

test("a texel in the middle of a block selects only that block", async () => {
  expect(await listCandidates([4, 12, 20], FINE_GRID)).toEqual([[0, 1, 2]]);
});

test("a texel on the face of a block also selects its neighbor", async () => {
  expect(await listCandidates([8, 12, 20], FINE_GRID)).toEqual([
    [0, 1, 2],
    [1, 1, 2],
  ]);
});

test("blocks are indexed along the axes of a flipped grid", async () => {
  const grid: VoxelGrid = { ...FINE_GRID, originMm: [24, 0, 24], orientation: [-1, 0, 0, 0, 1, 0] };

  expect(await listCandidates([8, 12, 20], grid)).toEqual([
    [1, 1, 0],
    [2, 1, 0],
  ]);
});

test("another channel's texel selects no block", async () => {
  expect(await listCandidates([4, 12, 20], FINE_GRID, 0)).toEqual([]);
});
