import {
  d,
  type TgpuBindGroup,
  type TgpuCommandEncoder,
  type TgpuComputePipeline,
  type TgpuRoot,
} from "typegpu";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { dispatchGrid } from "@/core/gpu/passes";
import { readBuffer } from "@/core/gpu/read-back";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { CHUNK_SAMPLE_COUNT, getChunkOrigin } from "./chunks";
import { createCaseTable } from "./cube-cases";
import { uploadMask } from "./mask-buffer";
import type { SurfaceRequest } from "./surface-source";
import {
  BatchRows,
  ChunkBatch,
  countRows,
  MAX_BATCH_CHUNK_COUNT,
  sampleRows,
  SCAN_WORKGROUP_SIZE,
  scanRows,
  topologyLayout,
} from "./topology-kernels";

/** A chunk, and where its edges and triangles start in the buffers of its batch. */
export interface ChunkPlacement {
  readonly key: number;
  readonly firstEdge: number;
  readonly firstTriangle: number;
}

/** The stage that counting and building share. It holds the results of one batch at a time. */
interface ChunkClassifier {
  /** The mask and the results, for the kernels that follow. */
  readonly bindGroups: readonly TgpuBindGroup[];
  classifyChunks(encoder: TgpuCommandEncoder, chunks: readonly ChunkPlacement[]): void;
  /** Returns an edge count and a triangle count for each chunk of the last submitted batch. */
  readTotals(): Promise<Uint32Array>;
  destroy(): void;
}

const getCaseTable = cachePerRoot((root) => {
  const table = createCaseTable();
  return root.createBuffer(d.arrayOf(d.u32, table.length), table).$usage("storage");
});

const getPipelines = cachePerRoot((root) => ({
  sample: root.createComputePipeline({ compute: sampleRows }),
  count: root.createComputePipeline({ compute: countRows }),
  scan: root.createComputePipeline({ compute: scanRows }),
}));

/** Records a pass with one invocation for each row of `chunkCount` chunks. */
export function dispatchRows(
  encoder: TgpuCommandEncoder,
  pipeline: TgpuComputePipeline,
  bindGroups: readonly TgpuBindGroup[],
  chunkCount: number,
): void {
  dispatchGrid(encoder, pipeline, bindGroups, [CHUNK_SAMPLE_COUNT, CHUNK_SAMPLE_COUNT, chunkCount]);
}

export async function createChunkClassifier(
  root: TgpuRoot,
  { mask, style, stride }: SurfaceRequest,
): Promise<ChunkClassifier> {
  const caseTable = getCaseTable(root);
  const pipelines = getPipelines(root);
  await compilePipelines(Object.values(pipelines));
  const maskBuffer = await uploadMask(root, mask);
  const batch = root.createBuffer(ChunkBatch).$usage("uniform");
  const rows = root.createBuffer(BatchRows).$usage("storage");
  const topologyBindGroup = root.createBindGroup(topologyLayout, { batch, caseTable, rows });
  const bindGroups = [maskBuffer.bindGroup, topologyBindGroup];
  return {
    bindGroups,
    classifyChunks(encoder, chunks) {
      batch.patch({
        stride,
        isExact: Number(style === "exact"),
        chunks: chunks.map(({ key, firstEdge, firstTriangle }) => ({
          originVoxel: getChunkOrigin(key, stride),
          firstEdge,
          firstTriangle,
        })),
      });
      dispatchRows(encoder, pipelines.sample, bindGroups, chunks.length);
      dispatchRows(encoder, pipelines.count, bindGroups, chunks.length);
      const scanWorkgroupCount = Math.ceil(chunks.length / SCAN_WORKGROUP_SIZE);
      pipelines.scan.with(topologyBindGroup).with(encoder).dispatchWorkgroups(scanWorkgroupCount);
    },
    async readTotals() {
      const byteLength = MAX_BATCH_CHUNK_COUNT * d.sizeOf(d.vec2u);
      return new Uint32Array(await readBuffer(root, root.unwrap(rows), byteLength));
    },
    destroy: () => [maskBuffer, batch, rows].forEach((resource) => resource.destroy()),
  };
}
