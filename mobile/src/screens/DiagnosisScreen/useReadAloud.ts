import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';

import type {Language} from '@bhunadi/common/src/languages';
import {useServices} from '@bhunadi/mobile/src/hooks/useServices';

type ReadAloudStatus = 'idle' | 'speaking' | 'voiceMissing';

type ReadAloud = {
  status: ReadAloudStatus;
  startReading: () => Promise<void>;
  stopReading: () => void;
};

/** Speech stops when the user leaves the screen or the app. */
export const useReadAloud = (
  paragraphs: string[],
  language: Language,
): ReadAloud => {
  const {speechSynthesizer} = useServices();
  const [status, setStatus] = useState<ReadAloudStatus>('idle');
  const controller = useRef<AbortController>(null);

  const speakParagraphs = async (
    signal: AbortSignal,
  ): Promise<ReadAloudStatus> => {
    const voice = await speechSynthesizer.findVoice(language);
    if (voice && !signal.aborted) {
      await speechSynthesizer.speakParagraphs(paragraphs, voice);
    }
    return voice ? 'idle' : 'voiceMissing';
  };

  const startReading = async (): Promise<void> => {
    controller.current = new AbortController();
    const {signal} = controller.current;
    setStatus('speaking');
    // The engine also lists voices that are not downloaded, and those fail when used offline.
    const finalStatus = await speakParagraphs(signal).catch(
      () => 'voiceMissing' as const,
    );
    if (!signal.aborted) {
      setStatus(finalStatus);
    }
  };

  const stopReading = useCallback(() => {
    if (controller.current) {
      controller.current.abort();
      controller.current = null;
      setStatus('idle');
      void speechSynthesizer.stopSpeaking();
    }
  }, [speechSynthesizer]);

  useFocusEffect(useCallback(() => stopReading, [stopReading]));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', stopReading);
    return () => subscription.remove();
  }, [stopReading]);

  return {status, startReading, stopReading};
};
