export const waitForDuration = (durationMs: number): Promise<void> =>
  new Promise(resolve => setTimeout(resolve, durationMs));

/** Settles as `promise` does, or resolves to `timeoutValue` after `timeoutMs`. */
export const raceWithTimeout = <Value, const TimeoutValue>(
  promise: Promise<Value>,
  timeoutMs: number,
  timeoutValue: TimeoutValue,
): Promise<Value | TimeoutValue> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve(timeoutValue), timeoutMs);
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
