/** The one device for GPU work outside an open study. It exists only while it is in use. */
import type { TgpuRoot } from "typegpu";
import type { Services } from "@/core/services";
import { createGpuRoot } from "./gpu-root";
import { cachePerKey } from "./root-cache";

interface DeviceLease {
  /** Requests the device on first use, and again after it is lost or detached. */
  getRoot(): Promise<TgpuRoot>;
  /** Stops sharing the device that `pendingRoot` gives: the caller now has to destroy it. */
  detachRoot(pendingRoot: Promise<TgpuRoot>): void;
  /** Releasing the last lease destroys the device. */
  release(): void;
}

interface SharedDevice {
  leaseCount: number;
  pendingRoot: Promise<TgpuRoot> | null;
}

const getSharedDevice = cachePerKey((): SharedDevice => ({ leaseCount: 0, pendingRoot: null }));

export function leaseSharedDevice(services: Pick<Services, "gpu">): DeviceLease {
  const shared = getSharedDevice(services);
  shared.leaseCount++;

  function detachRoot(pendingRoot: Promise<TgpuRoot>): void {
    if (shared.pendingRoot === pendingRoot) shared.pendingRoot = null;
  }

  function requestRoot(): Promise<TgpuRoot> {
    const pendingRoot = createGpuRoot(services.gpu);
    const loss = pendingRoot.then(({ device }) => device.lost);
    void Promise.allSettled([loss]).then(() => detachRoot(pendingRoot));
    return pendingRoot;
  }

  return {
    getRoot: () => (shared.pendingRoot ??= requestRoot()),
    detachRoot,
    release() {
      if (--shared.leaseCount > 0) return;
      void Promise.allSettled([shared.pendingRoot?.then(({ device }) => device.destroy())]);
      shared.pendingRoot = null;
    },
  };
}
