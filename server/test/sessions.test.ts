import {expectApiError} from '@bhunadi/server/test/support/apiClient';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';

const server = setUpTestServer();

const ageSessions = dayCount =>
  server.pool.query(
    'UPDATE sessions SET last_used_at = last_used_at - make_interval(days => $1)',
    [dayCount],
  );

describe.each([
  ['delete', '/auth/session'],
  ['patch', '/account/profile'],
  ['post', '/account/deletion'],
  ['post', '/readings/analyse'],
  ['get', '/analyses'],
  ['delete', '/readings/00000000-0000-4000-8000-000000000000'],
])('%s %s', (method, path) => {
  test('rejects a request without a token', async () => {
    expectApiError(await server.http[method](path), 401, 'unauthorized');
  });

  test('rejects an unknown token', async () => {
    const {agent} = server.createAccountClient('unknown');
    expectApiError(await agent[method](path), 401, 'unauthorized');
  });
});

test('sign-out revokes the token', async () => {
  const account = await server.signIn();
  await account.signOut().expect(204);

  expectApiError(await account.listAnalyses(), 401, 'unauthorized');
});

test("sign-out leaves the account's other tokens valid", async () => {
  const firstPhone = await server.signIn();
  const secondPhone = await server.signIn();
  await firstPhone.signOut();

  await secondPhone.listAnalyses().expect(200);
});

test('a token expires after 365 days without use', async () => {
  const account = await server.signIn();
  await ageSessions(365);

  expectApiError(await account.listAnalyses(), 401, 'unauthorized');
});

test('using a token restarts its lifetime', async () => {
  const account = await server.signIn();
  await ageSessions(364);
  await account.listAnalyses();
  await ageSessions(364);

  await account.listAnalyses().expect(200);
});
