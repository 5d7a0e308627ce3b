import {screen} from '@testing-library/react-native';
import {parse} from 'papaparse';

import {AppError} from '@bhunadi/mobile/src/services/AppError';
import {renderSignedInApp, services} from '@bhunadi/mobile/test/app/renderApp';
import {
  getTimestamp,
  insertAnalysedReading,
} from '@bhunadi/mobile/test/app/storedRecords';
import {
  listTextsInOrder,
  tapControl,
  tapControls,
  typeCalendarDates,
} from '@bhunadi/mobile/test/app/userActions';
import {
  insertField,
  insertReading,
} from '@bhunadi/mobile/test/fixtures/records';

const listCaptureDates = () =>
  listTextsInOrder(screen.queryAllByText(/, 9:00 am$/)).map(
    text => text.split(' 2026')[0],
  );

const exportRows = async () => {
  await tapControl('Export CSV');
  const [{content}] = services.shareSheet.sharedFiles;
  return parse(content, {header: true, skipEmptyLines: true}).data;
};

beforeEach(async () => {
  const northField = await insertField(services.database);
  const riverField = await insertField(services.database, {name: 'नदी का खेत'});
  await insertReading(services.database, riverField, {
    capturedAt: getTimestamp('2026-05-01'),
    tempC: -2.5,
    note: '=1+1',
  });
  await insertReading(services.database, northField, {
    capturedAt: getTimestamp('2026-06-09'),
  });
  await insertAnalysedReading(northField, {
    reading: {capturedAt: getTimestamp('2026-06-15')},
    diagnosis: {riskScores: {rootRot: 70}},
  });
  services.networkMonitor.setOffline(true);
  await renderSignedInApp();
  await tapControl('History');
});

describe('filters', () => {
  test('without one, the readings of all fields are listed newest first', () => {
    expect(listCaptureDates()).toEqual(['15 Jun', '9 Jun', '1 May']);
  });

  test('a field filter keeps the readings of that field', async () => {
    await tapControls(/^Filter by field/, 'North plot');

    expect(listCaptureDates()).toEqual(['15 Jun', '9 Jun']);
  });

  test.each([
    ['Today', ['15 Jun']],
    ['Last 7 days', ['15 Jun', '9 Jun']],
  ])(
    '"%s" keeps the readings of that period',
    async (period, expectedDates) => {
      await tapControls(/^Filter by date/, period);

      expect(listCaptureDates()).toEqual(expectedDates);
    },
  );

  test('a chosen range includes both of its dates', async () => {
    await tapControls(/^Filter by date/, 'Choose dates');

    await typeCalendarDates('01/05/2026', '09/06/2026');

    expect(listCaptureDates()).toEqual(['9 Jun', '1 May']);
  });

  test('the calendar accepts today although History opened on an earlier day', async () => {
    jest.setSystemTime(new Date(2026, 5, 17, 12));
    await tapControls(/^Filter by date/, 'Choose dates');

    await typeCalendarDates('15/06/2026', '17/06/2026');

    expect(screen.getByText('15 Jun 2026 – 17 Jun 2026')).toBeOnTheScreen();
  });

  test('filters without a match show the empty state', async () => {
    await tapControls(
      /^Filter by field/,
      'नदी का खेत',
      /^Filter by date/,
      'Today',
    );

    expect(screen.getByText('No readings match')).toBeOnTheScreen();
  });

  test('deleting the chosen field removes the filter', async () => {
    await tapControls(/^Filter by field/, 'North plot');

    await tapControls(
      'Fields',
      'North plot',
      'Delete field',
      'Delete',
      'History',
    );

    expect(listCaptureDates()).toEqual(['1 May']);
  });
});

describe('CSV export without a network', () => {
  test('has one row for each filtered reading, with its scores and statuses', async () => {
    await tapControls(/^Filter by field/, 'North plot');

    expect(await exportRows()).toMatchObject([
      {
        'Date and time': '2026-06-15 09:00',
        Status: 'Analysed',
        'Fungal root rot': '70',
        'Zinc (Zn)': 'Adequate',
      },
      {
        'Date and time': '2026-06-09 09:00',
        Status: 'Saved',
        'Fungal root rot': '',
        'Zinc (Zn)': '',
      },
    ]);
  });

  test("keeps the user's text as text", async () => {
    const rows = await exportRows();

    expect(rows.at(-1)).toMatchObject({
      'Field name': 'नदी का खेत',
      Note: "'=1+1",
    });
  });

  test('keeps a negative value as a number', async () => {
    const rows = await exportRows();

    expect(rows.at(-1)).toMatchObject({'Temperature, °C': '-2.5'});
  });

  test('a failure shows the error', async () => {
    jest
      .spyOn(services.shareSheet, 'shareCsv')
      .mockRejectedValue(new AppError('storage'));

    await tapControl('Export CSV');

    expect(screen.getByText(/storage could not be used/)).toBeOnTheScreen();
  });
});
