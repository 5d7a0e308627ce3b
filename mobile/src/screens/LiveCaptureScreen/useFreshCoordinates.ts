import {useEffect, useRef} from 'react';

import type {Coordinates} from '@bhunadi/common/src/coordinates';
import {useServices} from '@bhunadi/mobile/src/hooks/useServices';
import {createWorker} from '@bhunadi/mobile/src/model/createWorker';

const REFRESH_INTERVAL_MS = 30_000;
const MAX_POSITION_AGE_MS = 60_000;

type Position = {coordinates: Coordinates; receivedAtMs: number};

/** Follows the position while the screen is open. The returned function gives null unless it is recent. */
export const useFreshCoordinates = (): (() => Coordinates | null) => {
  const {locationProvider} = useServices();
  const position = useRef<Position>(null);

  useEffect(() => {
    const controller = new AbortController();
    const worker = createWorker(controller.signal, async () => {
      const result = await locationProvider.getPosition();
      if (result.status === 'found') {
        position.current = {
          coordinates: result.coordinates,
          receivedAtMs: Date.now(),
        };
      }
      // Another request would show the permission dialog again.
      return result.status === 'denied' ? Infinity : REFRESH_INTERVAL_MS;
    });
    worker.wake();
    return () => controller.abort();
  }, [locationProvider]);

  return () =>
    position.current &&
    Date.now() - position.current.receivedAtMs <= MAX_POSITION_AGE_MS
      ? position.current.coordinates
      : null;
};
