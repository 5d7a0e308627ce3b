import {File} from 'expo-file-system';
import {Share} from 'react-native';

import {createShareSheet} from '@bhunadi/mobile/src/services/ShareSheet';
import {installSharingDouble} from '@bhunadi/mobile/test/native/sharing';

jest.mock(
  'expo-sharing/build/SharingNativeModule',
  () => jest.requireActual('@bhunadi/mobile/test/native/sharing').sharingModule,
);

let sharing: ReturnType<typeof installSharingDouble>;
beforeEach(() => {
  sharing = installSharingDouble();
});

test('shares text as the message, the only content that Android sends', async () => {
  const share = jest
    .spyOn(Share, 'share')
    .mockResolvedValue({action: 'sharedAction'});
  await createShareSheet().shareText('Root rot: high');
  expect(share).toHaveBeenCalledWith({message: 'Root rot: high'});
});

test('shares a CSV as a local file', () => {
  createShareSheet().shareCsv('readings.csv', 'खेत,30');
  const [{uri, mimeType}] = sharing.sharedFiles;
  const file = new File(uri);
  expect([file.name, file.textSync(), mimeType]).toEqual([
    'readings.csv',
    'खेत,30',
    'text/csv',
  ]);
});

test('ignores a second export while the sheet is open', async () => {
  const {shareCsv} = createShareSheet();
  shareCsv('readings.csv', 'first');
  await shareCsv('readings.csv', 'second');
  expect(sharing.sharedFiles.map(({uri}) => new File(uri).textSync())).toEqual([
    'first',
  ]);
});

test('an export deletes the file of the previous one', async () => {
  const {shareCsv} = createShareSheet();
  const firstExport = shareCsv('first.csv', 'first');
  sharing.closeSheet();
  await firstExport;
  shareCsv('second.csv', 'second');
  expect(sharing.sharedFiles.map(({uri}) => new File(uri).exists)).toEqual([
    false,
    true,
  ]);
});
