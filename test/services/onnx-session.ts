import type * as onnx from "onnxruntime-node";
import { ServiceError, type InferenceSession, type Tensor } from "@/core/services";
import { CanceledError, throwIfAborted } from "@/core/tasks/cancellation";

export function throwInferenceError(error: unknown): never {
  throw new ServiceError("failed", `ONNX Runtime failed: ${error}`);
}

/**
 * Adapts a session of ONNX Runtime's JavaScript API. That API cannot terminate a run, so a canceled
 * run rejects at once and finishes in the background, before the next run or the release.
 */
export function adaptOnnxSession(
  session: onnx.InferenceSession,
  OnnxTensor: typeof onnx.Tensor,
): InferenceSession {
  let lastRun: Promise<unknown> = Promise.resolve();

  async function runModel({ values, shape }: Tensor): Promise<Tensor> {
    const feeds = { [session.inputNames[0]]: new OnnxTensor("float32", values, shape) };
    const outputs = await session.run(feeds).catch(throwInferenceError);
    const { dims, data } = outputs[session.outputNames[0]];
    return { shape: [...dims], values: data as Float32Array };
  }

  return {
    run: (input, signal) =>
      new Promise((resolve, reject) => {
        throwIfAborted(signal);
        const rejectAsCanceled = (): void => reject(new CanceledError());
        signal.addEventListener("abort", rejectAsCanceled);
        lastRun = lastRun
          .then(() => runModel(input))
          .then(resolve, reject)
          .finally(() => signal.removeEventListener("abort", rejectAsCanceled));
      }),
    release: () => lastRun.then(() => session.release()),
  };
}
