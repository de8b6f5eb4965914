/** Processes `items` in order. A failure does not stop the later items; all failures are thrown together at the end. */
export async function processEach<Item>(items: Item[], processItem: (item: Item) => Promise<void>): Promise<void> {
  const errors: unknown[] = [];
  for (const item of items) {
    await processItem(item).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(errors, `${errors.length} of ${items.length} items failed`);
  }
}
