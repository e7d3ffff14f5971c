#include "../core/InferenceSession.h"

#include "TestSupport.h"

namespace lamina {

/// The ONNX model `g (float[R, 3] x) => (float[3, R] y) { y = Transpose(x) }`, opset 17.
const Bytes kTransposeModel = {
    0x08, 0x08, 0x3a, 0x44, 0x0a, 0x13, 0x0a, 0x01, 0x78, 0x12, 0x01, 0x79, 0x22, 0x09, 0x54, 0x72,
    0x61, 0x6e, 0x73, 0x70, 0x6f, 0x73, 0x65, 0x3a, 0x00, 0x12, 0x01, 0x67, 0x5a, 0x14, 0x0a, 0x01,
    0x78, 0x12, 0x0f, 0x0a, 0x0d, 0x08, 0x01, 0x12, 0x09, 0x0a, 0x03, 0x12, 0x01, 0x52, 0x0a, 0x02,
    0x08, 0x03, 0x62, 0x14, 0x0a, 0x01, 0x79, 0x12, 0x0f, 0x0a, 0x0d, 0x08, 0x01, 0x12, 0x09, 0x0a,
    0x02, 0x08, 0x03, 0x0a, 0x03, 0x12, 0x01, 0x52, 0x42, 0x04, 0x0a, 0x00, 0x10, 0x11};

Tensor createTensor(std::vector<int64_t> shape, const std::vector<float>& values) {
  const auto* firstByte = reinterpret_cast<const uint8_t*>(values.data());
  return {std::move(shape), Bytes(firstByte, firstByte + values.size() * sizeof(float))};
}

class InferenceSessionTest : public TemporaryDirectoryTest {
 protected:
  InferenceSession session{createFile("model", {kTransposeModel.begin(), kTransposeModel.end()})};
  Ort::RunOptions runOptions;
};

TEST_F(InferenceSessionTest, ReturnsTheOutputWithItsShape) {
  const Tensor expected = createTensor({3, 2}, {1, 4, 2, 5, 3, 6});

  const Tensor output = session.run(createTensor({2, 3}, {1, 2, 3, 4, 5, 6}), runOptions);

  EXPECT_EQ(output.shape, expected.shape);
  EXPECT_EQ(output.bytes, expected.bytes);
}

TEST_F(InferenceSessionTest, RejectsValuesThatDoNotFillTheShape) {
  const Tensor input = createTensor({2, 3}, {1, 2, 3});

  EXPECT_EQ(captureErrorCode([&] { session.run(input, runOptions); }), "invalid-data");
}

TEST_F(InferenceSessionTest, RejectsAShapeThatTheModelDoesNotAccept) {
  const Tensor input = createTensor({1, 2}, {1, 2});

  EXPECT_EQ(captureErrorCode([&] { session.run(input, runOptions); }), "invalid-data");
}

TEST_F(InferenceSessionTest, FailsOnlyTheRunThatWasTerminated) {
  const Tensor input = createTensor({1, 3}, {1, 2, 3});

  runOptions.SetTerminate();

  EXPECT_EQ(captureErrorCode([&] { session.run(input, runOptions); }), "failed");
  EXPECT_EQ(captureErrorCode([&] { session.run(input, Ort::RunOptions()); }), "none");
}

TEST_F(InferenceSessionTest, ReportsAMissingModelAsNotFound) {
  EXPECT_EQ(captureErrorCode([&] { InferenceSession{getPath("missing")}; }), "not-found");
}

TEST_F(InferenceSessionTest, ReportsADamagedModelAsInvalidData) {
  const std::string modelPath = createFile("damaged", "not a model");

  EXPECT_EQ(captureErrorCode([&] { InferenceSession{modelPath}; }), "invalid-data");
}

}  // namespace lamina
