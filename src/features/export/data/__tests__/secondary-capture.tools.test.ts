import { execFileSync, spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { PNG } from "pngjs";
import { openExportPhantom, type ExportPhantom } from "@test/export-phantom";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import type { ExportOptions } from "../../domain/export-options";
import { writeExport } from "../write-export";

const getRoot = setUpGpuRoot();
let phantom: ExportPhantom;
let capturePath: string;

async function writeFile(options: Partial<ExportOptions>) {
  const request = phantom.createRequest({
    views: ["axial", "coronal", "sagittal"],
    overlays: ["crosshair"],
    ...options,
  });
  return (await writeExport(phantom.services, request)).path;
}

function readUids(path: string) {
  return ["StudyInstanceUID", "SeriesInstanceUID", "SOPInstanceUID"].map(
    (keyword) =>
      execFileSync("dcmdump", ["+P", keyword, path], { encoding: "utf8" }).match(/\[(.*)\]/)?.[1],
  );
}

beforeAll(async () => {
  phantom = await openExportPhantom(getRoot());
  capturePath = await writeFile({ type: "dicomSC" });
});

test.each([false, true])(
  "dciodvfy finds no error when includesPatientDetails is %s",
  async (includesPatientDetails) => {
    const path = await writeFile({ type: "dicomSC", includesPatientDetails });

    const { stderr } = spawnSync("dciodvfy", [path], { encoding: "utf8" });

    expect(stderr).toContain("SCImage");
    expect(stderr).not.toContain("Error");
  },
);

test("DCMTK decodes the pixels of the PNG", async () => {
  const expected = PNG.sync.read(readFileSync(await writeFile({ type: "png" })));

  execFileSync("dcm2pnm", ["--write-png", capturePath, `${capturePath}.png`]);

  expect(PNG.sync.read(readFileSync(`${capturePath}.png`)).data.equals(expected.data)).toBe(true);
});

test("is a new series and instance in the source study", () => {
  const sourceUids = readUids(`${phantom.sourceDirectory}/0.dcm`);

  expect(readUids(capturePath).map((uid, index) => uid === sourceUids[index])).toEqual([
    true,
    false,
    false,
  ]);
});
