#pragma once

#include <string>

#include "Bytes.h"
#include "FileDescriptor.h"

namespace lamina {

/// Ranged reads of a regular file. `read` is safe to call from several threads.
class FileReader {
 public:
  explicit FileReader(const std::string& path);
  /// Takes ownership of `descriptor`, also when it throws.
  explicit FileReader(int descriptor);

  uint64_t getByteLength() const { return byteLength_; }
  /// Returns fewer than `byteLength` bytes only at the end of the file.
  Bytes read(uint64_t byteOffset, uint64_t byteLength) const;

 private:
  FileDescriptor descriptor_;
  uint64_t byteLength_;
};

}  // namespace lamina
