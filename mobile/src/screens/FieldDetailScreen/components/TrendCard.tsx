import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {resolveCropId} from '@bhunadi/common/src/cropNames';
import {MEASUREMENT_NAMES, type Range} from '@bhunadi/common/src/limits';
import {MAX_SCORE} from '@bhunadi/common/src/riskLevel';
import {getWaterBands, type WaterBand} from '@bhunadi/common/src/waterStatus';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {ChipGroup} from '@bhunadi/mobile/src/components/inputs/ChipGroup';
import {Text} from '@bhunadi/mobile/src/components/Text';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';
import {useListTrendPointsQuery} from '@bhunadi/mobile/src/model/reading/readingApi';
import {TrendChart} from '@bhunadi/mobile/src/screens/FieldDetailScreen/components/TrendChart';
import {TrendLegend} from '@bhunadi/mobile/src/screens/FieldDetailScreen/components/TrendLegend';
import {
  createTrendSeries,
  type TrendMetric,
} from '@bhunadi/mobile/src/screens/FieldDetailScreen/trendSeries';
import {colors} from '@bhunadi/mobile/src/theme';

const MINIMUM_DOMAINS: Record<TrendMetric, Range> = {
  moisturePct: {min: 10, max: 40},
  ecDsM: {min: 0, max: 1},
  tempC: {min: 15, max: 35},
  risks: {min: 0, max: MAX_SCORE},
};

const findAdequateBand = ({soilType, crop}: Field): WaterBand | undefined =>
  soilType
    ? getWaterBands(soilType, resolveCropId(crop)).find(
        band => band.status === 'adequate',
      )
    : undefined;

const BAND_MARGIN_PCT = 5;

const getBandDomain = ({minPct, maxPct}: WaterBand): Range => ({
  min: minPct - BAND_MARGIN_PCT,
  max: maxPct + BAND_MARGIN_PCT,
});

type Props = {field: Field};

export const TrendCard = ({field}: Props): ReactNode => {
  const {t} = useTranslation();
  const [metric, setMetric] = useState<TrendMetric>('moisturePct');
  const {data: trendPoints = []} = useListTrendPointsQuery(field.id);

  if (trendPoints.length === 0) {
    return null;
  }
  const seriesList = createTrendSeries(metric, trendPoints, t);
  const band = metric === 'moisturePct' ? findAdequateBand(field) : undefined;

  return (
    <Card>
      <ChipGroup<TrendMetric>
        options={[
          ...MEASUREMENT_NAMES.map(name => ({
            value: name,
            label: t(`measurements.${name}`),
          })),
          {value: 'risks', label: t('risks.title')},
        ]}
        selectedValue={metric}
        onSelect={setMetric}
      />
      {seriesList.length === 0 ? (
        <Text color={colors.secondaryText}>{t('trends.noRisks')}</Text>
      ) : (
        <TrendChart
          seriesList={seriesList}
          minimumDomain={band ? getBandDomain(band) : MINIMUM_DOMAINS[metric]}
          band={band}
        />
      )}
      <TrendLegend seriesList={seriesList} hasBand={band !== undefined} />
    </Card>
  );
};
