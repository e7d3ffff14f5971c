#pragma once

#include <unistd.h>

#include <cerrno>

#include "ServiceError.h"

namespace lamina {

/// Returns the result of `call`, retrying on EINTR. Throws `ServiceError` on any other failure.
template <typename Call>
auto invokeSystemCall(const char* name, Call call) {
  while (true) {
    const auto result = call();
    if (result >= 0) return result;
    if (errno != EINTR) throw ServiceError::fromErrno(name, errno);
  }
}

/// Owns a descriptor and closes it on destruction.
class FileDescriptor {
 public:
  explicit FileDescriptor(int value) : value_(value) {}
  ~FileDescriptor() { ::close(value_); }
  FileDescriptor(const FileDescriptor&) = delete;
  FileDescriptor& operator=(const FileDescriptor&) = delete;

  int get() const { return value_; }

 private:
  int value_;
};

}  // namespace lamina
