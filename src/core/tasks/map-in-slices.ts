import { createTimeSlicer } from "./time-slicer";

/** Maps `items` one after another, yielding to the event loop between time slices. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const yieldIfDue = createTimeSlicer();
  const results: Result[] = [];
  for (const item of items) {
    results.push(await mapItem(item));
    await yieldIfDue();
  }
  return results;
}
