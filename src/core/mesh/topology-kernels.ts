/**
 * Finds the crossed edges and the triangles of a batch of chunks. Each invocation takes a whole row
 * of samples as one word, so its work is proportional to the surface and not to the volume.
 */
import { d, std, tgpu } from "typegpu";
import { GRID_WORKGROUP_SIZE } from "@/core/gpu/passes";
import { CHUNK_CELL_COUNT, CHUNK_SAMPLE_COUNT } from "./chunks";
import { WORDS_PER_CASE } from "./cube-cases";
import { loadMaskBits } from "./mask-buffer";
import { CrossedEdge, meshLayout } from "./mesh-layout";

export const MAX_BATCH_CHUNK_COUNT = 128;
export const SCAN_WORKGROUP_SIZE = 8;
const CHUNK_ROW_COUNT = CHUNK_SAMPLE_COUNT * CHUNK_SAMPLE_COUNT;
const BATCH_ROW_COUNT = MAX_BATCH_CHUNK_COUNT * CHUNK_ROW_COUNT;
/** The samples of a row at which a cell starts: all but the last. */
const CELL_BITS = 0x7fffffff;

export const ChunkBatch = d.struct({
  stride: d.i32,
  isExact: d.u32,
  chunks: d.arrayOf(
    d.struct({ originVoxel: d.vec3i, firstEdge: d.u32, firstTriangle: d.u32 }),
    MAX_BATCH_CHUNK_COUNT,
  ),
});

export const BatchRows = d.struct({
  /** The edge count and the triangle count of each chunk. */
  totals: d.arrayOf(d.vec2u, MAX_BATCH_CHUNK_COUNT),
  sampleBits: d.arrayOf(d.u32, BATCH_ROW_COUNT),
  /** The samples that start a crossed x, y or z edge, and in `w`, a cell that has triangles. */
  crossedBits: d.arrayOf(d.vec4u, BATCH_ROW_COUNT),
  /** Counts of x, y and z edges and of triangles, which `scanRows` turns into first indices. */
  offsets: d.arrayOf(d.vec4u, BATCH_ROW_COUNT),
});

export const topologyLayout = tgpu.bindGroupLayout({
  batch: { uniform: ChunkBatch },
  caseTable: { storage: d.arrayOf(d.u32) },
  rows: { storage: BatchRows, access: "mutable" },
});

/** An invocation's `rowId` is the row's y, its z, and the chunk's index in the batch. */
const defineRowKernel = tgpu.computeFn({
  workgroupSize: GRID_WORKGROUP_SIZE,
  in: { rowId: d.builtin.globalInvocationId },
});

const getRowIndex = tgpu.fn(
  [d.vec3u],
  d.u32,
)((rowId) => {
  "use gpu";
  return rowId.x + CHUNK_SAMPLE_COUNT * rowId.y + CHUNK_ROW_COUNT * rowId.z;
});

const getSampleVoxel = tgpu.fn(
  [d.vec3u, d.u32],
  d.vec3i,
)((rowId, x) => {
  "use gpu";
  const batch = topologyLayout.$.batch;
  return batch.chunks[rowId.z].originVoxel.add(d.vec3i(d.vec3u(x, rowId.xy)).mul(batch.stride));
});

/** Returns the four rows that hold the corners of a row of cells. */
const loadCornerRows = tgpu.fn(
  [d.vec3u],
  d.vec4u,
)((rowId) => {
  "use gpu";
  const rows = topologyLayout.$.rows;
  const next = std.min(rowId.xy.add(1), d.vec2u(CHUNK_CELL_COUNT));
  return d.vec4u(
    rows.sampleBits[getRowIndex(rowId)],
    rows.sampleBits[getRowIndex(d.vec3u(next.x, rowId.yz))],
    rows.sampleBits[getRowIndex(d.vec3u(rowId.x, next.y, rowId.z))],
    rows.sampleBits[getRowIndex(d.vec3u(next, rowId.z))],
  );
});

const getCaseOffset = tgpu.fn(
  [d.vec4u, d.u32],
  d.u32,
)((cornerRows, x) => {
  "use gpu";
  const nearCorners = ((cornerRows.x >>> x) & 3) | (((cornerRows.y >>> x) & 3) << 2);
  const farCorners = ((cornerRows.z >>> x) & 3) | (((cornerRows.w >>> x) & 3) << 2);
  return (nearCorners | (farCorners << 4)) * WORDS_PER_CASE;
});

export const sampleRows = defineRowKernel(({ rowId }) => {
  "use gpu";
  let bits = d.u32(0);
  if (topologyLayout.$.batch.stride === 1) {
    bits = loadMaskBits(getSampleVoxel(rowId, 0), CHUNK_SAMPLE_COUNT);
  } else {
    for (let x = d.u32(0); x < CHUNK_SAMPLE_COUNT; x++) {
      bits |= loadMaskBits(getSampleVoxel(rowId, x), 1) << x;
    }
  }
  topologyLayout.$.rows.sampleBits[getRowIndex(rowId)] = bits;
});

