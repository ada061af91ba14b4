export interface Run<Item> {
  first: Item;
  last: Item;
  items: Item[];
}

/** Splits `items` into runs. A run continues while `isSameRun` holds for each adjacent pair. */
export function groupConsecutive<Item>(items: Item[], isSameRun: (previous: Item, next: Item) => boolean): Run<Item>[] {
  const runs: Run<Item>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && isSameRun(run.last, item)) {
      run.last = item;
      run.items.push(item);
    } else {
      runs.push({ first: item, last: item, items: [item] });
    }
  }
  return runs;
}
