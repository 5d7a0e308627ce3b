import NetInfo from '@react-native-community/netinfo';

import {browserShareSheet} from '@bhunadi/dev/app/browser/browserShareSheet';
import {browserTokenStorage} from '@bhunadi/dev/app/browser/browserTokenStorage';
import {cancelClickAfterDrag} from '@bhunadi/dev/app/browser/cancelClickAfterDrag';
import {ignoreNativeDriverWarning} from '@bhunadi/dev/app/browser/ignoreNativeDriverWarning';
import {createPhoneServices} from '@bhunadi/mobile/src/services/createPhoneServices';
import type {Services} from '@bhunadi/mobile/src/services/Services';

const PUNE = {lat: 18.52043, lon: 73.85674};

/** Replaces the services whose native modules do not exist in a browser. */
export const createBrowserServices = (
  apiUrl: string,
): Omit<Services, 'sensorLink'> => {
  cancelClickAfterDrag();
  ignoreNativeDriverWarning();
  // In a browser NetInfo would otherwise poll a third-party host.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    ...createPhoneServices(apiUrl, browserTokenStorage),
    shareSheet: browserShareSheet,
    locationProvider: {
      getPosition: async () => ({status: 'found', coordinates: PUNE}),
    },
    speechSynthesizer: {
      findVoice: async language => ({id: 'console', language}),
      speakParagraphs: async paragraphs =>
        console.info('Speech:', ...paragraphs),
      stopSpeaking: async () => {},
    },
    systemControls: {
      keepScreenAwake: () => () => {},
      vibrateOnce: () => console.info('Vibration'),
      openAppSettings: async () => console.info('App settings opened'),
      openLocationSettings: async () =>
        console.info('Location settings opened'),
    },
  };
};
