import {createInstance, type TFunction} from 'i18next';

import type {Language} from '@bhunadi/common/src/languages';
import {resources} from '@bhunadi/server/src/translations/resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

const i18n = createInstance();
void i18n.init({
  resources,
  fallbackLng: 'en',
  initAsync: false,
  // Most output is JSON or plain text. HTML templates escape their own values.
  interpolation: {escapeValue: false},
});

export const getTranslator = <Namespace extends keyof typeof resources.en>(
  language: Language,
  namespace: Namespace,
): TFunction<Namespace> =>
  i18n.getFixedT(language, namespace) as TFunction<Namespace>;
