import {useEffect, useRef} from 'react';

import {useServices} from '@bhunadi/mobile/src/hooks/useServices';
import {selectIsStableInSoil} from '@bhunadi/mobile/src/model/sensor/sampleSelectors';
import {useAppSelector, useAppStore} from '@bhunadi/mobile/src/store/hooks';

/** A component rather than a hook, so a stability change does not re-render the screen. */
export const StabilityVibration = (): null => {
  const {systemControls} = useServices();
  const store = useAppStore();
  const isStableInSoil = useAppSelector(selectIsStableInSoil);
  const hasVibrated = useRef(false);

  useEffect(() => {
    // The first render selects the samples that the screen then discards on opening.
    const isStillStable =
      isStableInSoil && selectIsStableInSoil(store.getState());
    if (isStillStable && !hasVibrated.current) {
      hasVibrated.current = true;
      systemControls.vibrateOnce();
    }
  }, [isStableInSoil, store, systemControls]);

  return null;
};
