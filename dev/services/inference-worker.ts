import * as onnx from "onnxruntime-web/wasm";
import type { Tensor } from "@/core/services";

export interface InferenceRequest {
  readonly model: Blob;
  readonly input: Tensor;
}

export type InferenceResponse = { readonly output: Tensor } | { readonly errorMessage: string };

onnx.env.wasm.wasmPaths = `${location.origin}/onnxruntime/`;

/** A worker serves one model, which it loads for its first request. */
let session: onnx.InferenceSession | undefined;

async function runModel({ model, input }: InferenceRequest): Promise<InferenceResponse> {
  try {
    session ??= await onnx.InferenceSession.create(await model.arrayBuffer());
    const inputTensor = new onnx.Tensor("float32", input.values, input.shape);
    const outputs = await session.run({ [session.inputNames[0]]: inputTensor });
    const { dims, data } = outputs[session.outputNames[0]];
    return { output: { shape: dims, values: data as Float32Array } };
  } catch (error) {
    return { errorMessage: String(error) };
  }
}

addEventListener("message", async ({ data }: MessageEvent<InferenceRequest>) => {
  postMessage(await runModel(data));
});
