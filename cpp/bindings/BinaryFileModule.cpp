#include "BinaryFileModule.h"

namespace lamina {
namespace {

constexpr size_t kReadThreadCount = 4;

}  // namespace

// Writers and inflaters have state, so their executors have one thread and keep calls in order.
BinaryFileModule::BinaryFileModule(const std::shared_ptr<CallInvoker>& jsInvoker)
    : NativeBinaryFileCxxCxxSpec(jsInvoker),
      readExecutor_(jsInvoker, kReadThreadCount),
      writeExecutor_(jsInvoker, 1),
      codecExecutor_(jsInvoker, 1) {}

AsyncPromise<int> BinaryFileModule::openReader(jsi::Runtime& runtime, std::string path) {
  return readExecutor_.submit<int>(
      runtime, [this, path] { return readers_.add(std::make_shared<FileReader>(path)); });
}

AsyncPromise<int> BinaryFileModule::adoptDescriptor(jsi::Runtime& runtime, int descriptor) {
  return readExecutor_.submit<int>(runtime, [this, descriptor] {
    return readers_.add(std::make_shared<FileReader>(descriptor));
  });
}

double BinaryFileModule::getByteLength(jsi::Runtime&, int readerHandle) {
  return static_cast<double>(readers_.get(readerHandle)->getByteLength());
}

AsyncPromise<NativeBuffer> BinaryFileModule::read(jsi::Runtime& runtime, int readerHandle,
                                                  double byteOffset, double byteLength) {
  return readExecutor_.submit<NativeBuffer>(
      runtime, [reader = readers_.get(readerHandle), offset = toUnsignedInteger(byteOffset),
                length = toUnsignedInteger(byteLength)] {
        return NativeBuffer(reader->read(offset, length));
      });
}

void BinaryFileModule::closeReader(jsi::Runtime&, int readerHandle) {
  readers_.remove(readerHandle);
}

AsyncPromise<int> BinaryFileModule::openWriter(jsi::Runtime& runtime, std::string path) {
  return writeExecutor_.submit<int>(
      runtime, [this, path] { return writers_.add(std::make_shared<FileWriter>(path)); });
}

AsyncPromise<> BinaryFileModule::append(jsi::Runtime& runtime, int writerHandle,
                                        jsi::ArrayBuffer buffer, double byteOffset,
                                        double byteLength) {
  return writeExecutor_.submit<>(
      runtime, [this, writerHandle, bytes = copyRange(runtime, buffer, byteOffset, byteLength)] {
        writers_.get(writerHandle)->append(bytes);
      });
}

AsyncPromise<> BinaryFileModule::commit(jsi::Runtime& runtime, int writerHandle) {
  return writeExecutor_.submit<>(runtime, [this, writerHandle] {
    const auto writer = writers_.get(writerHandle);
    writers_.remove(writerHandle);
    writer->commit();
  });
}

AsyncPromise<> BinaryFileModule::discard(jsi::Runtime& runtime, int writerHandle) {
  return writeExecutor_.submit<>(runtime, [this, writerHandle] { writers_.remove(writerHandle); });
}

int BinaryFileModule::createInflater(jsi::Runtime&) {
  return inflaters_.add(std::make_shared<Inflater>());
}

AsyncPromise<NativeBuffer> BinaryFileModule::inflate(jsi::Runtime& runtime, int inflaterHandle,
                                                     jsi::ArrayBuffer buffer, double byteOffset,
                                                     double byteLength, double maxByteLength) {
  return codecExecutor_.submit<NativeBuffer>(
      runtime, [inflater = inflaters_.get(inflaterHandle),
                input = copyRange(runtime, buffer, byteOffset, byteLength),
                maxLength = toUnsignedInteger(maxByteLength)] {
        return NativeBuffer(inflater->inflate(input, maxLength));
      });
}

void BinaryFileModule::closeInflater(jsi::Runtime&, int inflaterHandle) {
  inflaters_.remove(inflaterHandle);
}

AsyncPromise<NativeBuffer> BinaryFileModule::deflate(jsi::Runtime& runtime, jsi::ArrayBuffer buffer,
                                                     double byteOffset, double byteLength,
                                                     bool hasZlibWrapper) {
  const DeflateFormat format = hasZlibWrapper ? DeflateFormat::Zlib : DeflateFormat::Raw;
  return codecExecutor_.submit<NativeBuffer>(
      runtime, [format, input = copyRange(runtime, buffer, byteOffset, byteLength)] {
        return NativeBuffer(deflateBytes(input, format));
      });
}

AsyncPromise<double> BinaryFileModule::computeCrc32(jsi::Runtime& runtime, jsi::ArrayBuffer buffer,
                                                    double byteOffset, double byteLength,
                                                    double previousCrc32) {
  return codecExecutor_.submit<double>(
      runtime, [input = copyRange(runtime, buffer, byteOffset, byteLength),
                initialValue = static_cast<uint32_t>(toUnsignedInteger(previousCrc32))] {
        return lamina::computeCrc32(input, initialValue);
      });
}

}  // namespace lamina
