import type {TFunction} from 'i18next';

import type {Climate, Weather} from '@bhunadi/common/src/api/analysisResult';
import {formatMeasurement} from '@bhunadi/mobile/src/translations/formatMeasurement';

/** The weather licence requires this credit and WEATHER_SOURCE_URL beside every display of the data. */
export const formatWeatherCredit = (t: TFunction): string =>
  `${t('weather.credit')} (CC BY 4.0)`;

export const WEATHER_SOURCE_URL = 'https://open-meteo.com/en/licence';

type WeatherDetail = {label: string; value: string};

const listClimateDetails = (
  climate: Climate,
  t: TFunction,
): WeatherDetail[] => [
  {
    label: t('weather.warmth'),
    value: t('weather.degreeDays', {value: Math.round(climate.degreeDays30d)}),
  },
  {
    label: t('weather.aridity'),
    value: `${Math.round(climate.aridityIndex30d * 100)} %`,
  },
];

export const listWeatherDetails = (
  weather: Weather,
  climate: Climate | null,
  t: TFunction,
): WeatherDetail[] => [
  {
    label: t('weather.airTemperature'),
    value: formatMeasurement('tempC', weather.airTempC),
  },
  {label: t('weather.humidity'), value: `${Math.round(weather.humidityPct)} %`},
  {
    label: t('weather.pastRain'),
    value: t('weather.millimetres', {value: Math.round(weather.rain7dMm)}),
  },
  {
    label: t('weather.forecastRain'),
    value: t('weather.millimetres', {
      value: Math.round(weather.forecastRain3dMm),
    }),
  },
  ...(climate ? listClimateDetails(climate, t) : []),
];
