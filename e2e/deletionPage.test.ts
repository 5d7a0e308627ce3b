import {expect} from '@playwright/test';

import {LANGUAGE_NAMES, LANGUAGES} from '@bhunadi/common/src/languages';
import {FARMER_EMAIL, TEST_LOGIN_CODE} from '@bhunadi/dev/server/testLogins';
import {resources} from '@bhunadi/server/src/translations/resources';
import {getVisibleText, pressButton, signIn} from './support/appSteps';
import {test} from './support/fixtures';

const createToken = async (request, server) => {
  const url = `${server.url}/auth/session`;
  const data = {email: FARMER_EMAIL, language: 'en'};
  await request.post(url, {data});
  const response = await request.post(url, {
    data: {
      ...data,
      code: TEST_LOGIN_CODE,
      disclaimerAcceptedAt: new Date().toISOString(),
    },
  });
  return (await response.json()).token;
};

const listAnalyses = (request, server, token) =>
  request.get(`${server.url}/analyses`, {
    headers: {Authorization: `Bearer ${token}`},
  });

const submitDeletion = async (page, server, language, code) => {
  const {emailStep, codeStep} = resources[language].account.deletionPage;
  await page.goto(`${server.url}/account/deletion`);
  await page.getByRole('link', {name: LANGUAGE_NAMES[language]}).click();
  await page.getByLabel(emailStep.label).fill(FARMER_EMAIL);
  await pressButton(page, emailStep.submit);
  await page.getByLabel(codeStep.label).fill(code);
  await pressButton(page, codeStep.submit);
};

for (const language of LANGUAGES) {
  test(`the page deletes an account in language ${language}`, async ({
    page,
    request,
    server,
  }) => {
    const token = await createToken(request, server);

    await submitDeletion(page, server, language, TEST_LOGIN_CODE);

    await expect(
      getVisibleText(
        page,
        resources[language].account.deletionPage.doneStep.title,
      ),
    ).toBeVisible();
    const response = await listAnalyses(request, server, token);
    expect((await response.json()).error.code).toBe('accountDeleted');
  });
}

test('a wrong code deletes nothing', async ({page, request, server}) => {
  const token = await createToken(request, server);

  await submitDeletion(page, server, 'en', '000000');

  await expect(getVisibleText(page, /That code is wrong/)).toBeVisible();
  await expect(await listAnalyses(request, server, token)).toBeOK();
});

test('a signed-in app learns of the deletion when it next opens', async ({
  page,
  context,
  server,
  previewUrl,
}) => {
  await page.goto(previewUrl);
  await signIn(page, FARMER_EMAIL);
  await expect(getVisibleText(page, /^No fields yet/)).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  const deletionPage = await context.newPage();

  await submitDeletion(deletionPage, server, 'en', TEST_LOGIN_CODE);
  await page.reload();

  await expect(
    getVisibleText(page, 'Your account and its data have been deleted.'),
  ).toBeVisible();
});
