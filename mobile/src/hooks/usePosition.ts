import {useEffect, useState} from 'react';

import {useServices} from '@bhunadi/mobile/src/hooks/useServices';
import type {PositionResult} from '@bhunadi/mobile/src/services/LocationProvider';

/** Requests the position each time `isEnabled` becomes true. Returns null until the first result. */
export const usePosition = (isEnabled: boolean): PositionResult | null => {
  const {locationProvider} = useServices();
  const [position, setPosition] = useState<PositionResult | null>(null);

  useEffect(() => {
    if (isEnabled) {
      void locationProvider.getPosition().then(setPosition);
    }
  }, [isEnabled, locationProvider]);

  return position;
};
