import type { Page } from "@playwright/test";

const DISCONNECT_EVENT_NAME = "disconnect-gpu";

/** Makes the page use the WebGPU proxy on every machine, so that `loseGpuDevice` can disconnect it. */
export async function trackGpuConnections(page: Page): Promise<void> {
  await page.addInitScript((eventName) => {
    Reflect.deleteProperty(Navigator.prototype, "gpu");
    window.SharedWorker = class extends SharedWorker {
      constructor(...args: ConstructorParameters<typeof SharedWorker>) {
        super(...args);
        window.addEventListener(eventName, () => this.port.postMessage(null));
      }
    };
  }, DISCONNECT_EVENT_NAME);
}

/** Ends the page's GPU process: every device is lost, with everything that was uploaded to it. */
export async function loseGpuDevice(page: Page): Promise<void> {
  await page.evaluate(
    (eventName) => window.dispatchEvent(new Event(eventName)),
    DISCONNECT_EVENT_NAME,
  );
}
