import {File, Paths} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {Share} from 'react-native';

export type ShareSheet = {
  shareText: (text: string) => Promise<void>;
  shareCsv: (fileName: string, content: string) => Promise<void>;
};

export const createShareSheet = (): ShareSheet => ({
  shareText: async text => {
    await Share.share({message: text});
  },
  shareCsv: async (fileName, content) => {
    // expo-sharing accepts only a local file URI.
    const file = new File(Paths.cache, fileName);
    file.create({overwrite: true});
    file.write(content);
    await shareAsync(file.uri, {mimeType: 'text/csv'});
  },
});
