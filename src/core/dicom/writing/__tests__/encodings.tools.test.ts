import { execFileSync } from "node:child_process";
import { join } from "node:path";
import { ENCODING_NAMES } from "@test/builders/dicom-file";
import { createSeriesDirectory } from "@test/import-fixtures";

test.each(ENCODING_NAMES)("DCMTK decodes the pixels of a test series in %s", (encoding) => {
  const getValue = (column: number) => [0x0102, 0x0102, 0x0102, 0x7ffe][column];
  const directory = createSeriesDirectory({ dims: [4, 1, 1], encoding, getValue });
  const decodedPath = join(directory, "decoded.dcm");

  execFileSync("dcmdrle", [join(directory, "0.dcm"), decodedPath]);

  const dump = execFileSync("dcmdump", ["+P", "PixelData", decodedPath], { encoding: "utf8" });
  expect(dump).toContain("0102\\0102\\0102\\7ffe");
});
