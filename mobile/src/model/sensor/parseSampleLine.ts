import {
  isInRange,
  MEASUREMENT_NAMES,
  MEASUREMENT_RANGES,
  type Measurements,
} from '@bhunadi/common/src/limits';

type ParsedLine =
  | {kind: 'sample'; sample: Measurements}
  | {kind: 'blank' | 'malformed' | 'outOfRange'};

/** Firmware that prints fixed-width numbers pads them with spaces. */
const VALUE_PATTERN = ' *(-?\\d+(?:\\.\\d+)?) *';
const LINE_PATTERN = new RegExp(
  `^M=${VALUE_PATTERN}; *EC=${VALUE_PATTERN}; *T=${VALUE_PATTERN}$`,
);

/** Parses a line of the form `M=23.4;EC=1.12;T=27.8`. */
export const parseSampleLine = (line: string): ParsedLine => {
  const text = line.trim();
  if (text === '') {
    return {kind: 'blank'};
  }
  const match = LINE_PATTERN.exec(text);
  if (!match) {
    return {kind: 'malformed'};
  }
  // Adding 0 converts -0 to 0.
  const [moisturePct, ecDsM, tempC] = match
    .slice(1)
    .map(value => Number(value) + 0);
  const sample = {moisturePct, ecDsM, tempC};
  const isValid = MEASUREMENT_NAMES.every(name =>
    isInRange(sample[name], MEASUREMENT_RANGES[name]),
  );
  return isValid ? {kind: 'sample', sample} : {kind: 'outOfRange'};
};
