#pragma once

#include <stdexcept>
#include <string>

namespace lamina {

/// Mirrors `ServiceErrorCode` in src/core/services.ts.
enum class ErrorCode { NotFound, AccessDenied, DiskFull, InvalidData, OutOfMemory, Failed };

/// `what()` is "<code>: <detail>", the form that src/platform parses. `detail` contains no path.
class ServiceError : public std::runtime_error {
 public:
  ServiceError(ErrorCode code, const std::string& detail);

  static ServiceError fromErrno(const char* systemCall, int errorNumber);
};

/// Formats any exception as "<code>: <detail>".
std::string formatException(const std::exception& exception);

}  // namespace lamina
