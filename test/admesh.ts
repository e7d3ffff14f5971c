import { execFileSync } from "node:child_process";

const REPAIR_LABELS = [
  "Total disconnected facets",
  "Degenerate facets",
  "Edges fixed",
  "Facets removed",
  "Facets added",
  "Facets reversed",
  "Backwards edges",
  "Normals fixed",
];

export interface AdmeshReport {
  /** The labels of the repairs that admesh made. */
  readonly repairs: readonly string[];
  readonly facetCount: number;
  readonly volumeMm3: number;
  /** The center of the bounding box. */
  readonly centerMm: readonly [number, number, number];
}

export function runAdmesh(stlPath: string): AdmeshReport {
  const output = execFileSync("admesh", [stlPath], { encoding: "utf8" });
  const readFigure = (label: string): number =>
    Number(new RegExp(`${label} +[:=] +(-?[\\d.]+)`).exec(output)?.[1]);
  const [x, y, z] = ["X", "Y", "Z"].map(
    (axis) => (readFigure(`Min ${axis}`) + readFigure(`Max ${axis}`)) / 2,
  );
  return {
    repairs: REPAIR_LABELS.filter((label) => readFigure(label) !== 0),
    facetCount: readFigure("Number of facets"),
    volumeMm3: readFigure("Volume"),
    centerMm: [x, y, z],
  };
}
