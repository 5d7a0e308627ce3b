import type {PositionResult} from '@bhunadi/mobile/src/services/LocationProvider';

export const createFakeLocationProvider = (
  result: PositionResult = {
    status: 'found',
    coordinates: {lat: 18.52, lon: 73.85},
  },
) => ({getPosition: jest.fn(async () => result)});
