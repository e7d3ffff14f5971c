import type { TgpuRoot } from "typegpu";
import { computeDistance, type Vec3 } from "@/core/geometry/vector";
import { planStlSurface } from "@/core/mesh/plan-stl";
import type { SurfaceRequest, SurfaceSource } from "@/core/mesh/surface-source";
import { writeStl } from "@/core/mesh/write-stl";
import { parseStl, type StlTriangle } from "./inspect-stl";

/** Writes a surface, by default Smooth at full detail, as STL and parses it again. */
export async function exportTriangles(
  root: TgpuRoot,
  request: SurfaceSource & Partial<SurfaceRequest>,
): Promise<StlTriangle[]> {
  const plan = await planStlSurface(root, { style: "smooth", stride: 1, ...request });
  const parts: Uint8Array[] = [];
  await writeStl(root, plan, { append: (bytes) => Promise.resolve(void parts.push(bytes)) });
  return parseStl(Buffer.concat(parts));
}

export function listRadii(triangles: readonly StlTriangle[], center: Vec3): number[] {
  return triangles.flatMap(({ corners }) =>
    corners.map((corner) => computeDistance(corner, center)),
  );
}
