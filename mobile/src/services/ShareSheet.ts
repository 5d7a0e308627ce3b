import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Share} from 'react-native';

export type ShareSheet = {
  shareText: (text: string) => Promise<void>;
  /** Does nothing while the sheet of an earlier call is open. */
  shareCsv: (fileName: string, content: string) => Promise<void>;
  deleteSharedFiles: () => void;
};

const getExportDirectory = (): Directory =>
  new Directory(Paths.cache, 'exports');

const deleteSharedFiles = (): void => {
  const directory = getExportDirectory();
  if (directory.exists) {
    directory.delete();
  }
};

// The receiving app can read the file after the sheet closes, so it stays until the next export.
const writeExportFile = (fileName: string, content: string): File => {
  deleteSharedFiles();
  const directory = getExportDirectory();
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  file.write(content);
  return file;
};

export const createShareSheet = (): ShareSheet => {
  let isSharingFile = false;

  return {
    deleteSharedFiles,
    shareText: async text => {
      await Share.share({message: text});
    },
    // expo-sharing accepts only a local file URI, and rejects a call while its sheet is open.
    shareCsv: async (fileName, content) => {
      if (isSharingFile) {
        return;
      }
      isSharingFile = true;
      try {
        const file = writeExportFile(fileName, content);
        await shareAsync(file.uri, {mimeType: 'text/csv'});
      } finally {
        isSharingFile = false;
      }
    },
  };
};
