import {createSmtpMailer} from '@bhunadi/server/src/mailer';
import {EMAIL, expectApiError} from '@bhunadi/server/test/support/apiClient';
import {
  REJECTED_EMAIL,
  setUpSmtpServer,
} from '@bhunadi/server/test/support/smtpServer';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';

const SENDER = 'BhuNadi <codes@example.com>';

const server = setUpTestServer();
const smtp = setUpSmtpServer();

const requestCode = async (email, smtpUrl = smtp.url) => {
  const instance = await server.startInstance({
    mailer: createSmtpMailer(smtpUrl, SENDER),
  });
  return instance.requestCode({email});
};

test.each([EMAIL, "d'souza+farm@example.com"])(
  'the code goes from the sender to %s alone',
  async email => {
    await requestCode(email);
    expect(smtp.mails).toEqual([
      {
        from: 'codes@example.com',
        recipients: [email],
        text: expect.stringMatching(/^\d{6}$/m),
      },
    ]);
  },
);

test('text in an Indian script is sent as UTF-8', async () => {
  await createSmtpMailer(smtp.url, SENDER).sendMail({
    to: EMAIL,
    subject: 'Code',
    text: 'குறியீடு',
  });

  expect(smtp.mails[0].text).toContain('charset=utf-8');
  expect(smtp.mails[0].text).toContain(
    Buffer.from('குறியீடு').toString('base64'),
  );
});

test('a rejected recipient gives mailUnavailable', async () => {
  expectApiError(await requestCode(REJECTED_EMAIL), 503, 'mailUnavailable');
});

test('a wrong SMTP password gives mailUnavailable', async () => {
  expectApiError(
    await requestCode(EMAIL, smtp.url.replace('secret', 'wrong')),
    503,
    'mailUnavailable',
  );
});

test('an SMTP failure is logged with its response code', async () => {
  await requestCode(REJECTED_EMAIL);

  expect(server.logLines.join('')).toContain('"responseCode":550');
});

test('an SMTP failure is logged without the email address', async () => {
  await requestCode(REJECTED_EMAIL);

  expect(server.logLines.join('')).not.toContain(REJECTED_EMAIL);
});
