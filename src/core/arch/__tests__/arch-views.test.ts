import { computeDistance, type Vec3 } from "@/core/geometry/vector";
import { convertScreenToPatient } from "@/core/geometry/viewport";
import { createRenderer, type Renderer } from "@/core/rendering/renderer";
import { createScene } from "@/core/scene/scene";
import type { Arch } from "@/core/study/records/arch";
import type { ArchView } from "@/core/study/records/arch-view";
import { createJawArch, getJawPointMm, JAW_PHANTOM_SHAPE } from "@test/builders/jaw-phantom";
import { listLabelTexts } from "@test/builders/phantom-scene";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { inspectView } from "@test/inspect-view";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { orientArch } from "../arch-curve";
import { changeArchView } from "../arch-view";
import { buildPanoramaContent } from "../panorama-content";
import { createSection } from "../section";
import { buildSectionContent } from "../section-content";

/** 5 points a millimeter. */
const SECTION_SIZE = { widthPt: 200, heightPt: 240 };
const PANORAMA_SIZE = { widthPt: 320, heightPt: 160 };

const getRoot = setUpGpuRoot();

async function createMarkerRenderer(markersMm: Vec3[]) {
  const phantom = (pointMm: Vec3) =>
    markersMm.some((markerMm) => computeDistance(pointMm, markerMm) < 3) ? 1000 : 0;
  return createRenderer(await createPhantomVolume(getRoot(), phantom, JAW_PHANTOM_SHAPE));
}

function createArchScene({ volume }: Renderer, change: Partial<ArchView> = {}) {
  const scene = createScene(volume.study, { center: 500, width: 1000, isInverted: false }, 1);
  return { ...scene, view: changeArchView(scene.view, change) };
}

function buildSection(
  renderer: Renderer,
  arch: Arch,
  arcPosMm: number,
  change: Partial<ArchView> = {},
) {
  const scene = createArchScene(renderer, change);
  return buildSectionContent(scene, createSection(scene.view.arch, arch, arcPosMm), SECTION_SIZE);
}

describe("with a marker 8 mm toward the cheek on each side", () => {
  let renderer: Renderer;
  beforeAll(async () => {
    renderer = await createMarkerRenderer([getJawPointMm(-47, 8, -9), getJawPointMm(47, 8, -9)]);
  });

  test.each([
    { arcPosMm: -47, isDrawnFromLeft: false },
    { arcPosMm: 47, isDrawnFromLeft: false },
    { arcPosMm: -47, isDrawnFromLeft: true },
    { arcPosMm: 47, isDrawnFromLeft: true },
  ])(
    "it is 8 mm toward Buc at $arcPosMm mm (drawn from the left: $isDrawnFromLeft)",
    async ({ arcPosMm, isDrawnFromLeft }) => {
      const { pointsMm } = createJawArch();
      const arch = orientArch(
        createJawArch({ pointsMm: isDrawnFromLeft ? [...pointsMm].reverse() : pointsMm }),
      );

      const { spec, shapes } = buildSection(renderer, arch, arcPosMm);

      const [markerX] = (await inspectView(renderer, spec)).findBrightCenter();
      const [labelX] = shapes.flatMap((shape) =>
        shape.kind === "label" && shape.lines[0] === "Buc" ? shape.centerPt : [],
      );
      expect(((markerX - 100) / 5) * Math.sign(labelX - 100)).toBeCloseTo(8, 0);
    },
  );

  test.each([
    { jaw: "lower", arcPosMm: -38, title: "Lower right · 38 mm", inward: "Lin" },
    { jaw: "upper", arcPosMm: 12.5, title: "Upper left · 12.5 mm", inward: "Pal" },
  ] as const)("a section is labeled $title", ({ jaw, arcPosMm, title, inward }) => {
    const content = buildSection(renderer, createJawArch({ jaw }), arcPosMm);

    expect([content.title, ...listLabelTexts(content.shapes)]).toEqual([
      title,
      "10 mm",
      "Buc",
      inward,
    ]);
  });
});

describe("with a marker 60 mm to the right, 6 mm buccal and 15 mm below the arch", () => {
  let renderer: Renderer;
  beforeAll(async () => {
    renderer = await createMarkerRenderer([getJawPointMm(-60, 6, -24)]);
  });

  async function findMarkerMm(thicknessMm: number, change: Partial<ArchView>) {
    const { spec } = buildPanoramaContent(
      createArchScene(renderer, change),
      createJawArch({ thicknessMm }),
      PANORAMA_SIZE,
    );
    const [x, y] = (await inspectView(renderer, spec)).findBrightCenter();
    return Number.isNaN(x) ? null : convertScreenToPatient(spec.viewport, [x, y]);
  }

  test("the panorama shows it 60 mm left of the midline and 15 mm down", async () => {
    expect(await findMarkerMm(20, { panoramaMode: "maximum" })).toEqual([
      expect.closeTo(-60, 0),
      expect.closeTo(15, 0),
      0,
    ]);
  });

  test.each([
    { buccalOffsetMm: 6, isVisible: true },
    { buccalOffsetMm: 0, isVisible: false },
    { buccalOffsetMm: -6, isVisible: false },
  ])(
    "a thin panorama offset by $buccalOffsetMm mm shows it: $isVisible",
    async ({ buccalOffsetMm, isVisible }) => {
      expect((await findMarkerMm(0.5, { buccalOffsetMm, panoramaMode: "maximum" })) !== null).toBe(
        isVisible,
      );
    },
  );

  test("the panorama has R and L and no scale", () => {
    const { shapes } = buildPanoramaContent(
      createArchScene(renderer),
      createJawArch(),
      PANORAMA_SIZE,
    );

    expect(listLabelTexts(shapes)).toEqual(["R", "L"]);
  });

  test("a section 8.66 mm mesial of it reaches it when tilted by 30 degrees", async () => {
    const { spec } = buildSection(renderer, createJawArch(), -60 + 8.66, { sectionTiltDeg: 30 });

    const [x, y] = (await inspectView(renderer, spec)).findBrightCenter();

    expect(
      computeDistance(convertScreenToPatient(spec.viewport, [x, y]), getJawPointMm(-60, 6, -24)),
    ).toBeLessThan(0.5);
  });
});

test("a ball of 10.0 mm is 10.0 mm wide on a section", async () => {
  const centerMm = getJawPointMm(-47, 0, -16);
  // The linear ramp puts half intensity exactly on the ball's surface.
  const phantom = (pointMm: Vec3) =>
    1000 * Math.min(Math.max(5.5 - computeDistance(pointMm, centerMm), 0), 1);
  const originMm: Vec3 = [centerMm[0] - 8, centerMm[1] - 9, centerMm[2] - 7.8];
  const volume = await createPhantomVolume(getRoot(), phantom, {
    dims: [80, 60, 40],
    spacingMm: [0.2, 0.3, 0.4],
    originMm,
  });
  const renderer = createRenderer(volume);
  const scene = createArchScene(renderer, { sectionWidthMm: 20 });
  const section = createSection(scene.view.arch, createJawArch(), -47);
  const { spec } = buildSectionContent(scene, section, { widthPt: 500, heightPt: 600 });

  const isInBall = (await inspectView(renderer, spec)).getRow(300).map((level) => level >= 128);

  const [leftMm, rightMm] = [isInBall.indexOf(true), isInBall.lastIndexOf(true) + 1].map((x) =>
    convertScreenToPatient(spec.viewport, [x, 300]),
  );
  expect(computeDistance(leftMm, rightMm).toFixed(1)).toBe("10.0");
});
