import {expect} from '@playwright/test';

import {CONSULTANT_EMAIL} from '@bhunadi/dev/server/testLogins';
import {TRANSLATIONS} from '@bhunadi/mobile/src/translations/resources';
import {
  captureAndAnalyse,
  getVisibleText,
  pressButton,
  signIn,
  waitForStableValues,
} from './support/appSteps';
import {test} from './support/fixtures';

const ANIMATION_DURATION_MS = 600;

const saveScreenshot = async (page, name) => {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({path: `docs/screenshots/${name}.png`});
};

const selectTab = (page, name) => page.getByRole('tab', {name}).click();

test('saves the screenshots of the README', async ({page, previewUrl}) => {
  await page.goto(previewUrl);
  await signIn(page, CONSULTANT_EMAIL);
  await expect(getVisibleText(page, '12 fields')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden({timeout: 60_000});
  await saveScreenshot(page, 'fields');

  await page.getByLabel('Name, client or crop').fill('tomato');
  await pressButton(page, 'Lower tomato plot');
  await pressButton(page, 'Take reading');
  await pressButton(page, 'Waterlogged soil');
  await waitForStableValues(page);
  await saveScreenshot(page, 'live-capture');

  await captureAndAnalyse(page);
  await expect(getVisibleText(page, 'Summary')).toBeVisible();
  await saveScreenshot(page, 'diagnosis');

  await page.reload();
  await selectTab(page, 'Settings');
  await pressButton(page, 'Language');
  await page.getByRole('radio', {name: 'मराठी'}).click();
  await selectTab(page, TRANSLATIONS.mr.fields.title);
  await pressButton(page, 'द्राक्ष बाग');
  await selectTab(page, TRANSLATIONS.mr.trends.title);
  await expect(
    getVisibleText(page, TRANSLATIONS.mr.trends.adequateBand),
  ).toBeVisible();
  await page.mouse.wheel(0, 1_000);
  await saveScreenshot(page, 'trends');
});
