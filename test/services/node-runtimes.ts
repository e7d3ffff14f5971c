/** ONNX Runtime and CanvasKit load on first use, because most tests need neither. */
import type { InferenceSession, SkiaApi } from "@/core/services";
import { adaptOnnxSession, throwInferenceError } from "./onnx-session";

export async function createNodeInferenceSession(modelPath: string): Promise<InferenceSession> {
  const onnx: typeof import("onnxruntime-node") = require("onnxruntime-node");
  const session = await onnx.InferenceSession.create(modelPath).catch(throwInferenceError);
  return adaptOnnxSession(session, onnx.Tensor);
}

let skia: Promise<SkiaApi> | undefined;

async function createSkia(): Promise<SkiaApi> {
  const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
  const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web");
  return JsiSkApi(await initializeCanvasKit());
}

export function loadNodeSkia(): Promise<SkiaApi> {
  skia ??= createSkia();
  return skia;
}
