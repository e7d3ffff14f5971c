#pragma once

#include <LaminaSpecsJSI.h>

#include <cmath>
#include <memory>
#include <string>

#include "../core/Bytes.h"
#include "../core/ServiceError.h"
#include "../core/WorkerPool.h"

namespace lamina {

namespace jsi = facebook::jsi;
using facebook::react::AsyncPromise;
using facebook::react::CallInvoker;

/// Bytes that become an `ArrayBuffer` without a copy.
class NativeBuffer {
 public:
  explicit NativeBuffer(Bytes bytes)
      : storage_(facebook::react::AsyncArrayBuffer::wrap(std::move(bytes)).getMutableBuffer()) {}

  jsi::ArrayBuffer toArrayBuffer(jsi::Runtime& runtime) const {
    jsi::ArrayBuffer buffer(runtime, storage_);
    // Otherwise the garbage collector sees a tiny object, and a volume's slabs accumulate.
    buffer.setExternalMemoryPressure(runtime, storage_->size());
    return buffer;
  }

 private:
  std::shared_ptr<jsi::MutableBuffer> storage_;
};

inline uint64_t toUnsignedInteger(double value) {
  constexpr double kMaxSafeInteger = 9007199254740991.0;
  if (value >= 0 && value <= kMaxSafeInteger && value == std::floor(value)) {
    return static_cast<uint64_t>(value);
  }
  throw ServiceError(ErrorCode::Failed,
                     "argument is " + std::to_string(value) + "; expected an unsigned integer");
}

/// JavaScript owns `buffer`, so a worker thread can only be given a copy.
inline Bytes copyRange(jsi::Runtime& runtime, const jsi::ArrayBuffer& buffer, double byteOffset,
                       double byteLength) {
  const uint64_t startOffset = toUnsignedInteger(byteOffset);
  const uint64_t endOffset = startOffset + toUnsignedInteger(byteLength);
  if (endOffset > buffer.size(runtime)) {
    throw ServiceError(ErrorCode::Failed, "byteOffset + byteLength exceeds the buffer's length");
  }
  const uint8_t* firstByte = buffer.data(runtime);
  return Bytes(firstByte + startOffset, firstByte + endOffset);
}

/// Runs tasks off the JavaScript thread and settles a promise with each result or exception.
class PromiseExecutor {
 public:
  PromiseExecutor(std::shared_ptr<CallInvoker> jsInvoker, size_t threadCount)
      : jsInvoker_(std::move(jsInvoker)), pool_(threadCount) {}

  /// `Result` is the return type of `task`, or empty when it returns nothing.
  template <typename... Result, typename Task>
  AsyncPromise<Result...> submit(jsi::Runtime& runtime, Task task) {
    AsyncPromise<Result...> promise(runtime, jsInvoker_);
    pool_.enqueue([promise, task = std::move(task)]() mutable {
      try {
        if constexpr (sizeof...(Result) == 0) {
          task();
          promise.resolve();
        } else {
          promise.resolve(task());
        }
      } catch (const std::exception& exception) {
        promise.reject(formatException(exception));
      }
    });
    return promise;
  }

 private:
  std::shared_ptr<CallInvoker> jsInvoker_;
  WorkerPool pool_;
};

}  // namespace lamina

template <>
struct facebook::react::Bridging<lamina::NativeBuffer> {
  static jsi::Value toJs(jsi::Runtime& runtime, const lamina::NativeBuffer& buffer) {
    return buffer.toArrayBuffer(runtime);
  }
};
