import { d, type TgpuComputePipeline, type TgpuRoot } from "typegpu";
import { allocateChecked } from "@/core/gpu/allocation";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { submitInBatches } from "@/core/gpu/submissions";
import type { JobOptions } from "@/core/tasks/job-options";
import { createVoxelTransform, PATIENT_GRID } from "@/core/volume/voxel-transform";
import { createChunkClassifier, dispatchRows, type ChunkPlacement } from "./chunk-classifier";
import { findMaskCrossing } from "./mask-crossing";
import {
  countWorkgroups,
  CrossedEdge,
  meshLayout,
  MeshVertex,
  SurfaceParameters,
} from "./mesh-layout";
import type { PlannedChunk, SurfacePlan } from "./plan-surface";
import type { SurfaceRequest } from "./surface-source";
import { listEdges, listTriangles, MAX_BATCH_CHUNK_COUNT } from "./topology-kernels";
import {
  crossingSlot,
  findThresholdCrossing,
  placeExactFaces,
  placeSmoothVertices,
  VERTICES_PER_FACE,
} from "./vertex-kernels";

/** Bounds a batch's memory (13 MB as STL) and duration. The fullest chunk has fewer. */
const MAX_BATCH_TRIANGLE_COUNT = 2 ** 18;

interface BatchLayout {
  readonly chunks: (PlannedChunk & ChunkPlacement)[];
  edgeCount: number;
  triangleCount: number;
}

/** Some chunks of a surface as an indexed mesh on the GPU. */
export interface MeshBatch extends Readonly<BatchLayout> {
  /** An array of `MeshVertex`. */
  readonly vertices: GPUBuffer;
  readonly indices: GPUBuffer;
  destroy(): void;
}

const getPipelines = cachePerRoot((root) => ({
  edges: root.createComputePipeline({ compute: listEdges }),
  triangles: root.createComputePipeline({ compute: listTriangles }),
  exactFaces: root.createComputePipeline({ compute: placeExactFaces }),
  maskVertices: root
    .with(crossingSlot, findMaskCrossing)
    .createComputePipeline({ compute: placeSmoothVertices }),
  thresholdVertices: root
    .with(crossingSlot, findThresholdCrossing)
    .createComputePipeline({ compute: placeSmoothVertices }),
}));

function selectVertexPipeline(
  root: TgpuRoot,
  { style, threshold }: SurfaceRequest,
): TgpuComputePipeline {
  const { exactFaces, maskVertices, thresholdVertices } = getPipelines(root);
  if (style === "exact") return exactFaces;
  return threshold ? thresholdVertices.with(threshold.volume.bindGroup) : maskVertices;
}

function groupChunks(chunks: readonly PlannedChunk[]): BatchLayout[] {
  const layouts: BatchLayout[] = [];
  for (const chunk of chunks) {
    let layout = layouts.at(-1);
    if (
      !layout ||
      layout.chunks.length === MAX_BATCH_CHUNK_COUNT ||
      layout.triangleCount + chunk.triangleCount > MAX_BATCH_TRIANGLE_COUNT
    ) {
      layout = { chunks: [], edgeCount: 0, triangleCount: 0 };
      layouts.push(layout);
    }
    layout.chunks.push({
      ...chunk,
      firstEdge: layout.edgeCount,
      firstTriangle: layout.triangleCount,
    });
    layout.edgeCount += chunk.edgeCount;
    layout.triangleCount += chunk.triangleCount;
  }
  return layouts;
}

function allocateBatch({ device }: TgpuRoot, layout: BatchLayout, vertexCount: number): MeshBatch {
  const usage = GPUBufferUsage.STORAGE | GPUBufferUsage.COPY_SRC;
  const vertices = device.createBuffer({
    size: vertexCount * d.sizeOf(MeshVertex),
    usage: usage | GPUBufferUsage.VERTEX,
  });
  const indices = device.createBuffer({
    size: 3 * layout.triangleCount * Uint32Array.BYTES_PER_ELEMENT,
    usage: usage | GPUBufferUsage.INDEX,
  });
  const destroy = (): void => [vertices, indices].forEach((buffer) => buffer.destroy());
  return { ...layout, vertices, indices, destroy };
}

/** Builds `plan` a batch at a time. `consumeBatch` takes ownership of each batch. */
export async function buildSurface(
  root: TgpuRoot,
  { request, chunks, outwardOffset }: SurfacePlan,
  consumeBatch: (batch: MeshBatch) => void | Promise<void>,
  options?: JobOptions,
): Promise<void> {
  const isExact = request.style === "exact";
  const pipelines = getPipelines(root);
  const rowPipelines = isExact ? [pipelines.edges] : [pipelines.edges, pipelines.triangles];
  const vertexPipeline = selectVertexPipeline(root, request);
  await compilePipelines([...rowPipelines, vertexPipeline]);

  const layouts = groupChunks(chunks);
  const maxEdgeCount = Math.max(1, ...layouts.map(({ edgeCount }) => edgeCount));
  const classifier = await createChunkClassifier(root, request);
  const edges = root.createBuffer(d.arrayOf(CrossedEdge, maxEdgeCount)).$usage("storage");
  const parameters = root.createUniform(SurfaceParameters, {
    voxelToPatient: createVoxelTransform(request.mask.grid, PATIENT_GRID),
    spacingMm: request.mask.grid.spacingMm,
    stride: request.stride,
    thresholdIntensity: request.threshold?.intensity ?? 0,
    outwardOffset,
  });

  async function buildBatch(batchIndex: number): Promise<void> {
    const layout = layouts[batchIndex];
    const vertexCount = layout.edgeCount * (isExact ? VERTICES_PER_FACE : 1);
    const batch = await allocateChecked(root, () => allocateBatch(root, layout, vertexCount));
    const { vertices, indices } = batch;
    const meshBindGroup = root.createBindGroup(meshLayout, {
      parameters,
      edges,
      vertices,
      indices,
    });
    const bindGroups = [...classifier.bindGroups, meshBindGroup];
    const encoder = root.createCommandEncoder();
    classifier.classifyChunks(encoder, layout.chunks);
    for (const pipeline of rowPipelines)
      dispatchRows(encoder, pipeline, bindGroups, layout.chunks.length);
    bindGroups
      .reduce((pipeline, bindGroup) => pipeline.with(bindGroup), vertexPipeline.with(encoder))
      .dispatchWorkgroups(countWorkgroups(vertexCount));
    encoder.submit();
    await consumeBatch(batch);
  }

  try {
    await submitInBatches(root, { itemCount: layouts.length, batchSize: 1 }, buildBatch, options);
  } finally {
    [classifier, edges, parameters.buffer].forEach((resource) => resource.destroy());
  }
}
