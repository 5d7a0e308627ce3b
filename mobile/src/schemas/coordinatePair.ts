import {normalizeNumericText} from '@bhunadi/mobile/src/schemas/typedNumber';

/** "18.52, 73.85", "(18.52 73.85)" or "18.52° N, 73.85° E". The points exclude "18,52", which is one number. */
const COORDINATE_PAIR =
  /^\(?(-?\d+\.\d+)°?(?:\s?N)?[,;\s]+(-?\d+\.\d+)°?(?:\s?E)?\)?$/i;

export const splitCoordinatePair = (
  text: string,
): {lat: string; lon: string} | null => {
  const match = COORDINATE_PAIR.exec(normalizeNumericText(text));
  return match && {lat: match[1], lon: match[2]};
};
