import {
  API_PORT,
  runWithDevServer,
} from '@bhunadi/dev/scripts/runWithDevServer';

console.log(`Browser preview: open http://localhost:8081 in a phone-sized window.
Phone: install the development build once with "npm run android", run
  adb reverse tcp:${API_PORT} tcp:${API_PORT} && adb reverse tcp:8081 tcp:8081
then open http://localhost:8081 from BhuNadi's launcher. See docs/android.md.
`);

// With these variables Expo starts without internet access and does not probe the LAN.
runWithDevServer('expo start --dev-client --localhost --port 8081', {
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
});
