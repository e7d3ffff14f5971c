import { decode, encode, Encoder, ExtensionCodec } from "@msgpack/msgpack";
import { concatenateBytes } from "@/core/files/byte-arrays";
import { HANDLE_EXTENSION_TYPE, type Command, type ServerMessage } from "../protocol";

/** Stands for a WebGPU object in the dev server. */
export class RemoteObject {
  readonly handle: number;
  label = "";

  constructor(handle: number) {
    this.handle = handle;
  }
}

const extensionCodec = new ExtensionCodec();
extensionCodec.register({
  type: HANDLE_EXTENSION_TYPE,
  encode: (value) =>
    value instanceof RemoteObject ? encode(value.handle, { initialBufferSize: 16 }) : null,
  decode: () => null,
});
const commandEncoder = new Encoder({ extensionCodec, ignoreUndefined: true });

export class Connection {
  /** The unique name gives each connection a worker of its own, which ends with the page. */
  private readonly worker = new SharedWorker(new URL("./socket-worker.ts", import.meta.url), {
    name: crypto.randomUUID(),
  });
  private readonly encodedCommands: Uint8Array[] = [];
  private readonly pendingRequests = new Map<number, PromiseWithResolvers<unknown>>();
  private readonly collectedObjects = new FinalizationRegistry<number>((target) =>
    this.enqueue({ target, method: "release", args: [] }),
  );
  private lastHandle = 0;
  private lastRequestId = 0;
  isClosed = false;

  constructor() {
    this.worker.port.onmessage = ({ data }) =>
      data ? this.receive(decode(data) as ServerMessage) : this.markClosed();
    this.worker.onerror = () => this.markClosed();
  }

  /** The server's object is released once the returned one has been garbage collected. */
  createObject(): RemoteObject {
    const object = new RemoteObject(++this.lastHandle);
    this.collectedObjects.register(object, object.handle);
    return object;
  }

  /** Calls a method without waiting. `result` stands for its return value from now on. */
  send(target: RemoteObject, method: string, args: unknown[] = [], result?: RemoteObject): void {
    this.enqueue({ target: target.handle, method, args, resultHandle: result?.handle });
  }

  /** Like `send`, for a method that returns a promise. Rejects when the connection closes. */
  request<Value>(
    target: RemoteObject,
    method: string,
    args: unknown[] = [],
    result?: RemoteObject,
  ): Promise<Value> {
    const requestId = ++this.lastRequestId;
    const reply = Promise.withResolvers<unknown>();
    this.pendingRequests.set(requestId, reply);
    this.enqueue({ target: target.handle, method, args, resultHandle: result?.handle, requestId });
    return reply.promise as Promise<Value>;
  }

  /** Encodes at once, because WebGPU lets the caller reuse its arguments after the call. */
  private enqueue(command: Command): void {
    if (this.isClosed) return this.markClosed();
    if (this.encodedCommands.length === 0) queueMicrotask(() => this.flush());
    this.encodedCommands.push(commandEncoder.encode(command));
  }

  private flush(): void {
    const batch = concatenateBytes(this.encodedCommands.splice(0));
    this.worker.port.postMessage(batch, [batch.buffer]);
  }

  private receive(message: ServerMessage): void {
    if (message.kind === "uncaught-error")
      return reportError(new Error(`WebGPU: ${message.errorMessage}`));
    const reply = this.pendingRequests.get(message.requestId);
    this.pendingRequests.delete(message.requestId);
    if (message.errorMessage)
      reply?.reject(new DOMException(message.errorMessage, "OperationError"));
    else reply?.resolve(message.value);
  }

  private markClosed(): void {
    this.isClosed = true;
    const error = new DOMException("The WebGPU proxy connection closed", "AbortError");
    this.pendingRequests.forEach((reply) => reply.reject(error));
    this.pendingRequests.clear();
  }
}
