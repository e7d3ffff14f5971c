/** Runs one page's WebGPU calls on Dawn, and exits when that page or the dev server disconnects. */
const { encode } = require("@msgpack/msgpack");
const { WebSocketServer } = require("ws");
const { getDawnGpu, throttleDawnPolling } = require("../../../test/services/dawn");
const { createCommandExecutor } = require("./command-executor");

throttleDawnPolling();

/**
 * @param {import("ws").WebSocket} webSocket
 * @returns {void}
 */
function servePage(webSocket) {
  const executeCommands = createCommandExecutor(getDawnGpu(), (message) =>
    webSocket.send(encode(message, { ignoreUndefined: true })),
  );
  webSocket.on("message", executeCommands);
  webSocket.on("close", exitProcess);
}

/**
 * `process.exit` would run Dawn's destructors, which wait for the work that is still queued.
 *
 * @returns {void}
 */
function exitProcess() {
  process.kill(process.pid);
}

process.once("disconnect", exitProcess);
process.once("message", (request, socket) => {
  new WebSocketServer({ noServer: true, maxPayload: 0 }).handleUpgrade(
    /** @type {import("node:http").IncomingMessage} */ (request),
    /** @type {import("node:net").Socket} */ (socket),
    Buffer.alloc(0),
    servePage,
  );
});
