export const createFakeSystemControls = () => {
  let keepAwakeCount = 0;

  return {
    keepScreenAwake: jest.fn(() => {
      keepAwakeCount += 1;
      return () => {
        keepAwakeCount -= 1;
      };
    }),
    vibrateOnce: jest.fn(),
    openAppSettings: jest.fn(async () => {}),
    openLocationSettings: jest.fn(async () => {}),
    isScreenKeptAwake: () => keepAwakeCount > 0,
  };
};
