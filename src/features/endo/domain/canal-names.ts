import type { EndoTooth } from "@/core/study/records/endo";

export const CANAL_NAMES = ["MB1", "MB2", "DB", "P", "MB", "ML", "D", "DL", "B"];

const COMMON_NAMES_BY_JAW = {
  upper: ["MB1", "MB2", "DB", "P", "B"],
  lower: ["MB", "ML", "D", "DB", "DL"],
  unknown: ["MB", "ML", "DB", "D", "P"],
};

/** Returns as many names as fit in one row of the smallest phone. */
export function listCommonCanalNames({ jaw }: EndoTooth): readonly string[] {
  return COMMON_NAMES_BY_JAW[jaw ?? "unknown"];
}
