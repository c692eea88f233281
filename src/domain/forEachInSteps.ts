import type { Steps } from './steps';

const ITEMS_PER_STEP = 250;

export function* forEachInSteps<Item>(items: readonly Item[], visit: (item: Item) => void): Steps {
  for (let index = 0; index < items.length; index += ITEMS_PER_STEP) {
    yield;
    items.slice(index, index + ITEMS_PER_STEP).forEach(visit);
  }
}
