import { deflateRawSync } from "node:zlib";
import { nodeCodecs } from "../node-codecs";

test("the inflater holds back output beyond maxByteLength for the next call", async () => {
  const inflater = nodeCodecs.createInflater();

  const first = await inflater.inflate(deflateRawSync("abcde"), 3);
  const second = await inflater.inflate(new Uint8Array(), 3);

  expect([first, second].map((bytes) => Buffer.from(bytes).toString())).toEqual(["abc", "de"]);
});

test("the inflater rejects an invalid stream", async () => {
  const result = nodeCodecs.createInflater().inflate(Uint8Array.of(0xff, 0xff), 10);

  await expect(result).rejects.toMatchObject({ code: "invalid-data" });
});
