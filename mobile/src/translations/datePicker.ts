import {
  registerTranslation,
  type TranslationsType,
} from 'react-native-paper-dates';

import {LANGUAGES, type Language} from '@bhunadi/common/src/languages';
import {i18n} from '@bhunadi/mobile/src/translations/i18n';

/** The picker passes this to Intl. The extension selects Latin digits. */
export const getDatePickerLocale = (language: Language): string =>
  `${language}-IN-u-nu-latn`;

const getDatePickerLabels = (language: Language): TranslationsType => {
  const t = i18n.getFixedT(language);
  const getRejectionMessage = (): string => t('datePicker.notAllowed');
  return {
    selectSingle: t('datePicker.chooseDate'),
    selectMultiple: t('history.periods.custom'),
    selectRange: t('history.periods.custom'),
    save: t('general.done'),
    close: t('general.close'),
    previous: t('datePicker.previous'),
    next: t('datePicker.next'),
    typeInDate: t('datePicker.typeDate'),
    pickDateFromCalendar: t('datePicker.openCalendar'),
    notAccordingToDateFormat: pattern => t('datePicker.wrongFormat', {pattern}),
    mustBeHigherThan: getRejectionMessage,
    mustBeLowerThan: getRejectionMessage,
    mustBeBetween: getRejectionMessage,
    dateIsDisabled: getRejectionMessage(),
    // Only the time picker, which the app does not use, shows these.
    hour: '',
    minute: '',
  };
};

for (const language of LANGUAGES) {
  registerTranslation(getDatePickerLocale(language), () =>
    getDatePickerLabels(language),
  );
}
