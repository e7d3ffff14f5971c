export interface GpuResourceCounts {
  readonly deviceCount: number;
  readonly bufferCount: number;
  readonly textureCount: number;
  readonly byteCount: number;
}

export interface GpuTracker {
  /** Pass it to the app in place of the tracked `GPU`. */
  readonly gpu: GPU;
  /** Counts what has not been destroyed. Losing a device destroys all that it created. */
  readonly countResources: () => GpuResourceCounts;
  readonly destroyDevices: () => void;
}

type DeviceCounts = Record<"bufferCount" | "textureCount" | "byteCount", number>;

function computeByteLength(resource: GPUBuffer | GPUTexture): number {
  if ("size" in resource) return resource.size;
  // Depth formats do not match, and take four bytes.
  const [, channels = "r", bitCount = "32"] = /^([rgba]+)(\d+)/.exec(resource.format) ?? [];
  const texelCount = resource.width * resource.height * resource.depthOrArrayLayers;
  return (texelCount * resource.sampleCount * channels.length * Number(bitCount)) / 8;
}

/** Holds no reference to `resource`, so that tracking does not keep it in memory. */
function countUntilDestroyed<Resource extends GPUBuffer | GPUTexture>(
  counts: DeviceCounts,
  countName: keyof DeviceCounts,
  resource: Resource,
): Resource {
  const destroyResource = resource.destroy.bind(resource);
  const byteLength = computeByteLength(resource);
  counts[countName]++;
  counts.byteCount += byteLength;
  resource.destroy = (): undefined => {
    counts[countName]--;
    counts.byteCount -= byteLength;
    resource.destroy = destroyResource;
    destroyResource();
  };
  return resource;
}

function trackDevice(device: GPUDevice): DeviceCounts {
  const counts = { bufferCount: 0, textureCount: 0, byteCount: 0 };
  const createBuffer = device.createBuffer.bind(device);
  const createTexture = device.createTexture.bind(device);
  device.createBuffer = (descriptor) =>
    countUntilDestroyed(counts, "bufferCount", createBuffer(descriptor));
  device.createTexture = (descriptor) =>
    countUntilDestroyed(counts, "textureCount", createTexture(descriptor));
  return counts;
}

/** `onDevice` receives each new device before the app does. */
export function trackGpu(gpu: GPU, onDevice?: (device: GPUDevice) => void): GpuTracker {
  const countsByDevice = new Map<GPUDevice, DeviceCounts>();

  async function requestAdapter(options?: GPURequestAdapterOptions): Promise<GPUAdapter | null> {
    const adapter = await gpu.requestAdapter(options);
    if (!adapter) return null;
    const requestDevice = adapter.requestDevice.bind(adapter);
    adapter.requestDevice = async (descriptor) => {
      const device = await requestDevice(descriptor);
      countsByDevice.set(device, trackDevice(device));
      void device.lost.then(() => countsByDevice.delete(device));
      onDevice?.(device);
      return device;
    };
    return adapter;
  }

  const sumCounts = (countName: keyof DeviceCounts): number =>
    [...countsByDevice.values()].reduce((sum, counts) => sum + counts[countName], 0);

  return {
    gpu: {
      requestAdapter,
      getPreferredCanvasFormat: () => gpu.getPreferredCanvasFormat(),
    } as GPU,
    countResources: () => ({
      deviceCount: countsByDevice.size,
      bufferCount: sumCounts("bufferCount"),
      textureCount: sumCounts("textureCount"),
      byteCount: sumCounts("byteCount"),
    }),
    destroyDevices: () => [...countsByDevice.keys()].forEach((device) => device.destroy()),
  };
}
