import { defineConfig } from "@playwright/test";
import testConfig from "../playwright.config";

/** A software driver takes minutes to draw the 300 frames of a 3D video. */
const STEP_TIMEOUT_MS = 900_000;

export default defineConfig({
  ...testConfig,
  testDir: __dirname,
  testMatch: "*.ts",
  testIgnore: "playwright.config.ts",
  workers: 1,
  timeout: 1_800_000,
  use: { ...testConfig.use, actionTimeout: STEP_TIMEOUT_MS },
});
