import { FORWARDED_METHODS } from "../protocol";
import type { Connection, RemoteObject } from "./connection";

type InterfaceName = keyof typeof FORWARDED_METHODS;

/** Any other forwarded method returns nothing, or is overridden in `proxy-device.ts`. */
const RESULT_INTERFACE_BY_METHOD: Readonly<Record<string, InterfaceName | undefined>> = {
  beginComputePass: "GPUComputePassEncoder",
  beginRenderPass: "GPURenderPassEncoder",
  createBindGroup: "GPUObject",
  createBindGroupLayout: "GPUObject",
  createCommandEncoder: "GPUCommandEncoder",
  createComputePipeline: "GPUPipeline",
  createPipelineLayout: "GPUObject",
  createRenderPipeline: "GPUPipeline",
  createSampler: "GPUObject",
  createShaderModule: "GPUObject",
  createView: "GPUObject",
  finish: "GPUObject",
  getBindGroupLayout: "GPUObject",
};

/** Returns an object with exactly the methods of `interfaceName`: TypeGPU tells types apart by them. */
export function createForwardingObject(
  connection: Connection,
  interfaceName: InterfaceName,
): RemoteObject {
  const object = connection.createObject();

  function forwardCall(method: string, args: unknown[]): RemoteObject | undefined {
    const resultInterface = RESULT_INTERFACE_BY_METHOD[method];
    const result = resultInterface && createForwardingObject(connection, resultInterface);
    connection.send(object, method, args, result);
    return result;
  }

  for (const method of FORWARDED_METHODS[interfaceName]) {
    Reflect.set(object, method, (...args: unknown[]) => forwardCall(method, args));
  }
  return object;
}
