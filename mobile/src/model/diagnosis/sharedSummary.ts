import type {TFunction} from 'i18next';

import {MEASUREMENT_NAMES} from '@bhunadi/common/src/limits';
import {getRiskLevel, MAX_SCORE} from '@bhunadi/common/src/riskLevel';
import type {DiagnosisDetail} from '@bhunadi/mobile/src/model/diagnosis/Diagnosis';
import {
  formatWeatherCredit,
  listWeatherDetails,
  WEATHER_SOURCE_URL,
} from '@bhunadi/mobile/src/model/diagnosis/weatherDetails';
import {formatCrop} from '@bhunadi/mobile/src/translations/formatCrop';
import {formatDateTime} from '@bhunadi/mobile/src/translations/formatDate';
import {
  formatEce,
  formatMeasurement,
} from '@bhunadi/mobile/src/translations/formatMeasurement';
import {formatNutrient} from '@bhunadi/mobile/src/translations/formatNutrient';
import {i18n} from '@bhunadi/mobile/src/translations/i18n';
import {joinDetails} from '@bhunadi/mobile/src/translations/joinDetails';

/** Returns the lines of one paragraph. An empty list omits the paragraph. */
type SectionFormatter = (detail: DiagnosisDetail, t: TFunction) => string[];

/** WhatsApp renders text between asterisks in bold. */
const formatBold = (text: string): string => `*${text}*`;

const formatScoreHeading = (
  title: string,
  score: number,
  t: TFunction,
): string =>
  `${formatBold(title)}: ${t(`risks.levels.${getRiskLevel(score)}`)} (${score}/${MAX_SCORE})`;

const formatHeader: SectionFormatter = ({field, reading}, t) => [
  formatBold(t('diagnosis.sharedTitle')),
  joinDetails([
    field.name,
    field.crop && formatCrop(field.crop, t),
    field.clientName,
  ]),
  formatDateTime(reading.capturedAt, t),
];

const formatSummary: SectionFormatter = ({diagnosis}) => [diagnosis.summary];

const formatActions: SectionFormatter = (
  {diagnosis: {recommendedActions}},
  t,
) =>
  recommendedActions.length === 0
    ? []
    : [
        formatBold(t('diagnosis.actions')),
        ...recommendedActions.map((action, index) => `${index + 1}. ${action}`),
      ];

const formatMeasurements: SectionFormatter = ({reading}, t) => [
  formatBold(t('measurements.title')),
  ...MEASUREMENT_NAMES.map(
    name =>
      `${t(`measurements.${name}`)}: ${formatMeasurement(name, reading[name])}`,
  ),
];

const formatWeather: SectionFormatter = ({diagnosis: {weather, climate}}, t) =>
  weather === null
    ? [t('weather.notIncluded')]
    : [
        formatBold(t('weather.title')),
        ...listWeatherDetails(weather, climate, t).map(
          ({label, value}) => `${label}: ${value}`,
        ),
        `${formatWeatherCredit(t)}: ${WEATHER_SOURCE_URL}`,
      ];

const formatIrrigation: SectionFormatter = ({diagnosis: {irrigation}}, t) =>
  irrigation === null
    ? []
    : [
        `${formatBold(t('irrigation.title'))}: ${t(`irrigation.actions.${irrigation.action}`)}`,
        irrigation.advice,
      ];

const formatRisks: SectionFormatter = ({diagnosis}, t) => [
  formatBold(t('risks.title')),
  t('disclaimer.risks'),
  ...diagnosis.risks.flatMap(({disease, score, interpretation}) => [
    '',
    formatScoreHeading(t(`risks.diseases.${disease}`), score, t),
    interpretation,
  ]),
];

const formatNutrients: SectionFormatter = ({diagnosis}, t) => [
  formatBold(t('nutrients.title')),
  t('nutrients.estimateNotice'),
  ...diagnosis.nutrients.map(
    ({nutrient, status, dataSource, advice}) =>
      `- ${formatNutrient(nutrient, t)}: ${formatBold(t(`nutrients.statuses.${status}`))} (${t(`nutrients.dataSources.${dataSource}`)}) – ${advice}`,
  ),
];

const formatSalinity: SectionFormatter = (
  {diagnosis: {naClIndex, naClAdvice, eceDsM}},
  t,
) => [
  formatScoreHeading(t('salinity.title'), naClIndex, t),
  ...(eceDsM === null
    ? []
    : [`${t('salinity.estimate')}: ${formatEce(eceDsM)}`]),
  naClAdvice,
];

const SECTION_FORMATTERS = [
  formatHeader,
  formatSummary,
  formatActions,
  formatMeasurements,
  formatWeather,
  formatIrrigation,
  formatRisks,
  formatNutrients,
  formatSalinity,
];

/** The whole text is in the language of the diagnosis, not that of the app. */
export const formatSharedSummary = (
  detail: DiagnosisDetail,
  senderName: string,
): string => {
  const t = i18n.getFixedT(detail.diagnosis.language);
  const sections = SECTION_FORMATTERS.map(formatSection =>
    formatSection(detail, t).join('\n'),
  );
  return [
    ...sections.filter(Boolean),
    t('disclaimer.full'),
    t('diagnosis.sentBy', {name: senderName}),
  ].join('\n\n');
};
