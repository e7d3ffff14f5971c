import { unzipSync } from "fflate";
import { nodeCodecs } from "@test/services/node-codecs";
import { readZipEntries } from "../zip-directory";
import { encodeCentralHeader, encodeEndRecords } from "../zip-records";
import { createZipWriter, type ZipWriter } from "../zip-writer";

const CONTENT = Uint8Array.from({ length: 150_000 }, (_, index) => index % 251);

async function writeArchive(addEntries: (writer: ZipWriter) => Promise<void>) {
  const parts: Uint8Array[] = [];
  const writer = createZipWriter(nodeCodecs, { append: async (bytes) => void parts.push(bytes) });
  await addEntries(writer);
  await writer.finish();
  return new Uint8Array(Buffer.concat(parts));
}

test.each(["deflate", "store"] as const)(
  "fflate reads an entry written with %s",
  async (method) => {
    const archive = await writeArchive((writer) =>
      writer.addEntry("mâchoire.stl", CONTENT, method),
    );

    expect(Buffer.compare(unzipSync(archive)["mâchoire.stl"], CONTENT)).toBe(0);
  },
);

test("fflate reads a streamed entry", async () => {
  const archive = await writeArchive((writer) =>
    writer.addStreamedEntry("jaw.stl", async (entry) => {
      await entry.append(CONTENT.subarray(0, 84));
      await entry.append(CONTENT.subarray(84));
    }),
  );

  expect(Buffer.compare(unzipSync(archive)["jaw.stl"], CONTENT)).toBe(0);
});

test("an entry past 4 GiB keeps its offset through ZIP64 records", async () => {
  const entry = {
    name: "a",
    isDeflated: false,
    crc32: 1,
    byteLength: 2,
    compressedByteLength: 2,
    localHeaderOffset: 5e9,
  };
  const directoryOffset = 6e9;
  const header = encodeCentralHeader(entry);
  const endRecords = encodeEndRecords(1, directoryOffset, directoryOffset + header.length);
  const tail = new Uint8Array(Buffer.concat([CONTENT, header, endRecords]));
  const tailOffset = directoryOffset - CONTENT.length;
  const reader = {
    byteLength: tailOffset + tail.length,
    read: async (byteOffset: number, byteLength: number) =>
      tail.subarray(byteOffset - tailOffset).slice(0, byteLength).buffer,
    close: async () => undefined,
  };

  const entries = await readZipEntries(reader, { maxEntryCount: 1, maxUnpackedByteLength: 2 });

  expect(entries).toEqual([entry]);
});
