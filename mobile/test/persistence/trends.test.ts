import {
  insertDiagnosis,
  insertField,
  insertReading,
} from '@bhunadi/mobile/test/fixtures/records';
import {createSignedInPhone} from '@bhunadi/mobile/test/fixtures/testPhone';

jest.useFakeTimers();

const DAY_MS = 86_400_000;

const getDay = point => Date.parse(point.capturedAt) / DAY_MS;
const listDays = length => Array.from({length}, (_, index) => index);

const loadTrendPoints = async (captureDays, diagnosedDays = []) => {
  const phone = await createSignedInPhone();
  const field = await insertField(phone.database);
  for (const day of captureDays) {
    const reading = await insertReading(phone.database, field, {
      capturedAt: new Date(day * DAY_MS).toISOString(),
    });
    if (diagnosedDays.includes(day)) {
      await insertDiagnosis(phone.database, reading);
    }
  }
  return phone.runQuery('listTrendPoints', field.id);
};

test('gives the measurements of every reading and the scores of diagnosed ones', async () => {
  expect(await loadTrendPoints([2, 1], [2])).toMatchObject([
    {moisturePct: 30, ecDsM: 1, tempC: 25, riskScores: null},
    {riskScores: {rootRot: 20, bacterialWilt: 15, nematode: 10}},
  ]);
});

test('lists all of 40 readings, however close together', async () => {
  const days = [...listDays(39), 5_000];

  expect((await loadTrendPoints(days)).map(getDay)).toEqual(days);
});

test('samples 1,000 readings evenly from the first to the last', async () => {
  const days = (await loadTrendPoints(listDays(1_000))).map(getDay);

  const gaps = days.slice(1).map((day, index) => day - days[index]);
  expect([days[0], days.at(-1)]).toEqual([0, 999]);
  expect(Math.max(...gaps)).toBe(34);
});

test('keeps sparse diagnoses in the sample', async () => {
  const points = await loadTrendPoints(listDays(400), [3, 201, 398]);

  expect(points.filter(point => point.riskScores).map(getDay)).toEqual([
    3, 201, 398,
  ]);
});

test('returns fewer than 100 of 1,000 readings', async () => {
  expect((await loadTrendPoints(listDays(1_000))).length).toBeLessThan(100);
});

test.each([
  ['the lowest moisture', {moisturePct: 5}, {}],
  ['the highest EC', {ecDsM: 9}, {}],
  ['the highest risk score', {}, {nematode: 95}],
])('keeps an old reading with %s', async (_name, measurements, riskScores) => {
  const phone = await createSignedInPhone();
  const field = await insertField(phone.database);
  const extremeDay = 52;
  for (const day of listDays(300)) {
    const isExtreme = day === extremeDay;
    const capturedAt = new Date(day * DAY_MS).toISOString();
    const reading = await insertReading(phone.database, field, {
      capturedAt,
      ...(isExtreme && measurements),
    });
    await insertDiagnosis(
      phone.database,
      reading,
      isExtreme ? {riskScores} : {},
    );
  }

  const points = await phone.runQuery('listTrendPoints', field.id);

  expect(points.map(getDay)).toContain(extremeDay);
});
