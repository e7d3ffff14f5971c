/** Traces as capsules. They stay visible through bone, dimmed where bone is in front. */
import { d, std, tgpu, type TgpuBindGroup, type TgpuRenderPass, type TgpuRoot } from "typegpu";
import { convertPatientToVoxel } from "@/core/geometry/voxel-grid";
import { parseColor } from "@/core/gpu/color";
import { cachePerRoot } from "@/core/gpu/root-cache";
import { createScratchResources } from "@/core/gpu/scratch-resources";
import type { VolumeViewSpec } from "../view-spec";
import { geometryLayout } from "./occlusion-shader";
import { createPlaneGrid, sceneLayout } from "./volume-scene";

interface TubeLayer {
  /** `bindGroups` fill `sceneLayout` and `geometryLayout`. */
  draw(pass: TgpuRenderPass, spec: VolumeViewSpec, bindGroups: readonly TgpuBindGroup[]): void;
  destroy(): void;
}

const OCCLUDED_OPACITY = 0.78;
const QUAD_VERTEX_COUNT = 4;

/** In view coordinates. */
const Capsule = d.struct({ startMm: d.vec3f, radiusMm: d.f32, endMm: d.vec3f, color: d.vec3f });

const capsuleLayout = tgpu.vertexLayout(d.arrayOf(Capsule), "instance");

const placeCapsuleQuad = tgpu.vertexFn({
  in: { vertexIndex: d.builtin.vertexIndex, ...Capsule.propTypes },
  out: { position: d.builtin.position, ...Capsule.propTypes },
})(({ vertexIndex, startMm, endMm, radiusMm, color }) => {
  "use gpu";
  const corner = d.vec2f(d.vec2u(vertexIndex & 1, vertexIndex >>> 1));
  const minMm = std.min(startMm.xy, endMm.xy).sub(radiusMm);
  const maxMm = std.max(startMm.xy, endMm.xy).add(radiusMm);
  const clip = std.mix(minMm, maxMm, corner).div(sceneLayout.$.scene.sizeMm).mul(d.vec2f(2, -2));
  return { position: d.vec4f(clip, 0, 1), startMm, endMm, radiusMm, color };
});

const shadeCapsule = tgpu.fragmentFn({
  in: { position: d.builtin.position, ...Capsule.propTypes },
  out: d.vec4f,
})(({ position, startMm, endMm, radiusMm, color }) => {
  "use gpu";
  const scene = sceneLayout.$.scene;
  const pointMm = position.xy.div(scene.sizePx).sub(0.5).mul(scene.sizeMm);
  const axis = endMm.xy.sub(startMm.xy);
  const fraction = std.dot(pointMm.sub(startMm.xy), axis) / std.max(std.dot(axis, axis), 1e-8);
  const nearestMm = std.mix(startMm, endMm, std.saturate(fraction));
  const distanceMm = std.distance(pointMm, nearestMm.xy);
  const height = std.sqrt(std.saturate(1 - (distanceMm / radiusMm) ** 2));
  const surfaceDepthMm = std.textureLoad(geometryLayout.$.geometry, d.vec2i(position.xy), 0).w;
  const isOccluded = surfaceDepthMm < nearestMm.z - height * radiusMm;
  const coverage = std.saturate(((radiusMm - distanceMm) * scene.sizePx.x) / scene.sizeMm.x);
  const opacity = coverage * std.select(d.f32(1), OCCLUDED_OPACITY, isOccluded);
  const litColor = color.mul(0.35 + 0.65 * height).add(0.15 * height ** 16);
  return d.vec4f(litColor.mul(opacity), opacity);
});

/** A capsule is brightest on its axis, so keeping the maximum joins capsules without seams. */
const KEEP_MAXIMUM = { operation: "max", srcFactor: "one", dstFactor: "one" } as const;

export const getTubePipeline = cachePerRoot((root) =>
  root.createRenderPipeline({
    attribs: capsuleLayout.attrib,
    vertex: placeCapsuleQuad,
    fragment: shadeCapsule,
    primitive: { topology: "triangle-strip" },
    targets: { format: "rgba8unorm", blend: { color: KEEP_MAXIMUM, alpha: KEEP_MAXIMUM } },
  }),
);

function listCapsules({ tubes = [], viewport }: VolumeViewSpec): d.InferInput<typeof Capsule>[] {
  const viewGrid = createPlaneGrid(viewport.plane);
  return tubes.flatMap((tube) => {
    const pointsMm = tube.pointsMm.map((pointMm) => convertPatientToVoxel(viewGrid, pointMm));
    const style = { radiusMm: tube.diameterMm / 2, color: parseColor(tube.color) };
    return pointsMm.map((startMm, index) => ({
      ...style,
      startMm,
      endMm: pointsMm.at(index + 1) ?? startMm,
    }));
  });
}

export function createTubeLayer(root: TgpuRoot): TubeLayer {
  const scratch = createScratchResources(([capsuleCount]) =>
    root.createBuffer(d.arrayOf(Capsule, capsuleCount)).$usage("vertex"),
  );
  return {
    draw(pass, spec, bindGroups) {
      const capsules = listCapsules(spec);
      if (capsules.length === 0) return;
      const buffer = scratch.reserve(capsules.length, 1);
      buffer.write(capsules);
      pass.setPipeline(getTubePipeline(root));
      pass.setVertexBuffer(capsuleLayout, buffer);
      for (const bindGroup of bindGroups) pass.setBindGroup(bindGroup);
      pass.draw(QUAD_VERTEX_COUNT, capsules.length);
    },
    destroy: () => scratch.destroy(),
  };
}
