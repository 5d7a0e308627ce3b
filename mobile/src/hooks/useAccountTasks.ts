import {useEffect} from 'react';

import {
  startSync,
  stopSync,
} from '@bhunadi/mobile/src/model/analysisQueue/queueActions';
import {
  startSensorConnection,
  stopSensorConnection,
} from '@bhunadi/mobile/src/model/sensor/sensorActions';
import {useAppDispatch, useAppSelector} from '@bhunadi/mobile/src/store/hooks';

/** Runs the analysis queue, the restore and the sensor connection while an account is signed in. */
export const useAccountTasks = (isEnabled: boolean): void => {
  const dispatch = useAppDispatch();
  const accountId = useAppSelector(state => state.account.profile?.id);

  useEffect(() => {
    if (!isEnabled || accountId === undefined) {
      return;
    }
    dispatch(startSync());
    dispatch(startSensorConnection());
    return () => {
      dispatch(stopSync());
      dispatch(stopSensorConnection());
    };
  }, [isEnabled, accountId, dispatch]);
};
