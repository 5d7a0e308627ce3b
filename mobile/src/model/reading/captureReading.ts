import type {Coordinates} from '@bhunadi/common/src/coordinates';
import type {AppThunk} from '@bhunadi/mobile/src/model/appThunk';
import {readingApi} from '@bhunadi/mobile/src/model/reading/readingApi';
import {selectCapture} from '@bhunadi/mobile/src/model/sensor/selectCapture';

type CaptureDetails = {
  readingId: string;
  fieldId: string;
  note: string | null;
  coordinates: Coordinates | null;
};

/** Saves the average of the buffered samples as a reading. */
export const captureReading =
  ({
    readingId,
    fieldId,
    note,
    coordinates,
  }: CaptureDetails): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const capture = selectCapture(getState());
    if (capture === null) {
      throw new Error('captureReading requires a full sample buffer');
    }
    const input = {
      ...capture,
      fieldId,
      note,
      lat: coordinates?.lat ?? null,
      lon: coordinates?.lon ?? null,
    };
    await dispatch(
      readingApi.endpoints.saveReading.initiate(
        {readingId, input},
        {track: false},
      ),
    ).unwrap();
  };
