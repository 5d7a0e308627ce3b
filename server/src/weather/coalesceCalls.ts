/** Makes concurrent calls whose arguments have the same JSON share one promise. */
export const coalesceCalls = <Argument, Result>(
  loadResult: (argument: Argument) => Promise<Result>,
): typeof loadResult => {
  const pendingResults = new Map<string, Promise<Result>>();
  return argument => {
    const key = JSON.stringify(argument);
    const result =
      pendingResults.get(key) ??
      loadResult(argument).finally(() => pendingResults.delete(key));
    pendingResults.set(key, result);
    return result;
  };
};
