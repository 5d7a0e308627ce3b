import {fireEvent, screen, within} from '@testing-library/react-native';

import {renderSignedInApp, services} from '@bhunadi/mobile/test/app/renderApp';
import {
  getTimestamp,
  insertAnalysedReading,
} from '@bhunadi/mobile/test/app/storedRecords';
import {
  getCard,
  getControl,
  tapControl,
  tapControls,
} from '@bhunadi/mobile/test/app/userActions';
import {buildAnalysisResult} from '@bhunadi/mobile/test/fixtures/analysisResult';
import {
  insertField,
  insertReading,
} from '@bhunadi/mobile/test/fixtures/records';

let field;

const insertReadingOn = (date, reading = {}, diagnosis = {}) =>
  insertAnalysedReading(field, {
    reading: {capturedAt: getTimestamp(date), ...reading},
    diagnosis,
  });

const openTrends = async () => {
  await renderSignedInApp();
  await tapControls('North plot', 'Trends');
};

beforeEach(async () => {
  field = await insertField(services.database);
});

describe('trends', () => {
  const getChart = () => screen.getByRole('img');

  const listMarkerOffsets = () => {
    fireEvent(getChart(), 'layout', {nativeEvent: {layout: {width: 300}}});
    return screen
      .queryAllByTestId('trend-marker')
      .map(marker => marker.props.cx);
  };

  const insertDailyReadings = async (readingCount: number) => {
    for (let index = 0; index < readingCount; index++) {
      await insertReading(services.database, field, {
        capturedAt: new Date(2023, 0, 1 + index, 9).toISOString(),
        moisturePct: 10 + index / 50,
      });
    }
  };

  test('1 reading has a summary for TalkBack', async () => {
    await insertReadingOn('2026-06-01');

    await openTrends();

    expect(getChart()).toHaveAccessibleName(
      'Moisture, % on 1 Jun 2026: 30.0 %.',
    );
  });

  test('1 reading has a marker', async () => {
    await insertReadingOn('2026-06-01');

    await openTrends();

    expect(listMarkerOffsets().filter(Number.isFinite)).toHaveLength(1);
  });

  test('1,000 readings have a summary of the whole period', async () => {
    await insertDailyReadings(1_000);

    await openTrends();

    expect(getChart()).toHaveAccessibleName(
      'Moisture, % from 1 Jan 2023 to 26 Sep 2025. First 10.0 %, latest 30.0 %, lowest 10.0 %, highest 30.0 %.',
    );
  });

  test('1,000 readings have at most 40 markers', async () => {
    await insertDailyReadings(1_000);

    await openTrends();

    expect(listMarkerOffsets().length).toBeLessThanOrEqual(40);
  });

  test('the hidden list of readings loads no further page', async () => {
    await insertDailyReadings(100);
    const queryRows = jest.spyOn(services.database, 'queryRows');

    await openTrends();

    expect(
      queryRows.mock.calls.filter(([, parameters]) => parameters?.pageSize),
    ).toHaveLength(1);
  });

  test('the distance between markers is proportional to time', async () => {
    await insertReadingOn('2026-06-01');
    await insertReadingOn('2026-06-02');
    await insertReadingOn('2026-06-11');
    await openTrends();

    const [first, second, third] = listMarkerOffsets();

    expect((third - second) / (second - first)).toBeCloseTo(9);
  });

  test.each([
    ['2026-06-01', ['1 Jun 2026']],
    ['2026-06-11', ['1 Jun 2026', '11 Jun 2026']],
  ])(
    'a time axis from 2026-06-01 to %s has the native text %j',
    async (endDate, expectedLabels) => {
      await insertReadingOn('2026-06-01');
      await insertReadingOn(endDate);

      await openTrends();

      expect(
        within(getChart())
          .getAllByText(/2026/)
          .map(text => text.props.children),
      ).toEqual(expectedLabels);
    },
  );

  test('only the moisture chart has the adequate band', async () => {
    await insertReadingOn('2026-06-01');
    await openTrends();
    expect(screen.getByTestId('adequate-band')).toBeOnTheScreen();

    await tapControl('Temperature');

    expect(screen.queryByTestId('adequate-band')).not.toBeOnTheScreen();
  });

  test.each([
    ['Salts (EC)', /: 1.00 dS\/m/],
    ['Temperature', /: 25.0 °C/],
    [
      'Disease risk',
      /root rot .*: 20\. Bacterial wilt .*: 15\. Nematodes .*: 10\./,
    ],
  ])('"%s" shows its own series', async (metric, summary) => {
    await insertReadingOn('2026-06-01');
    await openTrends();

    await tapControl(metric);

    expect(getChart()).toHaveAccessibleName(summary);
  });
});

describe('comparison', () => {
  const openComparison = async () => {
    await openTrends();
    await tapControl('Compare diagnoses');
  };

  const listRowTexts = (name: string) =>
    within(screen.getByRole('listitem', {name}))
      .getAllByText(/./)
      .map(text => String(text.props.children).replace('\u00A0', ' '));

  beforeEach(() => insertReadingOn('2026-06-01'));

  test('needs two diagnoses', async () => {
    await openComparison();

    expect(screen.getByText('Two diagnoses are needed')).toBeOnTheScreen();
  });

  test('shows both values and their change', async () => {
    await insertReadingOn('2026-06-10', {moisturePct: 22.5});

    await openComparison();

    expect(listRowTexts('Moisture')).toEqual([
      'Moisture',
      '30.0 %',
      '22.5 %',
      'Down 7.5 %',
    ]);
  });

  test('shows the change in a risk', async () => {
    await insertReadingOn('2026-06-10', {}, {riskScores: {rootRot: 70}});

    await openComparison();

    expect(listRowTexts('Fungal root rot')).toEqual([
      'Fungal root rot',
      '20',
      'Low',
      '70',
      'High',
      'Up 50',
    ]);
  });

  test('lists only the nutrients whose status changed', async () => {
    const [nitrogen, ...otherRows] = buildAnalysisResult().nutrients;
    await insertReadingOn(
      '2026-06-10',
      {},
      {nutrients: [{...nitrogen, status: 'low'}, ...otherRows]},
    );

    await openComparison();

    expect(
      getCard('Nutrients that changed').getByRole('listitem'),
    ).toHaveTextContent(/Nitrogen.*Adequate.*Low/);
  });

  test.each([
    ['1.0.0', 0],
    ['2.0.0', 1],
  ])(
    'modelVersion 1.0.0 beside %s shows %d notes about the method',
    async (modelVersion, noteCount) => {
      await insertReadingOn('2026-06-10', {}, {modelVersion});

      await openComparison();

      expect(screen.queryAllByText(/method was updated/)).toHaveLength(
        noteCount,
      );
    },
  );

  test('a chosen diagnosis goes on the side that its date determines', async () => {
    await insertReadingOn('2026-06-05');
    await insertReadingOn('2026-06-10');
    await openComparison();

    await tapControls('Later: 10 Jun 2026', '1 Jun 2026, 9:00 am');

    expect(getControl('Earlier: 1 Jun 2026')).toBeOnTheScreen();
    expect(getControl('Later: 5 Jun 2026')).toBeOnTheScreen();
  });
});
