interface PipelineStages<Item, Loaded> {
  /** The number of `load` calls that may be pending or unconsumed at once. */
  readonly concurrency: number;
  readonly load: (item: Item) => Promise<Loaded>;
  readonly consume: (loaded: Loaded, index: number) => Promise<void>;
}

/**
 * Loads items ahead while consuming them one at a time, in order. It settles only after every
 * `load` that it started has settled, so the caller can then close what they use.
 */
export async function processInOrder<Item, Loaded>(
  items: readonly Item[],
  { concurrency, load, consume }: PipelineStages<Item, Loaded>,
): Promise<void> {
  const startLoad = (item: Item): Promise<PromiseSettledResult<Loaded>[]> =>
    Promise.allSettled([load(item)]);
  const queue = items.slice(0, concurrency).map(startLoad);
  try {
    for (let index = 0; index < items.length; index++) {
      const [result] = await queue[0];
      void queue.shift();
      if (result.status === "rejected") throw result.reason;
      if (index + concurrency < items.length) queue.push(startLoad(items[index + concurrency]));
      await consume(result.value, index);
    }
  } finally {
    await Promise.all(queue);
  }
}
