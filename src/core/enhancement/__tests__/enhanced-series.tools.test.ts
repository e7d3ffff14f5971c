import { spawnSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { unzipSync } from "fflate";
import { exportEnhancedPhantom } from "@test/export-enhanced-phantom";
import { setUpGpuRoot } from "@test/shared-gpu-root";

const getRoot = setUpGpuRoot();

test.each([
  ["an anonymous copy", {}],
  ["a copy with patient details", { includesPatientDetails: true }],
  ["a copy whose source is gone", { hasSource: false }],
])("dciodvfy finds no error in %s", async (_, options) => {
  const { outputPath } = await exportEnhancedPhantom(getRoot(), options);
  const slicePath = `${outputPath}.dcm`;
  writeFileSync(slicePath, unzipSync(readFileSync(outputPath))["IMG0001.dcm"]);

  const { stderr } = spawnSync("dciodvfy", [slicePath], { encoding: "utf8" });

  expect(stderr).toContain("CTImage");
  expect(stderr).not.toContain("Error");
});
