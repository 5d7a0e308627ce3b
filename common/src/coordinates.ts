export type Coordinates = {lat: number; lon: number};
export type OptionalCoordinates = {lat?: number | null; lon?: number | null};

export const getCoordinates = ({
  lat,
  lon,
}: OptionalCoordinates): Coordinates | null =>
  typeof lat === 'number' && typeof lon === 'number' ? {lat, lon} : null;
