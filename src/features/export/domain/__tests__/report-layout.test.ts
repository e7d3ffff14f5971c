import { createEndoTooth } from "@test/builders/endo";
import {
  changeView,
  createAnnotation,
  createPhantomScene,
  listLabelTexts,
  OBLIQUE_PLANE,
} from "@test/builders/phantom-scene";
import {
  createAcceptedSegment,
  createCompleteReview,
  createDistanceRecord,
} from "@test/builders/review";
import type { Scene } from "@/core/scene/scene";
import { createDefaultOptions, VIEW_NAMES, type ExportOptions } from "../export-options";
import { createExportScene } from "../export-scene";
import type { FigureElement, Page } from "../page";
import { layOutReport } from "../report/report-layout";
import type { TextMeasurer } from "../text-layout";

const LEVELS = { air: 0, softTissue: 1, bone: 2, enamel: 3 };
const measureText: TextMeasurer = (text, { sizePt }) => text.length * sizePt * 0.5;
const { study } = createPhantomScene();
const completeScene = createPhantomScene(createCompleteReview(study).document);
const archScene = createPhantomScene({ arches: completeScene.document.arches });

function layOutPages(scene: Scene, changes: Partial<ExportOptions> = {}) {
  const options = {
    ...createDefaultOptions(scene, { sourceScreen: "Slices" }),
    views: [],
    ...changes,
  };
  return layOutReport({ scene: createExportScene(scene, LEVELS, options), options, measureText });
}

const listTexts = ({ elements }: Page) =>
  elements.flatMap((element) => (element.kind === "text" ? element.text : []));
const listFigures = ({ elements }: Page) => elements.filter((element) => element.kind === "figure");
const buildFigure = ({ buildContent, widthPt, heightPt, overlayScale }: FigureElement) =>
  buildContent({ widthPt: widthPt / overlayScale, heightPt: heightPt / overlayScale });

test("a long note continues over pages and loses no word", async () => {
  const words = Array.from({ length: 2000 }, (_, index) => `w${index}`);

  const pages = await layOutPages(
    createPhantomScene({ teeth: [createEndoTooth({ note: words.join(" ") })] }),
  );

  expect(pages.length).toBeGreaterThan(2);
  expect(pages.flatMap(listTexts).join(" ").match(/w\d+/g)).toEqual(words);
});

test.each(["A4", "Letter"] as const)(
  "keeps everything a quarter inch inside %s paper",
  async (paperSize) => {
    const scene = { ...completeScene, study: { ...study, label: "W".repeat(200) } };

    const pages = await layOutPages(scene, {
      paperSize,
      views: VIEW_NAMES,
      comments: "x".repeat(9000),
    });

    const marginsPt = pages.flatMap((page) =>
      page.elements.flatMap(({ leftPt, topPt, widthPt, heightPt }) => [
        leftPt,
        topPt,
        page.widthPt - leftPt - widthPt,
        page.heightPt - topPt - heightPt,
      ]),
    );
    expect(Math.min(...marginsPt)).toBeGreaterThan(18);
  },
);

test("repeats a table's header on each of its pages", async () => {
  const annotations = Array.from({ length: 50 }, () => createDistanceRecord(10));

  const pages = await layOutPages(createPhantomScene({ annotations }));

  const tablePages = pages.map(listTexts).filter((texts) => texts.includes("Distance"));
  expect(tablePages.map((texts) => texts.includes("Location"))).toEqual([true, true]);
});

test("shows a measurement on its own plane even with overlays off", async () => {
  const annotation = createAnnotation(
    "distance",
    [
      [0, 0],
      [3, 4],
    ],
    { slicePlane: OBLIQUE_PLANE },
  );

  const [page] = await layOutPages(createPhantomScene({ annotations: [annotation] }), {
    overlays: [],
  });

  expect(listLabelTexts(buildFigure(listFigures(page)[0]).shapes)).toEqual(["5.0 mm"]);
});

test("sections stay 1:1 when their pane is zoomed", async () => {
  const scene = changeView(archScene, { paneTransforms: { section: { zoom: 3, panMm: [0, 0] } } });

  const [page] = await layOutPages(scene, { views: ["sections"] });

  const [figure] = listFigures(page);
  expect(buildFigure(figure).spec.viewport.mmPerPt / figure.overlayScale).toBeCloseTo(25.4 / 72, 9);
});

test("every page of sections has a calibration bar", async () => {
  const pages = await layOutPages(archScene, {
    views: ["sections"],
    sectionCount: 30,
    sectionIntervalMm: 0.5,
  });

  expect(pages.map((page) => listTexts(page).some((text) => text.startsWith("Scale 1:1")))).toEqual(
    [true, true],
  );
});

test("says that a proposed segment is not accepted", async () => {
  const segments = [createAcceptedSegment(study, { status: "proposed" })];

  const [page] = await layOutPages(createPhantomScene({ segments }));

  expect(listTexts(page)).toContain("Proposed automatically, not accepted");
});

test("says that a proposed canal stops short", async () => {
  const openEnds = [{ side: "left", end: "anterior", pointMm: [0, 0, 0] }];
  const segments = [createAcceptedSegment(study, { label: "canal", status: "proposed", openEnds })];

  const [page] = await layOutPages(createPhantomScene({ segments }));

  expect(listTexts(page)).toContain("The left canal may continue beyond its outline.");
});

test("a report made in Nerve has the panorama of the whole arch", async () => {
  const nerveScene = changeView(archScene, { arch: { ...archScene.view.arch, mode: "nerve" } });
  const [expectedPage] = await layOutPages(archScene, { views: ["panorama"] });

  const [page] = await layOutPages(nerveScene, { views: ["panorama"] });

  expect(buildFigure(listFigures(page)[0]).spec).toEqual(
    buildFigure(listFigures(expectedPage)[0]).spec,
  );
});
