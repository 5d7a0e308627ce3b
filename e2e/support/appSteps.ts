import {expect} from '@playwright/test';

import {TEST_LOGIN_CODE} from '@bhunadi/dev/server/testLogins';

// The screens below the top of the stack stay in the document, hidden.
export const getVisibleText = (page, text) =>
  page.getByText(text, {exact: true}).filter({visible: true});

export const pressButton = (page, name) =>
  page.getByRole('button', {name}).first().click();

export const waitForCode = (server, email) =>
  server.waitForOutput(new RegExp(`(?<=Email to ${email}: .*)\\d{6}`));

export const signIn = async (
  page,
  email,
  getCode = async () => TEST_LOGIN_CODE,
) => {
  await pressButton(page, 'Continue');
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Sign in');
  await page.getByLabel('6-digit code').fill(await getCode());
  await pressButton(page, 'Sign in');
};

export const addTomatoField = async (page, name) => {
  await pressButton(page, 'Add field');
  await page.getByLabel('Field name').fill(name);
  await pressButton(page, 'Soil type');
  await page.getByRole('radio', {name: /^Loam/}).click();
  await pressButton(page, 'Crop');
  await page.getByRole('radio', {name: 'Tomato'}).click();
  await pressButton(page, 'Use my location');
  await pressButton(page, 'Save');
};

export const waitForStableValues = page =>
  expect(getVisibleText(page, 'Stable')).toHaveCount(3);

export const captureAndAnalyse = async page => {
  await waitForStableValues(page);
  await pressButton(page, 'Capture');
  await pressButton(page, 'Analyse');
};

export const swipeLeft = async (page, locator) => {
  const {x, y, width, height} = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, fraction) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{x: x + width * fraction, y: y + height / 2}],
    });
  await sendTouch('touchStart', 0.9);
  for (const fraction of [0.8, 0.7, 0.6, 0.5, 0.4, 0.3]) {
    await sendTouch('touchMove', fraction);
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
};
