import {NativeModule} from 'expo';
import type {SpeechOptions} from 'expo-speech';

export const speechModule = Object.assign(new NativeModule(), {
  maxSpeechInputLength: 4000,
});

/** Reproduces SpeechModule.kt of expo-speech. */
export const installSpeechDouble = () => {
  const speech = {
    /** Null when the engine cannot list its voices. */
    voices: [] as {identifier: string; language: string}[] | null,
    queue: [] as {id: string; text: string; options: SpeechOptions}[],
    endUtterances: (
      outcome: 'Done' | 'Stopped' | 'Error',
      count = Infinity,
    ) => {
      speech.queue
        .splice(0, count)
        .forEach(({id}) =>
          speechModule.emit(`Exponent.speaking${outcome}`, {id}),
        );
    },
  };

  Object.assign(speechModule, {
    getVoices: async () =>
      speech.voices ?? Promise.reject(new Error('Unable to get voices')),
    speak: async (id: string, text: string, options: SpeechOptions) => {
      if (text.length <= speechModule.maxSpeechInputLength) {
        speech.queue.push({id, text, options});
      }
    },
    stop: async () => speech.endUtterances('Stopped'),
  });
  return speech;
};
