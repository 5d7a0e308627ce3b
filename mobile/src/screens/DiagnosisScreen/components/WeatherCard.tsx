import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import type {AnalysisResult} from '@bhunadi/common/src/api/analysisResult';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {DetailRow} from '@bhunadi/mobile/src/components/DetailRow';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {
  formatWeatherCredit,
  listWeatherDetails,
  WEATHER_SOURCE_URL,
} from '@bhunadi/mobile/src/model/diagnosis/weatherDetails';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';
import {colors, TOUCH_TARGET_SIZE} from '@bhunadi/mobile/src/theme';

type Props = {diagnosis: AnalysisResult; field: Field};

export const WeatherCard = ({
  diagnosis: {weather, climate},
  field,
}: Props): ReactNode => {
  const {t} = useTranslation();

  if (weather === null) {
    return (
      <Card title={t('weather.notIncluded')}>
        <Text color={colors.secondaryText}>
          {t(
            field.lat === null
              ? 'weather.needsLocation'
              : 'weather.unavailable',
          )}
        </Text>
      </Card>
    );
  }
  return (
    <Card title={t('weather.title')}>
      {listWeatherDetails(weather, climate, t).map(detail => (
        <DetailRow key={detail.label} {...detail} />
      ))}
      <TouchableRipple
        role="link"
        onPress={() => Linking.openURL(WEATHER_SOURCE_URL)}
        style={styles.link}>
        <Text variant="caption" color={colors.primary} style={styles.linkText}>
          {formatWeatherCredit(t)}
        </Text>
      </TouchableRipple>
    </Card>
  );
};

const styles = StyleSheet.create({
  link: {minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center'},
  linkText: {textDecorationLine: 'underline'},
});
