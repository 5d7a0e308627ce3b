import {DAY_MS, formatUtcDate} from '@bhunadi/server/src/time';
import {createOpenMeteoClient} from '@bhunadi/server/src/weather/openMeteoClient';
import {
  createSyntheticResponse,
  setUpFakeOpenMeteo,
} from '@bhunadi/server/test/support/fakeOpenMeteo';
import {createAnalysisRequest} from '@bhunadi/server/test/support/requests';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';

const server = setUpTestServer();
const openMeteo = setUpFakeOpenMeteo();

const analyseReading = async ({ageDays = 0, apiKey} = {}) => {
  const instance = await server.startInstance({
    weatherClient: createOpenMeteoClient({...openMeteo, apiKey}),
  });
  const account = await instance.signIn();
  const capturedAt = new Date(Date.now() - ageDays * DAY_MS).toISOString();
  const {body} = await account
    .analyseReading(createAnalysisRequest({reading: {capturedAt}}))
    .expect(200);
  return body;
};

const getUpstreamRequest = () => openMeteo.handleRequest.mock.lastCall[0];

test("a result holds the provider's weather and climate", async () => {
  expect(await analyseReading()).toMatchObject({
    weather: {
      airTempC: 25,
      humidityPct: 70,
      rain7dMm: 16.8,
      forecastRain3dMm: 7.2,
    },
    climate: {degreeDays30d: 450, aridityIndex30d: 0.5},
  });
});

test('the query asks for hourly values in GMT around the capture date', async () => {
  await analyseReading();
  expect(getUpstreamRequest().query).toEqual({
    latitude: '18.5',
    longitude: '73.9',
    start_date: formatUtcDate(Date.now() - 30 * DAY_MS),
    end_date: formatUtcDate(Date.now() + 3 * DAY_MS),
    hourly:
      'temperature_2m,relative_humidity_2m,precipitation,et0_fao_evapotranspiration',
    timezone: 'GMT',
  });
});

test.each([
  [-12, '/v1/forecast'],
  [62, '/v1/forecast'],
  [63, '/v1/archive'],
])('a reading aged %d days uses %s', async (ageDays, expectedPath) => {
  await analyseReading({ageDays});
  expect(getUpstreamRequest().path).toBe(expectedPath);
});

test.each([-13, 40_000])(
  "a reading aged %d days is outside the provider's range",
  async ageDays => {
    expect((await analyseReading({ageDays})).weather).toBeNull();
    expect(openMeteo.handleRequest).not.toHaveBeenCalled();
  },
);

test.each(['key', undefined])(
  'X-Api-Key is the configured value %s',
  async apiKey => {
    await analyseReading({apiKey});
    expect(getUpstreamRequest().get('X-Api-Key')).toBe(apiKey);
  },
);

const createNullRainResponse = query => {
  const body = createSyntheticResponse(query);
  body.hourly.precipitation.fill(null);
  return body;
};

test.each([
  [
    'a 400',
    (_request, response) =>
      response.status(400).json({error: true, reason: 'Synthetic error'}),
  ],
  [
    'a truncated 200',
    (_request, response) => response.type('json').send('{"hourly":{"time":['),
  ],
  ['a 200 without hourly data', (_request, response) => response.json({})],
  [
    'null rain',
    ({query}, response) => response.json(createNullRainResponse(query)),
  ],
  [
    'local timestamps',
    ({query}, response) =>
      response.json({
        ...createSyntheticResponse(query),
        utc_offset_seconds: 19_800,
      }),
  ],
  ['a closed connection', request => request.socket.destroy()],
  ['a body that never ends', (_request, response) => response.write('{')],
])('%s gives a diagnosis without weather', async (_title, handleRequest) => {
  openMeteo.handleRequest.mockImplementation(handleRequest);
  expect(await analyseReading()).toMatchObject({weather: null, climate: null});
});

test.each([
  [429, {'Retry-After': '60'}, 60],
  [429, {}, 5],
  [429, {'Retry-After': '1e99'}, 86_400],
  [500, {}, null],
])(
  'a %d with the headers %j gives retryAfterSeconds %s',
  async (status, headers, retryAfterSeconds) => {
    openMeteo.handleRequest.mockImplementation((_request, response) =>
      response.set(headers).sendStatus(status),
    );
    const query = {
      cell: {lat: 18.5, lon: 73.9},
      startDate: '2024-07-01',
      endDate: '2024-07-31',
    };

    await expect(
      createOpenMeteoClient(openMeteo).fetchHourlyWeather(query),
    ).rejects.toMatchObject({retryAfterSeconds});
  },
);
