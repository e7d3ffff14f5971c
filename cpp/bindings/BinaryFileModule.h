#pragma once

#include "../core/Codecs.h"
#include "../core/FileReader.h"
#include "../core/FileWriter.h"
#include "../core/HandleTable.h"
#include "JsiSupport.h"

namespace lamina {

/// Implements src/specs/NativeBinaryFileCxx.ts.
class BinaryFileModule : public facebook::react::NativeBinaryFileCxxCxxSpec<BinaryFileModule> {
 public:
  explicit BinaryFileModule(const std::shared_ptr<CallInvoker>& jsInvoker);

  AsyncPromise<int> openReader(jsi::Runtime& runtime, std::string path);
  AsyncPromise<int> adoptDescriptor(jsi::Runtime& runtime, int descriptor);
  double getByteLength(jsi::Runtime& runtime, int readerHandle);
  AsyncPromise<NativeBuffer> read(jsi::Runtime& runtime, int readerHandle, double byteOffset,
                                  double byteLength);
  void closeReader(jsi::Runtime& runtime, int readerHandle);

  AsyncPromise<int> openWriter(jsi::Runtime& runtime, std::string path);
  AsyncPromise<> append(jsi::Runtime& runtime, int writerHandle, jsi::ArrayBuffer buffer,
                        double byteOffset, double byteLength);
  AsyncPromise<> commit(jsi::Runtime& runtime, int writerHandle);
  AsyncPromise<> discard(jsi::Runtime& runtime, int writerHandle);

  int createInflater(jsi::Runtime& runtime);
  AsyncPromise<NativeBuffer> inflate(jsi::Runtime& runtime, int inflaterHandle,
                                     jsi::ArrayBuffer buffer, double byteOffset, double byteLength,
                                     double maxByteLength);
  void closeInflater(jsi::Runtime& runtime, int inflaterHandle);
  AsyncPromise<NativeBuffer> deflate(jsi::Runtime& runtime, jsi::ArrayBuffer buffer,
                                     double byteOffset, double byteLength, bool hasZlibWrapper);
  AsyncPromise<double> computeCrc32(jsi::Runtime& runtime, jsi::ArrayBuffer buffer,
                                    double byteOffset, double byteLength, double previousCrc32);

 private:
  HandleTable<FileReader> readers_;
  HandleTable<FileWriter> writers_;
  HandleTable<Inflater> inflaters_;
  // Declared last, so that their tasks finish before the tables are destroyed.
  PromiseExecutor readExecutor_;
  PromiseExecutor writeExecutor_;
  PromiseExecutor codecExecutor_;
};

}  // namespace lamina
