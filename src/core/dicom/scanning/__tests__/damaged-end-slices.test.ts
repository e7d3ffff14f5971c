import { cpSync, readFileSync, renameSync, statSync, truncateSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { createSeriesDirectory, listSliceCounts, scanPath } from "@test/import-fixtures";
import { createTemporaryDirectory } from "@test/services/node-services";

/** Each names the four slices, from first to last. */
const NAMINGS = {
  sequential: ["0.dcm", "1.dcm", "2.dcm", "3.dcm"],
  descending: ["IM11", "IM10", "IM9", "IM8"],
  shuffled: ["IM0002", "IM0004", "IM0001", "IM0003"],
  uid: ["1.2.840.77412", "1.2.840.5", "1.2.840.903", "1.2.840.1288"],
  random: ["f3a9.dcm", "07bc.dcm", "c41e.dcm", "9d2b.dcm"],
};
const SCOUT = { dims: [8, 6, 1], attributes: { SeriesInstanceUID: "2.25.77" } } as const;

function createNamedSeries(names: string[]) {
  const directory = createSeriesDirectory();
  names.forEach((name, index) =>
    renameSync(join(directory, `${index}.dcm`), join(directory, name)),
  );
  return directory;
}

function addScout(path: string) {
  cpSync(join(createSeriesDirectory(SCOUT), "0.dcm"), path);
}

function truncateBeforePixels(path: string) {
  truncateSync(path, readFileSync(path).indexOf("MONOCHROME2"));
}

const DAMAGE: Record<string, (path: string) => void> = {
  empty: (path) => truncateSync(path, 0),
  "cut in its file meta": (path) => truncateSync(path, 200),
  "cut before its pixels": truncateBeforePixels,
  "cut in its pixels": (path) => truncateSync(path, statSync(path).size - 10),
  "zero-filled": (path) => writeFileSync(path, readFileSync(path).fill(0)),
  overwritten: (path) => writeFileSync(path, readFileSync(path).fill(0xa5)),
};

describe.each(Object.entries(NAMINGS))("with %s names", (_, names) => {
  test.each(Object.keys(DAMAGE))("refuses a series whose first file is %s", async (damage) => {
    const directory = createNamedSeries(names);
    DAMAGE[damage](join(directory, names[0]));

    expect(await listSliceCounts(directory)).toEqual(["reject"]);
  });

  test("refuses a series whose last file is empty", async () => {
    const directory = createNamedSeries(names);
    truncateSync(join(directory, names[3]));

    expect(await listSliceCounts(directory)).toEqual(["reject"]);
  });

  test("ignores the empty files of an operating system or viewer", async () => {
    const directory = createNamedSeries(names);
    for (const name of ["LOCKFILE", "Icon\r", ".nomedia", "4.txt", `._${names[0]}`]) {
      writeFileSync(join(directory, name), "");
    }

    expect(await scanPath(directory)).toMatchObject({
      series: [{ outcome: "accept" }],
      fileRefusals: [],
    });
  });
});

test.each(["9.dcm", "report.dcm"])(
  "only reports the empty file %s beside a series",
  async (name) => {
    const directory = createSeriesDirectory();
    writeFileSync(join(directory, name), "");

    expect(await scanPath(directory)).toMatchObject({
      series: [{ outcome: "accept" }],
      fileRefusals: [{ reason: "truncated-file" }],
    });
  },
);

test("only reports an empty file that could belong to either of two series", async () => {
  const directory = createNamedSeries(NAMINGS.uid);
  addScout(join(directory, "1.2.840.31"));
  writeFileSync(join(directory, "1.2.840.32"), "");

  expect(await scanPath(directory)).toMatchObject({
    series: [{ outcome: "accept" }, { outcome: "accept" }],
    fileRefusals: [{ reason: "truncated-file" }],
  });
});

test("opens a series whose next file name is a damaged file of another series", async () => {
  const directory = createSeriesDirectory();
  addScout(join(directory, "4.dcm"));
  truncateBeforePixels(join(directory, "4.dcm"));

  expect(await listSliceCounts(directory)).toEqual([4]);
});

test("opens a series whose empty file is intact in a second copy", async () => {
  const directory = createTemporaryDirectory();
  for (const name of ["a", "b"]) renameSync(createNamedSeries(NAMINGS.uid), join(directory, name));
  truncateSync(join(directory, "a", NAMINGS.uid[0]));

  expect(await listSliceCounts(directory)).toEqual([4]);
});
