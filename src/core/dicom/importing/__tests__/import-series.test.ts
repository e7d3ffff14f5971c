import { randomUUID } from "node:crypto";
import { truncateSync } from "node:fs";
import { join } from "node:path";
import { hasIntactVolume, listStudies } from "@/core/study/library/study-repository";
import { listStates, saveState } from "@/core/study/states/state-repository";
import { getStudyDirectory } from "@/core/study/study-paths";
import { CanceledError } from "@/core/tasks/cancellation";
import { ENCODING_NAMES } from "@test/builders/dicom-file";
import type { SeriesOptions } from "@test/builders/dicom-series";
import { createReview } from "@test/builders/review";
import { createSeriesDirectory, readStoredValues } from "@test/import-fixtures";
import { importPath } from "@test/import-path";
import { createNodeServices, type NodeServices } from "@test/services/node-services";
import { findCanaryLeaks, listStoredFiles } from "@test/stored-files";

let services: NodeServices;
beforeEach(() => {
  services = createNodeServices();
});

function importTestSeries(series?: SeriesOptions, options?: Parameters<typeof importPath>[2]) {
  return importPath(services, createSeriesDirectory(series), options);
}

describe("values", () => {
  test("marks MONOCHROME1 as inverted", async () => {
    const study = await importTestSeries({
      attributes: { PhotometricInterpretation: "MONOCHROME1" },
    });

    expect(study.hasInvertedPolarity).toBe(true);
  });

  test("reads a signed PixelPaddingValue", async () => {
    const study = await importTestSeries({ attributes: { PixelPaddingValue: -2000 } });

    expect(study.paddingValue).toBe(-2000);
  });

  test("requantizes slices with different rescales to the same real values", async () => {
    const study = await importTestSeries({
      dims: [2, 1, 2],
      getValue: (column) => [-10, 20][column],
      getSliceAttributes: (index) => ({
        RescaleSlope: [0.5, 2][index],
        RescaleIntercept: [-1000, 5][index],
      }),
    });

    const values = await readStoredValues(services.files, study);
    const realValues = values.map((value) => value * study.rescaleSlope + study.rescaleIntercept);
    expect(realValues).toEqual([-1005, -990, -15, 45]);
  });

  test("requantizes 8-bit slices to values that need 16 bits", async () => {
    const study = await importTestSeries({
      dims: [3, 1, 2],
      bitsAllocated: 8,
      signed: false,
      getValue: (column) => [0, 1, 255][column],
      getSliceAttributes: (index) => ({ RescaleSlope: [1, 257][index] }),
    });

    expect(await readStoredValues(services.files, study)).toEqual([0, 1, 255, 0, 257, 65535]);
  });

  test("refuses rescaled values that overflow", async () => {
    const result = importTestSeries({
      getSliceAttributes: (index) => ({ RescaleSlope: index === 1 ? "1e308" : 1 }),
    });

    await expect(result).rejects.toMatchObject({ reason: "malformed-file" });
  });
});

describe("identity", () => {
  test("stores no patient name, ID or birth date", async () => {
    await importTestSeries({ attributes: { SeriesDescription: "CANARY upper jaw" } });

    expect(findCanaryLeaks(services.files)).toEqual([]);
  });

  test("keeps the checksum that saved states depend on", async () => {
    const study = await importTestSeries({ dims: [2, 1, 2] });

    // printf '\x00\x00\x01\x00\x64\x00\x65\x00%s' \
    //   2,1,2,200000,200000,200000,0,0,0,1000000,0,0,0,1000000,0 | sha256sum
    expect(study.checksum).toBe("62652790b9e23d4e69b41d7a84e16dabcdbd07036eeb4321d91dc4527abfce14");
  });

  test.each(ENCODING_NAMES)(
    "opens the existing study for a multi-frame %s copy",
    async (encoding) => {
      const study = await importTestSeries();

      const copy = await importTestSeries({ encoding, isMultiFrame: true });

      expect(copy.id).toBe(study.id);
    },
  );

  test("adds a study when the UIDs match but the pixels do not", async () => {
    await importTestSeries();

    const study = await importTestSeries({ getValue: () => 7 });

    expect(study.label).toBe("Study 2");
  });
});

