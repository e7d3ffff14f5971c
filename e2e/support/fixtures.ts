import { test as base, expect, type BrowserContext, type Page } from "@playwright/test";
import { SETTINGS_STORAGE_KEY, type Settings } from "@/core/settings/settings-store";
import { emulateDisplay, type Display } from "./display";
import { trackGpuConnections } from "./gpu-device";
import { createTouchDriver, type TouchDriver } from "./touch-driver";

export { expect };

export interface Fixtures {
  /** The display to emulate from launch. The default has no safe-area insets. */
  readonly display: Display | null;
  /** What is stored before the first launch. The default has finished onboarding and tips. */
  readonly storedSettings: Partial<Settings>;
  readonly touch: TouchDriver;
}

const ONBOARDED_SETTINGS: Partial<Settings> = {
  hasAcknowledgedDisclaimer: true,
  hasSeenTutorial: true,
  areTipsEnabled: false,
};

/** `blob:` and `data:` URLs have no host name. */
const LOCAL_HOST_NAMES = ["", "127.0.0.1", "localhost"];

async function seedSettings(context: BrowserContext, state: Partial<Settings>): Promise<void> {
  await context.addInitScript(
    ([key, value]) => {
      if (location.protocol === "http:") localStorage[key] ??= value;
    },
    [SETTINGS_STORAGE_KEY, JSON.stringify({ version: 1, state })],
  );
}

/** Returns a list that grows with every uncaught error and every request to another machine. */
function collectViolations(page: Page): string[] {
  const violations: string[] = [];
  function checkUrl(url: string): void {
    if (!LOCAL_HOST_NAMES.includes(new URL(url).hostname)) violations.push(`Request to ${url}`);
  }
  page.context().on("request", (request) => checkUrl(request.url()));
  page.on("websocket", (webSocket) => checkUrl(webSocket.url()));
  page.on("pageerror", (error) => violations.push(error.stack ?? error.message));
  return violations;
}

export const test = base.extend<Fixtures>({
  display: [null, { option: true }],
  storedSettings: [ONBOARDED_SETTINGS, { option: true }],
  async page({ page, display, storedSettings }, runTest) {
    const violations = collectViolations(page);
    await seedSettings(page.context(), storedSettings);
    await trackGpuConnections(page);
    await page.goto("/");
    if (display) await emulateDisplay(page, display);
    expect(violations, "errors at launch").toEqual([]);
    await runTest(page);
    expect(violations, "uncaught errors and external requests").toEqual([]);
  },
  async touch({ page }, runTest) {
    await runTest(await createTouchDriver(page));
  },
});
