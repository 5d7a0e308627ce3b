import {useState} from 'react';

import {
  getErrorCode,
  type ErrorCode,
} from '@bhunadi/mobile/src/services/AppError';

type ActionState = {
  status: 'idle' | 'running' | 'succeeded' | 'failed';
  errorCode: ErrorCode | null;
};

export type AsyncAction<Arguments extends unknown[]> = ActionState & {
  /** Never rejects: a failure sets `errorCode`. */
  run: (...parameters: Arguments) => Promise<void>;
};

export const useAsyncAction = <Arguments extends unknown[]>(
  action: (...parameters: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> => {
  const [state, setState] = useState<ActionState>({
    status: 'idle',
    errorCode: null,
  });

  const runAction = async (...parameters: Arguments): Promise<void> => {
    setState({status: 'running', errorCode: null});
    try {
      await action(...parameters);
      setState({status: 'succeeded', errorCode: null});
    } catch (error) {
      setState({status: 'failed', errorCode: getErrorCode(error)});
    }
  };

  return {...state, run: runAction};
};
