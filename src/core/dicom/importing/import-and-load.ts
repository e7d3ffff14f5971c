import type { TgpuRoot } from "typegpu";
import { leaseSharedDevice } from "@/core/gpu/shared-device";
import { compileOpeningPipelines } from "@/core/rendering/load-renderer";
import { createRenderer, type Renderer } from "@/core/rendering/renderer";
import type { Study } from "@/core/study/records/study";
import { throwIfAborted } from "@/core/tasks/cancellation";
import type { JobOptions } from "@/core/tasks/job-options";
import {
  startVolumeUpload,
  type UploadedVolume,
  type VolumeUpload,
} from "@/core/volume/gpu-volume";
import type { ImportServices } from "../scanning/input-file";
import { importSeries, type ImportRequest } from "./import-series";
import type { VoxelSink } from "./write-volume";

interface LoadedStudy {
  readonly study: Study;
  /** It owns its device. Null when the library already had the copy, or the GPU failed. */
  readonly renderer: Renderer | null;
}

interface GpuVoxelSink extends VoxelSink {
  getVolume(): UploadedVolume | undefined;
  discard(): void;
}

async function compileForCanvas(gpu: GPU | null, pendingRoot: Promise<TgpuRoot>): Promise<void> {
  if (gpu) await compileOpeningPipelines(await pendingRoot, gpu.getPreferredCanvasFormat());
}

/**
 * Requests the device and compiles the shaders of a later `importAndLoad`, so that both are ready
 * once the files are scanned and a series is chosen. Returns a function that releases the device.
 */
export function prepareImportDevice(services: ImportServices): () => void {
  const lease = leaseSharedDevice(services);
  // Whatever needs the device meets the same failure, and reports it.
  compileForCanvas(services.gpu, lease.getRoot()).catch(() => undefined);
  return lease.release;
}

/** A GPU fault only ends the upload: the copy goes on, and opening that copy reports the fault. */
function createGpuVoxelSink(gpu: GPU | null, pendingRoot: Promise<TgpuRoot>): GpuVoxelSink {
  let upload: VolumeUpload | undefined;
  let volume: UploadedVolume | undefined;

  function discard(): undefined {
    upload?.destroy();
    upload = undefined;
  }

  return {
    async open(format) {
      upload = await pendingRoot.then((root) => startVolumeUpload(root, format)).catch(discard);
    },
    async appendSlice(voxels) {
      await upload?.appendSlices(voxels).catch(discard);
    },
    async finish() {
      volume = await compileForCanvas(gpu, pendingRoot)
        .then(() => upload?.finish())
        .catch(discard);
    },
    getVolume: () => volume,
    discard,
  };
}

/** Like `importSeries`, and uploads each slice as it is copied, so the copy is not read back. */
export async function importAndLoad(
  services: ImportServices,
  request: ImportRequest,
  options: JobOptions = {},
): Promise<LoadedStudy> {
  const lease = leaseSharedDevice(services);
  const pendingRoot = lease.getRoot();
  const voxelSink = createGpuVoxelSink(services.gpu, pendingRoot);
  try {
    const study = await importSeries(services, { ...request, voxelSink }, options);
    throwIfAborted(options.signal);
    const volume = voxelSink.getVolume();
    if (!volume) return { study, renderer: null };
    lease.detachRoot(pendingRoot);
    return { study, renderer: createRenderer({ ...volume, study }) };
  } catch (error) {
    voxelSink.discard();
    throw error;
  } finally {
    lease.release();
  }
}
