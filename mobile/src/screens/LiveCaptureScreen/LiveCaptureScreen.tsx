import {FormikProvider} from 'formik';
import {useEffect, useLayoutEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';

import {MEASUREMENT_NAMES, NOTE_MAX_LENGTH} from '@bhunadi/common/src/limits';
import {Card} from '@bhunadi/mobile/src/components/Card';
import {FormTextInput} from '@bhunadi/mobile/src/components/form/FormTextInput';
import {SubmitErrors} from '@bhunadi/mobile/src/components/form/SubmitErrors';
import {Column} from '@bhunadi/mobile/src/components/layout/Column';
import {Screen} from '@bhunadi/mobile/src/components/layout/Screen';
import {useSchemaForm} from '@bhunadi/mobile/src/hooks/useSchemaForm';
import {useServices} from '@bhunadi/mobile/src/hooks/useServices';
import {captureReading} from '@bhunadi/mobile/src/model/reading/captureReading';
import {clearSamples} from '@bhunadi/mobile/src/model/sensor/sampleSlice';
import type {ScreenProps} from '@bhunadi/mobile/src/navigation/routes';
import {createNoteSchema} from '@bhunadi/mobile/src/schemas/noteSchema';
import {CaptureButton} from '@bhunadi/mobile/src/screens/LiveCaptureScreen/components/CaptureButton';
import {CaptureDiscardGuard} from '@bhunadi/mobile/src/screens/LiveCaptureScreen/components/CaptureDiscardGuard';
import {LiveWaterGauge} from '@bhunadi/mobile/src/screens/LiveCaptureScreen/components/LiveWaterGauge';
import {SensorBanners} from '@bhunadi/mobile/src/screens/LiveCaptureScreen/components/SensorBanners';
import {SensorCard} from '@bhunadi/mobile/src/screens/LiveCaptureScreen/components/SensorCard';
import {StabilityVibration} from '@bhunadi/mobile/src/screens/LiveCaptureScreen/components/StabilityVibration';
import {ValueTile} from '@bhunadi/mobile/src/screens/LiveCaptureScreen/components/ValueTile';
import {useFreshCoordinates} from '@bhunadi/mobile/src/screens/LiveCaptureScreen/useFreshCoordinates';
import {useAppDispatch} from '@bhunadi/mobile/src/store/hooks';

/** Selects no sample state itself, so a sample re-renders only the components that display it. */
export const LiveCaptureScreen = ({
  route,
  navigation,
}: ScreenProps<'LiveCapture'>): ReactNode => {
  const {fieldId} = route.params;
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {systemControls} = useServices();
  const getCoordinates = useFreshCoordinates();
  // One id for the lifetime of the screen, so a double tap on Capture saves one reading.
  const [readingId] = useState(() => createUuid());

  const {form, isSubmitted, submitErrorCode} = useSchemaForm({
    initialValues: {note: ''},
    schema: createNoteSchema(t),
    onSubmit: ({note}) =>
      dispatch(
        captureReading({
          readingId,
          fieldId,
          note,
          coordinates: getCoordinates(),
        }),
      ),
  });

  useLayoutEffect(() => void dispatch(clearSamples()), [dispatch]);
  useEffect(() => systemControls.keepScreenAwake(), [systemControls]);
  useEffect(() => {
    if (isSubmitted) {
      navigation.replace('Analyse', {readingId});
    }
  }, [isSubmitted, navigation, readingId]);

  return (
    <FormikProvider value={form}>
      <Screen
        title={t('capture.title')}
        footer={
          <>
            <SubmitErrors errorCode={submitErrorCode} />
            <CaptureButton />
          </>
        }>
        <Column gap="sm">
          <SensorBanners />
          {MEASUREMENT_NAMES.map(name => (
            <ValueTile key={name} name={name} />
          ))}
          <LiveWaterGauge fieldId={fieldId} />
          <Card>
            <FormTextInput
              name="note"
              label={t('capture.note')}
              maxLength={NOTE_MAX_LENGTH}
              multiline
            />
          </Card>
          <SensorCard />
        </Column>
      </Screen>
      <CaptureDiscardGuard isCaptured={isSubmitted} />
      <StabilityVibration />
    </FormikProvider>
  );
};
