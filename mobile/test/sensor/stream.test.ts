import {
  selectHasNoData,
  selectHasSamples,
  selectLatestValue,
  selectSampleCount,
} from '@bhunadi/mobile/src/model/sensor/sampleSelectors';
import {clearSamples} from '@bhunadi/mobile/src/model/sensor/sampleSlice';
import {selectCapture} from '@bhunadi/mobile/src/model/sensor/selectCapture';
import {connectDevice} from '@bhunadi/mobile/src/model/sensor/sensorActions';
import {scopeToAccount} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {findLastConnectedDevice} from '@bhunadi/mobile/src/persistence/deviceRepository';
import {
  advanceTime,
  SENSOR,
  setUpConnectedPhone,
  setUpPhone,
} from '@bhunadi/mobile/test/sensor/setUpPhone';

const LINE = 'M=30.0;EC=1.00;T=25.0\r\n';

const setUpStream = async () => {
  const phone = await setUpConnectedPhone();
  const sendData = async (data: string) => {
    phone.bluetooth.receiveData(SENSOR.address, data);
    await advanceTime();
  };
  /** The clock advances, but no timer fires while the activity is paused. */
  const sendDataInBackground = async (data: string) => {
    phone.android.pauseActivity();
    phone.bluetooth.receiveData(SENSOR.address, data);
    jest.setSystemTime(Date.now() + 60_000);
    phone.android.resumeActivity();
    await advanceTime();
  };
  return {...phone, sendData, sendDataInBackground};
};

test('a line that arrives in two reads gives its sample', async () => {
  const {sendData, getState} = await setUpStream();
  await sendData('M=23.4;EC=1.12;T=2');
  await sendData('7.8\r\n');
  expect(selectLatestValue(getState(), 'tempC')).toBe(27.8);
});

test('a capture has the id of the stored device', async () => {
  const {sendData, getState, services} = await setUpStream();
  await sendData(LINE.repeat(5));
  const device = await findLastConnectedDevice(
    scopeToAccount(services.database, getState().account.profile!.id),
  );
  expect(selectCapture(getState())!.deviceId).toBe(device!.id);
});

test('after four power cycles, one line gives one sample', async () => {
  const {bluetooth, sendData, getState} = await setUpStream();
  for (let cycleIndex = 0; cycleIndex < 4; cycleIndex++) {
    bluetooth.disconnectDevice(SENSOR.address);
    await advanceTime(3_000);
  }
  await sendData(LINE);
  expect(selectSampleCount(getState())).toBe(1);
});

test('a stream with no newline does not accumulate in the native buffer', async () => {
  const {bluetooth, sendData} = await setUpStream();
  await sendData('x'.repeat(10_000));
  expect(bluetooth.buffers.get(SENSOR.address)).toBe('');
});

describe('stale data', () => {
  test('lines buffered before the connection are discarded', async () => {
    const {bluetooth, dispatch, getState} = await setUpPhone();
    bluetooth.buffers.set(SENSOR.address, LINE.repeat(5));
    dispatch(connectDevice(SENSOR));
    await advanceTime();
    expect(selectHasSamples(getState())).toBe(false);
  });

  test('lines buffered in the background are discarded', async () => {
    const {sendDataInBackground, getState} = await setUpStream();
    await sendDataInBackground(LINE.repeat(60));
    expect(selectHasSamples(getState())).toBe(false);
  });

  test('fragments from before and after the background are not joined', async () => {
    const {sendData, sendDataInBackground, getState} = await setUpStream();
    await sendData('M=1');
    await sendDataInBackground('0.0;EC=1.00;T=25.0\r\nM=4');
    await sendData(`5.0;EC=1.00;T=25.0\r\n${LINE}`);
    expect(selectSampleCount(getState())).toBe(1);
  });

  test('samples from before the background are cleared', async () => {
    const {sendData, sendDataInBackground, getState} = await setUpStream();
    await sendData(LINE);
    await sendDataInBackground('');
    expect(selectHasSamples(getState())).toBe(false);
  });

  test('a disconnection clears the samples', async () => {
    const {bluetooth, sendData, getState} = await setUpStream();
    await sendData(LINE);
    bluetooth.disconnectDevice(SENSOR.address);
    await advanceTime();
    expect(selectHasSamples(getState())).toBe(false);
  });
});

describe('no data', () => {
  test.each([
    [9_999, false],
    [10_000, true],
  ])(
    '%d ms after clearSamples, hasNoData is %s',
    async (durationMs, expected) => {
      const {dispatch, getState} = await setUpStream();
      dispatch(clearSamples());
      await advanceTime(durationMs);
      expect(selectHasNoData(getState())).toBe(expected);
    },
  );

  test.each([
    [LINE, false],
    ['M=140;EC=1;T=25\n', true],
    ['M=nan\n', true],
  ])('with only %j within 12 s, hasNoData is %s', async (line, expected) => {
    const {sendData, getState} = await setUpStream();
    await advanceTime(6_000);
    await sendData(line);
    await advanceTime(5_000);
    expect(selectHasNoData(getState())).toBe(expected);
  });

  test('clears the samples', async () => {
    const {sendData, getState} = await setUpStream();
    await sendData(LINE);
    await advanceTime(10_000);
    expect(selectHasSamples(getState())).toBe(false);
  });

  test('ends with the next valid sample', async () => {
    const {sendData, getState} = await setUpStream();
    await advanceTime(10_000);
    await sendData(LINE);
    expect(selectHasNoData(getState())).toBe(false);
  });
});
