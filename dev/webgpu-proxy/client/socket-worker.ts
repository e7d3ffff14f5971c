/**
 * Relays between the page and the proxy's WebSocket; in both directions, null means "closed".
 * DevTools and Playwright copy every frame of a page's own sockets as base64, which makes uploading
 * a volume several times slower. They do not inspect a shared worker.
 */
import { PROXY_PATH } from "../protocol";

addEventListener("connect", (event) => {
  const [port] = (event as MessageEvent).ports;
  const socket = new WebSocket(`ws://${location.host}${PROXY_PATH}`);
  socket.binaryType = "arraybuffer";
  socket.onmessage = ({ data }) => port.postMessage(data, [data]);
  socket.onclose = () => port.postMessage(null);
  // The port queues the page's messages until it has a handler.
  socket.onopen = () => {
    port.onmessage = ({ data }) => (data ? socket.send(data) : socket.close());
  };
});
