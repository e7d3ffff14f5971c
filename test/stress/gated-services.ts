import { writeBytes } from "@/core/files/file-io";
import type { FileReader, InferenceSession, Tensor, VideoWriter } from "@/core/services";
import { trackGpu, type GpuTracker } from "../services/gpu-tracker";
import { createNodeServices, type NodeServices } from "../services/node-services";
import { createOperationGate, type OperationGate } from "./operation-gate";

const CHANNEL_COUNT = 4;
/** In voxels of a model's input. */
const CUBE_HALF_SIZE = 10;

export interface GatedServices extends NodeServices {
  readonly gate: OperationGate;
  readonly gpuTracker: GpuTracker;
  /** Readers, writers, inflaters and inference sessions that the app has not closed. */
  readonly openHandles: ReadonlySet<object>;
  readonly countSubmissions: () => number;
}

/** Whatever the input, each model finds a cube at its center, except that no canal is found. */
function predictCube(modelPath: string, { shape: [, , depth, height, width] }: Tensor): Tensor {
  const shape = [1, depth, height, width, CHANNEL_COUNT];
  const values = new Float32Array(depth * height * width * CHANNEL_COUNT);
  if (modelPath.endsWith("canal.onnx")) return { shape, values };
  for (let z = depth / 2 - CUBE_HALF_SIZE; z < depth / 2 + CUBE_HALF_SIZE; z++) {
    for (let y = height / 2 - CUBE_HALF_SIZE; y < height / 2 + CUBE_HALF_SIZE; y++) {
      const centerIndex = width * (y + height * z) + width / 2;
      values.fill(
        1,
        (centerIndex - CUBE_HALF_SIZE) * CHANNEL_COUNT,
        (centerIndex + CUBE_HALF_SIZE) * CHANNEL_COUNT,
      );
    }
  }
  return { shape, values };
}

/** Node services whose slow calls pass through a gate, with a fake model and video encoder. */
export function createGatedServices(): GatedServices {
  const services = createNodeServices();
  const { files, sources, codecs } = services;
  const gate = createOperationGate();
  const openHandles = new Set<object>();
  let submissionCount = 0;

  function trackHandle<Handle extends object>(
    handle: Handle,
    ...closeNames: (keyof Handle)[]
  ): Handle {
    openHandles.add(handle);
    for (const name of closeNames) {
      const closeHandle = handle[name] as () => unknown;
      Reflect.set(handle, name, async () => {
        await closeHandle();
        openHandles.delete(handle);
      });
    }
    return handle;
  }

  const gateReader = (reader: FileReader): FileReader =>
    trackHandle(gate.intercept({ ...reader }, { read: "read", close: "other" }), "close");

  function gateDevice(device: GPUDevice): void {
    const createBuffer = device.createBuffer.bind(device);
    device.createBuffer = (descriptor) =>
      gate.intercept(createBuffer(descriptor), { mapAsync: "gpuWait" });
    gate.intercept(device, {
      createComputePipelineAsync: "other",
      createRenderPipelineAsync: "other",
    });
    // Dawn's getter returns a new object each time.
    const queue = gate.intercept(device.queue, { onSubmittedWorkDone: "gpuWait" });
    Object.defineProperty(device, "queue", { value: queue });
    const submit = queue.submit.bind(queue);
    queue.submit = (commandBuffers) => {
      submissionCount++;
      return submit(commandBuffers);
    };
  }
  const gpuTracker = trackGpu(services.gpu, gateDevice);

  return {
    ...services,
    gate,
    gpuTracker,
    openHandles,
    countSubmissions: () => submissionCount,
    gpu: gpuTracker.gpu,
    files: {
      ...gate.intercept(files, {
        openReader: "other",
        openWriter: "other",
        getInfo: "other",
        listDirectory: "other",
        createDirectory: "other",
        remove: "other",
      }),
      openReader: (path) => files.openReader(path).then(gateReader),
      async openWriter(path) {
        const writer = await files.openWriter(path);
        // An export writes its job's record before it starts.
        const append = path.startsWith(`${files.dataDirectory}/exports`) ? "other" : "append";
        gate.intercept(writer, { append, commit: "other", discard: "other" });
        return trackHandle(writer, "commit", "discard");
      },
    },
    sources: { ...sources, openReader: (file) => sources.openReader(file).then(gateReader) },
    codecs: {
      ...codecs,
      createInflater: () =>
        trackHandle(gate.intercept(codecs.createInflater(), { inflate: "inflate" }), "close"),
    },
    async createInferenceSession(modelPath) {
      const session: InferenceSession = {
        run: async (input) => predictCube(modelPath, input),
        release: () => Promise.resolve(),
      };
      return trackHandle(gate.intercept(session, { run: "inference" }), "release");
    },
    async createVideoWriter({ outputPath }) {
      const writer: VideoWriter = {
        appendFrame: () => Promise.resolve(),
        finish: () => writeBytes(files, outputPath, new Uint8Array(1)),
        cancel: () => Promise.resolve(),
      };
      return trackHandle(gate.intercept(writer, { appendFrame: "append" }), "finish", "cancel");
    },
  };
}
