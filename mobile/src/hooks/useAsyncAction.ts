import {useRef, useState} from 'react';
import {shallowEqual} from 'react-redux';

import {
  getErrorCode,
  type ErrorCode,
} from '@bhunadi/mobile/src/services/AppError';

type ActionState = {
  status: 'idle' | 'running' | 'succeeded' | 'failed';
  errorCode: ErrorCode | null;
};

export type AsyncAction<Arguments extends unknown[]> = ActionState & {
  /**
   * Never rejects: a failure sets `errorCode`. A call that repeats the one in progress, as a
   * double tap does, only waits for it.
   */
  run: (...parameters: Arguments) => Promise<void>;
};

export const useAsyncAction = <Arguments extends unknown[]>(
  action: (...parameters: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> => {
  const [state, setState] = useState<ActionState>({
    status: 'idle',
    errorCode: null,
  });

  const pendingCall = useRef<{parameters: Arguments; promise: Promise<void>}>(
    null,
  );

  const runAction = async (...parameters: Arguments): Promise<void> => {
    setState({status: 'running', errorCode: null});
    try {
      await action(...parameters);
      setState({status: 'succeeded', errorCode: null});
    } catch (error) {
      setState({status: 'failed', errorCode: getErrorCode(error)});
    }
  };

  const runUnlessPending = (...parameters: Arguments): Promise<void> => {
    if (
      pendingCall.current &&
      shallowEqual(pendingCall.current.parameters, parameters)
    ) {
      return pendingCall.current.promise;
    }
    const promise = runAction(...parameters).finally(() => {
      pendingCall.current = null;
    });
    pendingCall.current = {parameters, promise};
    return promise;
  };

  return {...state, run: runUnlessPending};
};
