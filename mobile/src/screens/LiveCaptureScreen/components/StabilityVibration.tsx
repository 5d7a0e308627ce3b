import {useEffect, useRef} from 'react';

import {useServices} from '@bhunadi/mobile/src/hooks/useServices';
import {selectIsStableInSoil} from '@bhunadi/mobile/src/model/sensor/sampleSelectors';
import {useAppSelector} from '@bhunadi/mobile/src/store/hooks';

/** A component rather than a hook, so a stability change does not re-render the screen. */
export const StabilityVibration = (): null => {
  const {systemControls} = useServices();
  const isStableInSoil = useAppSelector(selectIsStableInSoil);
  const hasVibrated = useRef(false);

  useEffect(() => {
    if (isStableInSoil && !hasVibrated.current) {
      hasVibrated.current = true;
      systemControls.vibrateOnce();
    }
  }, [isStableInSoil, systemControls]);

  return null;
};
