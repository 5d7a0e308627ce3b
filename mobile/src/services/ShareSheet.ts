import {Directory, File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Share} from 'react-native';

export type ShareSheet = {
  shareText: (text: string) => Promise<void>;
  /** Does nothing while the sheet of an earlier call is open. */
  shareCsv: (fileName: string, content: string) => Promise<void>;
};

// The receiving app can read the file after the sheet closes, so only the next export deletes it.
const writeExportFile = (fileName: string, content: string): File => {
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  const file = new File(directory, fileName);
  file.create();
  file.write(content);
  return file;
};

export const createShareSheet = (): ShareSheet => {
  let isSharingFile = false;

  return {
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
