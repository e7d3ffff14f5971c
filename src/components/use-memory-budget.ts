import { useServices } from "./services-context";
import { useSetting } from "./settings-context";

/** Returns the configured share of device memory, in bytes. */
export function useMemoryBudget(): number {
  return (useServices().device.totalMemoryBytes * useSetting("memoryPercent")) / 100;
}
