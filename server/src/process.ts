/** Prints the message without a stack trace: a start-up error is for the operator to correct. */
export const exitWithError = (error: Error): never => {
  console.error(error.message);
  process.exit(1);
};

/** Resolves at the first SIGTERM or SIGINT. Repeats are ignored, because npm forwards a terminal's signal. */
export const waitForShutdownSignal = (): Promise<NodeJS.Signals> =>
  new Promise(resolve => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
