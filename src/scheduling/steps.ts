/** Long work written as a generator, which yields wherever the work may be suspended. */
export type Steps<Result = void> = Generator<void, Result, void>;

export function runToCompletion<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

const ITEMS_PER_STEP = 100;

export function* forEachInSteps<Item>(items: readonly Item[], visit: (item: Item) => void): Steps {
  for (let index = 0; index < items.length; index += ITEMS_PER_STEP) {
    yield;
    items.slice(index, index + ITEMS_PER_STEP).forEach(visit);
  }
}

/** One step per item, for work that costs far more than a step does. */
export function* mapInSteps<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    yield;
    results.push(mapItem(item));
  }
  return results;
}

export function* filterInSteps<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): Steps<Item[]> {
  const matchFlags = yield* mapInSteps(items, isMatch);
  return items.filter((_item, index) => matchFlags[index]);
}
