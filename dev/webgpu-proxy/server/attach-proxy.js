const { fork } = require("node:child_process");
const { PROXY_PATH } = require("../protocol");

const LOOPBACK_ADDRESSES = ["127.0.0.1", "::1", "::ffff:127.0.0.1"];
const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\]):\d+$/;

/**
 * Accepts only the preview's own page on this machine: no other site and no rebound DNS name.
 *
 * @param {import("node:http").IncomingMessage} request
 * @returns {boolean}
 */
function isTrustedRequest({ headers: { host = "", origin }, socket: { remoteAddress = "" } }) {
  return (
    LOOPBACK_ADDRESSES.includes(remoteAddress) &&
    LOOPBACK_HOST.test(host) &&
    origin === `http://${host}`
  );
}

/**
 * Hands each page's socket to a process of its own, so that compiling a shader never blocks the
 * dev server and every GPU resource is freed when the page disconnects.
 *
 * @param {import("node:net").Server} server
 * @returns {void}
 */
function attachWebGpuProxy(server) {
  server.on("upgrade", (/** @type {import("node:http").IncomingMessage} */ request) => {
    const { url, method, headers, socket } = request;
    if (url !== PROXY_PATH) return;
    socket.on("error", () => socket.destroy());
    if (isTrustedRequest(request))
      fork(require.resolve("./gpu-process")).send({ method, headers }, socket);
    else socket.end("HTTP/1.1 403 Forbidden\r\n\r\n");
  });
}

module.exports = { attachWebGpuProxy };
