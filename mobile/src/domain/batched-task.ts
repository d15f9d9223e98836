import { chunk } from 'es-toolkit/array';

/** Long work that yields its progress, in [0, 1], wherever the caller may let the screen update. */
export type BatchedTask<Result> = Generator<number, Result, void>;

const BATCH_SIZE = 500;

export function* mapInBatches<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result,
): BatchedTask<Result[]> {
  const results: Result[] = [];
  for (const batch of chunk(items, BATCH_SIZE)) {
    results.push(...batch.map(mapItem));
    yield results.length / items.length;
  }
  return results;
}

/** Runs `task` to its end without pausing. */
export function completeTask<Result>(task: BatchedTask<Result>): Result {
  let step = task.next();
  while (!step.done) step = task.next();
  return step.value;
}
