import { d, tgpu } from "typegpu";
import { getPlaneNormal } from "@/core/geometry/slice-plane";
import { translatePoint, type Vec2, type Vec3 } from "@/core/geometry/vector";
import { convertScreenToPatient } from "@/core/geometry/viewport";
import { compilePipelines } from "@/core/gpu/compile-pipelines";
import { cachePerRoot } from "@/core/gpu/root-cache";
import type { GpuVolume } from "@/core/volume/gpu-volume";
import type { VolumeViewSpec } from "../view-spec";
import type { DensityField } from "./density-field";
import { createFieldRay, findSurfaceDepth, MISS_DEPTH_MM } from "./ray-marching";
import { encodeScene, sceneLayout, VolumeScene } from "./volume-scene";

const Pick = d.struct({ uv: d.vec2f, depthMm: d.f32 });

const layout = tgpu.bindGroupLayout({ pick: { storage: Pick, access: "mutable" } });

const castPickRay = tgpu.computeFn({ workgroupSize: [1] })(() => {
  "use gpu";
  layout.$.pick.depthMm = findSurfaceDepth(createFieldRay(layout.$.pick.uv));
});

const getPipeline = cachePerRoot((root) => root.createComputePipeline({ compute: castPickRay }));

export async function pickSurface(
  volume: GpuVolume,
  field: DensityField,
  spec: VolumeViewSpec,
  positionPt: Vec2,
): Promise<Vec3 | null> {
  const { root } = volume;
  const { plane, size } = spec.viewport;
  await compilePipelines([getPipeline(root)]);
  const sceneValue = encodeScene(volume, field, spec, { widthPx: 1, heightPx: 1 });
  const scene = root.createUniform(VolumeScene, sceneValue);
  const uv: Vec2 = [positionPt[0] / size.widthPt, positionPt[1] / size.heightPt];
  const pick = root.createMutable(Pick, { uv, depthMm: 0 });
  try {
    getPipeline(root)
      .with(field.bindGroup)
      .with(root.createBindGroup(sceneLayout, { scene }))
      .with(root.createBindGroup(layout, { pick }))
      .dispatchWorkgroups(1);
    const { depthMm } = await pick.read();
    if (depthMm === MISS_DEPTH_MM) return null;
    const onPlaneMm = convertScreenToPatient(spec.viewport, positionPt);
    return translatePoint(onPlaneMm, getPlaneNormal(plane), depthMm);
  } finally {
    scene.buffer.destroy();
    pick.buffer.destroy();
  }
}
