import {screen} from '@testing-library/react-native';

import {CROP_NAMES} from '@bhunadi/common/src/cropNames';
import {
  openFieldDetail,
  openFieldForm,
} from '@bhunadi/mobile/test/app/openScreen';
import {services} from '@bhunadi/mobile/test/app/renderApp';
import {
  delayNextWrite,
  failNextWrite,
  listStoredFields,
} from '@bhunadi/mobile/test/app/storedRecords';
import {
  advanceTime,
  doubleTapControl,
  enterText,
  getCard,
  getControl,
  getInput,
  getTitle,
  listHeadings,
  pressSystemBack,
  tapControl,
  tapControls,
} from '@bhunadi/mobile/test/app/userActions';

const saveField = async () => {
  await enterText('Field name', 'River plot');
  await tapControl('Save');
  const fields = await listStoredFields();
  return fields.find(field => field.name === 'River plot');
};

describe('saving', () => {
  test('only the name is required', async () => {
    await openFieldForm();

    const field = await saveField();

    expect(field).toMatchObject({areaAcres: null, lat: null, lon: null});
  });

  test('a new field appears on Fields', async () => {
    await openFieldForm();

    await saveField();

    expect(listHeadings()).toEqual(['Fields', 'River plot']);
  });

  test('an edit appears on Field detail', async () => {
    await openFieldDetail();
    await tapControl('Edit field');

    await saveField();

    expect(getCard('River plot').getByText('Tomato')).toBeOnTheScreen();
  });

  test('a double tap on Save closes only the form', async () => {
    await openFieldDetail();
    await tapControl('Edit field');

    await doubleTapControl('Save');

    expect(getTitle()).toBe('Field');
  });

  test('a write that ends after the form has closed does not close another screen', async () => {
    await openFieldDetail();
    await tapControl('Edit field');
    delayNextWrite(1_000);
    await tapControl('Save');

    await pressSystemBack();
    await advanceTime(1_000);

    expect(getTitle()).toBe('Field');
  });

  test('a failed write shows the error and keeps the input', async () => {
    await openFieldForm();
    failNextWrite();

    await saveField();

    expect(screen.getByText(/storage could not be used/)).toBeOnTheScreen();
    expect(getInput('Field name')).toHaveDisplayValue('River plot');
  });
});

describe('numbers and location', () => {
  test('stores an area typed in Devanagari digits', async () => {
    await openFieldForm();

    await enterText('Area (acres)', ' २,५ ');

    expect(await saveField()).toMatchObject({areaAcres: 2.5});
  });

  test('an area that is not a number gets an inline error', async () => {
    await openFieldForm();

    await enterText('Area (acres)', '2 acres');

    expect(await saveField()).toBeUndefined();
    expect(screen.getByText(/^Enter only a number/)).toBeOnTheScreen();
  });

  test('a pair pasted into latitude fills both inputs', async () => {
    await openFieldForm();

    await enterText('Latitude', '18.52, 73.85');

    expect(getInput('Latitude')).toHaveDisplayValue('18.52');
    expect(getInput('Longitude')).toHaveDisplayValue('73.85');
  });

  test('stores the GPS position', async () => {
    await openFieldForm();

    await tapControl('Use my location');

    expect(await saveField()).toMatchObject({lat: 18.52, lon: 73.85});
  });

  test.each([
    ['denied', /^This app is not allowed to use location/],
    ['disabled', /^Location is switched off/],
    ['approximate', /^The phone gave only a rough location/],
    ['unavailable', /^Your location was not found/],
  ])(
    'the GPS status %s asks for typed coordinates',
    async (status, message) => {
      services.locationProvider.getPosition.mockResolvedValue({status});
      await openFieldForm();

      await tapControl('Use my location');

      expect(screen.getByText(message)).toBeOnTheScreen();
      expect(getInput('Latitude')).toHaveDisplayValue('');
    },
  );
});

describe('pickers', () => {
  test.each([CROP_NAMES.hi.wheat[0], CROP_NAMES.ta.wheat[0], 'WHEAT'])(
    'the search %s finds the crop id wheat',
    async search => {
      await openFieldForm();
      await tapControl('Crop: Choose');

      await enterText('Search or type a crop', search);
      await tapControl('Wheat');

      expect(await saveField()).toMatchObject({crop: 'wheat'});
    },
  );

  test('stores an unlisted crop as free text', async () => {
    await openFieldForm();
    await tapControl('Crop: Choose');

    await enterText('Search or type a crop', 'Dragon fruit');
    await tapControl('Use “Dragon fruit”');

    expect(await saveField()).toMatchObject({crop: 'Dragon fruit'});
  });

  test('a soil type can be chosen by its description', async () => {
    await openFieldForm();

    await tapControls('Soil type: Choose', /deep cracks when dry/);

    expect(await saveField()).toMatchObject({soilType: 'blackCotton'});
  });

  test('the state defaults to the last one used', async () => {
    await openFieldForm();
    await tapControls('State: Choose', 'Punjab');
    await saveField();

    await tapControl('Add field');

    expect(getControl('State: Punjab')).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  test('back closes an unchanged form', async () => {
    await openFieldForm();

    await pressSystemBack();

    expect(getTitle()).toBe('Fields');
  });

  test('"Stay here" keeps the typed text', async () => {
    await openFieldForm();
    await enterText('Field name', 'River plot');

    await pressSystemBack();
    await tapControl('Stay here');

    expect(getInput('Field name')).toHaveDisplayValue('River plot');
  });

  test('"Discard" closes the form and stores nothing', async () => {
    await openFieldForm();
    await enterText('Field name', 'River plot');

    await tapControls('Back', 'Discard');

    expect(screen.getByText(/^No fields yet/)).toBeOnTheScreen();
  });
});
