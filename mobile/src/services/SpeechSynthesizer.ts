import * as Speech from 'expo-speech';

import type {Language} from '@bhunadi/common/src/languages';

export type Voice = {id: string; language: Language};

export type SpeechSynthesizer = {
  /** Resolves to null when no voice for `language` is installed. */
  findVoice: (language: Language) => Promise<Voice | null>;
  /** Resolves when the last paragraph ends, or when `stopSpeaking` is called. */
  speakParagraphs: (paragraphs: string[], voice: Voice) => Promise<void>;
  stopSpeaking: () => Promise<void>;
};

const findVoice = async (language: Language): Promise<Voice | null> => {
  const installedVoices = await Speech.getAvailableVoicesAsync();
  const voice =
    installedVoices.find(voice => voice.language === `${language}-IN`) ??
    installedVoices.find(voice => voice.language.split('-')[0] === language);
  return voice ? {id: voice.identifier, language} : null;
};

// The native module parses `language` as a bare subtag; "hi-IN" would select the default locale.
const speakParagraph = (paragraph: string, voice: Voice): Promise<void> =>
  new Promise((resolve, reject) =>
    Speech.speak(paragraph, {
      language: voice.language,
      voice: voice.id,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    }),
  );

export const createSpeechSynthesizer = (): SpeechSynthesizer => ({
  findVoice,
  // Android queues the utterances in call order, and limits each to about 4,000 characters.
  speakParagraphs: async (paragraphs, voice) => {
    await Promise.all(
      paragraphs.map(paragraph => speakParagraph(paragraph, voice)),
    );
  },
  stopSpeaking: Speech.stop,
});
