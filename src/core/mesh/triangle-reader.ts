/** Runs a kernel over the triangles of a surface and reads back what it writes. */
import { d, tgpu, type TgpuComputePipeline, type TgpuRoot } from "typegpu";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { readBuffer } from "@/core/gpu/read-back";
import type { JobOptions } from "@/core/tasks/job-options";
import { buildSurface, type MeshBatch } from "./build-surface";
import { countWorkgroups, MeshVertex } from "./mesh-layout";
import type { SurfacePlan } from "./plan-surface";

export const triangleLayout = tgpu.bindGroupLayout({
  vertices: { storage: d.arrayOf(MeshVertex) },
  indices: { storage: d.arrayOf(d.u32) },
  output: { storage: d.arrayOf(d.u32), access: "mutable" },
});

/** `indexOffset` is three times the triangle's index, plus the corner. */
export const loadCornerMm = tgpu.fn(
  [d.u32],
  d.vec3f,
)((indexOffset) => {
  "use gpu";
  return d.vec3f(triangleLayout.$.vertices[triangleLayout.$.indices[indexOffset]].positionMm);
});

interface TriangleReader {
  readonly pipeline: TgpuComputePipeline;
  readonly trianglesPerInvocation: number;
  readonly wordsPerInvocation: number;
  readonly consumeOutput: (output: ArrayBuffer, triangleCount: number) => void | Promise<void>;
}

export async function readTriangles(
  root: TgpuRoot,
  plan: SurfacePlan,
  { pipeline, trianglesPerInvocation, wordsPerInvocation, consumeOutput }: TriangleReader,
  options?: JobOptions,
): Promise<void> {
  async function readBatch(batch: MeshBatch): Promise<void> {
    const { vertices, indices, triangleCount } = batch;
    const invocationCount = Math.ceil(triangleCount / trianglesPerInvocation);
    const outputSchema = d.arrayOf(d.u32, invocationCount * wordsPerInvocation);
    const output = root.createBuffer(outputSchema).$usage("storage");
    try {
      pipeline
        .with(root.createBindGroup(triangleLayout, { vertices, indices, output }))
        .dispatchWorkgroups(countWorkgroups(invocationCount));
      const bytes = await readBuffer(root, root.unwrap(output), d.sizeOf(outputSchema));
      await consumeOutput(bytes, triangleCount);
    } finally {
      output.destroy();
      batch.destroy();
    }
  }
  await compilePipelines([pipeline]);
  await buildSurface(root, plan, readBatch, options);
}
