import {Accuracy} from 'expo-location';

import {createLocationProvider} from '@bhunadi/mobile/src/services/LocationProvider';
import {installLocationDouble} from '@bhunadi/mobile/test/native/location';

jest.mock(
  'expo-location/build/ExpoLocation',
  () =>
    jest.requireActual('@bhunadi/mobile/test/native/location').locationModule,
);
jest.useFakeTimers();

let location: ReturnType<typeof installLocationDouble>;
beforeEach(() => {
  location = installLocationDouble();
});

const getPosition = async (fixes: object[] = [{}]) => {
  const positionPromise = createLocationProvider().getPosition();
  await jest.advanceTimersByTimeAsync(1_000);
  fixes.forEach(fix => location.emitFix(fix));
  await jest.advanceTimersByTimeAsync(29_000);
  return positionPromise;
};

test('returns the coordinates of a fresh, precise fix', async () => {
  expect(await getPosition()).toEqual({
    status: 'found',
    coordinates: {lat: 18.52, lon: 73.85},
  });
});

test('requests high accuracy', async () => {
  createLocationProvider().getPosition();
  await jest.advanceTimersByTimeAsync(0);
  expect([...location.watches.values()]).toMatchObject([
    {accuracy: Accuracy.Highest},
  ]);
});

test('waits for a precise fix after an imprecise one', async () => {
  const result = await getPosition([
    {latitude: 19, accuracy: 2000},
    {latitude: 18},
  ]);
  expect(result).toMatchObject({coordinates: {lat: 18}});
});

test("uses the second fix when the phone's clock is 5 min ahead", async () => {
  const result = await getPosition([
    {latitude: 19, ageMs: 301_000},
    {latitude: 18, ageMs: 300_000},
  ]);

  expect(result).toMatchObject({coordinates: {lat: 18}});
});

test.each([
  ['no fix', []],
  ['only an imprecise fix', [{accuracy: 51}]],
  ['only a stale fix', [{ageMs: 30_001}]],
])('is unavailable after 30 s with %s', async (_name, fixes) => {
  expect(await getPosition(fixes)).toEqual({status: 'unavailable'});
});

test.each([
  [{dialogAnswer: 'none'}, 'denied'],
  [{dialogAnswer: 'coarse'}, 'approximate'],
  [{isEnabled: false}, 'disabled'],
  [{isRequestRejected: true}, 'unavailable'],
])('%j gives the status %s', async (conditions, status) => {
  Object.assign(location, conditions);
  expect(await getPosition()).toEqual({status});
});

test('does not repeat the permission dialog after an approximate grant', async () => {
  location.dialogAnswer = 'coarse';
  await getPosition();
  await getPosition();
  expect(location.permissionDialogCount).toBe(1);
});

test('shows no settings dialog', async () => {
  await getPosition();
  expect(location.settingsDialogCount).toBe(0);
});

test.each([
  ['a fix', [{}]],
  ['the timeout', []],
])('stops location updates after %s', async (_name, fixes) => {
  await getPosition(fixes);
  expect(location.watches.size).toBe(0);
});
