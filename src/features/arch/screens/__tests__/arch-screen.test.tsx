import { act, fireEvent, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { createRenderer, type Renderer } from "@/core/rendering/renderer";
import type { StudySession } from "@/workspace/session/study-session";
import { getArch, getSection } from "@test/arch-session";
import { getJawPointMm, JAW_PHANTOM_SHAPE, sampleJawPhantom } from "@test/builders/jaw-phantom";
import { createPhantomVolume } from "@test/builders/phantom-volume";
import { renderWithSession } from "@test/render-with-session";
import { setUpGpuRoot } from "@test/shared-gpu-root";
import { addNervePoint } from "../../domain/nerve-edits";
import { getArchStore } from "../../store/arch-store";
import { ArchScreen } from "../arch-screen";

const getRoot = setUpGpuRoot();
let renderer: Renderer;

beforeAll(async () => {
  renderer = createRenderer(
    await createPhantomVolume(getRoot(), sampleJawPhantom, JAW_PHANTOM_SHAPE),
  );
});

async function openArch() {
  const session = await renderWithSession(<ArchScreen />, renderer);
  await screen.findByText("Proposed");
  return session;
}

function pressButton(name: string) {
  return fireEvent.press(screen.getByRole("button", { name }));
}

function selectPoint(session: StudySession, index: number) {
  return act(() =>
    getArchStore(session).setState({ selectedPointMm: getArch(session).pointsMm[index] }),
  );
}

test("Accept arch stores the open jaw's arch and not the other", async () => {
  const { store } = await openArch();

  await pressButton("Accept arch");

  expect(store.getState().document.arches).toMatchObject([
    { jaw: "lower", source: "auto", isProposed: false },
  ]);
});

test("a canceled search can be run again", async () => {
  await renderWithSession(<ArchScreen />, renderer);
  await pressButton("Cancel");
  await screen.findByText("Search canceled");

  await pressButton("Try again");

  expect(await screen.findByText("Proposed")).toBeOnTheScreen();
});

test.each([
  { name: "Add point", change: 1 },
  { name: "Delete point", change: -1 },
])("$name changes the number of control points by $change", async ({ name, change }) => {
  const session = await openArch();
  const pointCount = getArch(session).pointsMm.length;
  await selectPoint(session, 2);

  await pressButton(name);

  expect(getArch(session).pointsMm).toHaveLength(pointCount + change);
});

test("an open sheet stays open when the device turns", async () => {
  await openArch();
  await fireEvent.press(screen.getByRole("switch", { name: "Measure" }));
  await pressButton("List");
  const portrait = Dimensions.get("window");
  const landscape = { ...portrait, width: portrait.height, height: portrait.width };

  for (const window of [landscape, portrait]) await act(() => Dimensions.set({ window }));

  expect(screen.getByText("Nothing measured yet")).toBeOnTheScreen();
});

test("confirming a nerve point opens the section of the next unconfirmed one", async () => {
  const session = await openArch();
  const [right, left] = [-40, 60].map((arcPosMm) => ({
    positionMm: getJawPointMm(arcPosMm, 0, -20),
    isConfirmed: false,
  }));
  await act(() =>
    session.editDocument((document) =>
      addNervePoint(addNervePoint(document, "right", right), "left", left),
    ),
  );
  await fireEvent.press(screen.getByRole("switch", { name: "Nerve" }));
  await pressButton("Check");

  await pressButton("Confirm");

  expect(screen.getByText("1 unconfirmed")).toBeOnTheScreen();
  expect(getSection(session).title).toMatch(/^Lower left · (59|60)/);
});
