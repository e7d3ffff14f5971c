import { truncateSync } from "node:fs";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { OverlayHost } from "@/components/overlay-host";
import { SettingsContext } from "@/components/settings-context";
import { ToastProvider } from "@/components/toast";
import type { RootStackParamList } from "@/core/routes";
import type { Services } from "@/core/services";
import { loadSettingsStore } from "@/core/settings/settings-store";
import { saveStudy } from "@/core/study/library/study-repository";
import type { Study } from "@/core/study/records/study";
import { writePhantomStudy } from "@test/builders/phantom-volume";
import { pressButton } from "@test/render-library-flow";
import { renderWithServices } from "@test/render-with-services";
import { createNodeServices, type NodeServices } from "@test/services/node-services";
import { StudyNavigator } from "../study-navigator";

const Stack = createNativeStackNavigator<RootStackParamList>();

let services: NodeServices;
let study: Study;

beforeEach(async () => {
  services = createNodeServices();
  study = await writePhantomStudy(services.files, ([x]) => 50 * x, {
    dims: [8, 8, 8],
    spacingMm: [4, 4, 4],
  });
  await saveStudy(services.files, study);
});

async function renderStudy(overrides: Partial<Services> = {}) {
  await renderWithServices(
    <SettingsContext value={await loadSettingsStore(services.preferences)}>
      <ToastProvider>
        <NavigationContainer>
          <OverlayHost>
            <Stack.Navigator>
              <Stack.Screen
                name="Study"
                component={StudyNavigator}
                initialParams={{ studyId: study.id }}
              />
            </Stack.Navigator>
          </OverlayHost>
        </NavigationContainer>
      </ToastProvider>
    </SettingsContext>,
    { ...services, ...overrides },
  );
}

/** In a pane of 320 points, one pan action moves the 32 mm study by 4 mm. */
async function placeWithScreenReader(toolName: string, actionNames: string[]) {
  await renderStudy();
  await fireEvent.press(await screen.findByRole("radio", { name: "Measure" }));
  await fireEvent.press(screen.getByRole("switch", { name: toolName }));
  await fireEvent(screen.getByTestId("pane-axial"), "layout", {
    nativeEvent: { layout: { width: 320, height: 320 } },
  });
  const pane = await screen.findByLabelText("Axial view");
  for (const actionName of actionNames) {
    await fireEvent(pane, "accessibilityAction", { nativeEvent: { actionName } });
    // A touch applies to the frame that is on screen.
    await act(() => new Promise(requestAnimationFrame));
  }
}

test("explains a device without WebGPU", async () => {
  await renderStudy({ gpu: null });

  expect(await screen.findByText("This device can’t display scans")).toBeOnTheScreen();
});

test("offers to reselect the source of a damaged copy", async () => {
  truncateSync(`${services.files.dataDirectory}/${study.volumePath}`, 10);

  await renderStudy();

  expect(await screen.findByRole("button", { name: "Reselect source" })).toBeOnTheScreen();
});

test("opens on a retry after a read error", async () => {
  services.files.injectFault({ operation: "read", code: "failed" });
  await renderStudy();
  await screen.findByText("This study didn’t open");
  services.files.clearFaults();

  await pressButton("Try again");

  expect(await screen.findByRole("heading", { name: "Study 1" })).toBeOnTheScreen();
});

test("lists a note with the text that was typed", async () => {
  await placeWithScreenReader("Note", ["activate"]);

  await fireEvent.changeText(await screen.findByLabelText("Text"), "Check this root");
  await pressButton("Save");

  await pressButton("List");
  expect(
    await screen.findByRole("button", { name: "Note, Check this root, Axial 5" }),
  ).toBeOnTheScreen();
});

describe("with a selected distance", () => {
  beforeEach(async () => {
    await placeWithScreenReader("Distance", ["activate", "panLeft", "activate"]);
    await pressButton("List");
    await pressButton("Distance, 4.0 mm, Axial 5");
  });

  test("renames it", async () => {
    await pressButton("Rename");
    await fireEvent.changeText(await screen.findByLabelText("Name"), "Ridge width");
    await pressButton("Save");

    expect(await screen.findByText("Ridge width · Axial 5")).toBeOnTheScreen();
  });

  test("deletes it", async () => {
    await pressButton("Delete distance");

    await pressButton("List");
    expect(await screen.findByText("Nothing measured yet")).toBeOnTheScreen();
  });

  test("undoing it leaves the study without unsaved changes", async () => {
    await screen.findByText("Unsaved changes");

    await pressButton("Undo");

    expect(screen.queryByText("Unsaved changes")).toBeNull();
  });
});
