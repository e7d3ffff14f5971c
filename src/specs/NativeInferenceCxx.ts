/**
 * ONNX Runtime on a native thread, implemented in cpp/bindings/InferenceModule.cpp.
 *
 * A model has one float32 input and one float32 output. A rejection's message is
 * "<ServiceErrorCode>: <detail>".
 */
import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from "react-native";

export interface Spec extends TurboModule {
  createSession(modelPath: string): Promise<number>;
  /**
   * Copies the input from the `buffer` range before it returns. Resolves with `{ shape, buffer }`,
   * which codegen cannot declare because it allows no `ArrayBuffer` inside an object.
   */
  run(
    sessionHandle: number,
    shape: ReadonlyArray<number>,
    buffer: ArrayBuffer,
    byteOffset: number,
    byteLength: number,
  ): Promise<CodegenTypes.UnsafeObject>;
  /** Makes the pending run reject at its next operator. Later runs are unaffected. */
  cancelRun(sessionHandle: number): void;
  /** Cancels the pending run and frees the model. Ignores a handle that is no longer valid. */
  releaseSession(sessionHandle: number): Promise<void>;
}

export const NativeInference = TurboModuleRegistry.getEnforcing<Spec>("InferenceCxx");
