#pragma once

#include "../core/HandleTable.h"
#include "../core/InferenceSession.h"
#include "JsiSupport.h"

namespace lamina {

struct OutputTensor {
  std::vector<double> shape;
  NativeBuffer buffer;
};

/// Implements src/specs/NativeInferenceCxx.ts.
class InferenceModule : public facebook::react::NativeInferenceCxxCxxSpec<InferenceModule> {
 public:
  explicit InferenceModule(const std::shared_ptr<CallInvoker>& jsInvoker);

  AsyncPromise<int> createSession(jsi::Runtime& runtime, std::string modelPath);
  AsyncPromise<OutputTensor> run(jsi::Runtime& runtime, int sessionHandle, std::vector<int> shape,
                                 jsi::ArrayBuffer buffer, double byteOffset, double byteLength);
  void cancelRun(jsi::Runtime& runtime, int sessionHandle);
  AsyncPromise<> releaseSession(jsi::Runtime& runtime, int sessionHandle);

 private:
  HandleTable<InferenceSession> sessions_;
  /// The options of each session's latest run. Used on the JavaScript thread only.
  std::unordered_map<int, std::shared_ptr<Ort::RunOptions>> runOptionsByHandle_;
  // Declared last, so that its tasks finish before the sessions are destroyed.
  PromiseExecutor executor_;
};

}  // namespace lamina

template <>
struct facebook::react::Bridging<lamina::OutputTensor> {
  static jsi::Object toJs(jsi::Runtime& runtime, const lamina::OutputTensor& tensor) {
    jsi::Object object(runtime);
    object.setProperty(runtime, "shape", bridging::toJs(runtime, tensor.shape, nullptr));
    object.setProperty(runtime, "buffer", tensor.buffer.toArrayBuffer(runtime));
    return object;
  }
};
