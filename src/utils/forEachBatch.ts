import { yieldToEventLoop } from './yieldToEventLoop';

/** Calls processBatch with consecutive slices of items, and yields to the event loop between them. */
export async function forEachBatch<T>(
  items: readonly T[],
  batchSize: number,
  processBatch: (batch: T[]) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index += batchSize) {
    if (index > 0) {
      await yieldToEventLoop();
    }
    processBatch(items.slice(index, index + batchSize));
  }
}
