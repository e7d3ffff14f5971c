import { fireEvent, screen } from "@testing-library/react-native";
import { pauseSubmissions } from "@/core/gpu/submissions";
import { createRenderer } from "@/core/rendering/renderer";
import { getImageAppearance } from "@/core/scene/appearance";
import { createSliceStackVolume } from "@test/builders/phantom-volume";
import { createJawSlice, JAW_PIXEL_MM, JAW_SIZE } from "@test/builders/streaked-jaw";
import { renderWithSession } from "@test/render-with-session";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { EnhanceControls } from "../enhance-controls";
import { MetalReductionHost } from "../metal-reduction-host";

const getRoot = setUpGpuRoot();

/** The study has no metal. Returns a getter for the enhancement that panes draw. */
async function renderControls() {
  const volume = await createSliceStackVolume(
    getRoot(),
    [createJawSlice()],
    JAW_SIZE,
    JAW_PIXEL_MM,
  );
  const { store } = await renderWithSession(
    <>
      <EnhanceControls />
      <MetalReductionHost />
    </>,
    createRenderer(volume),
  );
  return () => getImageAppearance(store.getState()).enhancement;
}

function getSwitch(name: string) {
  return screen.getByRole("switch", { name });
}

test("there is nothing to compare or export until an enhancement is on", async () => {
  await renderControls();

  expect(getSwitch("Show Original")).toBeDisabled();
  expect(screen.getByRole("button", { name: "Export Enhanced" })).toBeDisabled();
});

test("the slider sets the strength that panes draw", async () => {
  const getEnhancement = await renderControls();
  await fireEvent.press(getSwitch("Super Resolution"));

  await fireEvent(screen.getByRole("adjustable", { name: "Detail" }), "accessibilityAction", {
    nativeEvent: { actionName: "decrement" },
  });

  expect(getEnhancement()?.superResolutionStrength).toBe(0.95);
});

test("holding Show Original suspends the enhancement until the finger lifts", async () => {
  const getEnhancement = await renderControls();
  await fireEvent.press(getSwitch("Super Resolution"));

  await fireEvent(getSwitch("Show Original"), "longPress");
  expect(getEnhancement()).toBeUndefined();

  await fireEvent(getSwitch("Show Original"), "pressOut");
  expect(getEnhancement()).toBeDefined();
});

test("a scan without metal says so and is not enhanced", async () => {
  const getEnhancement = await renderControls();

  await fireEvent.press(getSwitch("Metal Artifact Reduction"));

  expect(await screen.findByText(/No metal found/)).toBeOnTheScreen();
  expect(getEnhancement()).toBeUndefined();
});

test("Cancel turns Metal Artifact Reduction off", async () => {
  await renderControls();
  const resume = pauseSubmissions();
  await fireEvent.press(getSwitch("Metal Artifact Reduction"));

  await fireEvent.press(screen.getByRole("button", { name: "Cancel" }));
  resume();

  expect(getSwitch("Metal Artifact Reduction")).not.toBeChecked();
});
