/**
 * The WebGPU proxy's wire protocol. Each WebSocket message is a sequence of MessagePack values:
 * `Command`s from the page, `ServerMessage`s from the server. A WebGPU object travels as a handle,
 * which the page assigns, so that only calls that return a promise wait for a reply.
 *
 * @typedef {object} Command
 * @property {number} target The handle of the object whose method is called.
 * @property {string} method
 * @property {unknown[]} args
 * @property {number} [resultHandle] The handle to assign to the result.
 * @property {number} [requestId] Present when the page waits for a reply.
 *
 * @typedef {{ kind: "reply", requestId: number, value?: unknown, errorMessage?: string }
 *   | { kind: "uncaught-error", errorMessage: string }} ServerMessage
 */

const PROXY_PATH = "/webgpu";
const GPU_HANDLE = 0;
/** The MessagePack extension type of a handle. */
const HANDLE_EXTENSION_TYPE = 0;

/** The only methods that the server calls on a WebGPU object, by interface. */
const FORWARDED_METHODS = {
  GPUDevice: [
    "createBindGroup",
    "createBindGroupLayout",
    "createBuffer",
    "createCommandEncoder",
    "createComputePipeline",
    "createComputePipelineAsync",
    "createPipelineLayout",
    "createRenderPipeline",
    "createRenderPipelineAsync",
    "createSampler",
    "createShaderModule",
    "createTexture",
    "destroy",
    "pushErrorScope",
  ],
  GPUQueue: ["onSubmittedWorkDone", "submit", "writeBuffer", "writeTexture"],
  GPUBuffer: ["destroy", "unmap"],
  GPUTexture: ["createView", "destroy"],
  GPUPipeline: ["getBindGroupLayout"],
  GPUCommandEncoder: [
    "beginComputePass",
    "beginRenderPass",
    "clearBuffer",
    "copyBufferToBuffer",
    "copyBufferToTexture",
    "copyTextureToBuffer",
    "copyTextureToTexture",
    "finish",
  ],
  GPUComputePassEncoder: [
    "dispatchWorkgroups",
    "dispatchWorkgroupsIndirect",
    "end",
    "setBindGroup",
    "setPipeline",
  ],
  GPURenderPassEncoder: [
    "draw",
    "drawIndexed",
    "drawIndexedIndirect",
    "drawIndirect",
    "end",
    "executeBundles",
    "setBindGroup",
    "setBlendConstant",
    "setIndexBuffer",
    "setPipeline",
    "setScissorRect",
    "setStencilReference",
    "setVertexBuffer",
    "setViewport",
  ],
  /** Samplers, bind groups and the other objects that have no methods. */
  GPUObject: [],
};

module.exports = { FORWARDED_METHODS, GPU_HANDLE, HANDLE_EXTENSION_TYPE, PROXY_PATH };
