import concurrently from 'concurrently';

export const API_PORT = process.env.PORT || '3000';

/** Runs an Expo command beside the dev server. When either exits, the other is stopped. */
export const runWithDevServer = (
  command: string,
  environment: Record<string, string> = {},
): void => {
  const {result} = concurrently(
    [
      {name: 'api', command: 'node --import tsx server/main.ts'},
      {
        name: 'app',
        command,
        env: {
          EXPO_PUBLIC_API_URL: `http://localhost:${API_PORT}`,
          EXPO_NO_TELEMETRY: '1',
          ...environment,
        },
      },
    ],
    {killOthersOn: ['failure', 'success'], raw: true},
  );
  // The failed command has already printed its error.
  result.catch(() => (process.exitCode = 1));
};
