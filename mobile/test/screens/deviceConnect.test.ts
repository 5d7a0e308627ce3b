import {screen} from '@testing-library/react-native';

import {
  openDeviceConnect,
  openLiveCapture,
} from '@bhunadi/mobile/test/app/openScreen';
import {restartApp, services} from '@bhunadi/mobile/test/app/renderApp';
import {
  advanceTime,
  getCard,
  getControl,
  getTitle,
  pressSystemBack,
  tapControl,
  tapControls,
} from '@bhunadi/mobile/test/app/userActions';

/** Leaves the app on Fields, with "Soil Probe" as the last used device. */
const restartWithKnownSensor = async () => {
  await openLiveCapture();
  await restartApp();
};

describe('availability', () => {
  test('"Open settings" opens the app settings after a denied permission', async () => {
    services.sensorLink.setOptions({availability: 'permissionDenied'});
    await openDeviceConnect();

    await tapControl('Open settings');

    expect(services.systemControls.openAppSettings).toHaveBeenCalledTimes(1);
  });

  test('switching Bluetooth on from the prompt lists the paired devices', async () => {
    services.sensorLink.setOptions({availability: 'bluetoothOff'});
    await openDeviceConnect();

    await tapControl('Switch on Bluetooth');

    expect(getControl('Soil Probe')).toBeOnTheScreen();
  });
});

describe('scan', () => {
  test('lists an unpaired device with help for its PIN', async () => {
    await openDeviceConnect();

    await tapControl('Scan');

    expect(getControl('HC-05')).toBeOnTheScreen();
    expect(screen.getByText(/try 1234 or 0000/)).toBeOnTheScreen();
  });

  test('offers another scan when the first has ended', async () => {
    await openDeviceConnect();
    await tapControl('Scan');
    expect(getControl('Stop scanning')).toBeEnabled();

    await advanceTime(3_000);

    expect(getControl('Scan')).toBeEnabled();
  });

  test.each([
    ['locationDenied', /needs location permission/, 'openAppSettings'],
    ['locationOff', /needs location switched on/, 'openLocationSettings'],
  ])(
    'the result %s leads to the matching settings',
    async (scanResult, message, methodName) => {
      services.sensorLink.setOptions({scanResult});
      await openDeviceConnect();

      await tapControls('Scan', 'Open settings');

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(services.systemControls[methodName]).toHaveBeenCalledTimes(1);
    },
  );
});

describe('connection', () => {
  test('pairing a discovered device continues to Live capture', async () => {
    await openDeviceConnect();

    await tapControls('Scan', 'HC-05');

    expect(getTitle()).toBe('Live reading');
  });

  test('failed pairing names the usual PINs', async () => {
    services.sensorLink.setOptions({isPairingAccepted: false});
    await openDeviceConnect();

    await tapControls('Scan', 'HC-05');

    expect(
      screen.getByText('Pairing failed. Try again with PIN 1234 or 0000.'),
    ).toBeOnTheScreen();
  });

  test('a timeout shows an error, and Retry connects', async () => {
    services.sensorLink.setOptions({connectResult: 'connectTimeout'});
    await openDeviceConnect();
    await tapControl('Soil Probe');
    expect(screen.getByText(/^The probe did not answer/)).toBeOnTheScreen();
    services.sensorLink.setOptions({connectResult: 'connected'});

    await tapControl('Retry');

    expect(getTitle()).toBe('Live reading');
  });
});

describe('navigation', () => {
  test('Fields to Diagnosis is 4 taps with a known probe', async () => {
    await restartWithKnownSensor();

    await tapControls('North plot', 'Take reading');
    await advanceTime(5_000);
    await tapControls('Capture', 'Analyse');

    expect(getTitle()).toBe('Diagnosis');
  });

  test('back from a new diagnosis returns to Field detail', async () => {
    await openLiveCapture();
    await advanceTime(5_000);
    await tapControls('Capture', 'Analyse');

    await pressSystemBack();

    expect(getTitle()).toBe('Field');
  });

  test('from Settings, it waits for a choice although a probe is connected', async () => {
    await restartWithKnownSensor();

    await tapControls('Settings', 'Paired device');
    expect(getCard('Soil Probe').getByText('Connected')).toBeOnTheScreen();

    await tapControl('Saline soil');
    expect(getControl('Paired device')).toHaveTextContent(/Saline soil/);
  });

  test('from "Change device", it waits for a choice and returns to Live capture', async () => {
    await openLiveCapture();
    await advanceTime(5_000);

    await tapControl('Change device');
    expect(getTitle()).toBe('Connect probe');

    await tapControl('Saline soil');
    expect(getTitle()).toBe('Live reading');
    expect(getCard('Saline soil').getByText('Connected')).toBeOnTheScreen();
  });

  test('a forgotten probe is not selected after a restart', async () => {
    await restartWithKnownSensor();

    await tapControls('Settings', 'Paired device', 'Forget this probe');
    await restartApp();

    await tapControl('Settings');
    expect(getControl('Paired device')).toHaveTextContent(/Not set/);
  });
});
