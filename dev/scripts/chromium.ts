import type {LaunchOptions} from '@playwright/test';
import which from 'which';

export const getChromiumLaunchOptions = (): LaunchOptions => {
  const command = process.env.CHROMIUM_PATH ?? 'chromium';
  const executablePath = which.sync(command, {nothrow: true});
  if (executablePath === null) {
    throw new Error(
      `"${command}" was not found. Install Chromium, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
    ],
  };
};
