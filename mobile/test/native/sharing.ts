export const sharingModule = {};

/** Reproduces SharingModule.kt of expo-sharing. */
export const installSharingDouble = () => {
  let resolveShare: (() => void) | null = null;
  const sharing = {
    sharedFiles: [] as {uri: string; mimeType: string}[],
    closeSheet: () => {
      resolveShare?.();
      resolveShare = null;
    },
  };

  Object.assign(sharingModule, {
    shareAsync: async (uri: string, {mimeType}: {mimeType: string}) => {
      if (resolveShare) {
        throw new Error('SharingInProgressException');
      }
      if (!uri.startsWith('file:')) {
        throw new Error('Only local file URLs are supported');
      }
      sharing.sharedFiles.push({uri, mimeType});
      await new Promise<void>(resolve => {
        resolveShare = resolve;
      });
    },
  });
  return sharing;
};
