#pragma once

#include <onnxruntime_cxx_api.h>

#include <string>
#include <vector>

#include "Bytes.h"

namespace lamina {

struct Tensor {
  std::vector<int64_t> shape;
  /// Row-major float32 values.
  Bytes bytes;
};

/// An ONNX model with one float32 input and one float32 output, run on the CPU.
class InferenceSession {
 public:
  explicit InferenceSession(const std::string& modelPath);

  /// Blocks. `runOptions.SetTerminate()`, from any thread, makes it throw at the next operator.
  Tensor run(Tensor input, const Ort::RunOptions& runOptions);

 private:
  Ort::Env environment_;
  Ort::Session session_;
  std::string inputName_;
  std::string outputName_;
};

}  // namespace lamina
