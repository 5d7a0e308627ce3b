/** The screen stays on while this set has a tag. */
export const keepAwakeTags = new Set<string>();

/** Reproduces KeepAwakeModule.kt of expo-keep-awake. */
export const keepAwakeModule = {
  activate: async (tag: string) => keepAwakeTags.add(tag),
  deactivate: async (tag: string) => keepAwakeTags.delete(tag),
};
