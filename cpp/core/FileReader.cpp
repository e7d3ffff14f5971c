#include "FileReader.h"

#include <fcntl.h>
#include <sys/stat.h>

#include <algorithm>

namespace lamina {
namespace {

int openForReading(const std::string& path) {
  return invokeSystemCall("open", [&] { return ::open(path.c_str(), O_RDONLY | O_CLOEXEC); });
}

uint64_t getRegularFileLength(int descriptor) {
  struct stat status {};
  invokeSystemCall("fstat", [&] { return ::fstat(descriptor, &status); });
  if (!S_ISREG(status.st_mode)) {
    throw ServiceError(ErrorCode::Failed, "descriptor is not a regular file");
  }
  return static_cast<uint64_t>(status.st_size);
}

}  // namespace

FileReader::FileReader(const std::string& path) : FileReader(openForReading(path)) {}

FileReader::FileReader(int descriptor)
    : descriptor_(descriptor), byteLength_(getRegularFileLength(descriptor)) {}

Bytes FileReader::read(uint64_t byteOffset, uint64_t byteLength) const {
  if (byteOffset >= byteLength_) return {};
  Bytes bytes(std::min(byteLength, byteLength_ - byteOffset));
  size_t filledCount = 0;
  while (filledCount < bytes.size()) {
    const ssize_t readCount = invokeSystemCall("pread", [&] {
      return ::pread(descriptor_.get(), bytes.data() + filledCount, bytes.size() - filledCount,
                     static_cast<off_t>(byteOffset + filledCount));
    });
    if (readCount == 0) break;
    filledCount += static_cast<size_t>(readCount);
  }
  bytes.resize(filledCount);
  return bytes;
}

}  // namespace lamina
