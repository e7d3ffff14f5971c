import { defineConfig } from "@playwright/test";
import testConfig from "../playwright.config";
import { listRequestedDisplays } from "../support/display";
import type { Fixtures } from "../support/fixtures";
import { VIEWPORTS } from "../support/viewports";

// Scripts run on the first display; `captureScreen` visits the others.
const [display] = listRequestedDisplays();

export default defineConfig<Fixtures>({
  ...testConfig,
  testDir: __dirname,
  testMatch: "*.ts",
  testIgnore: "playwright.config.ts",
  fullyParallel: true,
  use: {
    ...testConfig.use,
    display,
    viewport: VIEWPORTS[display.size],
    deviceScaleFactor: Number(process.env.SCALE ?? 1),
  },
});
