import {act, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';

import {openLiveCapture} from '@bhunadi/mobile/test/app/openScreen';
import {services} from '@bhunadi/mobile/test/app/renderApp';
import {
  delayNextWrite,
  failNextWrite,
  listStoredReadings,
} from '@bhunadi/mobile/test/app/storedRecords';
import {
  advanceTime,
  doubleTapControl,
  enterText,
  getCard,
  getControl,
  getInput,
  getTitle,
  pressSystemBack,
  tapControl,
  tapControls,
} from '@bhunadi/mobile/test/app/userActions';

const NOTE_LABEL = 'Note (optional)';

const openWithFiveSamples = async (sensorName?: string) => {
  await openLiveCapture({sensorName});
  await advanceTime(5_000);
};

describe('samples', () => {
  test('Capture is enabled at the fifth sample', async () => {
    await openLiveCapture();

    await advanceTime(4_000);
    expect(getControl('Capture')).toBeDisabled();

    await advanceTime(1_000);
    expect(getControl('Capture')).toBeEnabled();
  });

  test('a tile changes from Settling to Stable', async () => {
    await openWithFiveSamples('Saline soil');
    expect(getCard('Salts (EC)').getByText('Settling')).toBeOnTheScreen();

    await advanceTime(5_000);

    expect(getCard('Salts (EC)').getByText('Stable')).toBeOnTheScreen();
  });

  test('a unit has no line height, which Android would apply to its value', async () => {
    await openWithFiveSamples();

    const {style} = getCard('Moisture').getByText('%').props;

    expect(StyleSheet.flatten(style).lineHeight).toBeUndefined();
  });

  test('malformed lines show "Weak connection"', async () => {
    await openLiveCapture({sensorName: 'Bad lines'});

    await advanceTime(6_000);

    expect(screen.getByText('Weak connection')).toBeOnTheScreen();
  });

  test('switching Bluetooth off disables Capture and offers to switch it on', async () => {
    await openWithFiveSamples();

    await act(async () =>
      services.sensorLink.setOptions({availability: 'bluetoothOff'}),
    );

    expect(getControl('Capture')).toBeDisabled();
    expect(getControl('Switch on Bluetooth')).toBeEnabled();
  });
});

describe('confirmation', () => {
  test.each([
    ['Saline soil', 'The values are still changing'],
    ['Probe in air', 'The probe seems to be in the air'],
  ])(
    'the sensor "%s" gets the confirmation "%s"',
    async (sensorName, title) => {
      await openWithFiveSamples(sensorName);

      await tapControl('Capture');

      expect(getTitle()).toBe(title);
    },
  );

  test('"Capture anyway" stores the reading', async () => {
    await openWithFiveSamples('Probe in air');

    await tapControls('Capture', 'Capture anyway');

    expect(getTitle()).toBe('Reading');
    expect(await listStoredReadings()).toHaveLength(1);
  });

  test('back closes it and stores nothing', async () => {
    await openWithFiveSamples('Probe in air');
    await tapControl('Capture');

    await pressSystemBack();

    expect(getTitle()).toBe('Live reading');
    expect(await listStoredReadings()).toEqual([]);
  });

  test('it names the new cause when the probe leaves the soil', async () => {
    await openWithFiveSamples('Saline soil');
    await tapControl('Capture');

    await act(async () =>
      Array(5)
        .fill('M=0.5;EC=0;T=30')
        .forEach(line => services.sensorLink.emitLine(line)),
    );

    expect(getTitle()).toBe('The probe seems to be in the air');
  });

  test('it closes when the stream stops', async () => {
    await openWithFiveSamples('Saline soil');
    await tapControl('Capture');

    services.sensorLink.setOptions({isStreamPaused: true});
    await advanceTime(10_000);

    expect(getTitle()).toBe('Live reading');
  });
});

describe('saving', () => {
  test('stores a note of 500 characters', async () => {
    const note = 'x'.repeat(500);
    await openWithFiveSamples();

    await enterText(NOTE_LABEL, note);
    await tapControl('Capture');

    expect(await listStoredReadings()).toMatchObject([{note}]);
  });

  test('a longer note gets an error at the input and at the button', async () => {
    await openWithFiveSamples();

    await enterText(NOTE_LABEL, 'x'.repeat(501));
    await tapControl('Capture');

    expect(screen.getByText(/at most 500 characters/)).toBeOnTheScreen();
    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  });

  test('a double tap stores one reading', async () => {
    await openWithFiveSamples();

    await doubleTapControl('Capture');

    expect(await listStoredReadings()).toHaveLength(1);
  });

  test('a failed write shows the error and keeps the note', async () => {
    await openWithFiveSamples();
    await enterText(NOTE_LABEL, 'Near the well');
    failNextWrite();

    await tapControl('Capture');

    expect(screen.getByText(/storage could not be used/)).toBeOnTheScreen();
    expect(getInput(NOTE_LABEL)).toHaveDisplayValue('Near the well');
  });

  test('back during a slow write keeps Field detail in the back stack', async () => {
    await openWithFiveSamples();
    delayNextWrite(500);
    await tapControl('Capture');

    await pressSystemBack();
    await advanceTime(500);
    await pressSystemBack();

    expect(getTitle()).toBe('Field');
  });
});

describe('position', () => {
  test('is stored with the reading', async () => {
    await openWithFiveSamples();

    await tapControl('Capture');

    expect(await listStoredReadings()).toMatchObject([
      {lat: 18.52, lon: 73.85},
    ]);
  });

  test('does not delay the capture', async () => {
    services.locationProvider.getPosition.mockReturnValue(
      new Promise(() => {}),
    );
    await openWithFiveSamples();

    await tapControl('Capture');

    expect(await listStoredReadings()).toMatchObject([{lat: null, lon: null}]);
  });

  test('follows a user who walks with the screen open', async () => {
    const coordinates = {lat: 18.53, lon: 73.86};
    await openLiveCapture();
    services.locationProvider.getPosition.mockResolvedValue({
      status: 'found',
      coordinates,
    });

    await advanceTime(90_000);
    await tapControl('Capture');

    expect(await listStoredReadings()).toMatchObject([coordinates]);
  });

  test('is not stored when it is stale', async () => {
    await openLiveCapture();
    services.locationProvider.getPosition.mockResolvedValue({
      status: 'unavailable',
    });

    await advanceTime(90_000);
    await tapControl('Capture');

    expect(await listStoredReadings()).toMatchObject([{lat: null, lon: null}]);
  });

  test('is not requested again after a denied permission', async () => {
    services.locationProvider.getPosition.mockResolvedValue({status: 'denied'});
    await openLiveCapture();

    await advanceTime(90_000);

    expect(services.locationProvider.getPosition).toHaveBeenCalledTimes(1);
  });
});

describe('leaving', () => {
  test('back leaves at once before the first sample', async () => {
    await openLiveCapture();

    await pressSystemBack();

    expect(getTitle()).toBe('Field');
  });

  test('back asks "Discard?" after a sample', async () => {
    await openLiveCapture();
    await advanceTime(1_000);

    await pressSystemBack();

    expect(getTitle()).toBe('Discard?');
  });

  test('back asks "Discard?" after a typed note', async () => {
    await openLiveCapture({sensorName: 'Silent'});
    await enterText(NOTE_LABEL, 'Near the well');

    await pressSystemBack();

    expect(getTitle()).toBe('Discard?');
  });

  test('a second back closes "Discard?" and stays', async () => {
    await openWithFiveSamples();

    await pressSystemBack();
    await pressSystemBack();

    expect(getTitle()).toBe('Live reading');
  });

  test('the screen is kept awake until the user leaves', async () => {
    await openWithFiveSamples();
    expect(services.systemControls.isScreenKeptAwake()).toBe(true);

    await tapControls('Back', 'Discard');

    expect(services.systemControls.isScreenKeptAwake()).toBe(false);
  });
});

describe('vibration', () => {
  test('occurs once although the values become stable twice', async () => {
    await openWithFiveSamples();

    await act(async () => services.sensorLink.emitLine('M=50;EC=1;T=25'));
    await advanceTime(5_000);

    expect(services.systemControls.vibrateOnce).toHaveBeenCalledTimes(1);
  });

  test('does not occur in air', async () => {
    await openWithFiveSamples('Probe in air');

    expect(screen.getAllByText('Stable')).toHaveLength(3);
    expect(services.systemControls.vibrateOnce).not.toHaveBeenCalled();
  });

  test('ignores the samples that arrived before the screen opened', async () => {
    await openLiveCapture();
    await pressSystemBack();
    await advanceTime(5_000);

    await tapControl('Take reading');
    expect(services.systemControls.vibrateOnce).not.toHaveBeenCalled();

    await advanceTime(5_000);
    expect(services.systemControls.vibrateOnce).toHaveBeenCalledTimes(1);
  });
});

describe('"Take another reading"', () => {
  test('starts with an empty sample buffer', async () => {
    await openWithFiveSamples();

    await tapControls('Capture', 'Take another reading');

    expect(screen.getByText('Measuring: 0 of 5')).toBeOnTheScreen();
  });

  test('stores a second reading on the same connection', async () => {
    const streamLines = jest.spyOn(services.sensorLink, 'streamLines');
    await openWithFiveSamples();

    await tapControls('Capture', 'Take another reading');
    await advanceTime(5_000);
    await tapControl('Capture');

    expect(await listStoredReadings()).toHaveLength(2);
    expect(streamLines).toHaveBeenCalledTimes(1);
  });
});
