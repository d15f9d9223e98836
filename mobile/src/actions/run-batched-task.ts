import { delay } from 'es-toolkit/promise';
import type { BatchedTask } from '../domain/batched-task';

/** Receives a fraction in [0, 1]. */
export type ProgressListener = (fraction: number) => void;

/** Runs `task`, returning to the event loop after each batch so that the screen stays responsive. */
export async function runBatchedTask<Result>(
  task: BatchedTask<Result>,
  onProgress?: ProgressListener,
): Promise<Result> {
  let step = task.next();
  while (!step.done) {
    onProgress?.(step.value);
    await delay(0);
    step = task.next();
  }
  return step.value;
}
