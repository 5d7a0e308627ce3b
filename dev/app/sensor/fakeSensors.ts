import type {MeasurementName, Measurements} from '@bhunadi/common/src/limits';
import type {SensorDevice} from '@bhunadi/mobile/src/services/sensor/SensorLink';

/** Returns the line to send at `lineIndex` of a connection, or null to send nothing. */
type LineGenerator = (lineIndex: number) => string | null;

type FakeSensor = SensorDevice & {generateLine: LineGenerator};

const CONSTANT_LINE = 'M=30.0;EC=1.00;T=25.0';
const MALFORMED_LINES = ['M=30.0;EC=', 'M=nan;EC=1.00;T=25.0', '\uFFFD#0;T=2'];

const AIR: Measurements = {moisturePct: 0.6, ecDsM: 0.005, tempC: 31};
const NOISE_AMPLITUDES: Measurements = {
  moisturePct: 0.2,
  ecDsM: 0.004,
  tempC: 0.05,
};

/** The fraction of the difference between air and soil that remains after each line. */
const SETTLING_FACTOR = 0.3;

const createSettlingGenerator =
  (soil: Measurements): LineGenerator =>
  lineIndex => {
    const formatValue = (
      name: MeasurementName,
      decimalCount: number,
    ): string => {
      const offset =
        (AIR[name] - soil[name]) * SETTLING_FACTOR ** (lineIndex + 1);
      const noise = NOISE_AMPLITUDES[name] * Math.sin(lineIndex);
      return (soil[name] + offset + noise).toFixed(decimalCount);
    };
    return `M=${formatValue('moisturePct', 1)};EC=${formatValue('ecDsM', 2)};T=${formatValue('tempC', 1)}`;
  };

const generateUnreliableLine: LineGenerator = lineIndex =>
  lineIndex % 2 === 0
    ? CONSTANT_LINE
    : MALFORMED_LINES[lineIndex % MALFORMED_LINES.length];

const UNPAIRED_SENSOR_NAME = 'HC-05';

const LINE_GENERATORS: Record<string, LineGenerator> = {
  'Soil Probe': () => CONSTANT_LINE,
  'Waterlogged soil': createSettlingGenerator({
    moisturePct: 49,
    ecDsM: 0.45,
    tempC: 28,
  }),
  'Hot dry soil': createSettlingGenerator({
    moisturePct: 7.5,
    ecDsM: 0.05,
    tempC: 37,
  }),
  'Saline soil': createSettlingGenerator({
    moisturePct: 27,
    ecDsM: 2.6,
    tempC: 26,
  }),
  'Probe in air': createSettlingGenerator(AIR),
  'Bad lines': generateUnreliableLine,
  'Out of range': () => 'M=140;EC=1;T=25',
  Silent: () => null,
  [UNPAIRED_SENSOR_NAME]: createSettlingGenerator({
    moisturePct: 24,
    ecDsM: 0.2,
    tempC: 22,
  }),
};

export const FAKE_SENSORS: FakeSensor[] = Object.entries(LINE_GENERATORS).map(
  ([name, generateLine], index) => ({
    address: `98:D3:31:F5:2A:${10 + index}`,
    name,
    isPaired: name !== UNPAIRED_SENSOR_NAME,
    generateLine,
  }),
);
