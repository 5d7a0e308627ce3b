import {fakeWeatherClient} from '@bhunadi/dev/server/fakeWeatherClient';
import {WeatherResponseError} from '@bhunadi/server/src/weather/weatherClient';
import {createWeatherService} from '@bhunadi/server/src/weather/weatherService';
import {sendConcurrently} from '@bhunadi/server/test/support/apiClient';
import {createAnalysisRequest} from '@bhunadi/server/test/support/requests';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';
import {waitUntil} from '@bhunadi/server/test/support/waitUntil';

const server = setUpTestServer();

const createService = () =>
  createWeatherService({
    pool: server.pool,
    logger: server.logger,
    weatherClient: {fetchHourlyWeather: server.fetchHourlyWeather},
  });

/** Each call uses a new service, as another server instance would. */
const getSummary = overrides =>
  createService().getSummary(createAnalysisRequest(overrides));

test("the provider receives the field's coordinates rounded to 0.1 degrees", async () => {
  await getSummary({reading: {lat: 28.61, lon: 77.21}});
  expect(server.fetchHourlyWeather.mock.calls).toEqual([
    [
      {
        cell: {lat: 18.5, lon: 73.9},
        startDate: '2026-06-20',
        endDate: '2026-07-23',
      },
    ],
  ]);
});

test("a field without coordinates has no weather, whatever the reading's position", async () => {
  const summary = await getSummary({
    field: {lat: null, lon: null},
    reading: {lat: 28.61, lon: 77.21},
  });
  expect(summary).toEqual({weather: null, climate: null});
});

test.each([
  {lat: 0, lon: 0},
  {lat: -90, lon: 180},
])('a field at %j has weather', async field => {
  expect((await getSummary({field})).weather).not.toBeNull();
});

test('the same cell and capture hour come from the cache', async () => {
  const summary = await getSummary();
  const cachedSummary = await getSummary({
    field: {lat: 18.46},
    reading: {capturedAt: '2026-07-20T06:00:00Z'},
  });

  expect(cachedSummary).toEqual(summary);
  expect(server.fetchHourlyWeather).toHaveBeenCalledTimes(1);
});

test.each([
  ['cell', {field: {lat: 18.56}}],
  ['capture hour', {reading: {capturedAt: '2026-07-20T07:00:00Z'}}],
])('another %s is not served from the cache', async (_title, overrides) => {
  await getSummary();
  await getSummary(overrides);
  expect(server.fetchHourlyWeather).toHaveBeenCalledTimes(2);
});

test('an expired summary is replaced', async () => {
  await getSummary();
  await server.pool.query('UPDATE weather_summaries SET expires_at = now()');
  await getSummary();
  await getSummary();

  expect(server.fetchHourlyWeather).toHaveBeenCalledTimes(2);
});

test('concurrent requests for several hours of one cell make one upstream call', async () => {
  const {pool} = server;
  server.fetchHourlyWeather.mockImplementation(async query => {
    await waitUntil(
      () => pool.idleCount === pool.totalCount && pool.waitingCount === 0,
    );
    return fakeWeatherClient.fetchHourlyWeather(query);
  });
  const service = createService();
  await sendConcurrently(12, index =>
    service.getSummary(
      createAnalysisRequest({
        reading: {capturedAt: `2026-07-20T0${index % 3}:00:00Z`},
      }),
    ),
  );

  expect(server.fetchHourlyWeather).toHaveBeenCalledTimes(1);
});

test.each([
  ['an error', () => Promise.reject(new WeatherResponseError(503, null))],
  ['incomplete data', async () => new Map()],
])('%s is not cached', async (_title, fetchHourlyWeather) => {
  server.fetchHourlyWeather.mockImplementationOnce(fetchHourlyWeather);

  expect((await getSummary()).weather).toBeNull();
  expect((await getSummary()).weather).not.toBeNull();
});

test.each([
  [300, 1],
  [600, 2],
])(
  '%d s after a 429 with Retry-After 600, the upstream call count is %d',
  async (elapsedSeconds, expectedCount) => {
    server.fetchHourlyWeather.mockRejectedValueOnce(
      new WeatherResponseError(429, 600),
    );
    await getSummary();
    await server.pool.query(
      'UPDATE weather_pauses SET expires_at = expires_at - make_interval(secs => $1)',
      [elapsedSeconds],
    );
    await getSummary({field: {lat: 25}});

    expect(server.fetchHourlyWeather).toHaveBeenCalledTimes(expectedCount);
  },
);

test('the cache is served during a pause', async () => {
  const summary = await getSummary();
  server.fetchHourlyWeather.mockRejectedValue(
    new WeatherResponseError(429, 600),
  );
  await getSummary({field: {lat: 25}});

  expect(await getSummary()).toEqual(summary);
});
