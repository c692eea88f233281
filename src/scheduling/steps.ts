/** Long work written as a generator, which yields wherever the work may be suspended. */
export type Steps<Result = void> = Generator<void, Result, void>;

export function runToCompletion<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}

const ITEMS_PER_STEP = 250;

export function* forEachInSteps<Item>(items: readonly Item[], visit: (item: Item) => void): Steps {
  for (let index = 0; index < items.length; index += ITEMS_PER_STEP) {
    yield;
    items.slice(index, index + ITEMS_PER_STEP).forEach(visit);
  }
}
