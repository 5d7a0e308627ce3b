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

// The list has no offline flag, but Google's engine names its online voices "...-network".
const rankVoice = ({identifier, language}: Speech.Voice): number =>
  (identifier.endsWith('-network') ? 0 : 2) +
  (language.endsWith('-IN') ? 1 : 0);

const findVoice = async (language: Language): Promise<Voice | null> => {
  // The call rejects when the engine cannot list its voices.
  const installedVoices = await Speech.getAvailableVoicesAsync().catch(
    () => [],
  );
  const [bestVoice] = installedVoices
    .filter(voice => voice.language.split('-')[0] === language)
    .sort((first, second) => rankVoice(second) - rankVoice(first));
  return bestVoice ? {id: bestVoice.identifier, language} : null;
};

// An utterance that is too long is dropped without any callback.
const splitIntoUtterances = (text: string): string[] => {
  const maxLength = Speech.maxSpeechInputLength - 1;
  if (text.length <= maxLength) {
    return [text];
  }
  const spaceIndex = text.lastIndexOf(' ', maxLength);
  const endIndex = spaceIndex > 0 ? spaceIndex : maxLength;
  return [
    text.slice(0, endIndex),
    ...splitIntoUtterances(text.slice(endIndex)),
  ];
};

// The native module parses `language` as a bare subtag; "hi-IN" would select the default locale.
const speakUtterance = (text: string, voice: Voice): Promise<void> =>
  new Promise((resolve, reject) =>
    Speech.speak(text, {
      language: voice.language,
      voice: voice.id,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    }),
  );

const speakParagraphs = async (
  paragraphs: string[],
  voice: Voice,
): Promise<void> => {
  try {
    // Android queues the utterances in call order.
    await Promise.all(
      paragraphs
        .flatMap(splitIntoUtterances)
        .map(text => speakUtterance(text, voice)),
    );
  } catch (error) {
    // Otherwise the queue continues with the utterances after the failed one.
    await Speech.stop();
    throw error;
  }
};

export const createSpeechSynthesizer = (): SpeechSynthesizer => ({
  findVoice,
  speakParagraphs,
  stopSpeaking: Speech.stop,
});
