import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {resolveCropId} from '@bhunadi/common/src/cropNames';
import type {SoilType} from '@bhunadi/common/src/soilTypes';
import {getWaterBands, getWaterStatus} from '@bhunadi/common/src/waterStatus';
import {
  WATER_APPEARANCES,
  WaterBadge,
} from '@bhunadi/mobile/src/components/badges/WaterBadge';
import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {Row} from '@bhunadi/mobile/src/components/layout/Row';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {colors, tones} from '@bhunadi/mobile/src/theme';

const TRACK_HEIGHT = 10;
const MARKER_SIZE = 20;

type Props = {moisturePct: number; soilType: SoilType; crop: string | null};

export const WaterGauge = ({moisturePct, soilType, crop}: Props): ReactNode => {
  const {t} = useTranslation();
  const cropId = resolveCropId(crop);
  const status = getWaterStatus(moisturePct, soilType, cropId);
  const bands = getWaterBands(soilType, cropId);
  // The bands have equal widths, because a clay's wet bands span only a few percent.
  const bandIndex = bands.findIndex(band => band.status === status);
  const {minPct, maxPct} = bands[bandIndex];
  const bandFraction = Math.min((moisturePct - minPct) / (maxPct - minPct), 1);
  const markerPct = ((bandIndex + bandFraction) / bands.length) * 100;

  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={`${t('water.title')}: ${t(`water.statuses.${status}`)}`}>
      <Row wrap justify="space-between">
        <Text color={colors.secondaryText}>{t('water.title')}</Text>
        <WaterBadge status={status} />
      </Row>
      <View style={styles.gauge}>
        <View style={styles.track}>
          {bands.map(band => (
            <View
              key={band.status}
              style={[
                {
                  flex: 1,
                  backgroundColor:
                    tones[WATER_APPEARANCES[band.status].tone].fill,
                },
                band.status !== status && styles.inactiveBand,
              ]}
            />
          ))}
        </View>
        <View style={[styles.marker, {left: `${markerPct}%`}]} />
      </View>
    </Column>
  );
};

const styles = StyleSheet.create({
  gauge: {height: MARKER_SIZE, justifyContent: 'center'},
  track: {
    height: TRACK_HEIGHT,
    flexDirection: 'row',
    borderRadius: TRACK_HEIGHT / 2,
    overflow: 'hidden',
  },
  inactiveBand: {opacity: 0.3},
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 4,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
});
