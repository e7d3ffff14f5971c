import type { Page } from "@playwright/test";
import { PROXY_PATH } from "../../dev/webgpu-proxy/protocol";

const DISCONNECT_EVENT_NAME = "disconnect-gpu";

/** Makes the page use the WebGPU proxy on every machine, so that `loseGpuDevice` can disconnect it. */
export async function trackGpuConnections(page: Page): Promise<void> {
  await page.addInitScript(
    ([proxyPath, eventName]) => {
      Reflect.deleteProperty(Navigator.prototype, "gpu");
      window.WebSocket = class extends WebSocket {
        constructor(url: string | URL, protocols?: string | string[]) {
          super(url, protocols);
          if (this.url.endsWith(proxyPath)) window.addEventListener(eventName, () => this.close());
        }
      };
    },
    [PROXY_PATH, DISCONNECT_EVENT_NAME],
  );
}

/** Ends the page's GPU process: every device is lost, with everything that was uploaded to it. */
export async function loseGpuDevice(page: Page): Promise<void> {
  await page.evaluate(
    (eventName) => window.dispatchEvent(new Event(eventName)),
    DISCONNECT_EVENT_NAME,
  );
}
