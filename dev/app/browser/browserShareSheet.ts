import type {ShareSheet} from '@bhunadi/mobile/src/services/ShareSheet';

const downloadFile = async (
  fileName: string,
  content: string,
): Promise<void> => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
};

export const browserShareSheet: ShareSheet = {
  shareText: text => downloadFile('summary.txt', text),
  shareCsv: downloadFile,
  deleteSharedFiles: () => {},
};
