#include "InferenceModule.h"

namespace lamina {

InferenceModule::InferenceModule(const std::shared_ptr<CallInvoker>& jsInvoker)
    : NativeInferenceCxxCxxSpec(jsInvoker), executor_(jsInvoker, 1) {}

AsyncPromise<int> InferenceModule::createSession(jsi::Runtime& runtime, std::string modelPath) {
  return executor_.submit<int>(runtime, [this, modelPath] {
    return sessions_.add(std::make_shared<InferenceSession>(modelPath));
  });
}

AsyncPromise<OutputTensor> InferenceModule::run(jsi::Runtime& runtime, int sessionHandle,
                                                std::vector<int> shape, jsi::ArrayBuffer buffer,
                                                double byteOffset, double byteLength) {
  const auto session = sessions_.get(sessionHandle);
  Tensor input{{shape.begin(), shape.end()}, copyRange(runtime, buffer, byteOffset, byteLength)};
  const auto runOptions = std::make_shared<Ort::RunOptions>();
  runOptionsByHandle_[sessionHandle] = runOptions;

  return executor_.submit<OutputTensor>(
      runtime, [session, runOptions, input = std::move(input)]() mutable {
        Tensor output = session->run(std::move(input), *runOptions);
        return OutputTensor{{output.shape.begin(), output.shape.end()},
                            NativeBuffer(std::move(output.bytes))};
      });
}

void InferenceModule::cancelRun(jsi::Runtime&, int sessionHandle) {
  if (const auto node = runOptionsByHandle_.extract(sessionHandle)) node.mapped()->SetTerminate();
}

AsyncPromise<> InferenceModule::releaseSession(jsi::Runtime& runtime, int sessionHandle) {
  cancelRun(runtime, sessionHandle);
  return executor_.submit<>(runtime, [this, sessionHandle] { sessions_.remove(sessionHandle); });
}

}  // namespace lamina
