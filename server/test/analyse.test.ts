import * as v from 'valibot';

import {analysisResultSchema} from '@bhunadi/common/src/api/analysisResult';
import {LANGUAGES} from '@bhunadi/common/src/languages';
import {
  OTHER_EMAIL,
  sendConcurrently,
} from '@bhunadi/server/test/support/apiClient';
import {createAnalysisRequest} from '@bhunadi/server/test/support/requests';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';

const server = setUpTestServer();
let account;

beforeEach(async () => {
  account = await server.signIn();
});

test.each(LANGUAGES)(
  'a request in %s gives its complete result',
  async language => {
    const request = createAnalysisRequest({language});
    const {body} = await account.analyseReading(request).expect(200);

    expect(v.parse(analysisResultSchema, body)).toMatchObject({
      id: request.requestId,
      readingId: request.reading.id,
      language,
    });
  },
);

test('a result is compressed', async () => {
  await account
    .analyseReading()
    .set('Accept-Encoding', 'gzip')
    .expect('Content-Encoding', 'gzip');
});

test('a repeated requestId returns the stored result', async () => {
  const request = createAnalysisRequest();
  const {text} = await account.analyseReading(request);

  await account.analyseReading({...request, language: 'hi'}).expect(200, text);
});

test('concurrent repeats all return the one stored result', async () => {
  const request = createAnalysisRequest();
  const responses = await sendConcurrently(LANGUAGES.length, index =>
    account.analyseReading({...request, language: LANGUAGES[index]}),
  );

  const {items} = (await account.listAnalyses()).body;
  expect(items).toHaveLength(1);
  expect(responses.map(({body}) => body)).toEqual(
    responses.map(() => items[0].result),
  );
});

test('a new requestId for the same reading adds an analysis', async () => {
  const request = createAnalysisRequest();
  await account.analyseReading(request);
  await account.analyseReading(
    createAnalysisRequest({reading: request.reading}),
  );

  expect((await account.listAnalyses()).body.totalCount).toBe(2);
});

test('a requestId is scoped to its account', async () => {
  const {body: result} = await account.analyseReading();
  const otherRequest = createAnalysisRequest({requestId: result.id});
  const otherAccount = await server.signIn(OTHER_EMAIL);
  await otherAccount.analyseReading(otherRequest);

  const {body: storedResult} = await otherAccount.analyseReading(otherRequest);
  expect(storedResult.readingId).toBe(otherRequest.reading.id);
});
