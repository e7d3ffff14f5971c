import { appendFileSync } from "node:fs";
import { join } from "node:path";
import { createSeriesDirectory, scanPath } from "@test/import-fixtures";
import { TRANSFER_SYNTAX_UIDS } from "../../transfer-syntax";

const PRIVATE_UN_SEQUENCE = "29000110554e0000ffffffff";
const PRIVATE_SEQUENCE = "2900011053510000ffffffff";
const ITEM = "feff00e0ffffffff";
const ITEM_END = "feff0de000000000";
const SEQUENCE_END = "feffdde000000000";
const IMPLICIT_ROWS_99 = "28001000020000006300";
const EXPLICIT_ROWS_99 = "28001000555302006300";
const ICON_PIXEL_DATA = "e07f10004f420000020000000102";

const ACCEPTED = { series: [{ outcome: "accept", grid: { dims: [8, 6, 4] } }] };
const parseHex = (...parts: string[]) => Buffer.from(parts.join(""), "hex");

test.each(["implicitLittleEndian", "explicitLittleEndian", "explicitBigEndian"] as const)(
  "detects %s without a preamble or file meta",
  async (encoding) => {
    const directory = createSeriesDirectory({ encoding, hasFileMeta: false });

    expect(await scanPath(directory)).toMatchObject(ACCEPTED);
  },
);

test("reads implicit elements in a file that declares explicit ones", async () => {
  const directory = createSeriesDirectory({
    encoding: "implicitLittleEndian",
    transferSyntaxUid: TRANSFER_SYNTAX_UIDS.explicitLittleEndian,
  });

  expect(await scanPath(directory)).toMatchObject(ACCEPTED);
});

test.each([
  ["an undefined-length UN sequence", [PRIVATE_UN_SEQUENCE, ITEM, IMPLICIT_ROWS_99]],
  ["a nested icon image", [PRIVATE_SEQUENCE, ITEM, EXPLICIT_ROWS_99, ICON_PIXEL_DATA]],
])("ignores the attributes in %s", async (_, elements) => {
  const insertedBytes = parseHex(...elements, ITEM_END, SEQUENCE_END);

  expect(await scanPath(createSeriesDirectory({ insertedBytes }))).toMatchObject(ACCEPTED);
});

test.each(["explicitLittleEndian", "deflated"] as const)(
  "skips a 1 MiB private value in %s",
  async (encoding) => {
    const insertedBytes = Buffer.concat([
      parseHex("290001104f42000000001000"),
      Buffer.alloc(2 ** 20),
    ]);

    const scan = await scanPath(createSeriesDirectory({ encoding, insertedBytes }));

    expect(scan).toMatchObject(ACCEPTED);
  },
);

test("tolerates data after PixelData", async () => {
  const directory = createSeriesDirectory();
  appendFileSync(join(directory, "1.dcm"), "vendor trailer");

  expect(await scanPath(directory)).toMatchObject(ACCEPTED);
});

test("refuses sequences nested more than 32 deep", async () => {
  const insertedBytes = parseHex((PRIVATE_SEQUENCE + ITEM).repeat(33));

  const scan = await scanPath(createSeriesDirectory({ insertedBytes }));

  expect(scan.fileRefusals).toEqual([{ reason: "exceeds-limits" }]);
});
