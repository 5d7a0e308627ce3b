import {useFormikContext} from 'formik';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '@bhunadi/mobile/src/components/Banner';
import {Button} from '@bhunadi/mobile/src/components/Button';
import {FormCard} from '@bhunadi/mobile/src/components/form/FormCard';
import {FormTextInput} from '@bhunadi/mobile/src/components/form/FormTextInput';
import {Text} from '@bhunadi/mobile/src/components/Text';
import {useAsyncAction} from '@bhunadi/mobile/src/hooks/useAsyncAction';
import {useServices} from '@bhunadi/mobile/src/hooks/useServices';
import {splitCoordinatePair} from '@bhunadi/mobile/src/schemas/coordinatePair';
import type {FieldFormValues} from '@bhunadi/mobile/src/schemas/fieldSchema';
import type {PositionResult} from '@bhunadi/mobile/src/services/LocationProvider';
import {colors} from '@bhunadi/mobile/src/theme';

/** About one metre. */
const COORDINATE_DECIMAL_COUNT = 5;

export const LocationInputs = (): ReactNode => {
  const {t} = useTranslation();
  const {locationProvider} = useServices();
  const {values, setValues} = useFormikContext<FieldFormValues>();
  const [gpsStatus, setGpsStatus] = useState<PositionResult['status']>();

  const mergeValues = (changes: Partial<FieldFormValues> | null): void =>
    void setValues(current => ({...current, ...changes}));

  const gpsRequest = useAsyncAction(async () => {
    const position = await locationProvider.getPosition();
    setGpsStatus(position.status);
    if (position.status === 'found') {
      const {lat, lon} = position.coordinates;
      mergeValues({
        lat: lat.toFixed(COORDINATE_DECIMAL_COUNT),
        lon: lon.toFixed(COORDINATE_DECIMAL_COUNT),
      });
    }
  });

  // A pair typed one character at a time is split on blur, when its longitude is complete.
  const handleLatitudeChange = (text: string): void => {
    const isPaste = Math.abs(text.length - values.lat.length) > 1;
    mergeValues((isPaste && splitCoordinatePair(text)) || {lat: text});
  };

  return (
    <FormCard title={t('field.location')}>
      <Text color={colors.secondaryText}>{t('fieldForm.locationHint')}</Text>
      <Button
        variant="secondary"
        icon="crosshairs-gps"
        label={t('fieldForm.useGps')}
        isLoading={gpsRequest.status === 'running'}
        onPress={gpsRequest.run}
      />
      {gpsStatus && gpsStatus !== 'found' && (
        <Banner
          tone="warning"
          icon="map-marker-off"
          message={t(`fieldForm.gpsErrors.${gpsStatus}`)}
        />
      )}
      <FormTextInput
        name="lat"
        label={t('field.latitude')}
        keyboardType="numeric"
        onChangeText={handleLatitudeChange}
        onBlur={() => mergeValues(splitCoordinatePair(values.lat))}
      />
      <FormTextInput
        name="lon"
        label={t('field.longitude')}
        keyboardType="numeric"
      />
    </FormCard>
  );
};
