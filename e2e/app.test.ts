import {randomUUID} from 'node:crypto';

import {expect} from '@playwright/test';

import {
  addTomatoField,
  captureAndAnalyse,
  getVisibleText,
  pressButton,
  signIn,
  swipeLeft,
  waitForCode,
} from './support/appSteps';
import {test} from './support/fixtures';

const FIELD_NAME = 'North plot';

const analyseWithSensor = async (page, sensorName) => {
  await pressButton(page, FIELD_NAME);
  await pressButton(page, 'Take reading');
  await pressButton(page, sensorName);
  await captureAndAnalyse(page);
  await expect(getVisibleText(page, 'Summary')).toBeVisible();
};

test.beforeEach(async ({page, server, previewUrl}) => {
  const email = `${randomUUID()}@example.com`;
  await page.goto(previewUrl);
  await signIn(page, email, () => waitForCode(server, email));
  await addTomatoField(page, FIELD_NAME);
});

test('a waterlogged reading leads to drainage advice', async ({page}) => {
  await analyseWithSensor(page, 'Waterlogged soil');

  await expect(getVisibleText(page, 'Drain the field')).toBeVisible();
});

test('a hot and dry reading leads to a diagnosis of dry soil', async ({
  page,
}) => {
  await analyseWithSensor(page, 'Hot dry soil');

  await expect(
    getVisibleText(page, /^The soil is dry\./).first(),
  ).toBeVisible();
});

test('a diagnosis opens after a restart without the server', async ({
  page,
  server,
}) => {
  await analyseWithSensor(page, 'Soil Probe');

  await page.route(`${server.url}/**`, route => route.abort());
  await page.reload();
  await pressButton(page, FIELD_NAME);
  await pressButton(page, 'Analysed');

  await expect(getVisibleText(page, 'Fungal root rot')).toBeVisible();
});

test('swiping a field left asks whether to delete it', async ({page}) => {
  await swipeLeft(page, page.getByRole('button', {name: FIELD_NAME}));

  await expect(getVisibleText(page, `Delete “${FIELD_NAME}”?`)).toBeVisible();
});
