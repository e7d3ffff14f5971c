#pragma once

#include <zlib.h>

#include "Bytes.h"

namespace lamina {

/// Decodes one raw deflate stream (RFC 1951) in bounded pieces. Bytes after its end are ignored.
class Inflater {
 public:
  Inflater();
  ~Inflater();
  Inflater(const Inflater&) = delete;
  Inflater& operator=(const Inflater&) = delete;

  /// Queues `input`. A result shorter than `maxByteLength` means that the queue is consumed.
  Bytes inflate(const Bytes& input, size_t maxByteLength);

 private:
  void queueInput(const Bytes& input);

  z_stream stream_{};
  /// Its last `stream_.avail_in` bytes are not consumed yet.
  Bytes queuedInput_;
  bool isFinished_ = false;
};

/// `Raw` is RFC 1951. `Zlib` adds the header and checksum of RFC 1950.
enum class DeflateFormat { Raw, Zlib };

Bytes deflateBytes(const Bytes& input, DeflateFormat format);

uint32_t computeCrc32(const Bytes& input, uint32_t previousCrc32);

}  // namespace lamina
