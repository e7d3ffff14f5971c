import { createOrthogonalPlane } from "@/core/geometry/slice-plane";
import type { Viewport } from "@/core/geometry/viewport";
import type { NerveTrace } from "@/core/study/records/nerve-trace";
import { createAnnotation, createPhantomScene, OBLIQUE_PLANE } from "@test/builders/phantom-scene";
import { layOutAnnotations } from "../annotation-layout";
import { computeOverlapArea, getLabelBox } from "../label-placement";
import { buildNerveRings } from "../nerve-rings";
import {
  buildEdgeLabels,
  buildOrientationMarker,
  getOrientationLabels,
  moveClearOfHeader,
  type EdgeLabels,
  type HeaderExtent,
} from "../orientation-labels";
import { buildScaleBar } from "../scale-bar";

const viewport: Viewport = {
  plane: createOrthogonalPlane("axial", [0, 0, 0]),
  size: { widthPt: 200, heightPt: 300 },
  mmPerPt: 0.25,
};

test.each([
  ["axial", { left: "R", right: "L", top: "A", bottom: "P" }],
  ["coronal", { left: "R", right: "L", top: "S", bottom: "I" }],
  ["sagittal", { left: "A", right: "P", top: "S", bottom: "I" }],
] as const)("labels the edges of the %s plane", (kind, expectedLabels) => {
  expect(getOrientationLabels(createOrthogonalPlane(kind, [0, 0, 0]))).toEqual(expectedLabels);
});

test("labels an oblique plane with its dominant direction first", () => {
  expect(getOrientationLabels(OBLIQUE_PLANE)).toMatchObject({ right: "LSP", bottom: "PRS" });
});

test("the 3D orientation marker points to the patient's left on screen right from the front", () => {
  const shapes = buildOrientationMarker({
    ...viewport,
    plane: createOrthogonalPlane("coronal", [0, 0, 0]),
  });

  const [left, superior] = shapes.filter((shape) => shape.kind === "label");
  expect([left.lines, superior.lines]).toEqual([["L"], ["S"]]);
  expect(left.centerPt[0]).toBeGreaterThan(superior.centerPt[0]);
});

describe("an edge label", () => {
  function getBox(edge: keyof EdgeLabels, header: HeaderExtent) {
    const [label] = buildEdgeLabels({ [edge]: "R" }, viewport.size);
    return getLabelBox(moveClearOfHeader(label, header, viewport.size), 0);
  }

  test.each(["left", "right"] as const)("on the %s moves below a tall header", (edge) => {
    expect(getBox(edge, { titleRightPt: 60, bottomPt: 150 }).topPt).toBeGreaterThan(150);
  });

  test("stays in the pane under a header that fills it", () => {
    expect(getBox("left", { titleRightPt: 60, bottomPt: 400 }).bottomPt).toBeCloseTo(300);
  });

  test("at the top moves beside a title that reaches it", () => {
    expect(getBox("top", { titleRightPt: 100, bottomPt: 30 }).leftPt).toBeGreaterThan(100);
  });

  test("at the top moves below a title that spans the pane", () => {
    expect(getBox("top", { titleRightPt: 170, bottomPt: 30 }).topPt).toBeGreaterThan(30);
  });
});

test("the scale bar is as long as its label says", () => {
  const [, bar, label] = buildScaleBar(viewport);

  expect([bar, label]).toMatchObject([
    {
      pointsPt: [
        [152, 292],
        [192, 292],
      ],
    },
    { lines: ["10 mm"] },
  ]);
});

describe("nerve rings", () => {
  function createTrace(startZ: number, isEndConfirmed: boolean): NerveTrace {
    const points = [
      { positionMm: [0, 0, startZ], isConfirmed: true },
      { positionMm: [8, 4, 3], isConfirmed: isEndConfirmed },
    ] as const;
    return { id: "trace", side: "left", diameterMm: 3, points };
  }

  test("have the trace's diameter, where it crosses the plane", () => {
    const rings = buildNerveRings([createTrace(-1, true)], viewport);

    expect(rings).toMatchObject([{ centerPt: [108, 154], radiusPt: 6, isDashed: false }]);
  });

  test("are dashed beside an unconfirmed point", () => {
    expect(buildNerveRings([createTrace(-1, false)], viewport)).toMatchObject([{ isDashed: true }]);
  });

  test("are absent from a plane that the trace does not reach", () => {
    expect(buildNerveRings([createTrace(1, true)], viewport)).toEqual([]);
  });
});

describe("annotation labels", () => {
  function layOutLabels(...annotations: ReturnType<typeof createAnnotation>[]) {
    const layouts = layOutAnnotations(createPhantomScene({ annotations }), viewport);
    return layouts.flatMap(({ label }) => label ?? []);
  }

  test("avoid each other", () => {
    const [first, second] = layOutLabels(
      createAnnotation("distance", [
        [0, 0],
        [0, 8],
      ]),
      createAnnotation("distance", [
        [1, 0],
        [1, 8],
      ]),
    );

    expect(computeOverlapArea(getLabelBox(first, 0), getLabelBox(second, 0))).toBe(0);
  });

  test("avoid a nerve ring", () => {
    const points = [{ positionMm: [10, 4, 0], isConfirmed: true }] as const;
    const scene = createPhantomScene({
      annotations: [
        createAnnotation("distance", [
          [0, 0],
          [0, 8],
        ]),
      ],
      nerveTraces: [{ id: "trace", side: "left", diameterMm: 3, points }],
    });

    const [{ label }] = layOutAnnotations(scene, viewport);

    // The ring is to the right of the line, which is at 100 pt.
    expect(label?.centerPt[0]).toBeLessThan(100);
  });

  test("stay inside the pane", () => {
    const [label] = layOutLabels(
      createAnnotation("distance", [
        [24, 20],
        [24, 30],
      ]),
    );

    expect(getLabelBox(label, 0).rightPt).toBeLessThanOrEqual(200);
  });

  test("wrap a long note and cut it after three lines", () => {
    const text = "Compare the distal root of this molar with the scan that was taken last year";

    const [label] = layOutLabels(createAnnotation("note", [[0, 0]], { text }));

    expect(label.lines).toEqual([
      "Compare the distal",
      "root of this molar",
      "with the scan that was…",
    ]);
  });
});
