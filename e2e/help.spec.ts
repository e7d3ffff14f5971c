import packageJson from "../package.json";
import { writeIsotropicPhantom } from "./support/box-phantom";
import { expect, test } from "./support/fixtures";
import { getPane } from "./support/panes";
import { openStudy } from "./support/studies";
import { pressButton } from "./support/study-controls";

test("acceptance 11: Help, Licenses and a study work offline", async ({ page, context }) => {
  // The dev server stands in for the app's bundle and GPU, so only it stays reachable.
  await context.route(
    ({ hostname }) => hostname !== "127.0.0.1",
    (route) => route.abort("internetdisconnected"),
  );

  await page.getByRole("tab", { name: "Help" }).click();
  await page.getByRole("button", { name: /^Gestures/ }).click();
  await expect(page.getByRole("heading", { name: "Two fingers" })).toBeVisible();
  await pressButton(page, "Back");

  await pressButton(page, "Licenses");
  await page.getByRole("button", { name: /^ONNX Runtime/ }).click();
  await expect(page.getByText(/Permission is hereby granted/)).toBeVisible();

  await page.reload();
  await openStudy(page, writeIsotropicPhantom());
  await expect(getPane(page, "coronal")).toBeVisible();
});

test("acceptance 12: the feedback draft holds only the text and the versions", async ({ page }) => {
  await page.getByRole("tab", { name: "Help" }).click();
  await pressButton(page, "Feedback");
  await page.getByLabel("Your feedback").fill("Dark? &bcc=a@b.example 🦷");

  await pressButton(page, "Open mail draft");

  const mailtoUrl = new URL(
    await page.getByRole("link", { name: "Open in mail app" }).getAttribute("href"),
  );
  expect(Object.fromEntries(mailtoUrl.searchParams)).toEqual({
    subject: "Lamina feedback",
    body: `Dark? &bcc=a@b.example 🦷\r\n\r\nLamina ${packageJson.version}\r\nBrowser preview 1`,
  });
});

test.describe("first launch", () => {
  test.use({ storedSettings: {} });

  test.beforeEach(async ({ page }) => {
    await pressButton(page, "I understand");
    await pressButton(page, "Skip");
  });

  test("the disclaimer and the tutorial are shown once", async ({ page }) => {
    await page.reload();

    await expect(page.getByRole("heading", { name: "Open a DICOM file or folder" })).toBeVisible();
  });

  test("dismissing a tip shows the next one", async ({ page }) => {
    await openStudy(page, writeIsotropicPhantom());

    await pressButton(page, "Got it");

    await expect(page.getByRole("note")).toContainText("Slide the ruler");
  });
});
