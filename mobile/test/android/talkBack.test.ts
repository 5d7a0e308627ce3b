import {screen, within} from '@testing-library/react-native';
import {ActivityIndicator} from 'react-native';

import {TRANSLATIONS} from '@bhunadi/mobile/src/translations/resources';
import {
  openDeviceConnect,
  openDiagnosis,
  openFieldForm,
  openReading,
} from '@bhunadi/mobile/test/app/openScreen';
import {renderSignedInApp, services} from '@bhunadi/mobile/test/app/renderApp';
import {delayNextWrite} from '@bhunadi/mobile/test/app/storedRecords';
import {tapControl} from '@bhunadi/mobile/test/app/userActions';

const saveEmptyField = async () => {
  await openFieldForm();
  await tapControl('Save');
};

const failConnection = async () => {
  services.sensorLink.setOptions({connectResult: 'connectFailed'});
  await openDeviceConnect();
  await tapControl('Soil Probe');
};

test.each([
  ['an input error', saveEmptyField, 'Enter a name.'],
  ['a banner', openReading, TRANSLATIONS.en.reading.savedMessage],
  ['a notice strip', openDiagnosis, /^Guidance only/],
  ['the connection card', failConnection, 'Soil Probe'],
])(
  '%s is a live region that view flattening keeps',
  async (_name, openScreen, text) => {
    await openScreen();

    const region = screen
      .UNSAFE_getAllByProps({'aria-live': 'polite'})
      .find(element => within(element).queryByText(text));

    expect(region.findAllByType('View')[0]).toHaveProp('collapsable', false);
  },
);

test('the loading indicator has a label that Android receives', async () => {
  await renderSignedInApp();
  delayNextWrite(1_000);

  await tapControl('History');

  expect(
    screen.UNSAFE_getByType(ActivityIndicator).props.accessibilityLabel,
  ).toMatch(/^Loading/);
});
