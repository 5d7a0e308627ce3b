// Hermes has no Intl.PluralRules, which i18next needs to select plural forms.
import 'intl-pluralrules';

import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';

import {CROP_NAMES} from '@bhunadi/common/src/cropNames';
import type {CropId} from '@bhunadi/common/src/crops';
import {LANGUAGES} from '@bhunadi/common/src/languages';
import {TRANSLATIONS} from '@bhunadi/mobile/src/translations/resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {
      translation: typeof TRANSLATIONS.en;
      cropNames: Record<CropId, {'0': string}>;
    };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: Object.fromEntries(
    LANGUAGES.map(language => [
      language,
      {translation: TRANSLATIONS[language], cropNames: CROP_NAMES[language]},
    ]),
  ),
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // The output is never HTML.
  interpolation: {escapeValue: false},
});
