import {LANGUAGES, type Language} from '@bhunadi/common/src/languages';
import type {Voice} from '@bhunadi/mobile/src/services/SpeechSynthesizer';

/** Speech continues until `stopSpeaking` is called. */
export const createFakeSpeechSynthesizer = (
  installedLanguages: readonly Language[] = LANGUAGES,
) => {
  const utterances: {paragraphs: string[]; voice: Voice}[] = [];
  let finishSpeech: (() => void) | null = null;

  return {
    utterances,
    isSpeaking: () => finishSpeech !== null,
    findVoice: async (language: Language) =>
      installedLanguages.includes(language)
        ? {id: `${language}-voice`, language}
        : null,
    speakParagraphs: (paragraphs: string[], voice: Voice) =>
      new Promise<void>(resolve => {
        utterances.push({paragraphs, voice});
        finishSpeech = resolve;
      }),
    stopSpeaking: async () => {
      finishSpeech?.();
      finishSpeech = null;
    },
  };
};
