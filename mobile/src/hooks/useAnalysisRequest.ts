import type {Language} from '@bhunadi/common/src/languages';
import {
  useAsyncAction,
  type AsyncAction,
} from '@bhunadi/mobile/src/hooks/useAsyncAction';
import {useLanguage} from '@bhunadi/mobile/src/hooks/useLanguage';
import {requestAnalysis} from '@bhunadi/mobile/src/model/analysisQueue/queueActions';
import {useAppDispatch} from '@bhunadi/mobile/src/store/hooks';

/** Queues an analysis of the reading, by default in the app's language. */
export const useAnalysisRequest = (
  readingId: string,
): AsyncAction<[language?: Language | null]> => {
  const dispatch = useAppDispatch();
  const appLanguage = useLanguage();
  return useAsyncAction(language =>
    dispatch(requestAnalysis({readingId, language: language ?? appLanguage})),
  );
};
