/** Half a frame, which leaves the other half to React and to a step that ends past the deadline. */
const TIME_SLICE_MS = 8;

/** A long computation that yields between short steps. */
export type Steps<Result> = Generator<void, Result>;

export function runAllSteps<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Runs `steps` until they end or one time slice has passed. */
export function runTimeSlice<Result>(steps: Steps<Result>): IteratorResult<void, Result> {
  const deadline = Date.now() + TIME_SLICE_MS;
  let step = steps.next();
  while (!step.done && Date.now() < deadline) step = steps.next();
  return step;
}
