import DataLoader from 'dataloader';

const MAX_BATCH_SIZE = 100;

/**
 * Returns a function whose calls in one event loop iteration share one call of `runBatch`, which saves
 * database round trips under load. `runBatch` returns one result for each input, in the same order.
 * Nothing is cached, so a call sees every write that was committed before it.
 */
export function createBatcher<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<Result[]>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_BATCH_SIZE,
    batchScheduleFn: setImmediate,
  });
  return (input) => loader.load(input);
}
