import type { Connection, RemoteObject } from "./connection";

interface MappedRange {
  readonly byteOffset: number;
  readonly bytes: Uint8Array;
}

/** Supports the two mappings that the app uses: writing at creation, and `GPUMapMode.READ`. */
export function createProxyBuffer(
  connection: Connection,
  device: RemoteObject,
  descriptor: GPUBufferDescriptor,
): RemoteObject {
  const { size, usage, mappedAtCreation } = descriptor;
  const mapState = mappedAtCreation ? "mapped" : "unmapped";
  const buffer = Object.assign(connection.createObject(), { size, usage, mapState });
  const writtenRanges: MappedRange[] = [];
  let readRange: MappedRange | null = null;

  async function mapAsync(
    mode: GPUMapModeFlags,
    byteOffset = 0,
    byteLength?: number,
  ): Promise<void> {
    if (mode !== GPUMapMode.READ) throw new Error(`mode is ${mode}; the proxy supports only READ`);
    buffer.mapState = "pending";
    try {
      const bytes = await connection.request<Uint8Array>(buffer, "mapAndRead", [
        mode,
        byteOffset,
        byteLength,
      ]);
      readRange = { byteOffset, bytes };
    } finally {
      buffer.mapState = readRange ? "mapped" : "unmapped";
    }
  }

  function getMappedRange(byteOffset = 0, byteLength = size - byteOffset): ArrayBuffer {
    if (readRange) {
      const start = byteOffset - readRange.byteOffset;
      return readRange.bytes.slice(start, start + byteLength).buffer;
    }
    const bytes = new Uint8Array(byteLength);
    writtenRanges.push({ byteOffset, bytes });
    return bytes.buffer;
  }

  function endMapping(method: "unmap" | "destroy"): void {
    for (const { byteOffset, bytes } of writtenRanges.splice(0)) {
      connection.send(buffer, "writeMappedRange", [byteOffset, bytes]);
    }
    readRange = null;
    buffer.mapState = "unmapped";
    connection.send(buffer, method);
  }

  connection.send(device, "createBuffer", [descriptor], buffer);
  return Object.assign(buffer, {
    mapAsync,
    getMappedRange,
    unmap: () => endMapping("unmap"),
    destroy: () => endMapping("destroy"),
  });
}
