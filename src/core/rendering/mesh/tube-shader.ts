/** Draws each segment of a tube as one instance of a capsule, which needs no vertex buffer. */
import { d, std, tgpu } from "typegpu";
import { parseColor } from "@/core/gpu/color";
import type { Tube } from "../view-spec";
import { convertToView, projectToClip, SurfaceVaryings } from "./mesh-shaders";

const SECTOR_COUNT = 12;
const BANDS_PER_HEMISPHERE = 3;
/** Two hemispheres, and the cylinder between them. */
const BAND_COUNT = 2 * BANDS_PER_HEMISPHERE + 1;
const VERTICES_PER_QUAD = 6;
export const CAPSULE_VERTEX_COUNT = BAND_COUNT * SECTOR_COUNT * VERTICES_PER_QUAD;
/** Gives the capsule of a single point an axis. */
const AXIS_BIAS_MM = d.vec3f(0, 0, 1e-4);

/** The sector and ring offsets of a quad's vertices. */
const QUAD_CORNERS = tgpu.const(d.arrayOf(d.vec2u, VERTICES_PER_QUAD), [
  d.vec2u(0, 0),
  d.vec2u(1, 0),
  d.vec2u(1, 1),
  d.vec2u(0, 0),
  d.vec2u(1, 1),
  d.vec2u(0, 1),
]);

export const Capsule = d.struct({
  startMm: d.vec3f,
  radiusMm: d.f32,
  endMm: d.vec3f,
  color: d.vec3f,
});

export const capsuleLayout = tgpu.bindGroupLayout({ capsules: { storage: d.arrayOf(Capsule) } });

export function listCapsules(tubes: readonly Tube[]): d.InferInput<typeof Capsule>[] {
  return tubes.flatMap(({ pointsMm, diameterMm, color }) => {
    const style = { radiusMm: diameterMm / 2, color: parseColor(color) };
    return pointsMm.map((endMm, index) => ({
      startMm: pointsMm[Math.max(index - 1, 0)],
      endMm,
      ...style,
    }));
  });
}

export const transformCapsuleVertex = tgpu.vertexFn({
  in: { vertexIndex: d.builtin.vertexIndex, capsuleIndex: d.builtin.instanceIndex },
  out: SurfaceVaryings,
})(({ vertexIndex, capsuleIndex }) => {
  "use gpu";
  const capsule = capsuleLayout.$.capsules[capsuleIndex];
  const quadIndex = std.intdiv(vertexIndex, VERTICES_PER_QUAD);
  const corner = QUAD_CORNERS.$[vertexIndex % VERTICES_PER_QUAD];
  const ring = std.intdiv(quadIndex, SECTOR_COUNT) + corner.y;
  const isAtEnd = ring > BANDS_PER_HEMISPHERE;
  const latitude = ((d.f32(ring) - d.f32(isAtEnd)) / BANDS_PER_HEMISPHERE - 1) * (Math.PI / 2);
  const longitude = (d.f32((quadIndex + corner.x) % SECTOR_COUNT) / SECTOR_COUNT) * (2 * Math.PI);

  const axis = std.normalize(capsule.endMm.sub(capsule.startMm).add(AXIS_BIAS_MM));
  const reference = std.select(d.vec3f(1, 0, 0), d.vec3f(0, 1, 0), std.abs(axis.x) > 0.5);
  const tangent = std.normalize(std.cross(reference, axis));
  const radial = tangent
    .mul(std.cos(longitude))
    .add(std.cross(axis, tangent).mul(std.sin(longitude)));
  const normal = radial.mul(std.cos(latitude)).add(axis.mul(std.sin(latitude)));
  const centerMm = std.select(capsule.startMm, capsule.endMm, isAtEnd);
  return {
    position: projectToClip(centerMm.add(normal.mul(capsule.radiusMm))),
    normal: convertToView(normal),
    color: d.vec4f(capsule.color, 1),
  };
});
