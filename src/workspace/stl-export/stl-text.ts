import { GpuMemoryError } from "@/core/gpu/allocation";
import { ServiceError } from "@/core/services";

export function describeStlFailure(error: unknown): string {
  if (error instanceof ServiceError && error.code === "disk-full") {
    return "There isn’t enough free storage for this file. Your work is intact. Free some space, or choose reduced detail.";
  }
  if (error instanceof GpuMemoryError) {
    return "This device ran out of memory. Your work is intact. Close other apps and try again.";
  }
  return "The STL export didn’t finish. Your work is intact. Try again.";
}
