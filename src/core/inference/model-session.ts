import type { VoxelGrid } from "@/core/geometry/voxel-grid";
import type { InferenceSession, Services } from "@/core/services";

export type InferenceServices = Pick<Services, "getAssetPath" | "createInferenceSession">;

/** A box of the study, in which soft tissue is 0 and dense bone is 1. */
export interface Crop {
  readonly grid: VoxelGrid;
  readonly values: Float32Array<ArrayBuffer>;
}

export interface Prediction {
  readonly grid: VoxelGrid;
  /** Four values for each voxel. */
  readonly probabilities: Float32Array;
}

export async function runNetwork(
  session: InferenceSession,
  { grid, values }: Crop,
  signal: AbortSignal,
): Promise<Prediction> {
  const [width, height, depth] = grid.dims;
  const output = await session.run({ shape: [1, 1, depth, height, width], values }, signal);
  return { grid, probabilities: output.values };
}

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
