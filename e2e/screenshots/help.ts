import { test } from "../support/fixtures";
import { captureScreen, openScreenshotStudy } from "../support/screenshots";
import { pressButton } from "../support/study-controls";

test("help and settings", async ({ page }) => {
  await page.getByRole("tab", { name: "Settings" }).click();
  await captureScreen(page, "settings");
  await page.getByRole("tab", { name: "Help" }).click();
  await captureScreen(page, "help");
  await page.getByRole("button", { name: /^Export and share/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "help-workflows");
  await page.getByLabel("Search help").fill("xyz");
  await captureScreen(page, "help-no-results");
  await page.getByLabel("Search help").fill("tooth");
  await page.getByRole("button", { name: /^Review one tooth/ }).click();
  await captureScreen(page, "help-article");
  await pressButton(page, "Back");
  await pressButton(page, "Clear search");
  for (const title of ["Privacy", "Licenses", "About"]) {
    await pressButton(page, title);
    await captureScreen(page, `help-${title.toLowerCase()}`);
    await pressButton(page, "Back");
  }
  await pressButton(page, "Feedback");
  await page.getByLabel("Your feedback").fill("Could the report list the implant sites first?");
  await captureScreen(page, "help-feedback");
});

test.describe("first launch", () => {
  test.use({ storedSettings: {} });

  test("onboarding", async ({ page }) => {
    await captureScreen(page, "onboarding-disclaimer");
    await pressButton(page, "I understand");
    await captureScreen(page, "onboarding-tutorial-1");
    for (const pageNumber of [2, 3, 4, 5]) {
      await pressButton(page, "Next");
      await page.getByRole("img", { name: `Page ${pageNumber} of 5` }).waitFor();
      await captureScreen(page, `onboarding-tutorial-${pageNumber}`);
    }
    await openScreenshotStudy(page);
    await page.getByRole("note").waitFor();
    await captureScreen(page, "onboarding-tip");
  });
});
