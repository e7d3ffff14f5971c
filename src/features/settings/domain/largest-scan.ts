import { estimateMemoryBytes } from "@/core/dicom/importing/memory-estimate";

/** Returns the edge length, in voxels, of the largest cubic scan that fits `memoryBudgetBytes`. */
export function computeLargestScanEdge(memoryBudgetBytes: number): number {
  return Math.floor(Math.cbrt(memoryBudgetBytes / estimateMemoryBytes({ dims: [1, 1, 1] })));
}
