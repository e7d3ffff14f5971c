import { processInOrder } from "../process-in-order";
import { yieldToEventLoop } from "../time-slicer";

test("consumes in order when an earlier load finishes later", async () => {
  const consumedItems: number[] = [];

  await processInOrder([0, 1, 2], {
    concurrency: 3,
    load: (item) => (item === 0 ? yieldToEventLoop() : Promise.resolve()).then(() => item),
    consume: async (item) => void consumedItems.push(item),
  });

  expect(consumedItems).toEqual([0, 1, 2]);
});

test("rejects only after the started loads have settled", async () => {
  const loadedItems: number[] = [];

  const result = processInOrder([0, 1, 2], {
    concurrency: 2,
    async load(item) {
      if (item === 0) throw new Error("Load failed");
      await yieldToEventLoop();
      loadedItems.push(item);
    },
    consume: async () => undefined,
  });

  await expect(result).rejects.toThrow("Load failed");
  expect(loadedItems).toEqual([1]);
});
