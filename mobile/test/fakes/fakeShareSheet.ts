export const createFakeShareSheet = () => {
  const sharedTexts: string[] = [];
  const sharedFiles: {fileName: string; content: string}[] = [];
  return {
    sharedTexts,
    sharedFiles,
    shareText: async (text: string) => {
      sharedTexts.push(text);
    },
    shareCsv: async (fileName: string, content: string) => {
      sharedFiles.push({fileName, content});
    },
  };
};
