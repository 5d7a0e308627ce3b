import {useTranslation} from 'react-i18next';

import type {Language} from '@bhunadi/common/src/languages';

/** Subscribes to i18next rather than the store, so a sensor sample does not notify every Text. */
export const useLanguage = (): Language =>
  useTranslation().i18n.language as Language;
