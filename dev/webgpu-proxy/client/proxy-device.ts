import type { Connection, RemoteObject } from "./connection";
import { createForwardingObject } from "./forwarding-object";
import { createProxyBuffer } from "./proxy-buffer";

type Capabilities = Pick<GPUDevice, "features" | "limits">;

export async function requestCapabilities(
  connection: Connection,
  source: RemoteObject,
): Promise<Capabilities> {
  const { features, limits } = await connection.request<Capabilities>(source, "getCapabilities");
  return { features: new Set(features), limits };
}

/** As in `writeBuffer`, `offset` and `length` count a typed array's elements, and otherwise bytes. */
function getBytes(data: ArrayBuffer | ArrayBufferView, offset = 0, length = Infinity): Uint8Array {
  const elementByteLength = "BYTES_PER_ELEMENT" in data ? Number(data.BYTES_PER_ELEMENT) : 1;
  const bytes = ArrayBuffer.isView(data)
    ? new Uint8Array(data.buffer, data.byteOffset, data.byteLength)
    : new Uint8Array(data);
  return bytes.subarray(offset * elementByteLength, (offset + length) * elementByteLength);
}

function createProxyQueue(connection: Connection, device: RemoteObject): RemoteObject {
  const queue = createForwardingObject(connection, "GPUQueue");
  connection.send(device, "getQueue", [], queue);
  return Object.assign(queue, {
    writeBuffer: (
      buffer: GPUBuffer,
      bufferOffset: number,
      ...source: Parameters<typeof getBytes>
    ) => connection.send(queue, "writeBuffer", [buffer, bufferOffset, getBytes(...source)]),
    writeTexture: (
      destination: GPUTexelCopyTextureInfo,
      data: BufferSource,
      ...layoutAndSize: unknown[]
    ) => connection.send(queue, "writeTexture", [destination, getBytes(data), ...layoutAndSize]),
    // WebGPU resolves this on a lost device too.
    onSubmittedWorkDone: () =>
      connection.request(queue, "onSubmittedWorkDone").catch(() => undefined),
  });
}

function createProxyTexture(
  connection: Connection,
  device: RemoteObject,
  descriptor: GPUTextureDescriptor,
): RemoteObject {
  const { size, format, usage, dimension = "2d", mipLevelCount = 1, sampleCount = 1 } = descriptor;
  const [width, height = 1, depthOrArrayLayers = 1] =
    "width" in size ? [size.width, size.height, size.depthOrArrayLayers] : size;
  const texture = createForwardingObject(connection, "GPUTexture");
  connection.send(device, "createTexture", [descriptor], texture);
  return Object.assign(texture, {
    width,
    height,
    depthOrArrayLayers,
    format,
    usage,
    dimension,
    mipLevelCount,
    sampleCount,
  });
}

export async function requestProxyDevice(
  connection: Connection,
  adapter: RemoteObject,
  deviceDescriptor?: GPUDeviceDescriptor,
): Promise<RemoteObject> {
  const device = createForwardingObject(connection, "GPUDevice");
  await connection.request(adapter, "requestDevice", [deviceDescriptor], device);

  async function requestPipeline(method: string, descriptor: object): Promise<RemoteObject> {
    const pipeline = createForwardingObject(connection, "GPUPipeline");
    await connection.request(device, method, [descriptor], pipeline);
    return pipeline;
  }

  return Object.assign(device, await requestCapabilities(connection, device), {
    queue: createProxyQueue(connection, device),
    lost: connection
      .request(device, "waitForLoss")
      .catch(({ message }: Error) => ({ reason: "unknown", message })),
    createBuffer: (descriptor: GPUBufferDescriptor) =>
      createProxyBuffer(connection, device, descriptor),
    createTexture: (descriptor: GPUTextureDescriptor) =>
      createProxyTexture(connection, device, descriptor),
    createComputePipelineAsync: (descriptor: object) =>
      requestPipeline("createComputePipelineAsync", descriptor),
    createRenderPipelineAsync: (descriptor: object) =>
      requestPipeline("createRenderPipelineAsync", descriptor),
    // A lost device reports no errors.
    popErrorScope: () => connection.request(device, "popErrorScope").catch(() => null),
  });
}
