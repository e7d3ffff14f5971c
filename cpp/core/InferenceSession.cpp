#include "InferenceSession.h"

#include <algorithm>
#include <functional>
#include <numeric>
#include <string_view>
#include <thread>

#include "ServiceError.h"

static_assert(ORT_API_VERSION == 24, "ONNX Runtime is pinned to 1.24: 1.29 sends telemetry");

namespace lamina {
namespace {

/// Phones have at most about four performance cores; a slower core would delay every operator.
constexpr unsigned kMaxThreadCount = 4;

ErrorCode mapOrtException(const Ort::Exception& exception) {
  // ONNX Runtime has no status code for a failed allocation; it reports the C++ exception's text.
  const std::string_view message = exception.what();
  if (message.find("bad_alloc") != std::string_view::npos) return ErrorCode::OutOfMemory;
  switch (exception.GetOrtErrorCode()) {
    case ORT_NO_SUCHFILE:
      return ErrorCode::NotFound;
    case ORT_INVALID_ARGUMENT:
    case ORT_INVALID_PROTOBUF:
    case ORT_INVALID_GRAPH:
      return ErrorCode::InvalidData;
    default:
      return ErrorCode::Failed;
  }
}

Ort::Session loadModel(const Ort::Env& environment, const std::string& modelPath) {
  Ort::SessionOptions options;
  const unsigned threadCount = std::clamp(std::thread::hardware_concurrency(), 1U, kMaxThreadCount);
  options.SetIntraOpNumThreads(static_cast<int>(threadCount));
  // The arena grows in powers of two and keeps its peak size until the session is released.
  options.DisableCpuMemArena();
  options.DisableMemPattern();
  try {
    return {environment, modelPath.c_str(), options};
  } catch (const Ort::Exception& exception) {
    throw ServiceError(mapOrtException(exception), exception.what());
  }
}

std::string getOnlyName(const std::vector<std::string>& names, const std::string& role) {
  if (names.size() == 1) return names.front();
  throw ServiceError(ErrorCode::InvalidData,
                     "model " + role + " count is " + std::to_string(names.size()) + "; expected 1");
}

Ort::Value wrapInput(Tensor& input) {
  const int64_t expectedByteLength = std::accumulate(input.shape.begin(), input.shape.end(),
                                                     int64_t{sizeof(float)}, std::multiplies<>());
  if (static_cast<int64_t>(input.bytes.size()) != expectedByteLength) {
    throw ServiceError(ErrorCode::InvalidData,
                       "input byteLength is " + std::to_string(input.bytes.size()) + "; expected " +
                           std::to_string(expectedByteLength));
  }
  const auto memoryInfo = Ort::MemoryInfo::CreateCpu(OrtDeviceAllocator, OrtMemTypeDefault);
  return Ort::Value::CreateTensor(memoryInfo, input.bytes.data(), input.bytes.size(),
                                  input.shape.data(), input.shape.size(),
                                  ONNX_TENSOR_ELEMENT_DATA_TYPE_FLOAT);
}

Tensor copyOutput(const Ort::Value& output) {
  const auto info = output.GetTensorTypeAndShapeInfo();
  if (info.GetElementType() != ONNX_TENSOR_ELEMENT_DATA_TYPE_FLOAT) {
    throw ServiceError(ErrorCode::InvalidData, "model output is not float32");
  }
  const auto* firstByte = static_cast<const uint8_t*>(output.GetTensorRawData());
  return {info.GetShape(), Bytes(firstByte, firstByte + info.GetElementCount() * sizeof(float))};
}

}  // namespace

InferenceSession::InferenceSession(const std::string& modelPath)
    : environment_(ORT_LOGGING_LEVEL_FATAL, "lamina"),
      session_(loadModel(environment_, modelPath)),
      inputName_(getOnlyName(session_.GetInputNames(), "input")),
      outputName_(getOnlyName(session_.GetOutputNames(), "output")) {}

Tensor InferenceSession::run(Tensor input, const Ort::RunOptions& runOptions) {
  const char* inputName = inputName_.c_str();
  const char* outputName = outputName_.c_str();
  try {
    const Ort::Value inputValue = wrapInput(input);
    return copyOutput(session_.Run(runOptions, &inputName, &inputValue, 1, &outputName, 1).front());
  } catch (const Ort::Exception& exception) {
    throw ServiceError(mapOrtException(exception), exception.what());
  }
}

}  // namespace lamina
