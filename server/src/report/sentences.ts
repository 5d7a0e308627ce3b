import type {ParseKeys} from 'i18next';

import type {Language} from '@bhunadi/common/src/languages';
import {getTranslator} from '@bhunadi/server/src/translations/translator';

export type SentenceKey = ParseKeys<'report'>;

/** Only numbers are interpolated, because Indian languages inflect names. */
export type Sentence =
  SentenceKey | {key: SentenceKey; values: Record<string, number>};

type Renderer = (sentences: Sentence[]) => string;

const PLACEHOLDER_PATTERN = /{{(\w+)}}/g;

/** Calls t once per key, because a call per sentence costs several times as much as the engine. */
const createRenderer = (language: Language): Renderer => {
  const t = getTranslator(language, 'report');
  const templatesByKey: Partial<Record<SentenceKey, string>> = {};
  const getTemplate = (key: SentenceKey): string =>
    (templatesByKey[key] ??= t(key, {skipInterpolation: true}));
  const renderSentence = (sentence: Sentence): string =>
    typeof sentence === 'string'
      ? getTemplate(sentence)
      : getTemplate(sentence.key).replace(PLACEHOLDER_PATTERN, (_, name) =>
          String(sentence.values[name]),
        );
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
