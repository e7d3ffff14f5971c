import {
  d,
  tgpu,
  type TgpuBindGroup,
  type TgpuCommandEncoder,
  type TgpuComputePipeline,
  type TgpuRenderPipeline,
  type TgpuRoot,
} from "typegpu";

type ColorAttachments = Parameters<TgpuCommandEncoder["beginRenderPass"]>[0]["colorAttachments"];

/** Draws a translucent color over an opaque target. */
export const OVERLAY_BLEND: GPUBlendState = {
  color: { srcFactor: "src-alpha", dstFactor: "one-minus-src-alpha" },
  alpha: { srcFactor: "zero", dstFactor: "one" },
};

/** The workgroup size of every kernel that `dispatchGrid` runs. */
export const GRID_WORKGROUP_SIZE = [8, 8];

/** Defines a kernel for `dispatchGrid`. `id` is its cell, which can be outside the grid. */
export const defineGridKernel = tgpu.computeFn({
  workgroupSize: GRID_WORKGROUP_SIZE,
  in: { id: d.builtin.globalInvocationId },
});

/** A pipeline, and the 2D or 3D grid of cells for each of which it runs a thread. */
export type GridDispatch = readonly [pipeline: TgpuComputePipeline, cellCounts: readonly number[]];

/** Records one pass, in which each dispatch sees the results of those before it. */
export function dispatchGrids(
  encoder: TgpuCommandEncoder,
  bindGroups: readonly TgpuBindGroup[],
  dispatches: readonly GridDispatch[],
): void {
  const pass = encoder.beginComputePass();
  for (const bindGroup of bindGroups) pass.setBindGroup(bindGroup);
  for (const [pipeline, [width, height, depth = 1]] of dispatches) {
    pass.setPipeline(pipeline);
    pass.dispatchWorkgroups(
      Math.ceil(width / GRID_WORKGROUP_SIZE[0]),
      Math.ceil(height / GRID_WORKGROUP_SIZE[1]),
      depth,
    );
  }
  pass.end();
}

export function dispatchGrid(
  encoder: TgpuCommandEncoder,
  pipeline: TgpuComputePipeline,
  bindGroups: readonly TgpuBindGroup[],
  cellCounts: readonly number[],
): void {
  dispatchGrids(encoder, bindGroups, [[pipeline, cellCounts]]);
}

/** Records a pass of a pipeline whose vertex shader is `common.fullScreenTriangle`. */
export function drawFullScreen(
  encoder: TgpuCommandEncoder,
  pipeline: TgpuRenderPipeline,
  bindGroups: readonly TgpuBindGroup[],
  colorAttachments: ColorAttachments,
  viewportSize?: readonly [number, number],
): void {
  const pass = encoder.beginRenderPass({ colorAttachments });
  if (viewportSize) pass.setViewport(0, 0, ...viewportSize, 0, 1);
  pass.setPipeline(pipeline);
  for (const bindGroup of bindGroups) pass.setBindGroup(bindGroup);
  pass.draw(3);
  pass.end();
}

/** Submits a pass that makes `view` transparent black. */
export function clearView(root: TgpuRoot, view: GPUTextureView): void {
  const encoder = root.createCommandEncoder();
  encoder.beginRenderPass({ colorAttachments: { view } }).end();
  encoder.submit();
}
