import {screen} from '@testing-library/react-native';

import {
  openLiveCapture,
  openReading,
} from '@bhunadi/mobile/test/app/openScreen';
import {services} from '@bhunadi/mobile/test/app/renderApp';
import {listStoredReadings} from '@bhunadi/mobile/test/app/storedRecords';
import {
  advanceTime,
  doubleTapControl,
  getControl,
  getTitle,
  tapControl,
  tapControls,
} from '@bhunadi/mobile/test/app/userActions';

describe('Analyse', () => {
  test('a saved reading shows its values and note, and is not sent', async () => {
    await openReading({reading: {note: 'Near the well'}});

    expect(screen.getByText('1.00 dS/m')).toBeOnTheScreen();
    expect(screen.getByText('Near the well')).toBeOnTheScreen();
    expect(services.analysisApi.requests).toEqual([]);
  });

  test('shows progress, then opens Diagnosis', async () => {
    services.analysisApi.setBehavior({delayMs: 2_000});
    await openReading();

    await tapControl('Analyse');
    expect(
      screen.getByRole('progressbar', {name: 'Sending'}),
    ).toBeOnTheScreen();

    await advanceTime(2_000);
    expect(getTitle()).toBe('Diagnosis');
  });

  test('a reading queued behind another shows progress, not a network problem', async () => {
    services.analysisApi.setBehavior({delayMs: 30_000});
    await openReading();
    await tapControls('Analyse', 'Take another reading', 'Soil Probe');
    await advanceTime(6_000);

    await tapControls('Capture', 'Analyse');

    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(screen.getByText(/^Checking your soil/)).toBeOnTheScreen();
  });

  test('a double tap sends one request', async () => {
    await openReading();

    await doubleTapControl('Analyse');

    expect(services.analysisApi.requests).toHaveLength(1);
  });

  test('offline, it says that the reading will be sent automatically', async () => {
    services.networkMonitor.setOffline(true);
    await openReading();

    await tapControl('Analyse');

    expect(screen.getByText(/will be sent automatically/)).toBeOnTheScreen();
    expect(getControl('Analyse')).toBeDisabled();
  });

  test.each([
    ['connection', 'Pending', /^Could not reach BhuNadi/],
    ['timeout', 'Failed', /^The answer took too long/],
    ['serverError', 'Failed', /^BhuNadi has a problem/],
  ])(
    'the error %s shows the status %s with its cause',
    async (errorCode, status, message) => {
      services.analysisApi.setBehavior({errorCode});
      await openReading();

      await tapControl('Analyse');

      expect(screen.getByText(status)).toBeOnTheScreen();
      expect(screen.getByText(message)).toBeOnTheScreen();
    },
  );

  test('Retry after a failure opens Diagnosis', async () => {
    services.analysisApi.setBehavior({errorCode: 'serverError'});
    await openReading();
    await tapControl('Analyse');
    services.analysisApi.setBehavior({});

    await tapControl('Retry');

    expect(getTitle()).toBe('Diagnosis');
  });

  test('a late result does not interrupt the next capture', async () => {
    services.analysisApi.setBehavior({delayMs: 2_000});
    await openReading();
    await tapControls('Analyse', 'Take another reading', 'Soil Probe');

    await advanceTime(2_000);

    expect(await listStoredReadings()).toMatchObject([{status: 'analysed'}]);
    expect(getTitle()).toBe('Live reading');
  });
});

describe('water status without a network', () => {
  const getGauge = () => screen.getByRole('img', {name: /^Water in the soil/});

  beforeEach(() => services.networkMonitor.setOffline(true));

  test.each([
    [10, 'Dry'],
    [25, 'Adequate'],
    [35, 'Wet'],
    [45, 'Waterlogged'],
  ])('a saved reading of %d%% in loam is %s', async (moisturePct, status) => {
    await openReading({reading: {moisturePct}});

    expect(getGauge()).toHaveAccessibleName(`Water in the soil: ${status}`);
  });

  test('Live capture uses the soil type of the field', async () => {
    await openLiveCapture({field: {soilType: 'blackCotton'}});

    await advanceTime(1_000);

    expect(getGauge()).toHaveAccessibleName('Water in the soil: Dry');
  });

  test('a missing soil type can be set without leaving Live capture', async () => {
    await openLiveCapture({field: {soilType: null}});
    await advanceTime(1_000);

    await tapControls('Set soil type', 'Clay loam');

    expect(getGauge()).toHaveAccessibleName('Water in the soil: Adequate');
  });
});
