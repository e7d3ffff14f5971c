import { GPU_HANDLE } from "../protocol";
import { Connection, RemoteObject } from "./connection";
import { requestCapabilities, requestProxyDevice } from "./proxy-device";
import { READ_BACK_FORMAT } from "./read-back-surface";

async function requestProxyAdapter(connection: Connection): Promise<RemoteObject | null> {
  const adapter = connection.createObject();
  try {
    await connection.request(new RemoteObject(GPU_HANDLE), "requestAdapter", [], adapter);
  } catch (error) {
    console.error(error);
    return null;
  }
  return Object.assign(adapter, await requestCapabilities(connection, adapter), {
    requestDevice: (descriptor?: GPUDeviceDescriptor) =>
      requestProxyDevice(connection, adapter, descriptor),
  });
}

/**
 * Returns the part of `GPU` that the app uses, forwarded to Dawn in the dev server. A closed
 * connection loses its devices, and the next adapter request opens another.
 */
export function createProxyGpu(): GPU {
  let connection: Connection | undefined;
  const gpu = {
    wgslLanguageFeatures: new Set(),
    getPreferredCanvasFormat: () => READ_BACK_FORMAT,
    requestAdapter(): Promise<RemoteObject | null> {
      if (!connection || connection.isClosed) connection = new Connection();
      return requestProxyAdapter(connection);
    },
  };
  return gpu as unknown as GPU;
}
