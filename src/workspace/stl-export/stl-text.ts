import { GpuMemoryError } from "@/core/gpu/allocation";
import type { NamedPlan } from "@/core/mesh/export-stl";
import { ServiceError } from "@/core/services";

export function describeStlFailure(error: unknown): string {
  if (error instanceof ServiceError && error.code === "disk-full") {
    return "There isn’t enough free storage. Your work is intact. Free some space, or choose Reduced.";
  }
  if (error instanceof GpuMemoryError) {
    return "This device ran out of memory. Your work is intact. Close other apps and try again.";
  }
  return "The STL export didn’t finish. Your work is intact. Try again.";
}

/** Names the surfaces that were planned in more detail than `requestedStride`. */
export function describeFullDetail(
  surfaces: readonly NamedPlan[],
  requestedStride: number,
): string | undefined {
  const names = surfaces
    .filter(({ plan }) => plan.request.stride < requestedStride)
    .map(({ name }) => name);
  return names.length > 0 ? `Too thin to reduce, so kept in full: ${names.join(", ")}.` : undefined;
}
