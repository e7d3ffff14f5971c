import { createOrthogonalPlane } from "@/core/geometry/slice-plane";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { createTestViewport } from "@test/inspect-view";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { createRenderer } from "../renderer";
import type { ViewSpec } from "../view-spec";

const getRoot = setUpGpuRoot();
const viewport = createTestViewport(createOrthogonalPlane("axial", [0, 0, 0]));

function createCanvasTarget() {
  const format = "bgra8unorm";
  const usage = GPUTextureUsage.RENDER_ATTACHMENT;
  const texture = getRoot().device.createTexture({ size: [1, 1], format, usage });
  return { view: texture.createView(), format, widthPx: 1, heightPx: 1 } as const;
}

test.each<ViewSpec>([
  {
    kind: "slice",
    viewport,
    window: { center: 0, width: 8, isInverted: false },
    slab: { thicknessMm: 0, mode: "average" },
  },
  { kind: "volume", viewport, preset: "xray" },
  { kind: "mesh", viewport, masks: [] },
])("a $kind frame is incomplete until its preparation ends", async (spec) => {
  const renderer = createRenderer(
    await createPhantomVolume(getRoot(), ([x]) => x, { dims: [8, 8, 8] }),
  );
  const target = createCanvasTarget();

  const before = renderer.renderView(spec, target);
  const preparation = renderer.prepareView(spec);
  const during = renderer.renderView(spec, target);
  await preparation;
  const after = renderer.renderView(spec, target);

  expect({ before, during, after }).toEqual({ before: false, during: false, after: true });
});
