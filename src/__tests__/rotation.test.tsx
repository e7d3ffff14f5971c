import { randomUUID } from "node:crypto";
import { fireEvent, screen } from "@testing-library/react-native";
import { saveState } from "@/core/study/states/state-repository";
import { createCompleteReview } from "@test/builders/review";
import { rotateToLandscape } from "@test/stress/device-state";
import { createGatedServices } from "@test/stress/gated-services";
import { addStudy, launchApp, waitUntilIdle } from "@test/stress/launch-app";
import { expectText, openTab, pressButton, selectOption } from "@test/stress/steps";

const OPEN_STUDY = [pressButton(/^Review/), expectText(/^Saved \d/)];

test.each([
  ["a study's label", [pressButton("Options for Study 1"), pressButton("Rename")], /label|name/i],
  ["a help search", [openTab("Help")], /^Search/],
  ["feedback", [openTab("Help"), pressButton(/feedback/i)], /./],
  ["a state's name", [...OPEN_STUDY, pressButton("Save State")], "Name of the new state"],
  [
    "a segment's name",
    [
      ...OPEN_STUDY,
      openTab("Segments"),
      pressButton("Options for Lower jaw"),
      pressButton(/^Rename/),
    ],
    /name/i,
  ],
  [
    "a tooth's note",
    [...OPEN_STUDY, openTab("Endo"), pressButton(/List of teeth/), pressButton(/^Edit Tooth/)],
    "Note",
  ],
  ["report comments", [...OPEN_STUDY, pressButton("Export"), selectOption("PDF")], "Comments"],
])("a rotation keeps the typed text of %s", async (_, steps, fieldLabel) => {
  const services = createGatedServices();
  const study = await addStudy(services);
  // Its masks need a deeper grid, and are cropped when they are restored.
  const review = createCompleteReview({ ...study, dims: [16, 16, 16] });
  await saveState(services, study, { id: randomUUID(), name: "Review" }, review);
  await launchApp(services);
  for (const runStep of steps) await runStep(services);
  const getField = () =>
    screen.getAllByLabelText(fieldLabel).find(({ type }) => type === "TextInput");
  await fireEvent.changeText(getField(), "Typed text");

  await rotateToLandscape();
  await waitUntilIdle(services);

  expect(getField()).toHaveDisplayValue("Typed text");
});
