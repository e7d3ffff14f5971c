#include "FileWriter.h"

#include <fcntl.h>

#include <cstdio>
#include <cstdlib>
#include <string_view>

namespace lamina {
namespace {

constexpr std::string_view kTemporarySuffix = ".tmp";

/// Replaces the "XXXXXX" in `pathTemplate` with the characters that make the path unique.
int createTemporaryFile(std::string& pathTemplate) {
  return invokeSystemCall("mkstemps", [&] {
    return ::mkstemps(pathTemplate.data(), static_cast<int>(kTemporarySuffix.size()));
  });
}

int flushToStorage(int descriptor) {
#ifdef __APPLE__
  // Darwin's fsync lets the drive store the rename before the data.
  return ::fcntl(descriptor, F_FULLFSYNC);
#else
  return ::fsync(descriptor);
#endif
}

}  // namespace

FileWriter::FileWriter(const std::string& targetPath)
    : targetPath_(targetPath),
      temporaryPath_(targetPath + ".XXXXXX" + std::string(kTemporarySuffix)),
      descriptor_(createTemporaryFile(temporaryPath_)) {}

FileWriter::~FileWriter() {
  if (!isCommitted_) ::unlink(temporaryPath_.c_str());
}

void FileWriter::append(const Bytes& bytes) {
  size_t writtenCount = 0;
  while (writtenCount < bytes.size()) {
    writtenCount += static_cast<size_t>(invokeSystemCall("write", [&] {
      return ::write(descriptor_.get(), bytes.data() + writtenCount, bytes.size() - writtenCount);
    }));
  }
}

void FileWriter::commit() {
  invokeSystemCall("fsync", [&] { return flushToStorage(descriptor_.get()); });
  invokeSystemCall("rename", [&] { return ::rename(temporaryPath_.c_str(), targetPath_.c_str()); });
  isCommitted_ = true;
}

}  // namespace lamina
