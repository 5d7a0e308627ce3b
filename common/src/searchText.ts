/** Whitespace, punctuation and format characters such as the zero-width joiner. */
const SEPARATORS = /[\s\p{P}\p{Cf}]/gu;

/** The Devanagari, Bengali and Gurmukhi nukta, which typists often omit. */
const NUKTA = /\u093C|\u09BC|\u0A3C/g;

const DEVANAGARI_CANDRABINDU = '\u0901';
const DEVANAGARI_ANUSVARA = '\u0902';

/** Maps the spellings that different keyboards produce for one word to the same string. */
export const normalizeSearchText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(SEPARATORS, '')
    .replace(NUKTA, '')
    .replaceAll(DEVANAGARI_CANDRABINDU, DEVANAGARI_ANUSVARA);

export const matchesSearch = (names: string[], search: string): boolean => {
  const normalizedSearch = normalizeSearchText(search);
  return names.some(name =>
    normalizeSearchText(name).includes(normalizedSearch),
  );
};
