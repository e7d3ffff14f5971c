import { binaryFile } from "@test/native-library-fakes";
import { codecService } from "../codec-service";

test("passes the input range and then the output limit to the inflater", async () => {
  binaryFile.createInflater.mockReturnValue(4);
  const bytes = new Uint8Array(10);

  await codecService.createInflater().inflate(bytes.subarray(1, 7), 500);

  expect(binaryFile.inflate).toHaveBeenCalledWith(4, bytes.buffer, 1, 6, 500);
});

test("computes the SHA-256 of the FIPS 180 example across updates", () => {
  const hash = codecService.createSha256();

  hash.update(new TextEncoder().encode("a"));
  hash.update(new TextEncoder().encode("bc"));

  expect(hash.digestHex()).toBe("ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad");
});

test.each([
  { method: "deflate", hasZlibWrapper: false },
  { method: "deflateZlib", hasZlibWrapper: true },
] as const)(
  "$method passes hasZlibWrapper as $hasZlibWrapper",
  async ({ method, hasZlibWrapper }) => {
    const bytes = new Uint8Array(10);

    await codecService[method](bytes);

    expect(binaryFile.deflate).toHaveBeenCalledWith(bytes.buffer, 0, 10, hasZlibWrapper);
  },
);
