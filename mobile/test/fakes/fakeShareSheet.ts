export const createFakeShareSheet = () => {
  const sharedTexts: string[] = [];
  const sharedFiles: {fileName: string; content: string}[] = [];
  return {
    sharedTexts,
    sharedFiles,
    deleteSharedFiles: () => {
      sharedFiles.length = 0;
    },
    shareText: async (text: string) => {
      sharedTexts.push(text);
    },
    shareCsv: async (fileName: string, content: string) => {
      sharedFiles.push({fileName, content});
    },
  };
};
