/** Throws if `pattern` does not match, so that a change in Expo's template cannot disable a plugin. */
export const replaceInTemplate = (
  source: string,
  pattern: RegExp,
  replacement: string,
): string => {
  if (!pattern.test(source)) {
    throw new Error(
      `The generated Android project has no match for ${pattern}`,
    );
  }
  return source.replace(pattern, replacement);
};
