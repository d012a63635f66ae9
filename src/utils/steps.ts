const TIME_SLICE_MS = 16;

/** Yields after each short step, so that the caller can let other work run. */
export type Steps<Result> = Generator<void, Result>;

export function* mapInSteps<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Result,
): Steps<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(mapItem(item));
    yield;
  }
  return results;
}

export function* visitPairsInSteps<Item>(
  items: Item[],
  visitPair: (first: Item, second: Item) => void,
): Steps<void> {
  for (let firstIndex = 0; firstIndex < items.length; firstIndex++) {
    for (let secondIndex = firstIndex + 1; secondIndex < items.length; secondIndex++) {
      visitPair(items[firstIndex], items[secondIndex]);
      yield;
    }
  }
}

/** Runs steps in time slices between other events. Returns a function that cancels the rest. */
export function scheduleSteps<Result>(
  steps: Steps<Result>,
  onResult: (result: Result) => void,
): () => void {
  let timeoutId = setTimeout(runTimeSlice, 0);

  function runTimeSlice() {
    const deadline = Date.now() + TIME_SLICE_MS;
    let step = steps.next();
    while (!step.done && Date.now() < deadline) {
      step = steps.next();
    }
    if (step.done) {
      onResult(step.value);
    } else {
      timeoutId = setTimeout(runTimeSlice, 0);
    }
  }

  return () => clearTimeout(timeoutId);
}
