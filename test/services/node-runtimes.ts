/** ONNX Runtime and CanvasKit load on first use, because most tests need neither. */
import { readFile } from "node:fs/promises";
import { availableParallelism } from "node:os";
import type { InferenceSession, SkiaApi } from "@/core/services";
import { adaptOnnxSession, throwInferenceError } from "./onnx-session";
import { addSystemFont } from "./system-font";

/** As in cpp/core/InferenceSession.cpp. */
const MAX_THREAD_COUNT = 4;

export async function createNodeInferenceSession(modelPath: string): Promise<InferenceSession> {
  const onnx: typeof import("onnxruntime-node") = require("onnxruntime-node");
  // With the default count, each thread is pinned to a core, which is slow on a busy machine.
  const options = { intraOpNumThreads: Math.min(availableParallelism(), MAX_THREAD_COUNT) };
  const session = await onnx.InferenceSession.create(modelPath, options).catch(throwInferenceError);
  return adaptOnnxSession(session, onnx.Tensor);
}

let skia: Promise<SkiaApi> | undefined;

async function createSkia(): Promise<SkiaApi> {
  const initializeCanvasKit = require("canvaskit-wasm/bin/full/canvaskit");
  const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web");
  const fontPath = require.resolve("@fontsource/unifont/files/unifont-latin-400-normal.woff");
  return addSystemFont(JsiSkApi(await initializeCanvasKit()), await readFile(fontPath));
}

export function loadNodeSkia(): Promise<SkiaApi> {
  skia ??= createSkia();
  return skia;
}
