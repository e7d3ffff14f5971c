const { decode, decodeMulti, ExtensionCodec } = require("@msgpack/msgpack");
const { FORWARDED_METHODS, GPU_HANDLE, HANDLE_EXTENSION_TYPE } = require("../protocol");

/** @import { Command, ServerMessage } from "../protocol" */

const FORWARDED_METHOD_NAMES = new Set(Object.values(FORWARDED_METHODS).flat());

/**
 * @param {object} source A Dawn object, whose attributes are getters on its prototype.
 * @returns {object}
 */
function copyAttributes(source) {
  const names = Object.keys(Object.getPrototypeOf(source));
  return Object.fromEntries(names.map((name) => [name, Reflect.get(source, name)]));
}

/** Commands that read attributes or mapped memory, which a plain method call cannot reach. */
const CUSTOM_COMMANDS = {
  /** @type {(gpu: GPU) => Promise<GPUAdapter>} */
  async requestAdapter(gpu) {
    const adapter = await gpu.requestAdapter();
    if (!adapter)
      throw new Error("Dawn found no adapter; install Chromium or set VK_ICD_FILENAMES");
    return adapter;
  },
  /** @type {(adapter: GPUAdapter, descriptor?: GPUDeviceDescriptor) => Promise<GPUDevice>} */
  requestDevice: (adapter, descriptor) => adapter.requestDevice(descriptor),
  /** @type {(source: GPUAdapter | GPUDevice) => object} */
  getCapabilities: ({ features, limits }) => ({
    features: [...features],
    limits: copyAttributes(limits),
  }),
  /** @type {(device: GPUDevice) => GPUQueue} */
  getQueue: (device) => device.queue,
  /** @type {(device: GPUDevice) => Promise<object>} */
  waitForLoss: (device) => device.lost.then(({ reason, message }) => ({ reason, message })),
  /** @type {(device: GPUDevice) => Promise<object | null>} */
  popErrorScope: (device) =>
    device.popErrorScope().then((error) => error && { message: error.message }),
  /** @type {(buffer: GPUBuffer, mode: number, offset: number, size?: number) => Promise<Uint8Array>} */
  async mapAndRead(buffer, mode, offset, size) {
    await buffer.mapAsync(mode, offset, size);
    return new Uint8Array(buffer.getMappedRange(offset, size));
  },
  /** @type {(buffer: GPUBuffer, offset: number, bytes: Uint8Array) => void} */
  writeMappedRange: (buffer, offset, bytes) =>
    new Uint8Array(buffer.getMappedRange(offset, bytes.length)).set(bytes),
};

/**
 * @param {object} target
 * @param {string} method
 * @param {unknown[]} encodedArgs MessagePack has no `undefined`: an omitted argument is null.
 * @returns {unknown}
 */
function callMethod(target, method, encodedArgs) {
  const args = encodedArgs.map((arg) => arg ?? undefined);
  if (Object.hasOwn(CUSTOM_COMMANDS, method))
    return Reflect.get(CUSTOM_COMMANDS, method)(target, ...args);
  if (FORWARDED_METHOD_NAMES.has(method))
    return Reflect.apply(Reflect.get(target, method), target, args);
  throw new Error("The method is not in FORWARDED_METHODS");
}

/**
 * @param {GPU} gpu
 * @param {(message: ServerMessage) => void} sendMessage
 * @returns {(batch: Uint8Array) => void} Starts the commands of one WebSocket message, in order.
 */
function createCommandExecutor(gpu, sendMessage) {
  /** @type {Map<unknown, unknown>} */
  const objectByHandle = new Map([[GPU_HANDLE, gpu]]);
  const extensionCodec = new ExtensionCodec();
  extensionCodec.register({
    type: HANDLE_EXTENSION_TYPE,
    encode: () => null,
    decode: (bytes) => objectByHandle.get(decode(bytes)),
  });

  /** @type {(command: Command) => Promise<void>} */
  async function executeCommand({ target, method, args, resultHandle, requestId }) {
    if (method === "release") return void objectByHandle.delete(target);
    const result = callMethod(Object(objectByHandle.get(target)), method, args);
    const value = requestId === undefined ? result : await result;
    if (resultHandle !== undefined) objectByHandle.set(resultHandle, value);
    if (method === "requestDevice") {
      /** @type {GPUDevice} */ (value).addEventListener("uncapturederror", ({ error }) =>
        sendMessage({ kind: "uncaught-error", errorMessage: error.message }),
      );
    }
    if (requestId !== undefined)
      sendMessage({ kind: "reply", requestId, value: resultHandle === undefined ? value : null });
  }

  /** @type {(command: Command, error: Error) => void} */
  function reportFailure({ method, requestId }, error) {
    const errorMessage = `${method}: ${error.message}`;
    sendMessage(
      requestId === undefined
        ? { kind: "uncaught-error", errorMessage }
        : { kind: "reply", requestId, errorMessage },
    );
  }

  return (batch) => {
    // Decoding is lazy, so a command can refer to the result of an earlier one in the same batch.
    const commands = /** @type {Iterable<Command>} */ (decodeMulti(batch, { extensionCodec }));
    for (const command of commands) {
      executeCommand(command).catch((error) => reportFailure(command, error));
    }
  };
}

module.exports = { createCommandExecutor };
