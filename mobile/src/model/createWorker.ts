export type Worker = {
  /** Runs a step now, or after the step in progress. */
  wake: () => void;
};

/**
 * Runs one step at a time until `signal` aborts. `runStep` must not reject; it resolves to
 * the delay in milliseconds before the next step, or to Infinity to wait for `wake`.
 */
export const createWorker = (
  signal: AbortSignal,
  runStep: () => Promise<number>,
): Worker => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isRunning = false;
  let isWakeRequested = false;

  const runSteps = async (): Promise<void> => {
    clearTimeout(timer);
    isRunning = true;
    let delayMs = 0;
    while (!signal.aborted && (delayMs === 0 || isWakeRequested)) {
      isWakeRequested = false;
      delayMs = await runStep();
    }
    isRunning = false;
    if (!signal.aborted && delayMs !== Infinity) {
      timer = setTimeout(runSteps, delayMs);
    }
  };

  signal.addEventListener('abort', () => clearTimeout(timer));
  return {
    wake: () => {
      isWakeRequested = true;
      if (!isRunning) {
        runSteps();
      }
    },
  };
};
