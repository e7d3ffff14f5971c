import type { InferenceSession, Services } from "@/core/services";

export type InferenceServices = Pick<Services, "getAssetPath" | "createInferenceSession">;

/** Loads `assets/models/<modelName>.onnx` for the duration of `operation`. */
export async function runWithSession<Result>(
  services: InferenceServices,
  modelName: string,
  operation: (session: InferenceSession) => Promise<Result>,
): Promise<Result> {
  const modelPath = await services.getAssetPath(`models/${modelName}.onnx`);
  const session = await services.createInferenceSession(modelPath);
  try {
    return await operation(session);
  } finally {
    await session.release();
  }
}
