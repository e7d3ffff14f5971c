import { resolve } from "node:path";
import { createGpuRoot } from "@/core/gpu/gpu-root";
import { filterComponents } from "@/core/mask/connected-components";
import type { Mask } from "@/core/mask/mask";
import { computeMaskVolumeMm3 } from "@/core/mask/mask-statistics";
import { computeThresholdMask } from "@/core/mask/threshold-mask";
import { getSuggestedThreshold } from "@/core/scene/surface-content";
import { getExportFile } from "@/core/study/exports/export-jobs";
import { loadVolume, type GpuVolume } from "@/core/volume/gpu-volume";
import { runAdmesh, type AdmeshReport } from "@test/admesh";
import { importPath } from "@test/import-path";
import { createNodeServices } from "@test/services/node-services";
import { exportStl } from "../export-stl";
import { planSurface } from "../plan-surface";

/** Oblique, with restorations, and with bone at the edge of its field. */
const SCAN_PATH = resolve("../shared/scans/slicer-head.zip");

const services = createNodeServices();
let volume: GpuVolume;
let intensity: number;
let mask: Mask;

beforeAll(async () => {
  volume = await loadVolume(
    await createGpuRoot(services.gpu),
    services.files,
    await importPath(services, SCAN_PATH),
  );
  intensity = getSuggestedThreshold(volume.levels, "bone");
  mask = await filterComponents(await computeThresholdMask(volume, { minIntensity: intensity }), {
    minVolumeMm3: 30,
  });
});

afterAll(() => volume.root.device.destroy());

describe.each(["threshold", "mask"])("a Smooth %s surface of a real scan's bone", (sourceKind) => {
  let report: AdmeshReport;

  beforeAll(async () => {
    const { root, study } = volume;
    const threshold = sourceKind === "threshold" ? { volume, intensity } : undefined;
    const plan = await planSurface(root, { mask, threshold, style: "smooth", stride: 1 });
    const job = await exportStl(services, { root, study, surfaces: [{ name: "Bone", plan }] });
    report = runAdmesh(getExportFile(services.files, job).path);
  });

  test("needs no repair by admesh", () => {
    expect(report.repairs).toEqual([]);
  });

  test("has the volume of its voxels within 2%, as admesh measures it", () => {
    expect(Math.abs(report.volumeMm3 / computeMaskVolumeMm3(mask) - 1)).toBeLessThan(0.02);
  });
});
