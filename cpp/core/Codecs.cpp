#include "Codecs.h"

#include <limits>
#include <memory>
#include <string>

#include "ServiceError.h"

namespace lamina {
namespace {

constexpr int kRawWindowBits = -MAX_WBITS;
constexpr int kMemoryLevel = 8;

/// Z_BUF_ERROR only means that zlib needs more input or more output space.
void throwIfFailed(const char* functionName, int status) {
  if (status == Z_OK || status == Z_STREAM_END || status == Z_BUF_ERROR) return;
  const ErrorCode code = status == Z_MEM_ERROR ? ErrorCode::OutOfMemory : ErrorCode::InvalidData;
  throw ServiceError(code, std::string(functionName) + " returned " + std::to_string(status));
}

uInt toZlibLength(size_t byteLength) {
  if (byteLength > std::numeric_limits<uInt>::max()) {
    throw ServiceError(ErrorCode::OutOfMemory,
                       "byteLength is " + std::to_string(byteLength) + "; the limit is 4 GiB");
  }
  return static_cast<uInt>(byteLength);
}

}  // namespace

Inflater::Inflater() { throwIfFailed("inflateInit2", inflateInit2(&stream_, kRawWindowBits)); }

Inflater::~Inflater() { inflateEnd(&stream_); }

void Inflater::queueInput(const Bytes& input) {
  if (input.empty()) return;
  queuedInput_.erase(queuedInput_.begin(), queuedInput_.end() - stream_.avail_in);
  queuedInput_.insert(queuedInput_.end(), input.begin(), input.end());
  stream_.next_in = queuedInput_.data();
  stream_.avail_in = toZlibLength(queuedInput_.size());
}

Bytes Inflater::inflate(const Bytes& input, size_t maxByteLength) {
  if (isFinished_) return {};
  queueInput(input);
  if (maxByteLength == 0) return {};

  stream_.avail_out = toZlibLength(maxByteLength);
  Bytes output(maxByteLength);
  stream_.next_out = output.data();
  const int status = ::inflate(&stream_, Z_NO_FLUSH);
  throwIfFailed("inflate", status);
  isFinished_ = status == Z_STREAM_END;
  output.resize(maxByteLength - stream_.avail_out);
  output.shrink_to_fit();
  return output;
}

Bytes deflateBytes(const Bytes& input, DeflateFormat format) {
  const int windowBits = format == DeflateFormat::Zlib ? MAX_WBITS : kRawWindowBits;
  z_stream stream{};
  throwIfFailed("deflateInit2", deflateInit2(&stream, Z_DEFAULT_COMPRESSION, Z_DEFLATED, windowBits,
                                             kMemoryLevel, Z_DEFAULT_STRATEGY));
  const std::unique_ptr<z_stream, int (*)(z_streamp)> streamGuard(&stream, deflateEnd);

  Bytes output(deflateBound(&stream, input.size()));
  stream.next_in = const_cast<uint8_t*>(input.data());
  stream.avail_in = toZlibLength(input.size());
  stream.next_out = output.data();
  stream.avail_out = toZlibLength(output.size());
  throwIfFailed("deflate", deflate(&stream, Z_FINISH));
  output.resize(stream.total_out);
  output.shrink_to_fit();
  return output;
}

uint32_t computeCrc32(const Bytes& input, uint32_t previousCrc32) {
  // zlib resets the checksum when it is given a null pointer, which an empty vector has.
  if (input.empty()) return previousCrc32;
  return static_cast<uint32_t>(crc32(previousCrc32, input.data(), toZlibLength(input.size())));
}

}  // namespace lamina
