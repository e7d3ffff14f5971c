/** Records the passes that draw a mesh view into its layers. */
import type { TgpuBindGroup, TgpuCommandEncoder, TgpuRenderPass, TgpuRoot } from "typegpu";
import type { Drawable } from "./drawable";
import type { LayerTarget, LayerTargets } from "./layer-targets";
import { getMeshPipelines } from "./mesh-pipelines";
import { meshVertexLayout } from "./mesh-shaders";
import { CAPSULE_VERTEX_COUNT } from "./tube-shader";

interface LayerMesh {
  /** Into `materialLayout`'s colors. */
  readonly colorIndex: number;
  readonly drawables: readonly Drawable[];
}

export interface MeshFrame {
  readonly root: TgpuRoot;
  readonly encoder: TgpuCommandEncoder;
  readonly targets: LayerTargets;
  readonly bindGroups: readonly TgpuBindGroup[];
}

/** A trace inside an opaque surface, such as the pulp, shows through it this strongly. */
const HIDDEN_TUBE_OPACITY = 0.6;

function beginLayerPass({ encoder, bindGroups }: MeshFrame, target: LayerTarget): TgpuRenderPass {
  const pass = encoder.beginRenderPass({
    colorAttachments: { view: target.colorView },
    depthStencilAttachment: { view: target.depthView },
  });
  for (const bindGroup of bindGroups) pass.setBindGroup(bindGroup);
  return pass;
}

function drawMeshes(pass: TgpuRenderPass, meshes: readonly LayerMesh[]): void {
  for (const { colorIndex, drawables } of meshes) {
    for (const { vertices, indices, firstTriangle, triangleCount } of drawables) {
      pass.setVertexBuffer(meshVertexLayout, vertices);
      pass.setIndexBuffer(indices, "uint32");
      pass.drawIndexed(3 * triangleCount, 1, 3 * firstTriangle, 0, colorIndex);
    }
  }
}

export function drawOpaqueLayer(
  frame: MeshFrame,
  meshes: readonly LayerMesh[],
  capsuleCount: number,
): void {
  const pipelines = getMeshPipelines(frame.root);
  const pass = beginLayerPass(frame, frame.targets.opaque);
  pass.setPipeline(pipelines.opaque);
  drawMeshes(pass, meshes);
  if (capsuleCount > 0) {
    pass.setBlendConstant([HIDDEN_TUBE_OPACITY, HIDDEN_TUBE_OPACITY, HIDDEN_TUBE_OPACITY, 1]);
    for (const pipeline of [pipelines.hiddenTubes, pipelines.visibleTubes]) {
      pass.setPipeline(pipeline);
      pass.draw(CAPSULE_VERTEX_COUNT, capsuleCount);
    }
  }
  pass.end();
}

/** Depth peeling: each pass keeps the nearest surface behind the previous pass's. */
export function drawTranslucentLayers(frame: MeshFrame, meshes: readonly LayerMesh[]): void {
  const { nextTranslucent, remainingTranslucent } = getMeshPipelines(frame.root);
  const { translucent, initialDepthView } = frame.targets;
  const depthStencilAttachment = { view: initialDepthView, depthClearValue: 0 };
  frame.encoder.beginRenderPass({ colorAttachments: [], depthStencilAttachment }).end();
  for (const target of translucent) {
    const pass = beginLayerPass(frame, target);
    pass.setPipeline(target === translucent.at(-1) ? remainingTranslucent : nextTranslucent);
    pass.setBindGroup(target.peelBindGroup);
    drawMeshes(pass, meshes);
    pass.end();
  }
}
