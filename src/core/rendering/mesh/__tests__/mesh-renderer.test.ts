import { createOrthogonalPlane } from "@/core/geometry/slice-plane";
import { rotateVector } from "@/core/geometry/vector";
import { applyBrushStroke } from "@/core/mask/brush-stroke";
import { createBoxMask, createMaskGrid } from "@test/builders/mask";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { renderToPixels } from "../../capture-view";
import { createRenderer, type Renderer } from "../../renderer";
import type { MaskLayer, MeshViewSpec } from "../../view-spec";
import { createMaskSurface, updateMaskSurface } from "../mask-surface";
import { pickMeshPoint } from "../pick-mesh";

const SIZE_PX = 40;

const getRoot = setUpGpuRoot();
let renderer: Renderer;

beforeAll(async () => {
  renderer = createRenderer(await createPhantomVolume(getRoot(), ([x]) => x, { dims: [8, 8, 8] }));
});

/** A view from the front, in which pixel column x shows voxel column x. */
function createSpec(
  masks: readonly MaskLayer[],
  overrides: Partial<MeshViewSpec> = {},
): MeshViewSpec {
  const plane = createOrthogonalPlane("coronal", [19.5, 19.5, 19.5]);
  const viewport = { plane, size: { widthPt: SIZE_PX, heightPt: SIZE_PX }, mmPerPt: 1 };
  return { kind: "mesh", viewport, masks, ...overrides };
}

/** A plate that faces the viewer, `depth` voxels from the front of the grid. */
function createPlate(color: string, depth: number, opacity = 1): MaskLayer {
  return { id: color, color, opacity, mask: createBoxMask([8, depth, 8], [32, depth + 6, 32]) };
}

function renderPixels(spec: MeshViewSpec) {
  return renderToPixels(renderer, spec, { widthPx: SIZE_PX, heightPx: SIZE_PX });
}

async function renderColor(spec: MeshViewSpec, column = 20) {
  const [red, green, blue] = (await renderPixels(spec)).subarray(4 * (20 * SIZE_PX + column));
  return { red, green, blue };
}

test("draws the patient's left on the right of a front view", async () => {
  const spec = createSpec([
    { ...createPlate("#FF0000", 0), mask: createBoxMask([26, 8, 8], [38, 32, 32]) },
  ]);

  expect((await renderColor(spec, 8)).red).toBe(0);
  expect((await renderColor(spec, 32)).red).toBeGreaterThan(150);
});

test("hides a translucent surface behind an opaque one", async () => {
  const opaquePlate = createPlate("#FF0000", 4);

  const color = await renderColor(createSpec([opaquePlate, createPlate("#00FF00", 20, 0.5)]));

  expect(color).toEqual(await renderColor(createSpec([opaquePlate])));
});

test("blends translucent surfaces by depth, whatever their order in the list", async () => {
  const plates = [
    createPlate("#00FF00", 14, 0.5),
    createPlate("#FF0000", 4, 0.5),
    createPlate("#0000FF", 24, 0.5),
  ];
  const lit = await renderColor(createSpec([createPlate("#FF0000", 4)]));

  const { red, green, blue } = await renderColor(createSpec(plates));

  // Each plate has the same white highlight, which `lit.green` shows alone.
  const weights = [red, green, blue].map(
    (value) => (value - lit.green * 0.875) / (lit.red - lit.green),
  );
  expect(weights).toEqual([0.5, 0.25, 0.125].map((weight): unknown => expect.closeTo(weight, 1.5)));
});

test("shows a tube through the opaque surface that contains it", async () => {
  const tubes = [
    {
      pointsMm: [
        [20, 7, 10],
        [20, 7, 30],
      ],
      diameterMm: 3,
      color: "#00FF00",
    },
  ] as const;

  const { red, green } = await renderColor(createSpec([createPlate("#FF0000", 4)], { tubes }));

  expect(green).toBeGreaterThan(red);
});

test("antialiases a slanted silhouette", async () => {
  const { viewport } = createSpec([]);
  const [rightAxis, downAxis] = [viewport.plane.rightAxis, viewport.plane.downAxis].map((axis) =>
    rotateVector(axis, [0, 1, 0], 0.2),
  );
  const plane = { ...viewport.plane, rightAxis, downAxis };

  const pixels = await renderPixels(
    createSpec([createPlate("#FF0000", 4)], { viewport: { ...viewport, plane } }),
  );

  // Ambient light alone gives a covered pixel a red of 65.
  expect(
    pixels.filter((value, index) => index % 4 === 0 && value > 0 && value < 60).length,
  ).toBeGreaterThan(5);
});

describe("after a stroke", () => {
  const mask = createBoxMask([8, 8, 8], [250, 20, 20], createMaskGrid({ dims: [256, 24, 24] }));
  const editedMask = applyBrushStroke(mask, {
    startMm: [28, 8, 14],
    endMm: [33, 8, 14],
    radiusMm: 4,
    operation: "erase",
  });

  test("draws the same image as a fresh mesh", async () => {
    const layer = { id: "edited", color: "#FFFFFF", opacity: 0.5, mask };
    await renderPixels(createSpec([layer]));

    const pixels = await renderPixels(createSpec([{ ...layer, mask: editedMask }]));

    expect(pixels).toEqual(
      await renderPixels(createSpec([{ ...layer, id: "fresh", mask: editedMask }])),
    );
  });

  test("keeps the meshes of distant chunks", async () => {
    const options = { maxTriangleCount: 100_000 };
    const surface = await createMaskSurface(renderer.volume.root, mask, options);

    const updatedSurface = await updateMaskSurface(
      renderer.volume.root,
      surface,
      editedMask,
      options,
    );

    expect(updatedSurface.drawables.map(({ vertices }) => vertices)).toContain(
      surface.drawables[0].vertices,
    );
  });
});

describe("picking", () => {
  test("returns the first voxel under the position", () => {
    expect(pickMeshPoint(createSpec([createPlate("#FF0000", 4)]), [10.5, 9.5])).toEqual([
      10, 4, 30,
    ]);
  });

  test("passes through a translucent surface to an opaque one", () => {
    const spec = createSpec([createPlate("#FF0000", 4, 0.4), createPlate("#00FF00", 20)]);

    expect(pickMeshPoint(spec, [20, 20])?.[1]).toBe(20);
  });

  test("returns null beside every surface", () => {
    expect(pickMeshPoint(createSpec([createPlate("#FF0000", 4)]), [2, 2])).toBeNull();
  });
});
