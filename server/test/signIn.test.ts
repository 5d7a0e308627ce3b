import * as v from 'valibot';

import {sessionSchema} from '@bhunadi/common/src/api/account';
import {LANGUAGES} from '@bhunadi/common/src/languages';
import {getTranslator} from '@bhunadi/server/src/translations/translator';
import {
  countStatus,
  EMAIL,
  expectApiError,
  getWrongCode,
  OTHER_EMAIL,
  sendConcurrently,
} from '@bhunadi/server/test/support/apiClient';
import {TIMESTAMP} from '@bhunadi/server/test/support/requests';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';

const server = setUpTestServer();

const receiveCode = async () => {
  await server.requestCode().expect(202);
  return server.getLatestCode();
};

test.each(LANGUAGES)('a code request mails the code in %s', async language => {
  await server.requestCode({language}).expect(202);

  const subject = getTranslator(language, 'account')('email.signIn.subject', {
    code: server.getLatestCode(),
  });
  expect(server.mails).toEqual([
    {to: EMAIL, subject, text: expect.not.stringContaining('{{')},
  ]);
});

test('the mailed code gives a session', async () => {
  const {body} = await server.submitCode(await receiveCode()).expect(200);
  expect(v.is(sessionSchema, body)).toBe(true);
});

test('the first sign-in creates a farmer named after the local part', async () => {
  const {profile} = await server.signIn();
  expect(profile).toMatchObject({
    email: EMAIL,
    displayName: 'asha',
    role: 'farmer',
    language: 'en',
    disclaimerAcceptedAt: TIMESTAMP,
  });
});

test('a later sign-in keeps the edited profile', async () => {
  const account = await server.signIn();
  const {body} = await account.updateProfile({
    displayName: 'Asha Patil',
    role: 'consultant',
  });

  expect((await server.signIn()).profile).toEqual(body);
});

test('an address is trimmed and case-insensitive', async () => {
  const {profile} = await server.signIn();
  expect((await server.signIn(' Asha@Example.COM ')).profile).toEqual(profile);
});

test('a wrong code is rejected', async () => {
  const response = await server.submitCode(getWrongCode(await receiveCode()));
  expectApiError(response, 400, 'invalidCode');
});

test('a code is invalid for another email address', async () => {
  const response = await server.submitCode(await receiveCode(), {
    email: OTHER_EMAIL,
  });
  expectApiError(response, 400, 'invalidCode');
});

test.each([
  [9, 200],
  [10, 400],
])(
  'a code that is %d minutes old gives %d',
  async (ageMinutes, expectedStatus) => {
    const code = await receiveCode();
    await server.pool.query(
      'UPDATE email_codes SET expires_at = expires_at - make_interval(mins => $1)',
      [ageMinutes],
    );

    await server.submitCode(code).expect(expectedStatus);
  },
);

test('a code works once, also under concurrent requests', async () => {
  const code = await receiveCode();
  const responses = await sendConcurrently(5, () => server.submitCode(code));
  expect(countStatus(responses, 200)).toBe(1);
});

test.each([
  [4, 200],
  [5, 400],
])(
  'the correct code after %d concurrent wrong attempts on two instances gives %d',
  async (attemptCount, expectedStatus) => {
    const instances = [server, await server.startInstance()];
    const code = await receiveCode();
    await sendConcurrently(attemptCount, index =>
      instances[index % 2].submitCode(getWrongCode(code)),
    );

    await server.submitCode(code).expect(expectedStatus);
  },
);

test('a new code has its own attempts', async () => {
  const wrongCode = getWrongCode(await receiveCode());
  await sendConcurrently(5, () => server.submitCode(wrongCode));

  await server.submitCode(await receiveCode()).expect(200);
});

test('a new code replaces the previous one', async () => {
  const codes = ['111111', '222222'];
  const instance = await server.startInstance({
    generateCode: () => codes.shift(),
  });
  await instance.requestCode();
  await instance.requestCode();

  await instance.submitCode('111111').expect(400);
});

test('a failed delivery leaves the previous code valid', async () => {
  const code = await receiveCode();
  server.sendMail.mockRejectedValue(new Error('SMTP failure'));
  await server.requestCode().expect(503);

  await server.submitCode(code).expect(200);
});

test('a session requires the accepted disclaimer', async () => {
  await server
    .submitCode(await receiveCode(), {disclaimerAcceptedAt: undefined})
    .expect(400, /disclaimerAcceptedAt/);
});