describe("reduced resolution", () => {
  test("keeps the origin and scales the spacing", async () => {
    const study = await importTestSeries(
      { dims: [5, 4, 3], originMm: [1, 2, 3] },
      { downsampleFactor: 2 },
    );

    expect(study).toMatchObject({
      dims: [3, 2, 2],
      spacingMm: [0.4, 0.4, 0.4],
      originMm: [1, 2, 3],
    });
  });

  test("keeps the values at the retained positions", async () => {
    const study = await importTestSeries({ dims: [3, 3, 3] }, { downsampleFactor: 2 });

    expect(await readStoredValues(services.files, study)).toEqual([
      0, 2, 20, 22, 200, 202, 220, 222,
    ]);
  });

  test("keeps 8-bit values in rows that are not whole words", async () => {
    const study = await importTestSeries(
      { dims: [7, 4, 1], bitsAllocated: 8, getValue: (column, row) => column - 40 * row },
      { downsampleFactor: 3 },
    );

    expect(await readStoredValues(services.files, study)).toEqual([0, 3, 6, -120, -117, -114]);
  });

  test("stays as it was when a full import cannot save its record", async () => {
    await importTestSeries({}, { downsampleFactor: 2 });
    const storedFiles = listStoredFiles(services.files);
    services.files.injectFault({ operation: "commit", pathIncludes: "study.json" });

    await expect(importTestSeries()).rejects.toMatchObject({ code: "disk-full" });
    expect(listStoredFiles(services.files)).toEqual(storedFiles);
  });

  test("is replaced in place by a full import", async () => {
    const preview = await importTestSeries({}, { downsampleFactor: 2 });

    const study = await importTestSeries();

    expect(study).toMatchObject({ id: preview.id, checksum: preview.checksum, dims: [8, 6, 4] });
    expect(listStoredFiles(services.files)).toHaveLength(2);
  });
});

describe("reselecting a source", () => {
  test("restores a damaged copy", async () => {
    const study = await importTestSeries();
    truncateSync(join(services.files.dataDirectory, study.volumePath), 3);

    await importTestSeries({}, { reselectedStudyId: study.id });

    expect(await hasIntactVolume(services.files, study)).toBe(true);
  });

  test.each<[string, SeriesOptions]>([
    ["UIDs", { attributes: { SeriesInstanceUID: "2.25.99" } }],
    ["pixels", { getValue: () => 7 }],
  ])("refuses a source with other %s", async (_, otherSeries) => {
    const study = await importTestSeries();

    const result = importTestSeries(otherSeries, { reselectedStudyId: study.id });

    await expect(result).rejects.toMatchObject({ reason: "different-study" });
    expect((await listStudies(services.files)).studies).toEqual([study]);
  });
});

describe("a study whose record is damaged", () => {
  let damagedStudyId: string;

  beforeEach(async () => {
    const study = await importTestSeries();
    await saveState(services, study, { id: randomUUID(), name: "Implant site" }, createReview());
    truncateSync(join(getStudyDirectory(services.files, study.id), "study.json"), 10);
    damagedStudyId = study.id;
  });

  async function listStateNames(studyId: string) {
    return (await listStates(services.files, studyId)).states.map(({ name }) => name);
  }

  test("regains its states when it is imported again", async () => {
    const study = await importTestSeries();

    expect(await listStateNames(study.id)).toEqual(["Implant site"]);
  });

  test("gives no state to a series with other pixels", async () => {
    const study = await importTestSeries({ getValue: () => 7 });

    expect(await listStateNames(study.id)).toEqual([]);
  });

  test("keeps its states when the import fails", async () => {
    services.files.injectFault({ operation: "commit", pathIncludes: "study.json" });

    await expect(importTestSeries()).rejects.toMatchObject({ code: "disk-full" });
    expect(await listStateNames(damagedStudyId)).toEqual(["Implant site"]);
  });
});

describe("faults", () => {
  test.each([0.25, 1])("leaves nothing after Cancel at progress %p", async (cancelFraction) => {
    const controller = new AbortController();
    const onProgress = (fraction: number) => fraction >= cancelFraction && controller.abort();

    const result = importTestSeries({}, { signal: controller.signal, onProgress });

    await expect(result).rejects.toBeInstanceOf(CanceledError);
    expect(listStoredFiles(services.files)).toEqual([]);
  });

  test.each([
    { operation: "append", successCount: 2 },
    { operation: "commit", pathIncludes: "study.json" },
  ] as const)("leaves nothing when the disk fills during $operation", async (fault) => {
    services.files.injectFault(fault);

    await expect(importTestSeries()).rejects.toMatchObject({ code: "disk-full" });
    expect(listStoredFiles(services.files)).toEqual([]);
  });

  test("refuses a volume larger than the free space", async () => {
    services.files.getFreeByteCount = async () => 100;

    await expect(importTestSeries()).rejects.toMatchObject({ reason: "disk-full" });
  });
});
