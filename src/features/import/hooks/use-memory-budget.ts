import { useServices } from "@/components/services-context";
import { useSetting } from "@/components/settings-context";

/** Returns the configured share of device memory, in bytes. */
export function useMemoryBudget(): number {
  return (useServices().device.totalMemoryBytes * useSetting("memoryPercent")) / 100;
}
