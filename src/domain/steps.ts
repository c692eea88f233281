/** Long work written as a generator, which yields wherever the work may be suspended. */
export type Steps<Result = void> = Generator<void, Result, void>;

export function runToCompletion<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) {
    step = steps.next();
  }
  return step.value;
}
