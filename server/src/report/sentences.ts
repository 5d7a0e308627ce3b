import type {ParseKeys} from 'i18next';

import type {Language} from '@bhunadi/common/src/languages';
import {getTranslator} from '@bhunadi/server/src/translations/translator';

export type SentenceKey = ParseKeys<'report'>;

/** Only numbers are interpolated, because Indian languages inflect names. */
export type Sentence =
  SentenceKey | {key: SentenceKey; values: Record<string, number>};

type Renderer = (sentences: Sentence[]) => string;

/** A result has about 50 constant sentences, and translating them is most of its cost, so they are cached. */
const createRenderer = (language: Language): Renderer => {
  const t = getTranslator(language, 'report');
  const textsByKey: Partial<Record<SentenceKey, string>> = {};
  const renderSentence = (sentence: Sentence): string =>
    typeof sentence === 'string'
      ? (textsByKey[sentence] ??= t(sentence))
      : t(sentence.key, {replace: sentence.values});
  return sentences => sentences.map(renderSentence).join(' ');
};

const renderers: Partial<Record<Language, Renderer>> = {};

export const getRenderer = (language: Language): Renderer =>
  (renderers[language] ??= createRenderer(language));

/** For spreading an optional sentence into a list. */
export const includeIf = (
  condition: boolean,
  key: SentenceKey,
): SentenceKey[] => (condition ? [key] : []);
