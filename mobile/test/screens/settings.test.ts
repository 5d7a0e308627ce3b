import {screen} from '@testing-library/react-native';

import {LANGUAGE_NAMES} from '@bhunadi/common/src/languages';
import {AppError} from '@bhunadi/mobile/src/services/AppError';
import {waitForDuration} from '@bhunadi/mobile/src/services/timers';
import {TRANSLATIONS} from '@bhunadi/mobile/src/translations/resources';
import {signIn} from '@bhunadi/mobile/test/app/openScreen';
import {
  renderSignedInApp,
  restartApp,
  services,
} from '@bhunadi/mobile/test/app/renderApp';
import {
  insertAnalysedReading,
  listStoredFields,
  listStoredReadings,
} from '@bhunadi/mobile/test/app/storedRecords';
import {
  advanceTime,
  enterText,
  getCard,
  getControl,
  getInput,
  getTitle,
  pressSystemBack,
  tapControl,
  tapControls,
} from '@bhunadi/mobile/test/app/userActions';
import {OTHER_PROFILE} from '@bhunadi/mobile/test/fixtures/profile';
import {
  insertField,
  insertReading,
} from '@bhunadi/mobile/test/fixtures/records';

const failAfterTimeout = async () => {
  await waitForDuration(2_000);
  throw new AppError('timeout');
};

beforeEach(async () => {
  const field = await insertField(services.database);
  await insertReading(services.database, field);
  await insertReading(services.database, field);
  await insertAnalysedReading(field);
  await renderSignedInApp();
  await tapControl('Settings');
});

test.each(['Disclaimer', 'Privacy notice'])('opens "%s"', async title => {
  await tapControl(title);

  expect(getTitle()).toBe(title);
});

test('shows that EC is in dS/m', () => {
  expect(screen.getByText(/Salts \(EC\): dS\/m/)).toBeOnTheScreen();
});

describe('language', () => {
  test('a change applies at once, with its font', async () => {
    await tapControls('Language', LANGUAGE_NAMES.mr);

    expect(
      screen.getByRole('heading', {name: TRANSLATIONS.mr.settings.title}),
    ).toHaveStyle({fontFamily: 'Devanagari-bold'});
    expect(screen.queryAllByText('Settings')).toHaveLength(0);
  });

  test('a change survives a restart', async () => {
    await tapControls('Language', LANGUAGE_NAMES.pa);

    await restartApp();

    expect(
      screen.getByRole('heading', {name: TRANSLATIONS.pa.fields.title}),
    ).toHaveStyle({fontFamily: 'Gurmukhi-bold'});
  });
});

describe('name and role', () => {
  beforeEach(async () => {
    await tapControl('Name and role');
    await enterText('Your name', 'Asha Pawar');
  });

  test('a saved change appears in Settings', async () => {
    await tapControls('Consultant', 'Save');

    expect(getCard('Asha Pawar').getByText('Consultant')).toBeOnTheScreen();
  });

  test('a failed request shows the error and keeps the input', async () => {
    jest
      .spyOn(services.accountApi, 'updateProfile')
      .mockImplementation(failAfterTimeout);

    await tapControl('Save');
    await advanceTime(2_000);

    expect(screen.getByText(/^The answer took too long/)).toBeOnTheScreen();
    expect(getInput('Your name')).toHaveDisplayValue('Asha Pawar');
  });

  test('back asks "Discard?" while the request can still fail', async () => {
    jest
      .spyOn(services.accountApi, 'updateProfile')
      .mockImplementation(failAfterTimeout);
    await tapControl('Save');

    await pressSystemBack();

    expect(getTitle()).toBe('Discard?');
  });
});

describe('sign-out', () => {
  test('counts the readings that exist only on this phone', async () => {
    await tapControl('Sign out');

    expect(
      screen.getByText(/^2 readings have not been analysed/),
    ).toBeOnTheScreen();
  });

  test('the same account gets its records back', async () => {
    await tapControls('Sign out', 'Sign out');

    await signIn();

    expect(getControl('North plot')).toBeOnTheScreen();
  });

  test('another account sees none of the records, without a restart', async () => {
    await tapControls('History', 'Settings', 'Sign out', 'Sign out');

    await signIn(OTHER_PROFILE);

    expect(screen.getByText(/^No fields yet/)).toBeOnTheScreen();
    await tapControl('History');
    expect(screen.getByText('No readings yet')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  const confirmDeletion = () =>
    tapControls('Request deletion of my data', 'Delete my data', 'Delete');

  test('success wipes the records and opens Sign-in with a notice', async () => {
    await confirmDeletion();

    expect(
      screen.getByText('Your account and its data have been deleted.'),
    ).toBeOnTheScreen();
    expect(await listStoredFields()).toEqual([]);
  });

  test('a failure shows the error and keeps the records', async () => {
    jest
      .spyOn(services.accountApi, 'deleteAccount')
      .mockRejectedValue(new AppError('connection'));

    await confirmDeletion();

    expect(screen.getByText(/^Could not reach BhuNadi/)).toBeOnTheScreen();
    expect(await listStoredReadings()).toHaveLength(3);
  });

  test('a sent request cannot be cancelled, so its outcome is always shown', async () => {
    jest
      .spyOn(services.accountApi, 'deleteAccount')
      .mockImplementation(failAfterTimeout);
    await confirmDeletion();
    expect(getControl('Cancel')).toBeDisabled();

    await pressSystemBack();
    await advanceTime(2_000);

    expect(screen.getByText(/^The answer took too long/)).toBeOnTheScreen();
  });
});
