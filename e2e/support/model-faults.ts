/** Each function changes every later run of the preview's inference worker, until the page reloads. */
import type { Page } from "@playwright/test";
import type { Tensor } from "@/core/services";

export async function stallModel(page: Page): Promise<void> {
  await page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
}

export async function exhaustModelMemory(page: Page): Promise<void> {
  await page.evaluate(() => {
    Worker.prototype.postMessage = function () {
      this.dispatchEvent(new MessageEvent("message", { data: { errorMessage: "std::bad_alloc" } }));
    };
  });
}

/** Makes the canal network lose the front 8 mm of a canal, and 3.5 mm farther back. */
export async function breakCanalOutput(page: Page): Promise<void> {
  await page.evaluate(() => {
    /** A tile's output is [1, z, y, x, channel], and its rows are 0.5 mm apart. */
    function clearRows({ shape, values }: Tensor): void {
      const getRow = (index: number): number => Math.floor(index / shape[4] / shape[3]) % shape[2];
      const frontRow = values.reduce(
        (minRow, value, index) => (value > 0.5 ? Math.min(minRow, getRow(index)) : minRow),
        Infinity,
      );
      const hasCanalEnd = frontRow > 12;
      for (let index = 0; index < values.length; index++) {
        const rowOffset = getRow(index) - frontRow;
        if ((hasCanalEnd && rowOffset < 16) || (rowOffset >= 32 && rowOffset < 39))
          values[index] = 0;
      }
    }
    const sendRequest = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (request: { model: File }) {
      const receiveResponse = this.onmessage;
      this.onmessage = (event) => {
        if (request.model.name.includes("canal")) clearRows(event.data.output);
        receiveResponse?.call(this, event);
      };
      sendRequest.call(this, request);
    };
  });
}
