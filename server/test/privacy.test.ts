import {EMAIL, getWrongCode} from '@bhunadi/server/test/support/apiClient';
import {dumpDatabase} from '@bhunadi/server/test/support/databaseQueries';
import {createAnalysisRequest} from '@bhunadi/server/test/support/requests';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';
import {waitUntil} from '@bhunadi/server/test/support/waitUntil';

const server = setUpTestServer();

test('codes and tokens are not stored in plain text', async () => {
  const {token} = await server.signIn();
  const dump = JSON.stringify(await dumpDatabase(server.pool));

  expect(dump).not.toContain(token);
  expect(dump).not.toContain(`"${server.getLatestCode()}"`);
});

test('a code request stores no email or IP address in plain text', async () => {
  await server.requestCode().expect(202);
  expect(JSON.stringify(await dumpDatabase(server.pool))).not.toMatch(
    /asha@|127\.0\.0\.1/,
  );
});

test('sign-in responses are the same with and without an account', async () => {
  const attemptSignIn = async () => {
    const codeResponse = await server.requestCode();
    const sessionResponse = await server.submitCode(
      getWrongCode(server.getLatestCode()),
    );
    return [
      codeResponse.status,
      codeResponse.text,
      sessionResponse.status,
      sessionResponse.text,
    ];
  };
  const responsesWithoutAccount = await attemptSignIn();
  await server.signIn();

  expect(await attemptSignIn()).toEqual(responsesWithoutAccount);
});

test.each(['/health', '/account/deletion', '/unknown'])(
  '%s has the security headers',
  async path => {
    expect((await server.http.get(path)).headers).toMatchObject({
      'strict-transport-security': 'max-age=31536000; includeSubDomains',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
      'cache-control': 'no-store',
    });
  },
);

test('a request is logged with its route pattern and status', async () => {
  await server.http.delete('/readings/42');
  await waitUntil(() => server.logLines.length > 0);

  expect(JSON.parse(server.logLines[0])).toMatchObject({
    method: 'DELETE',
    route: '/readings/:id',
    status: 401,
  });
});

test('the log holds no token, code, address or coordinate', async () => {
  server.fetchHourlyWeather.mockRejectedValue(
    new Error('No data at 18.5, 73.9'),
  );
  const account = await server.signIn();
  await account.analyseReading();
  await account.analyseReading(
    createAnalysisRequest({field: {lat: '18.5204'}}),
  );
  await account.agent.get(`/${EMAIL}?token=${account.token}`);

  const log = server.logLines.join('');
  expect(log).toContain('Weather request failed');
  expect(log).not.toMatch(
    new RegExp(`${account.token}|\\b${server.getLatestCode()}\\b`),
  );
  expect(log).not.toMatch(/asha|127\.0\.0\.1|18\.5|73\.[89]/);
});
