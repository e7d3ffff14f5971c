import { readFileSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import { ENCODING_NAMES, type EncodingName } from "@test/builders/dicom-file";
import {
  createSeriesDirectory,
  createTemporaryFile,
  readStoredValues,
  zipDirectory,
} from "@test/import-fixtures";
import { importPath } from "@test/import-path";
import { inspectDicom } from "@test/inspect-dicom";
import { createNodeServices } from "@test/services/node-services";

const SEED = 20260314;
/** The files here are under 3 KB, so a larger request can only come from an unchecked length. */
const MAX_REQUEST_BYTE_LENGTH = 4 * 2 ** 20;

const volumeArbitrary = fc
  .record({
    dims: fc.tuple(
      fc.integer({ min: 1, max: 40 }),
      fc.integer({ min: 1, max: 40 }),
      fc.integer({ min: 1, max: 4 }),
    ),
    bitsAllocated: fc.constantFrom(8, 16),
    unusedBitCount: fc.integer({ min: 0, max: 4 }),
    signed: fc.boolean(),
    isMultiFrame: fc.boolean(),
    runLength: fc.constantFrom(1, 3, 200),
    words: fc.array(fc.nat(0xffff), { minLength: 31, maxLength: 97 }),
  })
  .map(({ unusedBitCount, runLength, words, ...options }) => {
    const [columnCount, rowCount, sliceCount] = options.dims;
    const bitsStored = options.bitsAllocated - unusedBitCount;
    const minValue = options.signed ? -(2 ** (bitsStored - 1)) : 0;
    const values = Array.from(
      { length: columnCount * rowCount * sliceCount },
      (_, index) =>
        minValue + (words[Math.floor(index / runLength) % words.length] % 2 ** bitsStored),
    );
    const getValue = (column: number, row: number, slice: number) =>
      values[(slice * rowCount + row) * columnCount + column];
    return { values, options: { ...options, bitsStored, getValue } };
  });

function createInput(format: EncodingName | "zip") {
  if (format === "zip") return zipDirectory(createSeriesDirectory());
  return readFileSync(
    join(createSeriesDirectory({ encoding: format, isMultiFrame: true }), "0.dcm"),
  );
}

/** `inspectDicom` rejects for any error that is not a typed refusal, the one thrown here included. */
function inspectWithBoundedReads(bytes: Uint8Array) {
  const services = createNodeServices();
  const { openReader } = services.sources;
  services.sources.openReader = async (file) => {
    const reader = await openReader(file);
    const read = (byteOffset: number, byteLength: number) => {
      if (byteLength > MAX_REQUEST_BYTE_LENGTH) throw new Error(`byteLength is ${byteLength}`);
      return reader.read(byteOffset, byteLength);
    };
    return { ...reader, read };
  };
  return inspectDicom(services, createTemporaryFile("input", bytes));
}

test.each(ENCODING_NAMES)("random volumes round-trip in %s", async (encoding) => {
  const property = fc.asyncProperty(volumeArbitrary, async ({ values, options }) => {
    const services = createNodeServices();

    const study = await importPath(services, createSeriesDirectory({ ...options, encoding }));

    expect(await readStoredValues(services.files, study)).toEqual(values);
  });
  await fc.assert(property, { seed: SEED, numRuns: 15 });
});

describe.each([...ENCODING_NAMES, "zip" as const])("a damaged %s file", (format) => {
  test("is refused when truncated", async () => {
    const bytes = createInput(format);
    // The last bytes can be a delimiter or the end of a deflate stream, which hold no pixels.
    const property = fc.asyncProperty(fc.nat(bytes.length - 12), async (byteLength) => {
      const reports = await inspectWithBoundedReads(bytes.subarray(0, byteLength));

      expect(reports).toMatchObject([{ outcome: "reject" }]);
    });
    await fc.assert(property, { seed: SEED, numRuns: 30, unbiased: true });
  });

  test("opens or gives a typed refusal when mutated", async () => {
    const bytes = createInput(format);
    const mutationArbitrary = fc.tuple(
      fc.nat(bytes.length - 1),
      fc.oneof(fc.constantFrom(0, 0x7f, 0xff), fc.nat(0xff)),
    );
    const property = fc.asyncProperty(
      fc.array(mutationArbitrary, { minLength: 1 }),
      async (mutations) => {
        const mutatedBytes = Buffer.from(bytes);
        for (const [byteOffset, value] of mutations) mutatedBytes[byteOffset] = value;

        expect(await inspectWithBoundedReads(mutatedBytes)).not.toHaveLength(0);
      },
    );
    await fc.assert(property, { seed: SEED, numRuns: 50, unbiased: true });
  });
});
