import {
  countStatus,
  expectApiError,
  OTHER_EMAIL,
  sendConcurrently,
} from '@bhunadi/server/test/support/apiClient';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';

const server = setUpTestServer();

describe('code requests per email address', () => {
  const exhaustLimit = () => sendConcurrently(5, () => server.requestCode());

  test('five of twenty concurrent requests to two instances succeed', async () => {
    const instances = [server, await server.startInstance()];
    const responses = await sendConcurrently(20, index =>
      instances[index % 2].requestCode(),
    );

    expect([countStatus(responses, 202), countStatus(responses, 429)]).toEqual([
      5, 15,
    ]);
  });

  test('Retry-After gives the rest of the hour', async () => {
    await exhaustLimit();
    await server.requestCode().expect('Retry-After', /^3[0-6]\d\d$/);
  });

  test('another spelling of the address shares the limit', async () => {
    await exhaustLimit();
    expectApiError(
      await server.requestCode({email: ' ASHA@example.com'}),
      429,
      'rateLimited',
    );
  });

  test('another address has its own limit', async () => {
    await exhaustLimit();
    await server.requestCode({email: OTHER_EMAIL}).expect(202);
  });

  test('the limit resets after an hour', async () => {
    await exhaustLimit();
    await server.pool.query('UPDATE rate_limits SET expire = expire - 3600000');

    await server.requestCode().expect(202);
  });

  test('requests during an SMTP failure do not count', async () => {
    const failingInstance = await server.startInstance({
      mailer: {sendMail: () => Promise.reject(new Error('SMTP failure'))},
    });
    await sendConcurrently(20, () => failingInstance.requestCode());

    const responses = await sendConcurrently(6, () => server.requestCode());
    expect(countStatus(responses, 202)).toBe(5);
  });
});

describe('code requests per IP address', () => {
  test.each([
    ['the same client is limited', 'loopback', '192.0.2.1', 429],
    [
      'another client behind the proxy is not limited',
      'loopback',
      '192.0.2.2',
      202,
    ],
    [
      'X-Forwarded-For from an untrusted peer is ignored',
      false,
      '192.0.2.2',
      429,
    ],
  ])('%s', async (_title, trustProxy, secondIpAddress, expectedStatus) => {
    const instance = await server.startInstance({
      trustProxy,
      rateLimits: {codesPerIpPerHour: 1},
    });
    await instance.requestCode().set('X-Forwarded-For', '192.0.2.1');

    await instance
      .requestCode({email: OTHER_EMAIL})
      .set('X-Forwarded-For', secondIpAddress)
      .expect(expectedStatus);
  });

  test('the default limit allows 100 users with one IP address', async () => {
    const responses = await sendConcurrently(100, index =>
      server.requestCode({email: `user${index}@example.com`}),
    );
    expect(countStatus(responses, 202)).toBe(100);
  });
});

describe('analyses per account', () => {
  const startLimitedInstance = () =>
    server.startInstance({rateLimits: {analysesPerMinute: 3}});

  test('the limit covers all tokens and instances', async () => {
    const firstPhone = await (await startLimitedInstance()).signIn();
    const secondPhone = await (await startLimitedInstance()).signIn();
    const responses = await sendConcurrently(10, index =>
      [firstPhone, secondPhone][index % 2].analyseReading(),
    );

    expect([countStatus(responses, 200), countStatus(responses, 429)]).toEqual([
      3, 7,
    ]);
  });

  test('another account has its own limit', async () => {
    const instance = await startLimitedInstance();
    const account = await instance.signIn();
    await sendConcurrently(4, () => account.analyseReading());

    const otherAccount = await instance.signIn(OTHER_EMAIL);
    await otherAccount.analyseReading().expect(200);
  });
});
