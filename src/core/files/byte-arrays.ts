export function concatenateBytes(parts: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(parts.reduce((byteLength, part) => byteLength + part.length, 0));
  let byteOffset = 0;
  for (const part of parts) {
    bytes.set(part, byteOffset);
    byteOffset += part.length;
  }
  return bytes;
}

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
