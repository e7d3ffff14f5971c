const timers = require("node:timers");
const { TestEnvironment } = require("jest-environment-node");
const { globals: webGpuGlobals } = require("webgpu");
const { getDawnGpu, throttleDawnPolling } = require("../services/dawn");

throttleDawnPolling();

/** Adds WebGPU, which has to be loaded outside Jest's sandbox, to the Node environment. */
module.exports = class DawnEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    // Native addons return the outer realm's Float32Array, which ONNX Runtime checks by instanceof.
    Object.assign(this.global, webGpuGlobals, { Float32Array, setImmediate: timers.setImmediate });
    Object.defineProperty(this.global, "dawnGpu", { get: getDawnGpu });
  }
};
