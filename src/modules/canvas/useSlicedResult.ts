import { useEffect, useMemo, useState } from 'react';

import { runAllSteps, runTimeSlice, type Steps } from '../drawing';

/**
 * The result of `createSteps(input)`. Unless it `isCheap`, it is computed in time slices after the
 * render, so that touches are not delayed, and is undefined until then.
 */
export function useSlicedResult<Input, Result>(
  input: Input,
  createSteps: (input: Input) => Steps<Result>,
  isCheap: boolean,
): Result | undefined {
  const synchronousResult = useMemo(
    () => (isCheap ? runAllSteps(createSteps(input)) : undefined),
    [input, createSteps, isCheap],
  );
  const [deferred, setDeferred] = useState<{ input: Input; result: Result }>();

  useEffect(() => {
    if (isCheap) return undefined;
    const steps = createSteps(input);
    let timer = setTimeout(function continueSteps() {
      const step = runTimeSlice(steps);
      if (step.done) setDeferred({ input, result: step.value });
      else timer = setTimeout(continueSteps, 0);
    }, 0);
    return () => clearTimeout(timer);
  }, [input, createSteps, isCheap]);

  return synchronousResult ?? (deferred?.input === input ? deferred.result : undefined);
}
