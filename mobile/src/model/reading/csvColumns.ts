import {lightFormat} from 'date-fns/lightFormat';
import type {TFunction} from 'i18next';

import type {AnalysisResult} from '@bhunadi/common/src/api/analysisResult';
import {
  DISEASES,
  NUTRIENT_STATUSES,
  NUTRIENTS,
} from '@bhunadi/common/src/diagnosis';
import {MEASUREMENT_NAMES} from '@bhunadi/common/src/limits';
import {
  getNutrientRow,
  getRiskScore,
} from '@bhunadi/mobile/src/model/diagnosis/diagnosisRows';
import type {CsvColumn} from '@bhunadi/mobile/src/model/reading/formatCsv';
import type {ExportRow} from '@bhunadi/mobile/src/model/reading/Reading';
import {formatCrop} from '@bhunadi/mobile/src/translations/formatCrop';
import {formatMeasurementLabel} from '@bhunadi/mobile/src/translations/formatMeasurement';
import {formatNutrient} from '@bhunadi/mobile/src/translations/formatNutrient';

const createReadingColumns = (t: TFunction): CsvColumn<ExportRow>[] => [
  // Excel parses this form as a date in every locale.
  {
    header: t('csv.capturedAt'),
    getCell: ({reading}) => lightFormat(reading.capturedAt, 'yyyy-MM-dd HH:mm'),
  },
  {header: t('field.name'), getCell: ({field}) => field.name},
  {header: t('field.clientName'), getCell: ({field}) => field.clientName},
  {
    header: t('field.crop'),
    getCell: ({field}) => field.crop && formatCrop(field.crop, t),
  },
  {
    header: t('field.soilType'),
    getCell: ({field}) =>
      field.soilType && t(`soilTypes.names.${field.soilType}`),
  },
  ...MEASUREMENT_NAMES.map<CsvColumn<ExportRow>>(name => ({
    header: formatMeasurementLabel(name, t),
    getCell: ({reading}) => reading[name],
  })),
  {header: t('field.latitude'), getCell: ({reading}) => reading.lat},
  {header: t('field.longitude'), getCell: ({reading}) => reading.lon},
  {header: t('reading.note'), getCell: ({reading}) => reading.note},
  {
    header: t('csv.status'),
    getCell: ({reading}) => t(`reading.statuses.${reading.status}`),
  },
];

const createDiagnosisColumns = (t: TFunction): CsvColumn<AnalysisResult>[] => {
  const statusLabels = new Map(
    NUTRIENT_STATUSES.map(status => [
      status,
      t(`nutrients.statuses.${status}`),
    ]),
  );
  return [
    ...DISEASES.map<CsvColumn<AnalysisResult>>(disease => ({
      header: t(`risks.diseases.${disease}`),
      getCell: diagnosis => getRiskScore(diagnosis, disease),
    })),
    {header: t('salinity.title'), getCell: ({naClIndex}) => naClIndex},
    {
      header: t('irrigation.title'),
      getCell: ({irrigation}) =>
        irrigation && t(`irrigation.actions.${irrigation.action}`),
    },
    ...NUTRIENTS.map<CsvColumn<AnalysisResult>>(nutrient => ({
      header: formatNutrient(nutrient, t),
      getCell: diagnosis =>
        statusLabels.get(getNutrientRow(diagnosis, nutrient).status),
    })),
    {
      header: t('csv.labNutrients'),
      getCell: ({nutrients}) =>
        nutrients
          .filter(row => row.dataSource === 'labTest')
          .map(row => row.nutrient)
          .join(' '),
    },
    {header: t('csv.modelVersion'), getCell: ({modelVersion}) => modelVersion},
  ];
};

/** The diagnosis columns are empty for a reading that has not been analysed. */
export const createCsvColumns = (t: TFunction): CsvColumn<ExportRow>[] => [
  ...createReadingColumns(t),
  ...createDiagnosisColumns(t).map<CsvColumn<ExportRow>>(
    ({header, getCell}) => ({
      header,
      getCell: ({diagnosis}) => diagnosis && getCell(diagnosis),
    }),
  ),
];
