import path from "node:path";
import { defineConfig } from "@playwright/test";
import { findChromium } from "../test/services/chromium";
import { VIEWPORTS } from "./support/viewports";

const PROJECT_DIRECTORY = path.dirname(__dirname);
const PREVIEW_URL = "http://127.0.0.1:8080";

// Workers inherit the identifier, which keeps the output of concurrent runs apart.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: __dirname,
  testIgnore: ["screenshots/**", "stress/**"],
  outputDir: path.join(PROJECT_DIRECTORY, "test-results", process.env.E2E_RUN_ID),
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  // Each worker runs a browser and a software GPU driver.
  workers: "50%",
  timeout: 240_000,
  expect: { timeout: 45_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: VIEWPORTS.phone,
    hasTouch: true,
    isMobile: true,
    permissions: ["clipboard-read", "clipboard-write"],
    actionTimeout: 45_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: "npm run dev",
    cwd: PROJECT_DIRECTORY,
    url: `${PREVIEW_URL}/main.js`,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
