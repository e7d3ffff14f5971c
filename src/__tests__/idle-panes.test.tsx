import { fireEvent, screen } from "@testing-library/react-native";
import { setAppState } from "@test/stress/device-state";
import { createGatedServices, type GatedServices } from "@test/stress/gated-services";
import { addStudy, launchApp, pressControl, waitUntilIdle } from "@test/stress/launch-app";

let services: GatedServices;
let pane: ReturnType<typeof screen.getByTestId>;

/** Changes what the axial pane has to show, and returns the number of GPU submissions that follow. */
async function resizePane(sidePt: number): Promise<number> {
  await waitUntilIdle(services);
  const submissionCount = services.countSubmissions();
  await fireEvent(pane, "layout", { nativeEvent: { layout: { width: sidePt, height: sidePt } } });
  await waitUntilIdle(services);
  return services.countSubmissions() - submissionCount;
}

beforeEach(async () => {
  services = createGatedServices();
  await addStudy(services);
  await launchApp(services);
  await pressControl("button", /^Study 1/);
  pane = await screen.findByTestId("pane-axial");
  await resizePane(100);
});

test("a visible pane draws a change", async () => {
  expect(await resizePane(120)).toBeGreaterThan(0);
});

test.each([
  ["behind another study screen", () => pressControl("tab", "Segments")],
  ["behind Help", () => pressControl("button", "Help")],
  ["in the background", () => setAppState("background")],
])("a pane %s draws nothing", async (_, hidePane) => {
  await hidePane();

  expect(await resizePane(120)).toBe(0);
});

test("a pane draws again when the app returns to the foreground", async () => {
  await setAppState("background");
  const submissionCount = services.countSubmissions();

  await setAppState("active");
  await waitUntilIdle(services);

  expect(services.countSubmissions()).toBeGreaterThan(submissionCount);
});
