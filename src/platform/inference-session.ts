import type { InferenceSession, Tensor } from "@/core/services";
import { CanceledError, throwIfAborted } from "@/core/tasks/cancellation";
import { NativeInference } from "@/specs/NativeInferenceCxx";
import { getBufferRange } from "./buffer-range";
import { callNative } from "./call-native";

interface NativeTensor {
  readonly shape: number[];
  readonly buffer: ArrayBuffer;
}

async function runModel(handle: number, input: Tensor): Promise<Tensor> {
  const output = await callNative("run", () =>
    NativeInference.run(handle, input.shape, ...getBufferRange(input.values)),
  );
  const { shape, buffer } = output as NativeTensor;
  return { shape, values: new Float32Array(buffer) };
}

/** Does not wait for the current operator to end; the native queue runs later calls after it. */
function runModelUntilAborted(handle: number, input: Tensor, signal: AbortSignal): Promise<Tensor> {
  return new Promise((resolve, reject) => {
    function cancelRun(): void {
      NativeInference.cancelRun(handle);
      reject(new CanceledError());
    }

    throwIfAborted(signal);
    signal.addEventListener("abort", cancelRun);
    runModel(handle, input)
      .finally(() => signal.removeEventListener("abort", cancelRun))
      .then(resolve, reject);
  });
}

export async function createInferenceSession(modelPath: string): Promise<InferenceSession> {
  const handle = await callNative("createSession", () => NativeInference.createSession(modelPath));
  return {
    run: (input, signal) => runModelUntilAborted(handle, input, signal),
    release: () => callNative("releaseSession", () => NativeInference.releaseSession(handle)),
  };
}
