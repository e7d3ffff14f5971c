import { cpSync, readFileSync, rmSync } from "node:fs";
import { basename } from "node:path";
import { PNG } from "pngjs";
import { renderToPixels } from "@/core/rendering/capture-view";
import { getOrthogonalSlice } from "@/core/scene/orthogonal-slice";
import { buildSliceContent } from "@/core/scene/slice-content";
import { VideoInterruptedError } from "@/core/services";
import { CanceledError } from "@/core/tasks/cancellation";
import { writeDicomSeries } from "@test/builders/dicom-series";
import { changeView } from "@test/builders/phantom-scene";
import { createDistanceRecord } from "@test/builders/review";
import { openExportPhantom, type ExportPhantom } from "@test/export-phantom";
import { findPixelBounds } from "@test/find-pixel-bounds";
import { createTemporaryDirectory } from "@test/services/node-services";
import { createSource } from "@test/services/node-sources";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { findCanaryLeaks, listStoredFiles } from "@test/stored-files";
import type { ExportRequest } from "../export-context";
import { reselectSource, SourceUnavailableError } from "../study-source";
import { writeExport } from "../write-export";

const SHORT_VIDEO = { type: "mp4", durationSeconds: 0.1 } as const;
const IDENTIFIED_CAPTURE = { type: "dicomSC", includesPatientDetails: true } as const;

const getRoot = setUpGpuRoot();
let phantom: ExportPhantom;

beforeEach(async () => {
  phantom = await openExportPhantom(getRoot());
});

async function exportBytes(request: ExportRequest) {
  return readFileSync((await writeExport(phantom.services, request)).path);
}

function listExportedFiles() {
  const { files } = phantom.services;
  return listStoredFiles(files).filter((path) => path.startsWith(files.cacheDirectory));
}

describe("an image", () => {
  /** One view is 720 × 623 pt, above the footer. The phantom's 40 mm fill its height. */
  const VIEW_HEIGHT_PX = 1772;

  test("has the pixels of its pane, zoom and pan included", async () => {
    const request = phantom.createRequest();
    const scene = changeView(request.scene, {
      paneTransforms: { axial: { zoom: 2, panMm: [5, -3] } },
    });
    const { spec } = buildSliceContent(scene, getOrthogonalSlice(scene, "axial"), {
      widthPt: 2048,
      heightPt: VIEW_HEIGHT_PX,
    });
    const panePixels = await renderToPixels(phantom.renderer, spec, {
      widthPx: 2048,
      heightPx: VIEW_HEIGHT_PX,
    });

    const { width, data } = PNG.sync.read(await exportBytes({ ...request, scene }));

    const titleByteLength = 100 * 2048 * 4;
    let maxDifference = 0;
    for (let offset = titleByteLength; offset < panePixels.length; offset += 101) {
      maxDifference = Math.max(maxDifference, Math.abs(data[offset] - panePixels[offset]));
    }
    expect(width).toBe(2048);
    expect(maxDifference).toBeLessThanOrEqual(2);
  });

  test("draws a 10 mm measurement over 10 mm of the patient's left", async () => {
    const request = phantom.createRequest(
      { type: "png", overlays: ["measurements"] },
      { annotations: [{ ...createDistanceRecord(10), labelPositionMm: [5, 12, 0] }] },
    );

    const image = PNG.sync.read(await exportBytes(request));

    const middleRow = {
      left: 0,
      right: 2048,
      top: VIEW_HEIGHT_PX / 2,
      bottom: VIEW_HEIGHT_PX / 2 + 1,
    };
    const line = findPixelBounds(image, (red, _, blue) => red > 200 && blue < 100, middleRow);
    const endsMm = [line?.left, line?.right].map((x = NaN) => ((x - 1024) * 40) / VIEW_HEIGHT_PX);
    expect(endsMm).toEqual([expect.closeTo(0, 0), expect.closeTo(10, 0)]);
  });
});

