import {
  renderApp,
  renderSignedInApp,
  services,
} from '@bhunadi/mobile/test/app/renderApp';
import {insertAnalysedReading} from '@bhunadi/mobile/test/app/storedRecords';
import {
  enterText,
  tapControl,
  tapControls,
} from '@bhunadi/mobile/test/app/userActions';
import {
  TEST_PROFILE,
  TEST_SIGN_IN_CODE,
} from '@bhunadi/mobile/test/fixtures/profile';
import {
  insertField,
  insertReading,
} from '@bhunadi/mobile/test/fixtures/records';

// Each open function stores the records that its screen needs, starts the app and navigates there.
// `field`, `reading` and `diagnosis` override properties of those records.

export const openSignIn = async () => {
  await renderApp();
  await tapControl('Continue');
};

export const openFieldForm = async (profile = TEST_PROFILE) => {
  await renderSignedInApp(profile);
  await tapControl('Add field');
};

export const openFieldDetail = async ({field = {}} = {}) => {
  const {name} = await insertField(services.database, field);
  await renderSignedInApp();
  await tapControl(name);
};

export const openDeviceConnect = async ({field = {}} = {}) => {
  await openFieldDetail({field});
  await tapControl('Take reading');
};

export const openLiveCapture = async ({
  field = {},
  sensorName = 'Soil Probe',
} = {}) => {
  await openDeviceConnect({field});
  await tapControl(sensorName);
};

export const openReading = async ({field = {}, reading = {}} = {}) => {
  const storedField = await insertField(services.database, field);
  await insertReading(services.database, storedField, reading);
  await renderSignedInApp();
  await tapControls(storedField.name, 'Saved');
};

export const openDiagnosis = async ({field = {}, diagnosis = {}} = {}) => {
  const storedField = await insertField(services.database, field);
  await insertAnalysedReading(storedField, {diagnosis});
  await renderSignedInApp();
  await tapControls(storedField.name, 'Analysed');
};

/** Goes from the email step of Sign-in to its code step. */
export const requestCode = async ({email} = TEST_PROFILE) => {
  await enterText('Email address', email);
  await tapControls(/^I understand this/, 'Sign in');
};

/** Goes from the email step of Sign-in to Fields. */
export const signIn = async (profile = TEST_PROFILE) => {
  await requestCode(profile);
  await enterText('6-digit code', TEST_SIGN_IN_CODE);
  await tapControl('Sign in');
};
