import {connectDevice} from '@bhunadi/mobile/src/model/sensor/sensorActions';
import {
  advanceTime,
  HEADSET,
  setUpPhone,
  UNPAIRED_SENSOR,
} from '@bhunadi/mobile/test/sensor/setUpPhone';

const PAIRING_FAILURE = {
  connectionStatus: 'error',
  connectionError: 'pairingFailed',
};

const setUpPairingPhone = async () => {
  const phone = await setUpPhone();
  phone.dispatch(connectDevice(UNPAIRED_SENSOR));
  await advanceTime();
  return phone;
};

test('an unpaired device connects after pairing', async () => {
  const {bluetooth, getSensorState} = await setUpPairingPhone();
  bluetooth.changeBond(UNPAIRED_SENSOR.address, true);
  await advanceTime();
  expect(getSensorState()).toMatchObject({
    connectionStatus: 'connected',
    selectedDevice: {...UNPAIRED_SENSOR, isPaired: true},
  });
});

test('a wrong PIN gives pairingFailed', async () => {
  const {bluetooth, getSensorState} = await setUpPairingPhone();
  bluetooth.changeBond(UNPAIRED_SENSOR.address, false);
  await advanceTime();
  expect(getSensorState()).toMatchObject(PAIRING_FAILURE);
});

test('pairingFailed remains when the PIN dialog closes', async () => {
  const {android, bluetooth, getSensorState} = await setUpPairingPhone();
  android.pauseActivity();
  bluetooth.changeBond(UNPAIRED_SENSOR.address, false);
  await advanceTime();
  android.resumeActivity();
  await advanceTime();
  expect(getSensorState()).toMatchObject(PAIRING_FAILURE);
});

test('pairing without an answer fails after 60 s', async () => {
  const {getSensorState} = await setUpPairingPhone();
  await advanceTime(60_000);
  expect(getSensorState()).toMatchObject(PAIRING_FAILURE);
});

test('the bond change of another device does not end pairing', async () => {
  const {bluetooth, getSensorState} = await setUpPairingPhone();
  bluetooth.changeBond(HEADSET.address, false);
  await advanceTime();
  bluetooth.changeBond(UNPAIRED_SENSOR.address, true);
  await advanceTime();
  expect(getSensorState().connectionStatus).toBe('connected');
});

test('a device that was paired in Settings after the scan connects without pairing', async () => {
  const {bluetooth, dispatch, getSensorState} = await setUpPhone();
  bluetooth.changeBond(UNPAIRED_SENSOR.address, true);
  dispatch(connectDevice(UNPAIRED_SENSOR));
  await advanceTime();
  expect(getSensorState().connectionStatus).toBe('connected');
});
