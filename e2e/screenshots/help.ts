import { test } from "../support/fixtures";
import { captureScreen } from "../support/screenshots";
import { pressButton } from "../support/study-controls";

test("settings", async ({ page }) => {
  await page.getByRole("tab", { name: "Settings" }).click();
  await captureScreen(page, "settings");
  await captureScreen(page, "settings-storage", { subject: page.getByText("Largest scan") });
});

test("help", async ({ page }) => {
  await page.getByRole("tab", { name: "Help" }).click();
  await captureScreen(page, "help");
  await pressButton(page, "Show tips again");
  await captureScreen(page, "help-end", { subject: page.getByRole("button", { name: "Privacy" }) });
  await page.getByLabel("Search help").fill("xyz");
  await captureScreen(page, "help-no-results");
  await page.getByLabel("Search help").fill("tooth");
  await page.getByRole("button", { name: /^Review one tooth/ }).click();
  await captureScreen(page, "help-article");
});

test("about and licenses", async ({ page }) => {
  await page.getByRole("tab", { name: "Help" }).click();
  await pressButton(page, "About");
  await captureScreen(page, "help-about");
  await pressButton(page, "Back");
  await pressButton(page, "Licenses");
  await captureScreen(page, "help-licenses");
  await page.getByRole("button", { name: /^ONNX Runtime/ }).click();
  await captureScreen(page, "help-license");
});

test("feedback", async ({ page }) => {
  await page.getByRole("tab", { name: "Help" }).click();
  await pressButton(page, "Feedback");
  await page.getByLabel("Your feedback").fill("Could the report list the implant sites first?");
  await captureScreen(page, "feedback");
  await pressButton(page, "Back");
  await captureScreen(page, "feedback-discard");
  await pressButton(page, "Keep writing");
  await page.evaluate(() => sessionStorage.setItem("mail-app", "none"));
  await pressButton(page, "Open mail draft");
  await page.getByText("No mail app found").waitFor();
  await captureScreen(page, "feedback-no-mail-app");
});

test.describe("first launch", () => {
  test.use({ storedSettings: {} });

  test("onboarding", async ({ page }) => {
    await page.getByRole("button", { name: "I understand" }).waitFor();
    await captureScreen(page, "onboarding-disclaimer");
    await pressButton(page, "I understand");
    await captureScreen(page, "onboarding-tutorial");
    for (const pageNumber of [2, 3, 4, 5]) {
      await pressButton(page, "Next");
      await page.getByRole("img", { name: `Page ${pageNumber} of 5` }).waitFor();
    }
    await captureScreen(page, "onboarding-tutorial-end");
  });
});
