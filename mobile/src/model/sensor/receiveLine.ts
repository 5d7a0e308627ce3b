import type {AppThunk} from '@bhunadi/mobile/src/model/appThunk';
import {parseSampleLine} from '@bhunadi/mobile/src/model/sensor/parseSampleLine';
import {
  addSample,
  countDroppedLine,
} from '@bhunadi/mobile/src/model/sensor/sampleSlice';
import type {SensorLine} from '@bhunadi/mobile/src/services/sensor/SensorLink';

export const receiveLine =
  ({text, mayBePartial}: SensorLine): AppThunk =>
  dispatch => {
    const line = parseSampleLine(text);
    if (line.kind === 'sample') {
      dispatch(addSample(line.sample));
    } else if (line.kind === 'outOfRange') {
      // The line arrived intact, so it does not indicate a weak connection.
      dispatch(countDroppedLine('good'));
    } else if (line.kind === 'malformed' && !mayBePartial) {
      dispatch(countDroppedLine('bad'));
    }
  };
