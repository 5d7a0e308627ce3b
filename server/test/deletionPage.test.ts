import {LANGUAGES} from '@bhunadi/common/src/languages';
import {
  EMAIL,
  expectApiError,
  getWrongCode,
  sendConcurrently,
} from '@bhunadi/server/test/support/apiClient';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';

const server = setUpTestServer();

const getPage = query =>
  server.http.get('/account/deletion').query(query ?? {});
const submitEmail = (email = EMAIL) =>
  server.http.post('/account/deletion/code').type('form').send({email});
const confirmDeletion = code =>
  server.http
    .post('/account/deletion/confirmation')
    .type('form')
    .send({email: EMAIL, code});

test('the page names the app and says what is erased and kept', async () => {
  await getPage()
    .expect('Content-Type', /html/)
    .expect(200, /BhuNadi.*What is erased.*What is kept/s);
});

test('the page links to every language', async () => {
  const {text} = await getPage();
  expect(text.match(/(?<=href="\/account\/deletion\?language=)\w+/g)).toEqual(
    LANGUAGES,
  );
});

test.each([
  [{language: 'ta'}, 'hi', 'ta'],
  [{}, 'fr, mr-IN;q=0.9, en;q=0.8', 'mr'],
  [{language: '__proto__'}, 'pa', 'pa'],
  [{}, 'fr', 'en'],
])(
  'the query %j with Accept-Language %j selects %s',
  async (query, header, expectedLanguage) => {
    await getPage(query)
      .set('Accept-Language', header)
      .expect(200, new RegExp(`<html lang="${expectedLanguage}">`));
  },
);

test.each(LANGUAGES)(
  'the code form in %s has no placeholder or empty text',
  async language => {
    const {text} = await submitEmail()
      .query({language})
      .expect(200, new RegExp(`confirmation\\?language=${language}`));
    expect(text).not.toMatch(/{{|<(p|li|h1|h2)><\//);
  },
);

test('the mailed code deletes the account', async () => {
  const account = await server.signIn();
  await submitEmail(' Asha@example.com ');
  await confirmDeletion(server.getLatestCode()).expect(
    200,
    /Your data is deleted/,
  );

  expectApiError(await account.listAnalyses(), 401, 'accountDeleted');
});

test('the email says that its code deletes the account', async () => {
  await submitEmail();
  expect(server.mails[0].subject).toContain('delete your BhuNadi account');
});

test('a wrong code shows the form with an error', async () => {
  await submitEmail();
  await confirmDeletion(getWrongCode(server.getLatestCode())).expect(
    400,
    /That code is wrong/,
  );
});

test('a wrong code deletes nothing', async () => {
  const account = await server.signIn();
  await submitEmail();
  await confirmDeletion(getWrongCode(server.getLatestCode()));

  await account.listAnalyses().expect(200);
});

test('a sign-in code does not confirm a deletion', async () => {
  await server.requestCode();
  await confirmDeletion(server.getLatestCode()).expect(400);
});

test('a deletion code does not sign in', async () => {
  await submitEmail();
  await server.submitCode(server.getLatestCode()).expect(400);
});

test('the pages are the same with and without an account', async () => {
  const completeForms = async () => [
    (await submitEmail()).text,
    (await confirmDeletion(server.getLatestCode())).text,
  ];
  const pagesWithoutAccount = await completeForms();
  await server.signIn();

  expect(await completeForms()).toEqual(pagesWithoutAccount);
});

test('an invalid address stays in the form, escaped', async () => {
  await submitEmail('"><b>asha').expect(400, /value="&quot;&gt;&lt;b&gt;asha"/);
});

test('a request without a body shows the form with an error', async () => {
  await server.http
    .post('/account/deletion/code')
    .expect(400, /Enter a full email address/);
});

test('the form shares the limit of sign-in codes', async () => {
  await sendConcurrently(5, () => server.requestCode());
  await submitEmail().expect(429, /Too many codes/);
});

test('an SMTP failure shows the form with an error', async () => {
  server.sendMail.mockRejectedValue(new Error('SMTP failure'));
  await submitEmail().expect(503, /We could not send the email/);
});
