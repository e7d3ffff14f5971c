#include "ServiceError.h"

#include <cerrno>
#include <new>
#include <system_error>

namespace lamina {
namespace {

std::string getCodeName(ErrorCode code) {
  switch (code) {
    case ErrorCode::NotFound:
      return "not-found";
    case ErrorCode::AccessDenied:
      return "access-denied";
    case ErrorCode::DiskFull:
      return "disk-full";
    case ErrorCode::InvalidData:
      return "invalid-data";
    case ErrorCode::OutOfMemory:
      return "out-of-memory";
    case ErrorCode::Failed:
      break;
  }
  return "failed";
}

ErrorCode mapErrno(int errorNumber) {
  switch (errorNumber) {
    case ENOENT:
    case ENOTDIR:
      return ErrorCode::NotFound;
    case EACCES:
    case EPERM:
      return ErrorCode::AccessDenied;
    case ENOSPC:
    case EDQUOT:
      return ErrorCode::DiskFull;
    case ENOMEM:
      return ErrorCode::OutOfMemory;
    default:
      return ErrorCode::Failed;
  }
}

}  // namespace

ServiceError::ServiceError(ErrorCode code, const std::string& detail)
    : std::runtime_error(getCodeName(code) + ": " + detail) {}

ServiceError ServiceError::fromErrno(const char* systemCall, int errorNumber) {
  const std::string reason = std::generic_category().message(errorNumber);
  return {mapErrno(errorNumber), std::string(systemCall) + " returned \"" + reason + "\""};
}

std::string formatException(const std::exception& exception) {
  if (dynamic_cast<const ServiceError*>(&exception) != nullptr) return exception.what();
  const bool isAllocationFailure = dynamic_cast<const std::bad_alloc*>(&exception) != nullptr;
  const ErrorCode code = isAllocationFailure ? ErrorCode::OutOfMemory : ErrorCode::Failed;
  return ServiceError(code, exception.what()).what();
}

}  // namespace lamina
