import * as v from 'valibot';

import {analysisPageSchema} from '@bhunadi/common/src/api/analysisPage';
import {OTHER_EMAIL} from '@bhunadi/server/test/support/apiClient';
import {createAnalysisRequest} from '@bhunadi/server/test/support/requests';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';

const server = setUpTestServer();

const signInWithAnalyses = async analysisCount => {
  const account = await server.signIn();
  const results = [];
  while (results.length < analysisCount) {
    results.push((await account.analyseReading()).body);
  }
  return {account, results};
};

const getPage = async (account, cursor) =>
  v.parse(analysisPageSchema, (await account.listAnalyses(cursor)).body);

const listResults = page => page.items.map(({result}) => result);

test('an item holds the request as sent and its result', async () => {
  const account = await server.signIn();
  const request = createAnalysisRequest({
    reading: {note: 'पाने पिवळी 🌱 "\'; -- \\u0000', lat: null, lon: null},
    field: {soilTest: {testDate: '2026-05-01', ph: 7.2}},
  });
  const {body: result} = await account.analyseReading(request);

  expect((await getPage(account)).items).toEqual([{request, result}]);
});

test('pages hold 50 items, oldest first', async () => {
  const {account, results} = await signInWithAnalyses(51);
  const firstPage = await getPage(account);
  const secondPage = await getPage(account, firstPage.nextCursor);

  expect([firstPage, secondPage].map(listResults)).toEqual([
    results.slice(0, 50),
    results.slice(50),
  ]);
});

test('only the first page has totalCount', async () => {
  const {account} = await signInWithAnalyses(51);
  const {totalCount, nextCursor} = await getPage(account);

  expect(totalCount).toBe(51);
  expect(await getPage(account, nextCursor)).not.toHaveProperty('totalCount');
});

test('a full last page has no nextCursor', async () => {
  const {account} = await signInWithAnalyses(50);
  expect((await getPage(account)).nextCursor).toBeNull();
});

test("a cursor stays valid after the deletion of its page's last item", async () => {
  const {account, results} = await signInWithAnalyses(51);
  const {nextCursor} = await getPage(account);
  await account.deleteReading(results[49].readingId);

  expect(listResults(await getPage(account, nextCursor))).toEqual([
    results[50],
  ]);
});

test('an empty cursor gives the first page', async () => {
  const {account} = await signInWithAnalyses(1);
  expect(await getPage(account, '')).toEqual(await getPage(account));
});

test("an account does not see another's analyses", async () => {
  await signInWithAnalyses(1);
  const page = await getPage(await server.signIn(OTHER_EMAIL));
  expect(page).toEqual({items: [], nextCursor: null, totalCount: 0});
});

test.each([['abc'], ['-1'], ['1.5'], ['9'.repeat(19)], ['\0'], [['1', '2']]])(
  'the cursor %j is rejected',
  async cursor => {
    const account = await server.signIn();
    await account.listAnalyses(cursor).expect(400, /cursor must/);
  },
);
