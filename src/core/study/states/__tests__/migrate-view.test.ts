import { createReview } from "@test/builders/review";
import { migrateView } from "../migrate-view";

const TRANSFORM = { zoom: 2, panMm: [-50, 0] };

test.each([
  ["1.0.0", "nerve", undefined],
  ["1.0.0", "navigate", TRANSFORM],
  ["1.1.0", "nerve", TRANSFORM],
])("a panorama that %s saved in %s mode has the transform %j", (appVersion, mode, expected) => {
  const { view } = createReview();
  const savedView = {
    ...view,
    arch: { ...view.arch, mode },
    paneTransforms: { panorama: TRANSFORM },
  };

  expect(migrateView({ appVersion, view: savedView }).paneTransforms.panorama).toEqual(expected);
});
