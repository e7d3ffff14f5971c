import { d, std, tgpu, type TgpuRoot } from "typegpu";
import { scaleVector } from "@/core/geometry/vector";
import { convertVoxelToPatient, countVoxels, type VoxelGrid } from "@/core/geometry/voxel-grid";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { dispatchGrid, defineGridKernel } from "@/core/gpu/passes";
import { readBuffer } from "@/core/gpu/read-back";
import { cachePerRoot } from "@/core/gpu/root-cache";

/** The highest density, from 0 to 255, in each block of a density field. */
export interface BlockMaxima {
  readonly grid: VoxelGrid;
  readonly values: Uint8Array<ArrayBuffer>;
}

/** The edge length, in field voxels, of the blocks that a ray skips when they are empty. */
export const SKIP_BLOCK_SIZE = 8;
export const MAX_BLOCK_VALUE = 255;

const layout = tgpu.bindGroupLayout({
  densities: { texture: d.texture3d(d.f32) },
  maxima: { storage: d.arrayOf(d.u32), access: "mutable" },
});

/** Includes the next block's first voxels, which interpolation inside this block reads. */
const findBlockMaxima = defineGridKernel(({ id }) => {
  "use gpu";
  const dims = std.textureDimensions(layout.$.densities);
  const counts = dims.add(SKIP_BLOCK_SIZE - 1).div(SKIP_BLOCK_SIZE);
  if (std.any(std.ge(id, counts))) {
    return;
  }
  const start = id.mul(SKIP_BLOCK_SIZE);
  const end = std.min(start.add(SKIP_BLOCK_SIZE + 1), dims);
  let maximum = d.f32(0);
  for (let z = start.z; z < end.z; z++) {
    for (let y = start.y; y < end.y; y++) {
      for (let x = start.x; x < end.x; x++) {
        maximum = std.max(maximum, std.textureLoad(layout.$.densities, d.vec3u(x, y, z), 0).x);
      }
    }
  }
  const blockIndex = id.x + counts.x * (id.y + counts.y * id.z);
  layout.$.maxima[blockIndex] = d.u32(std.round(maximum * MAX_BLOCK_VALUE));
});

const getPipeline = cachePerRoot((root) =>
  root.createComputePipeline({ compute: findBlockMaxima }),
);

export async function computeBlockMaxima(
  root: TgpuRoot,
  fieldGrid: VoxelGrid,
  densities: GPUTextureView,
): Promise<BlockMaxima> {
  const [x, y, z] = fieldGrid.dims.map((length) => Math.ceil(length / SKIP_BLOCK_SIZE));
  const grid: VoxelGrid = {
    dims: [x, y, z],
    spacingMm: scaleVector(fieldGrid.spacingMm, SKIP_BLOCK_SIZE),
    originMm: convertVoxelToPatient(fieldGrid, scaleVector([1, 1, 1], SKIP_BLOCK_SIZE / 2)),
    orientation: fieldGrid.orientation,
  };
  await compilePipelines([getPipeline(root)]);
  const maxima = root.createBuffer(d.arrayOf(d.u32, countVoxels(grid))).$usage("storage");
  try {
    const encoder = root.createCommandEncoder();
    const bindGroup = root.createBindGroup(layout, { densities, maxima });
    dispatchGrid(encoder, getPipeline(root), [bindGroup], grid.dims);
    encoder.submit();
    const bytes = await readBuffer(root, root.unwrap(maxima), d.sizeOf(maxima.dataType));
    return { grid, values: new Uint8Array(new Uint32Array(bytes)) };
  } finally {
    maxima.destroy();
  }
}
