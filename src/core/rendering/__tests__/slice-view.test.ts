import { createOrthogonalPlane } from "@/core/geometry/slice-plane";
import { computeDistance, type Vec3 } from "@/core/geometry/vector";
import { applyBrushStroke } from "@/core/mask/brush-stroke";
import { MASK_BLOCK_WORD_COUNT, type Mask } from "@/core/mask/mask";
import type { Study } from "@/core/study/records/study";
import { createBoxMask } from "@test/builders/mask";
import { createPhantomVolume, GRID_VARIANTS, type Phantom } from "@test/builders/phantom-volume";
import { createTestViewport, inspectView } from "@test/inspect-view";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { createRenderer } from "../renderer";
import { createThumbnailSpec } from "../thumbnail-view";
import type { MaskLayer, SliceViewSpec } from "../view-spec";

const getRoot = setUpGpuRoot();

/** Left, anterior and superior of the patient origin. */
const MARKER_MM: Vec3 = [9, -6, 3];
const MARKER: Phantom = (pointMm) => (computeDistance(pointMm, MARKER_MM) < 3 ? 200 : 0);
const AXIAL_PLANE = createOrthogonalPlane("axial", [0, 0, 0.5]);

/** Its window shows each intensity from 0 to 255 as that gray level. */
const AXIAL_SPEC: SliceViewSpec = {
  kind: "slice",
  viewport: createTestViewport(AXIAL_PLANE),
  window: { center: 127.5, width: 255, isInverted: false },
  slab: { thicknessMm: 0, mode: "average" },
};

async function createPhantomRenderer(phantom: Phantom, overrides?: Partial<Study>) {
  return createRenderer(await createPhantomVolume(getRoot(), phantom, overrides));
}

async function drawPhantom(
  phantom: Phantom,
  spec: Partial<SliceViewSpec>,
  overrides?: Partial<Study>,
) {
  return inspectView(await createPhantomRenderer(phantom, overrides), { ...AXIAL_SPEC, ...spec });
}

describe.each(GRID_VARIANTS)("on a %s grid", (_, grid) => {
  test.each([
    ["axial", "left on the right and anterior at the top", [16 + 9, 16 - 6]],
    ["coronal", "left on the right and superior at the top", [16 + 9, 16 - 3]],
    ["sagittal", "anterior on the left and superior at the top", [16 - 6, 16 - 3]],
  ] as const)("the %s view has %s", async (kind, _description, expectedPx) => {
    const viewport = createTestViewport(
      createOrthogonalPlane(kind, [
        kind === "sagittal" ? 9 : 0,
        kind === "coronal" ? -6 : 0,
        kind === "axial" ? 3 : 0,
      ]),
    );

    const view = await drawPhantom(MARKER, { viewport }, grid);

    expect(view.findBrightCenter()).toEqual(expectedPx.map((value) => expect.closeTo(value, 0)));
  });
});

test("neighboring 16-bit values stay distinct", async () => {
  const window = { center: 30002.5, width: 5, isInverted: false };

  const view = await drawPhantom(([x]) => 30000 + Math.floor(x), { window });

  expect(view.getRow(8).slice(16, 22)).toEqual([0, 51, 102, 153, 204, 255]);
});

test("an inverted window leaves the outside of the scan black", async () => {
  const window = { ...AXIAL_SPEC.window, isInverted: true };

  const view = await drawPhantom(() => 55, {
    window,
    viewport: createTestViewport(AXIAL_PLANE, 36),
  });

  expect(view.getRow(18).slice(0, 4)).toEqual([0, 0, 200, 200]);
});

test("a magnified edge has no dark halo", async () => {
  const viewport = createTestViewport(AXIAL_PLANE, 32, 0.2);

  const view = await drawPhantom(([x]) => (x > 0 ? 5000 : 100), { viewport });

  expect(Math.min(...view.getRow(16))).toBe(100);
});

test.each([
  ["average", 5, 50],
  ["average", 25, 10],
  ["maximum", 5, 250],
  ["maximum", 3, 0],
] as const)(
  "a layer 2 mm away shows in a %s slab of %d mm as %d",
  async (mode, thicknessMm, expected) => {
    const view = await drawPhantom(([, , z]) => (z === 2.5 ? 250 : 0), {
      slab: { mode, thicknessMm },
    });

    expect(view.getRow(16)[16]).toBe(expected);
  },
);

