import { readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { leaseSharedDevice } from "@/core/gpu/shared-device";
import { loadRenderer } from "@/core/rendering/load-renderer";
import { listStudies } from "@/core/study/library/study-repository";
import { CanceledError } from "@/core/tasks/cancellation";
import type { JobOptions } from "@/core/tasks/job-options";
import { resampleVolume } from "@/core/volume/resample-volume";
import type { SeriesOptions } from "@test/builders/dicom-series";
import { createSeriesDirectory, readStoredValues } from "@test/import-fixtures";
import { findBestSeries, importPath } from "@test/import-path";
import { trackGpu } from "@test/services/gpu-tracker";
import { createNodeServices } from "@test/services/node-services";
import { createSource } from "@test/services/node-sources";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import type { ImportServices } from "../../scanning/input-file";
import { importAndLoad } from "../import-and-load";

const getRoot = setUpGpuRoot();
const SERIES: SeriesOptions = { dims: [2, 1, 2] };

async function importTestSeries(services: ImportServices, series = SERIES, options?: JobOptions) {
  const sources = [createSource(createSeriesDirectory(series))];
  const request = { series: await findBestSeries(services, sources), sources, downsampleFactor: 1 };
  return importAndLoad(services, request, options);
}

function createTrackedServices() {
  const services = createNodeServices();
  const { gpu, countResources } = trackGpu(services.gpu);
  return { services: { ...services, gpu }, countResources };
}

test("the renderer has the series' voxels without a read of the copy", async () => {
  const services = createNodeServices();
  services.files.injectFault({ operation: "openReader", pathIncludes: ".raw" });

  const { study, renderer } = await importTestSeries(services, { ...SERIES, encoding: "rle" });

  const values = renderer && (await resampleVolume(renderer.volume, study));
  renderer?.volume.root.device.destroy();
  expect(values).toEqual(Float32Array.of(0, 1, 100, 101));
});

test("a device without WebGPU still gets the study in its library", async () => {
  const services = { ...createNodeServices(), gpu: null };

  const { study } = await importTestSeries(services);

  expect((await listStudies(services.files)).studies).toEqual([study]);
});

test("losing the device during the import keeps the copy whole", async () => {
  const services = createNodeServices();
  const lease = leaseSharedDevice(services);
  const { device } = await lease.getRoot();

  const { study } = await importTestSeries(services, SERIES, {
    onProgress: () => device.destroy(),
  });

  lease.release();
  expect(await readStoredValues(services.files, study)).toEqual([0, 1, 100, 101]);
});

test("a canceled import frees its device", async () => {
  const { services, countResources } = createTrackedServices();
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: () => controller.abort() };

  await expect(importTestSeries(services, SERIES, options)).rejects.toBeInstanceOf(CanceledError);

  expect(countResources().deviceCount).toBe(0);
});

describe("a copy with one changed bit", () => {
  async function importAndDamage() {
    const services = createNodeServices();
    const directory = createSeriesDirectory(SERIES);
    const study = await importPath(services, directory);
    const path = join(services.files.dataDirectory, study.volumePath);
    const bytes = readFileSync(path);
    bytes[4] ^= 1;
    writeFileSync(path, bytes);
    return { services, directory, study };
  }

  test("does not open", async () => {
    const { services, study } = await importAndDamage();

    const loading = loadRenderer(getRoot(), services, study, { format: "rgba8unorm" });

    await expect(loading).rejects.toMatchObject({ code: "invalid-data" });
  });

  test("is repaired by reselecting its source", async () => {
    const { services, directory, study } = await importAndDamage();

    await importPath(services, directory, { reselectedStudyId: study.id });

    expect(await readStoredValues(services.files, study)).toEqual([0, 1, 100, 101]);
  });
});
