import type {Measurements} from '@bhunadi/common/src/limits';
import type {ErrorCode} from '@bhunadi/mobile/src/services/AppError';

export type ReadingStatus =
  'saved' | 'pending' | 'sending' | 'analysed' | 'failed';

export type ReadingInput = Measurements & {
  fieldId: string;
  /** Null for a reading that was restored from the server. */
  deviceId: string | null;
  sampleCount: number;
  lat: number | null;
  lon: number | null;
  note: string | null;
};

export type Reading = ReadingInput & {
  id: string;
  capturedAt: string;
  status: ReadingStatus;
  /** Translated when shown. */
  errorMessage: ErrorCode | null;
};

/** A reading with the id and highest score of its newest diagnosis. */
export type ReadingSummary = Reading & {
  diagnosisId: string | null;
  highestRiskScore: number | null;
};

/** The dates are YYYY-MM-DD in the phone's time zone; both are inclusive. */
export type ReadingFilter = {
  fieldId?: string;
  startDate?: string;
  endDate?: string;
};