test("a tint covers only the part of the crop box that reaches the threshold", async () => {
  const region = { intensity: 100, cropBox: { start: [0, 0, 0], end: [20, 32, 32] } } as const;

  const view = await drawPhantom(([x]) => 100 + 4 * x, { tint: { region, color: "#FF0000" } });

  const isTinted = (x: number) => view.getColor(x, 16)[0] > view.getColor(x, 16)[1];
  expect([15, 16, 19, 20].map(isTinted)).toEqual([false, true, true, false]);
});

test("a tint does not mark a sharp edge that no voxel lifts to the threshold", async () => {
  const region = { intensity: 205, cropBox: { start: [0, 0, 0], end: [32, 32, 32] } } as const;
  const viewport = createTestViewport(AXIAL_PLANE, 32, 0.2);

  const view = await drawPhantom(([x]) => (x > 0 && x < 9 ? 200 : 0), {
    viewport,
    tint: { region, color: "#FF0000" },
  });

  expect(view.getRow(16).filter((green, x) => view.getColor(x, 16)[0] > green)).toEqual([]);
});

test("a tilted grid that is finer than the pixels shows the intensity at each pixel's center", async () => {
  const [, tiltedGrid] = GRID_VARIANTS[3];
  const viewport = createTestViewport(AXIAL_PLANE, 4, 2.5);

  const view = await drawPhantom(
    ([x]) => 1000 + 80 * x,
    { viewport, window: { center: 1275, width: 2550, isInverted: false } },
    tiltedGrid,
  );

  expect(view.getRow(2)).toEqual([70, 90, 110, 130]);
});

test("the thumbnail projects the whole volume from the front", async () => {
  const renderer = await createPhantomRenderer(MARKER);

  const view = await inspectView(renderer, createThumbnailSpec(renderer.volume));

  expect(view.findBrightCenter()).toEqual([expect.closeTo(32 + 18, 0), expect.closeTo(32 - 6, 0)]);
});

describe("masks", () => {
  function createMaskSpec(mask: Mask, overrides?: Partial<MaskLayer>): SliceViewSpec {
    const layer = { id: "segment", mask, color: "#00FF00", opacity: 1, ...overrides };
    return { ...AXIAL_SPEC, viewport: createTestViewport(AXIAL_PLANE, 128, 0.5), masks: [layer] };
  }

  /** The box spans two blocks, and pixels 32 to 95 of the view's middle rows. */
  async function setUpBox() {
    const renderer = await createPhantomRenderer(() => 0, { dims: [64, 32, 4] });
    return { renderer, mask: createBoxMask([16, 8, 0], [48, 24, 4], renderer.volume.study) };
  }

  function eraseBall(mask: Mask, centerMm: Vec3) {
    return applyBrushStroke(mask, {
      startMm: centerMm,
      endMm: centerMm,
      radiusMm: 4,
      operation: "erase",
    });
  }

  test("a mask is a bright outline on its voxels' faces around a faint fill", async () => {
    const { renderer, mask } = await setUpBox();

    const row = (await inspectView(renderer, createMaskSpec(mask))).getRow(64);

    expect(row.flatMap((level, x) => (level > 128 ? [x] : []))).toEqual([31, 32, 95, 96]);
    expect([row[20], row[64]]).toEqual([0, expect.closeTo(70, -1)]);
  });

  test("a dashed outline has gaps", async () => {
    const { renderer, mask } = await setUpBox();

    const view = await inspectView(renderer, createMaskSpec(mask, { isDashed: true }));

    const topEdge = view.getRow(47).slice(40, 88);
    expect(new Set(topEdge.map((level) => level > 128))).toEqual(new Set([true, false]));
  });

  test("an edit shows in the next frame", async () => {
    const { renderer, mask } = await setUpBox();
    await inspectView(renderer, createMaskSpec(mask));

    const view = await inspectView(renderer, createMaskSpec(eraseBall(mask, [8, 0, 0])));

    expect(view.getRow(64)[80]).toBe(0);
  });

  test("an edit uploads only the block that it changed", async () => {
    const { renderer, mask } = await setUpBox();
    await inspectView(renderer, createMaskSpec(mask));
    const writeBuffer = jest.spyOn(Object.getPrototypeOf(getRoot().device.queue), "writeBuffer");

    await inspectView(renderer, createMaskSpec(eraseBall(mask, [8, 0, 0])));

    const uploads = writeBuffer.mock.calls.map(([, , data]) => data as Uint32Array);
    writeBuffer.mockRestore();
    expect(uploads.filter(({ length }) => length === MASK_BLOCK_WORD_COUNT)).toHaveLength(1);
  });
});
