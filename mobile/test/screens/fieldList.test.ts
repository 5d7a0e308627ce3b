import {screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';

import {CROP_NAMES} from '@bhunadi/common/src/cropNames';
import {AppError} from '@bhunadi/mobile/src/services/AppError';
import {openFieldForm, openReading} from '@bhunadi/mobile/test/app/openScreen';
import {
  renderSignedInApp,
  services,
  setOffline,
} from '@bhunadi/mobile/test/app/renderApp';
import {
  getTimestamp,
  insertAnalysedReading,
} from '@bhunadi/mobile/test/app/storedRecords';
import {
  enterText,
  getCard,
  listHeadings,
  tapControl,
  tapControls,
  waitForListRefresh,
} from '@bhunadi/mobile/test/app/userActions';
import {buildAnalysisResult} from '@bhunadi/mobile/test/fixtures/analysisResult';
import {TEST_PROFILE} from '@bhunadi/mobile/test/fixtures/profile';
import {
  buildAnalysisRequest,
  buildField,
  insertField,
  insertReading,
} from '@bhunadi/mobile/test/fixtures/records';

const SEARCH_LABEL = 'Name, client or crop';
const CONSULTANT_PROFILE = {...TEST_PROFILE, role: 'consultant'};

const listFieldNames = () => listHeadings().slice(1);

describe('status', () => {
  test('a card shows the crop, the last reading date and the latest diagnosed risk', async () => {
    const field = await insertField(services.database);
    await insertAnalysedReading(field, {
      reading: {capturedAt: getTimestamp('2026-06-01')},
      diagnosis: {riskScores: {nematode: 50}},
    });
    await insertReading(services.database, field, {
      capturedAt: getTimestamp('2026-06-10'),
    });

    await renderSignedInApp();

    const card = getCard('North plot');
    expect(card.getByText('Tomato')).toBeOnTheScreen();
    expect(card.getByText('Last reading: 10 Jun 2026')).toBeOnTheScreen();
    expect(card.getByText('Moderate')).toBeOnTheScreen();
  });

  test('the offline strip follows the network', async () => {
    await renderSignedInApp();

    await setOffline(true);
    expect(screen.getByText(/^No internet/)).toBeOnTheScreen();

    await setOffline(false);
    expect(screen.queryByText(/^No internet/)).not.toBeOnTheScreen();
  });

  test('counts the readings that wait for the network', async () => {
    services.networkMonitor.setOffline(true);
    await openReading();

    await tapControls('Analyse', 'Back', 'Back');

    expect(
      screen.getByText('1 reading is waiting to be sent.'),
    ).toBeOnTheScreen();
  });

  test('"Retry all" analyses the failed readings', async () => {
    services.analysisApi.setBehavior({errorCode: 'requestRejected'});
    await openReading();
    await tapControls('Analyse', 'Back', 'Back');
    await waitForListRefresh();
    expect(
      screen.getByText('1 reading could not be analysed.'),
    ).toBeOnTheScreen();
    services.analysisApi.setBehavior({});

    await tapControl('Retry all');
    await waitForListRefresh();

    expect(screen.queryByText('Retry all')).not.toBeOnTheScreen();
    expect(getCard('North plot').getByText('Low')).toBeOnTheScreen();
  });

  test('a restore shows its progress and the fields that have arrived', async () => {
    const request = buildAnalysisRequest(buildField());
    const result = buildAnalysisResult({
      id: request.requestId,
      readingId: request.reading.id,
    });
    jest
      .spyOn(services.analysisApi, 'listAnalyses')
      .mockResolvedValueOnce({
        items: [{request, result}],
        nextCursor: '1',
        totalCount: 3,
      })
      .mockReturnValue(new Promise(() => {}));

    await renderSignedInApp();
    await waitForListRefresh();

    expect(screen.getByText(/earlier results: 1 of 3$/)).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({now: 33});
    expect(listFieldNames()).toEqual(['North plot']);
  });

  test('Retry finishes an interrupted restore', async () => {
    jest
      .spyOn(services.analysisApi, 'listAnalyses')
      .mockRejectedValueOnce(new AppError('connection'));
    await renderSignedInApp();
    expect(screen.getByText(/earlier results/)).toBeOnTheScreen();

    await tapControl('Retry');

    expect(screen.queryByText(/earlier results/)).not.toBeOnTheScreen();
  });
});

describe('client name', () => {
  test('a farmer is not asked for it', async () => {
    await openFieldForm();

    expect(screen.queryByLabelText('Client name')).not.toBeOnTheScreen();
  });

  test('a consultant can choose an earlier one', async () => {
    await insertField(services.database, {clientName: 'Ramesh Patil'});
    await openFieldForm(CONSULTANT_PROFILE);
    await enterText('Field name', 'River plot');

    await enterText('Client name', 'ram');
    await tapControls('Ramesh Patil', 'Save');

    expect(getCard('River plot').getByText('Ramesh Patil')).toBeOnTheScreen();
  });
});

describe('search and sort', () => {
  const insertAnalysedField = async (field, date, rootRot) =>
    insertAnalysedReading(await insertField(services.database, field), {
      reading: {capturedAt: getTimestamp(date)},
      diagnosis: {riskScores: {rootRot}},
    });

  beforeEach(async () => {
    await insertAnalysedField(
      {name: 'Canal', crop: 'wheat', lat: 19},
      '2026-06-01',
      50,
    );
    await insertAnalysedField(
      {name: 'Hill', clientName: 'रमेश पाटील', lat: 20},
      '2026-06-02',
      90,
    );
    await insertAnalysedField({name: 'Well', lat: 18.53}, '2026-06-03', 30);
    await renderSignedInApp();
  });

  test.each([
    ['name', 'WEL', 'Well'],
    ['client', 'रमेश', 'Hill'],
    ['crop in Tamil', CROP_NAMES.ta.wheat[0], 'Canal'],
  ])('finds a field by %s', async (_property, search, expectedName) => {
    await enterText(SEARCH_LABEL, search);

    expect(listFieldNames()).toEqual([expectedName]);
  });

  test('a search scrolls to its first match', async () => {
    const {scrollTo} = screen.UNSAFE_getByType(ScrollView).instance;
    scrollTo.mockClear();

    await enterText(SEARCH_LABEL, 'l');

    expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({y: 0}));
  });

  test('a search without matches does not show the first-field message', async () => {
    await enterText(SEARCH_LABEL, 'xyz');

    expect(screen.getByText(/^Nothing found/)).toBeOnTheScreen();
  });

  test('a failed search shows the error instead of the earlier results', async () => {
    jest
      .spyOn(services.database, 'queryRows')
      .mockRejectedValueOnce(new AppError('storage'));

    await enterText(SEARCH_LABEL, 'Well');

    expect(screen.getByText(/storage could not be used/)).toBeOnTheScreen();
    expect(listFieldNames()).toEqual([]);
  });

  test.each([
    ['Latest reading', ['Well', 'Hill', 'Canal']],
    ['Highest risk', ['Hill', 'Canal', 'Well']],
    ['Name', ['Canal', 'Hill', 'Well']],
    ['Distance', ['Well', 'Canal', 'Hill']],
  ])('sorts by %s', async (sortOrder, expectedNames) => {
    await tapControls(/^Sort by/, sortOrder);

    expect(listFieldNames()).toEqual(expectedNames);
  });

  test('sorting by distance shows each distance', async () => {
    await tapControls(/^Sort by/, 'Distance');

    expect(getCard('Well').getByText('1.1 km away')).toBeOnTheScreen();
  });

  test('sorting by distance explains a missing position', async () => {
    services.locationProvider.getPosition.mockResolvedValue({status: 'denied'});

    await tapControls(/^Sort by/, 'Distance');

    expect(screen.getByText(/needs your location/)).toBeOnTheScreen();
  });
});
