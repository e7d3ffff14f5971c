import { clampValue } from "@/core/geometry/scalar";
import { createOrthogonalPlane } from "@/core/geometry/slice-plane";
import { computeDistance } from "@/core/geometry/vector";
import { createPhantomVolume, GRID_VARIANTS, type Phantom } from "@test/builders/phantom-volume";
import { createTestViewport, inspectView } from "@test/inspect-view";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { createRenderer, type Renderer } from "../renderer";
import type { VolumeViewSpec } from "../view-spec";

const getRoot = setUpGpuRoot();

/** A ball left, anterior and superior of the origin. Its intensity is 500 at a radius of 4 mm. */
const BALL: Phantom = (pointMm) =>
  clampValue(500 + 400 * (4 - computeDistance(pointMm, [8, -6, 3])), 0, 1000);
const BALL_CENTER_PT = [16 + 8, 16 - 3] as const;
const REGION = { intensity: 500, cropBox: { start: [0, 0, 0], end: [32, 32, 32] } } as const;

const FRONT_SPEC: VolumeViewSpec = {
  kind: "volume",
  viewport: createTestViewport(createOrthogonalPlane("coronal", [0, 0, 0])),
  preset: "bone",
};

let renderer: Renderer;

beforeAll(async () => {
  renderer = createRenderer(await createPhantomVolume(getRoot(), BALL));
});

async function pickBallDepthMm(overrides: Partial<VolumeViewSpec>) {
  const pointMm = await renderer.pickSurface({ ...FRONT_SPEC, ...overrides }, BALL_CENTER_PT);
  return pointMm?.[1];
}

test.each(GRID_VARIANTS)(
  "from the front, a %s grid has left on the right and superior at the top",
  async (_, grid) => {
    const gridRenderer = createRenderer(await createPhantomVolume(getRoot(), BALL, grid));

    const view = await inspectView(gridRenderer, FRONT_SPEC);

    expect(view.findBrightCenter()).toEqual(
      BALL_CENTER_PT.map((value) => expect.closeTo(value, 0)),
    );
  },
);

test.each(["teeth", "xray"] as const)(
  "the %s preset shows dense tissue where it is",
  async (preset) => {
    const view = await inspectView(renderer, { ...FRONT_SPEC, preset });

    expect(view.findBrightCenter()).toEqual(
      BALL_CENTER_PT.map((value) => expect.closeTo(value, 0)),
    );
  },
);

test("a pick finds the near side of a threshold's surface", async () => {
  expect(Math.abs(((await pickBallDepthMm({ region: REGION })) ?? NaN) + 10)).toBeLessThan(0.1);
});

test("a pick beside the surface finds nothing", async () => {
  expect(await renderer.pickSurface(FRONT_SPEC, [8, 24])).toBeNull();
});

test("a cut plane hides what is in front of it", async () => {
  const cutPlane = createOrthogonalPlane("coronal", [0, -7, 0]);

  expect(await pickBallDepthMm({ cutPlane })).toBeCloseTo(-7);
});

test("a crop box cuts the surface at the faces of its voxels", async () => {
  const cropBox = { start: [0, 8, 0], end: [32, 32, 32] } as const;

  expect(await pickBallDepthMm({ region: { ...REGION, cropBox } })).toBeCloseTo(-8);
});

test("a tube shows through the bone in front of it", async () => {
  const tube = {
    pointsMm: [
      [0, 10, 3],
      [14, 10, 3],
    ],
    diameterMm: 3,
    color: "#0000FF",
  } as const;

  const view = await inspectView(renderer, { ...FRONT_SPEC, tubes: [tube] });

  const [red, , blue] = view.getColor(...BALL_CENTER_PT);
  expect(blue).toBeGreaterThan(2 * red);
});
