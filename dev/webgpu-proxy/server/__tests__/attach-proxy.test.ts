import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { decode, encode } from "@msgpack/msgpack";
import { WebSocket } from "ws";
import { GPU_HANDLE, PROXY_PATH } from "../../protocol";
import { attachWebGpuProxy } from "../attach-proxy";

const server = createServer();
let serverHost: string;

beforeAll(async () => {
  attachWebGpuProxy(server);
  await once(server.listen(0, "127.0.0.1"), "listening");
  serverHost = `127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterAll(() => void server.close());

function connect(headers: Record<string, string>) {
  return new WebSocket(`ws://${serverHost}${PROXY_PATH}`, { headers });
}

async function callGpuMethod(method: string) {
  const socket = connect({ Origin: `http://${serverHost}` });
  await once(socket, "open");
  socket.send(encode({ target: GPU_HANDLE, method, args: [], resultHandle: 1, requestId: 1 }));
  const [reply] = await once(socket, "message");
  socket.terminate();
  return decode(reply);
}

test("grants an adapter to the preview's own page", async () => {
  expect(await callGpuMethod("requestAdapter")).toEqual({
    kind: "reply",
    requestId: 1,
    value: null,
  });
});

test("refuses a method that is not on the list", async () => {
  expect(await callGpuMethod("toString")).toMatchObject({
    errorMessage: expect.stringContaining("not in FORWARDED_METHODS"),
  });
});

test.each<[string, Record<string, string>]>([
  ["another origin", { Origin: "http://other.invalid" }],
  ["no origin", {}],
  ["another host name", { Origin: "http://other.invalid:8080", Host: "other.invalid:8080" }],
])("refuses a connection with %s", async (_description, headers) => {
  await expect(once(connect(headers), "open")).rejects.toThrow("403");
});
