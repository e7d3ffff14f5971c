import { execFileSync } from "node:child_process";
import { PNG } from "pngjs";
import type { ReviewDocument } from "@/core/study/review-document";
import { createAnnotation } from "@test/builders/phantom-scene";
import { createCompleteReview } from "@test/builders/review";
import { openExportPhantom, PHANTOM_ARCH, type ExportPhantom } from "@test/export-phantom";
import { findPixelBounds } from "@test/find-pixel-bounds";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import type { ExportOptions } from "../../domain/export-options";
import { writeExport } from "../write-export";

const PX_PER_MM = 10;

const getRoot = setUpGpuRoot();
let phantom: ExportPhantom;

beforeAll(async () => {
  phantom = await openExportPhantom(getRoot());
});

async function writeReport(options: Partial<ExportOptions>, records?: Partial<ReviewDocument>) {
  const request = phantom.createRequest({ type: "pdf", views: [], ...options }, records);
  return (await writeExport(phantom.services, request)).path;
}

const runTool = (command: string, ...toolArguments: string[]) =>
  execFileSync(command, toolArguments, { encoding: "utf8" });
const readText = (path: string) => runTool("pdftotext", "-layout", path, "-");

/** Returns a PNG of the first page's top-left corner. */
function renderFirstPage(path: string, dpi: number) {
  return execFileSync("pdftoppm", [
    "-png",
    "-singlefile",
    "-r",
    `${dpi}`,
    "-W",
    "1000",
    "-H",
    "1400",
    path,
  ]);
}

describe("a report of a complete review", () => {
  let path: string;

  beforeAll(async () => {
    const { document } = createCompleteReview(phantom.renderer.volume.study);
    const annotations = [
      createAnnotation(
        "distance",
        [
          [0, 0],
          [7.5, 10],
        ],
        { text: "Ridge height" },
      ),
      createAnnotation("angle", [
        [5, 0],
        [0, 0],
        [5, 5],
      ]),
      createAnnotation("polygon", [
        [0, -8],
        [6, -8],
        [6, -2],
        [0, -2],
      ]),
    ];
    const comments = "Bone ≥ 2 mm (see \\ section) Зуб";
    path = await writeReport(
      { views: ["panorama"], comments },
      { ...document, annotations, arches: [PHANTOM_ARCH] },
    );
  });

  test.each([
    "Study 1",
    "40 × 40 × 40 mm",
    "Bone ≥ 2 mm (see \\ section) Зуб",
    "Not to scale",
    /Ridge height +12\.5 mm/,
    /Angle +45\.0°/,
    /Polygon +36\.0 mm².*Mean 1001\.0/,
    "gray value (not HU)",
    /Left +3\.0 mm +1 point, 1 with unconfirmed depth/,
    /Lower jaw +Accepted/,
    "Tooth 46",
    "Curved root",
    "manual trace length",
    "Not a clinical working length",
    /MB1 +9\.0 mm/,
  ])("pdftotext finds %s", (expected) => {
    expect(readText(path)).toMatch(expected);
  });

  test("every page has its number and the disclaimer", () => {
    const pages = readText(path).split("\f").slice(0, -1);

    expect(pages).toEqual([
      expect.stringMatching(
        /Not validated for diagnosis +Page 1 of 2\s+Proposals, enhancements and measurements need/,
      ),
      expect.stringMatching(
        /Not validated for diagnosis +Page 2 of 2\s+Proposals, enhancements and measurements need/,
      ),
    ]);
  });

  test("pdffonts finds both fonts embedded", () => {
    expect(runTool("pdffonts", path).trim().split("\n").slice(2)).toEqual([
      expect.stringMatching(/^Lexend-SemiBold +CID TrueType +Identity-H +yes/),
      expect.stringMatching(/^SourceSans3-Regular +CID TrueType +Identity-H +yes/),
    ]);
  });

  test("neither its text nor its metadata names the patient", () => {
    expect(readText(path) + runTool("pdfinfo", path)).not.toMatch(/CANARY|PLACEHOLDER|1901/);
  });
});

test.each([
  ["A4", "(A4)"],
  ["Letter", "(letter)"],
] as const)("pdfinfo recognizes %s paper", async (paperSize, expected) => {
  expect(runTool("pdfinfo", await writeReport({ paperSize }))).toContain(expected);
});

test.each(["A4", "Letter"] as const)("a 10 mm box is 10 mm on %s paper", async (paperSize) => {
  const path = await writeReport(
    { paperSize, views: ["sections"], sectionCount: 1 },
    { arches: [PHANTOM_ARCH] },
  );
  const page = PNG.sync.read(renderFirstPage(path, PX_PER_MM * 25.4));

  const {
    left = 0,
    top = 0,
    right = 0,
    bottom = 0,
  } = findPixelBounds(page, (_red, _green, blue) => blue < 20) ?? {};
  const box = findPixelBounds(page, (red) => red > 127, {
    left: left + 5,
    top: top + 5,
    right: right - 5,
    bottom: bottom - 5,
  });

  const sidesMm = box
    ? [box.right - box.left, box.bottom - box.top].map((px) => px / PX_PER_MM)
    : [];
  expect(sidesMm.map((sideMm) => Math.abs(sideMm - 10) < 0.15)).toEqual([true, true]);
});

describe("text in a script that the font lacks", () => {
  test("pdftotext finds it", async () => {
    expect(readText(await writeReport({ comments: "Root 遠心根" }))).toContain("Root 遠心根");
  });

  test("is drawn with its own glyphs, not with one placeholder for every character", async () => {
    const firstPage = renderFirstPage(await writeReport({ comments: "上顎" }), 100);
    const secondPage = renderFirstPage(await writeReport({ comments: "下顎" }), 100);

    expect(firstPage.equals(secondPage)).toBe(false);
  });
});
