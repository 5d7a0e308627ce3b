import type {ReactNode} from 'react';

import {
  LANGUAGE_NAMES,
  LANGUAGES,
  type Language,
} from '@bhunadi/common/src/languages';
import {OptionDialog} from '@bhunadi/mobile/src/components/dialogs/OptionDialog';

const LANGUAGE_OPTIONS = LANGUAGES.map(language => ({
  value: language,
  label: LANGUAGE_NAMES[language],
  labelLanguage: language,
}));

type Props = {
  title: string;
  message?: string;
  selectedValue?: Language;
  onSelect: (language: Language) => void;
  onClose: () => void;
};

export const LanguageDialog = (props: Props): ReactNode => (
  <OptionDialog options={LANGUAGE_OPTIONS} {...props} />
);
