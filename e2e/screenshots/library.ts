import { expect, test } from "../support/fixtures";
import { addStudyCopies, type StudyCopy } from "../support/library-seed";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { saveNewState } from "../support/states";
import { pressButton, waitForPanes } from "../support/study-controls";

const LONG_LABEL =
  "Implant planning 36 and 37, six months after the bone graft, for a second opinion";
const STATE_NAMES = ["Ridge width", "Sinus floor", "Jaw surfaces", "Nerve", "For the lab"];
const STUDY_COPIES: StudyCopy[] = [
  {
    study: { label: "Implant follow-up", isSynthetic: false, sources: [] },
    states: STATE_NAMES.map((name) => ({ name })),
  },
  {
    study: { label: LONG_LABEL, isSynthetic: false, downsampleFactor: 2, volumePath: "missing" },
    states: [{ name: "Планирование имплантации в области первого моляра нижней челюсти" }],
  },
  {
    study: { label: "下顎右側第一大臼歯 (再検査)", isSynthetic: false, sources: [] },
    states: [{ view: null }, { schemaVersion: 99 }],
  },
  { study: { dims: null } },
  { study: { schemaVersion: 99 } },
];

test("empty library", async ({ page }) => {
  await page.getByRole("button", { name: "Try the sample study" }).waitFor();
  await captureScreen(page, "library-empty");
  await pressButton(page, "Open");
  await captureScreen(page, "library-open");
});

test("unreadable library", async ({ page }) => {
  await page.getByRole("tab", { name: "Help" }).click();
  await page.evaluate(() => {
    navigator.storage.getDirectory = () => Promise.reject(new Error("Storage is unavailable"));
  });
  await page.getByRole("tab", { name: "Library" }).click();
  await page.getByText("The Library couldn’t be read").waitFor();
  await captureScreen(page, "library-failed");
});

test("full library", async ({ page }) => {
  await openScreenshotStudy(page);
  await waitForPanes(page);
  await saveNewState(page, "Lower right molar");
  // The thumbnail is written some time after the study opens.
  await expect(() => addStudyCopies(page, STUDY_COPIES)).toPass();
  await pressButton(page, "Back");
  await page.getByText("Damaged state").waitFor();
  await page.getByRole("status").waitFor({ state: "hidden" });
  await captureScreen(page, "library");
  await captureScreen(page, "library-long-text", { subject: page.getByText("Reduced resolution") });
  await captureScreen(page, "library-damaged", { subject: page.getByText("State from a newer") });

  await pressButton(page, "Options for Lower right molar");
  await captureScreen(page, "library-state-menu");
  await pressButton(page, "Delete");
  await captureScreen(page, "library-state-delete");
  await pressButton(page, "Cancel");

  await pressButton(page, `Options for ${LONG_LABEL}`);
  await captureScreen(page, "library-menu");
  await pressButton(page, "Study details");
  await captureScreen(page, "library-details");
  await pressButton(page, "Close");
  await pressButton(page, `Options for ${LONG_LABEL}`);
  await pressButton(page, "Rename");
  await captureScreen(page, "library-rename");
  await pressButton(page, "Cancel");
  await pressButton(page, `Options for ${LONG_LABEL}`);
  await pressButton(page, "Remove from Library");
  await captureScreen(page, "library-remove");
  await pressButton(page, "Cancel");

  await page.getByLabel("Search studies").fill("Smith");
  await captureScreen(page, "library-no-results");
});
