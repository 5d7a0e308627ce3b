import {
  API_PORT,
  runWithDevServer,
} from '@bhunadi/dev/scripts/runWithDevServer';

runWithDevServer(
  `adb reverse tcp:${API_PORT} tcp:${API_PORT} && expo run:android ../mobile`,
);
