import type { Page } from "@playwright/test";

const DISCONNECT_EVENT_NAME = "disconnect-gpu";
const RESUME_EVENT_NAME = "resume-gpu";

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

/** Makes every later adapter request fail, until the page reloads. */
export async function disableGpu(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.SharedWorker = class extends SharedWorker {
      constructor(...args: ConstructorParameters<typeof SharedWorker>) {
        super(...args);
        queueMicrotask(() => this.dispatchEvent(new Event("error")));
      }
    };
  });
}

/** Leaves the requests of every later connection unanswered, until the page reloads. */
export async function stallGpu(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.SharedWorker = class extends SharedWorker {
      constructor(...args: ConstructorParameters<typeof SharedWorker>) {
        super(...args);
        this.port.postMessage = () => undefined;
      }
    };
  });
}

/** Queues the page's GPU commands until `resumeGpu`, so that a running job makes no progress. */
export async function pauseGpu(page: Page): Promise<void> {
  await page.evaluate((eventName) => {
    const { postMessage } = MessagePort.prototype;
    MessagePort.prototype.postMessage = function (...args: unknown[]) {
      const sendMessage = (): void => Reflect.apply(postMessage, this, args);
      if (args[0] instanceof Uint8Array) addEventListener(eventName, sendMessage, { once: true });
      else sendMessage();
    };
    addEventListener(eventName, () => (MessagePort.prototype.postMessage = postMessage));
  }, RESUME_EVENT_NAME);
}

export async function resumeGpu(page: Page): Promise<void> {
  await page.evaluate((eventName) => dispatchEvent(new Event(eventName)), RESUME_EVENT_NAME);
}

/** Ends the page's GPU process: every device is lost, with everything that was uploaded to it. */
export async function loseGpuDevice(page: Page): Promise<void> {
  await page.evaluate(
    (eventName) => window.dispatchEvent(new Event(eventName)),
    DISCONNECT_EVENT_NAME,
  );
}