describe("a video", () => {
  test("sweeps through the box", async () => {
    await writeExport(phantom.services, phantom.createRequest(SHORT_VIDEO));

    const boxByteOffset = (360 * 1024 + 640) * 4;
    const [{ frames }] = phantom.services.recorded.videos;
    expect(frames.map((frame) => frame[boxByteOffset] > 128)).toEqual([false, true, false]);
  });

  test("restarts after the system interrupts its encoder", async () => {
    const { services } = phantom;
    const createVideoWriter = jest
      .fn(services.createVideoWriter)
      .mockImplementationOnce(async (options) => ({
        ...(await services.createVideoWriter(options)),
        appendFrame: () => Promise.reject(new VideoInterruptedError("The app left the screen")),
      }));

    await writeExport({ ...services, createVideoWriter }, phantom.createRequest(SHORT_VIDEO));

    expect(services.recorded.videos.map(({ status, frames }) => [status, frames.length])).toEqual([
      ["canceled", 0],
      ["finished", 3],
    ]);
  });

  test("stops its encoder when canceled", async () => {
    const controller = new AbortController();
    const jobOptions = { signal: controller.signal, onProgress: () => controller.abort() };

    await expect(
      writeExport(phantom.services, phantom.createRequest(SHORT_VIDEO), jobOptions),
    ).rejects.toThrow(CanceledError);

    const [{ status, frames }] = phantom.services.recorded.videos;
    expect([status, frames.length]).toEqual(["canceled", 1]);
  });
});

describe("the job", () => {
  test("leaves no file when the disk fills up", async () => {
    phantom.services.files.injectFault({ operation: "append", pathIncludes: ".pdf" });

    await expect(
      exportBytes(phantom.createRequest({ type: "pdf", views: [] })),
    ).rejects.toMatchObject({ code: "disk-full" });

    expect(listExportedFiles()).toEqual([]);
  });

  test("makes a safe file name from a label that is a path", async () => {
    const request = phantom.createRequest({ type: "pdf", views: [] });
    const study = { ...request.scene.study, label: "../a:b" };

    await exportBytes({ ...request, scene: { ...request.scene, study } });

    expect(listExportedFiles().map((path) => basename(path))).toEqual(["a b Report.pdf"]);
  });

  test("refuses an enhanced copy that is larger than the free storage", async () => {
    const files = { ...phantom.services.files, getFreeByteCount: async () => 1000 };

    const result = writeExport(
      { ...phantom.services, files },
      phantom.createRequest({ type: "dicomEnhanced" }),
    );

    await expect(result).rejects.toMatchObject({ code: "disk-full" });
  });
});

describe("patient details", () => {
  test.each(["png", "pdf", "dicomSC", "dicomEnhanced"] as const)(
    "are nowhere after a default %s export",
    async (type) => {
      await exportBytes(phantom.createRequest({ type }));

      expect(findCanaryLeaks(phantom.services.files)).toEqual([]);
    },
  );

  test("are in the capture alone when included", async () => {
    const { path } = await writeExport(phantom.services, phantom.createRequest(IDENTIFIED_CAPTURE));

    expect(findCanaryLeaks(phantom.services.files)).toEqual([path]);
  });

  test("cannot be included once the source is gone", async () => {
    rmSync(phantom.sourceDirectory, { recursive: true });

    await expect(exportBytes(phantom.createRequest(IDENTIFIED_CAPTURE))).rejects.toThrow(
      SourceUnavailableError,
    );
  });

  test("come from a reselected source", async () => {
    const movedDirectory = createTemporaryDirectory();
    cpSync(phantom.sourceDirectory, movedDirectory, { recursive: true });
    rmSync(phantom.sourceDirectory, { recursive: true });

    await reselectSource(phantom.services, phantom.renderer.volume.study, [
      createSource(movedDirectory),
    ]);

    const bytes = await exportBytes(
      phantom.createRequest({ type: "dicomEnhanced", includesPatientDetails: true }),
    );
    expect(bytes.includes("CANARY^PLACEHOLDER")).toBe(true);
  });

  test("never come from a scan with the same UIDs and other pixels", async () => {
    const { study } = phantom.renderer.volume;
    const { dims, spacingMm, originMm } = study;
    const otherDirectory = writeDicomSeries(createTemporaryDirectory(), {
      dims,
      spacingMm,
      originMm,
      getValue: () => 7,
    });

    const result = reselectSource(phantom.services, study, [createSource(otherDirectory)]);

    await expect(result).rejects.toMatchObject({ reason: "different-study" });
  });
});
