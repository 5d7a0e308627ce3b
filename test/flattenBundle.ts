/** Converts nested translations to one object with dotted keys. */
export const flattenBundle = (bundle, prefix = ''): Record<string, string> =>
  Object.assign(
    {},
    ...Object.entries(bundle).map(([key, value]) =>
      typeof value === 'string'
        ? {[prefix + key]: value}
        : flattenBundle(value, `${prefix}${key}.`),
    ),
  );
