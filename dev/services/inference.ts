import { ServiceError, type InferenceSession, type Tensor } from "@/core/services";
import { CanceledError, throwIfAborted } from "@/core/tasks/cancellation";
import { getFile } from "./files";
import type { InferenceRequest, InferenceResponse } from "./inference-worker";

function createRunError(message: string): ServiceError {
  return new ServiceError(message.includes("bad_alloc") ? "out-of-memory" : "failed", message);
}

function requestInference(
  worker: Worker,
  request: InferenceRequest,
  signal: AbortSignal,
): Promise<Tensor> {
  const { promise, resolve, reject } = Promise.withResolvers<Tensor>();
  const rejectAsCanceled = (): void => reject(new CanceledError());
  signal.addEventListener("abort", rejectAsCanceled);
  worker.onerror = ({ message }) => reject(new ServiceError("failed", message));
  worker.onmessage = ({ data }: MessageEvent<InferenceResponse>) =>
    "output" in data ? resolve(data.output) : reject(createRunError(data.errorMessage));
  worker.postMessage(request);
  return promise.finally(() => signal.removeEventListener("abort", rejectAsCanceled));
}

/** Runs the model in a worker. A canceled run terminates the worker; the next run starts another. */
export async function createInferenceSession(modelPath: string): Promise<InferenceSession> {
  const model = await getFile(modelPath);
  let worker: Worker | null = null;

  function terminateWorker(): void {
    worker?.terminate();
    worker = null;
  }

  return {
    async run(input, signal) {
      throwIfAborted(signal);
      worker ??= new Worker(new URL("./inference-worker.ts", import.meta.url));
      try {
        return await requestInference(worker, { model, input }, signal);
      } catch (error) {
        terminateWorker();
        throw error;
      }
    },
    release: async () => terminateWorker(),
  };
}