export const countRows = defineRowKernel(({ rowId }) => {
  "use gpu";
  const cornerRows = loadCornerRows(rowId);
  const isExact = topologyLayout.$.batch.isExact === 1;
  const hasCells = rowId.x < CHUNK_CELL_COUNT && rowId.y < CHUNK_CELL_COUNT;
  const cellBits = std.select(d.u32(0), d.u32(CELL_BITS), hasCells);
  // A smooth chunk repeats the vertices that it shares with the next, but a face exists only once.
  const edgeBits = std.select(~d.u32(0), cellBits, isExact);
  const anyBits = cornerRows.x | cornerRows.y | cornerRows.z | cornerRows.w;
  const allBits = cornerRows.x & cornerRows.y & cornerRows.z & cornerRows.w;
  const mixedCellBits = (anyBits | (anyBits >>> 1)) & ~(allBits & (allBits >>> 1)) & cellBits;
  const crossedBits = d.vec4u(
    (cornerRows.x ^ (cornerRows.x >>> 1)) & edgeBits & CELL_BITS,
    (cornerRows.x ^ cornerRows.y) & edgeBits,
    (cornerRows.x ^ cornerRows.z) & edgeBits,
    std.select(mixedCellBits, d.u32(0), isExact),
  );
  let triangleCount = d.u32(0);
  for (let bits = crossedBits.w; bits !== 0; bits &= bits - 1) {
    triangleCount +=
      topologyLayout.$.caseTable[getCaseOffset(cornerRows, std.firstTrailingBit(bits))];
  }
  const rows = topologyLayout.$.rows;
  rows.crossedBits[getRowIndex(rowId)] = d.vec4u(crossedBits);
  rows.offsets[getRowIndex(rowId)] = d.vec4u(std.countOneBits(crossedBits.xyz), triangleCount);
});

/** A prefix sum over the rows of each chunk. */
export const scanRows = tgpu.computeFn({
  workgroupSize: [SCAN_WORKGROUP_SIZE],
  in: { id: d.builtin.globalInvocationId },
})(({ id }) => {
  "use gpu";
  const rows = topologyLayout.$.rows;
  const chunk = topologyLayout.$.batch.chunks[id.x];
  let edgeIndex = chunk.firstEdge;
  let triangleIndex = chunk.firstTriangle;
  for (let rowIndex = id.x * CHUNK_ROW_COUNT; rowIndex < (id.x + 1) * CHUNK_ROW_COUNT; rowIndex++) {
    const counts = d.vec4u(rows.offsets[rowIndex]);
    const firstEdges = d.vec3u(0, counts.x, counts.x + counts.y).add(edgeIndex);
    rows.offsets[rowIndex] = d.vec4u(firstEdges, triangleIndex);
    edgeIndex = firstEdges.z + counts.z;
    triangleIndex += counts.w;
  }
  rows.totals[id.x] = d.vec2u(edgeIndex - chunk.firstEdge, triangleIndex - chunk.firstTriangle);
});

export const listEdges = defineRowKernel(({ rowId }) => {
  "use gpu";
  const rows = topologyLayout.$.rows;
  const rowIndex = getRowIndex(rowId);
  const sampleBits = rows.sampleBits[rowIndex];
  let edgeIndex = rows.offsets[rowIndex].x;
  for (let axis = 0; axis < 3; axis++) {
    const axisStep = d.vec3i(d.i32(axis === 0), d.i32(axis === 1), d.i32(axis === 2));
    for (let bits = rows.crossedBits[rowIndex][axis]; bits !== 0; bits &= bits - 1) {
      const x = std.firstTrailingBit(bits);
      const startVoxel = getSampleVoxel(rowId, x);
      const endVoxel = startVoxel.add(axisStep.mul(topologyLayout.$.batch.stride));
      const isStartInside = ((sampleBits >>> x) & 1) === 1;
      meshLayout.$.edges[edgeIndex] = CrossedEdge({
        insideVoxel: std.select(endVoxel, startVoxel, isStartInside),
        direction: std.select(std.neg(axisStep), axisStep, isStartInside),
      });
      edgeIndex++;
    }
  }
});

/** Returns the index of the vertex on `cellEdge` (see cube-cases.ts) of the cell at `x`. */
const getVertexIndex = tgpu.fn(
  [d.vec3u, d.u32, d.u32],
  d.u32,
)((rowId, x, cellEdge) => {
  "use gpu";
  const rows = topologyLayout.$.rows;
  const axis = (cellEdge >>> 3) & 3;
  const rowIndex = getRowIndex(rowId.add(d.vec3u((cellEdge >>> 1) & 1, (cellEdge >>> 2) & 1, 0)));
  const earlierBits = (d.u32(1) << (x + (cellEdge & 1))) - 1;
  return (
    rows.offsets[rowIndex][axis] + std.countOneBits(rows.crossedBits[rowIndex][axis] & earlierBits)
  );
});

export const listTriangles = defineRowKernel(({ rowId }) => {
  "use gpu";
  const rows = topologyLayout.$.rows;
  const cornerRows = loadCornerRows(rowId);
  let indexOffset = 3 * rows.offsets[getRowIndex(rowId)].w;
  for (let bits = rows.crossedBits[getRowIndex(rowId)].w; bits !== 0; bits &= bits - 1) {
    const x = std.firstTrailingBit(bits);
    const caseOffset = getCaseOffset(cornerRows, x);
    const triangleCount = topologyLayout.$.caseTable[caseOffset];
    for (let triangle = d.u32(1); triangle <= triangleCount; triangle++) {
      const cellEdges = topologyLayout.$.caseTable[caseOffset + triangle];
      meshLayout.$.indices[indexOffset] = getVertexIndex(rowId, x, cellEdges);
      meshLayout.$.indices[indexOffset + 1] = getVertexIndex(rowId, x, cellEdges >>> 8);
      meshLayout.$.indices[indexOffset + 2] = getVertexIndex(rowId, x, cellEdges >>> 16);
      indexOffset += 3;
    }
  }
});
