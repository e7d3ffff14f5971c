#pragma once

#include <string>

#include "Bytes.h"
#include "FileDescriptor.h"

namespace lamina {

/// Writes to a temporary sibling of the target, which destruction deletes unless it was committed.
class FileWriter {
 public:
  explicit FileWriter(const std::string& targetPath);
  ~FileWriter();

  void append(const Bytes& bytes);
  /// Flushes to storage, then atomically replaces the target.
  void commit();

 private:
  std::string targetPath_;
  std::string temporaryPath_;
  FileDescriptor descriptor_;
  bool isCommitted_ = false;
};

}  // namespace lamina
