type BufferRange = [buffer: ArrayBuffer, byteOffset: number, byteLength: number];

/** Returns the arguments with which a C++ module takes the bytes of `view`. */
export function getBufferRange(view: ArrayBufferView): BufferRange {
  // Hermes has no SharedArrayBuffer.
  return [view.buffer as ArrayBuffer, view.byteOffset, view.byteLength];
}

/** Returns a buffer with exactly the bytes of `view`; a copy only when `view` covers a part. */
export function getExactBuffer(view: ArrayBufferView): ArrayBuffer {
  const [buffer, byteOffset, byteLength] = getBufferRange(view);
  return byteLength === buffer.byteLength
    ? buffer
    : buffer.slice(byteOffset, byteOffset + byteLength);
}
