import { renameSync, statSync, truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { writeDicomSeries, type SeriesOptions } from "@test/builders/dicom-series";
import {
  createSeriesDirectory,
  createTemporaryFile,
  listSliceCounts,
  scanPath,
} from "@test/import-fixtures";
import { createNodeServices } from "@test/services/node-services";
import { createSource } from "@test/services/node-sources";
import { encodeDicomFile } from "../../writing/encode-dicom-file";
import { scanSources } from "../scan-sources";

const DERIVED = { ImageType: ["DERIVED", "SECONDARY"], SeriesInstanceUID: "2.25.20" };

function createDisc(firstSeries: SeriesOptions, secondSeries: SeriesOptions) {
  const directory = createSeriesDirectory(firstSeries);
  writeDicomSeries(join(directory, "Données", "SE2"), secondSeries);
  return directory;
}

function truncatePixels(path: string) {
  truncateSync(path, statSync(path).size - 10);
}

describe("finding files", () => {
  test("detects DICOM by content, whatever the name", async () => {
    const directory = createSeriesDirectory();
    renameSync(join(directory, "1.dcm"), join(directory, "IM000001"));
    renameSync(join(directory, "2.dcm"), join(directory, "切片.vol"));

    expect(await listSliceCounts(directory)).toEqual([4]);
  });

  test("does not report a disc's other files", async () => {
    const directory = createSeriesDirectory();
    writeFileSync(join(directory, "Viewer.exe"), "MZ");
    writeFileSync(join(directory, "._0.dcm"), Buffer.from("0005160700020000", "hex"));
    writeFileSync(join(directory, "empty"), "");

    expect((await scanPath(directory)).fileRefusals).toEqual([]);
  });

  test("reads only headers", async () => {
    const services = createNodeServices();
    const { openReader } = services.sources;
    let readByteCount = 0;
    services.sources.openReader = async (file) => {
      const reader = await openReader(file);
      const read = (byteOffset: number, byteLength: number) => {
        readByteCount += byteLength;
        return reader.read(byteOffset, byteLength);
      };
      return { ...reader, read };
    };

    await scanSources(services, [createSource(createSeriesDirectory({ dims: [512, 512, 1] }))]);

    expect(readByteCount).toBeLessThan(10_000);
  });

  test("refuses more than 20,000 files before reading any", async () => {
    const services = createNodeServices();
    services.sources.listFiles = async (_, maxFileCount) =>
      Array(maxFileCount).fill({ uri: "absent", relativePath: "absent", byteLength: 1 });

    const scan = scanSources(services, [{ uri: "drive", isDirectory: true }]);

    await expect(scan).rejects.toMatchObject({ reason: "exceeds-limits" });
  });
});

describe("grouping", () => {
  test.each<[string, SeriesOptions]>([
    ["orientation", { dims: [8, 6, 1], orientation: [0, 1, 0, 0, 0, -1] }],
    ["matrix size", { dims: [4, 4, 1] }],
    ["patient", { dims: [8, 6, 1], attributes: { PatientID: "OTHER" } }],
  ])("splits a series by %s", async (_, hiddenImage) => {
    expect(await listSliceCounts(createDisc({}, hiddenImage))).toEqual([4, 1]);
  });

  test("ignores a second copy of the same instances", async () => {
    expect(await listSliceCounts(createDisc({}, {}))).toEqual([4]);
  });

  test("prefers the intact copy of a truncated instance", async () => {
    const directory = createDisc({}, {});
    truncatePixels(join(directory, "1.dcm"));

    expect(await listSliceCounts(directory)).toEqual([4]);
  });

  test("keeps slices that share an invalid SOPInstanceUID", async () => {
    const directory = createSeriesDirectory({ attributes: { SOPInstanceUID: "anonymized" } });

    expect(await listSliceCounts(directory)).toEqual([4]);
  });

  test("separates two multi-frame volumes of one series", async () => {
    const secondVolume = { isMultiFrame: true, attributes: { SOPInstanceUID: "2.25.9" } };

    expect(await listSliceCounts(createDisc({ isMultiFrame: true }, secondVolume))).toEqual([4, 4]);
  });

  test("accepts any SOP class and modality", async () => {
    const attributes = { SOPClassUID: "1.2.3", Modality: "OT", NumberOfFrames: "1.0" };

    expect(await listSliceCounts(createSeriesDirectory({ attributes }))).toEqual([4]);
  });
});

describe("ranking", () => {
  test("puts an original above a larger derived volume", async () => {
    const directory = createDisc({ dims: [8, 6, 9], attributes: DERIVED }, {});

    expect(await listSliceCounts(directory)).toEqual([4, 9]);
  });

  test("puts a derived volume above an original lone slice", async () => {
    const directory = createDisc({ dims: [64, 64, 1] }, { attributes: DERIVED });

    expect(await listSliceCounts(directory)).toEqual([4, 1]);
  });

  test("puts a refusal last, where it blocks nothing", async () => {
    const directory = createDisc({ attributes: { PhotometricInterpretation: "RGB" } }, {});

    expect(await listSliceCounts(directory)).toEqual([4, "reject"]);
  });
});

describe("refusals", () => {
  test.each([
    ["1.2.840.10008.1.2.4.50", "JPEG"],
    ["1.2.840.10008.1.2.4.70", "JPEG Lossless"],
    ["1.2.840.10008.1.2.4.80", "JPEG-LS"],
    ["1.2.840.10008.1.2.4.90", "JPEG 2000"],
    ["1.2.840.10008.1.2.4.201", "High-Throughput JPEG 2000"],
  ])("names the compression of %s", async (transferSyntaxUid, formatName) => {
    const scan = await scanPath(createSeriesDirectory({ encoding: "rle", transferSyntaxUid }));

    expect(scan.series).toMatchObject([
      { refusal: { reason: "compressed-transfer-syntax", formatName } },
    ]);
  });

  test.each([
    ["color-image", { PhotometricInterpretation: "PALETTE COLOR" }],
    ["unsupported-bit-depth", { BitsAllocated: 32 }],
    ["truncated-file", { Rows: 4000, Columns: 4000 }],
  ])("reports %s for %j", async (reason, attributes) => {
    const scan = await scanPath(createSeriesDirectory({ attributes }));

    expect(scan.series).toMatchObject([{ refusal: { reason } }]);
  });

  test("reports a file that ends inside its header beside a series that opens", async () => {
    const directory = createSeriesDirectory();
    renameSync(join(directory, "3.dcm"), join(directory, "unnumbered.dcm"));
    truncateSync(join(directory, "unnumbered.dcm"), 400);

    expect((await scanPath(directory)).fileRefusals).toEqual([{ reason: "truncated-file" }]);
  });

  test.each([
    ["scan.zip", "Rar!\x1a\x07\x00", { reason: "unsupported-archive", formatName: "RAR" }],
    ["scan.7z", "7z\xbc\xaf\x27\x1c", { reason: "unsupported-archive", formatName: "7z" }],
    ["case.inv", "project", { reason: "vendor-project" }],
    ["CT_0.vol", "project", { reason: "vendor-project" }],
    ["1a2b_vol_0_017", "project", { reason: "vendor-project" }],
    ["notes.txt", "text", { reason: "not-an-image" }],
  ])("explains a lone %s", async (name, content, expectedRefusal) => {
    const scan = await scanPath(createTemporaryFile(name, content));

    expect(scan.fileRefusals).toEqual([expectedRefusal]);
  });

  test("explains a lone DICOMDIR", async () => {
    const bytes = encodeDicomFile({
      SOPClassUID: "1.2.840.10008.1.3.10",
      SOPInstanceUID: "2.25.7",
    });

    const scan = await scanPath(createTemporaryFile("DICOMDIR", bytes));

    expect(scan.fileRefusals).toEqual([{ reason: "not-an-image", variant: "dicomdir-only" }]);
  });
});
