import type {AnalysisResult} from '@bhunadi/common/src/api/analysisResult';
import type {Disease} from '@bhunadi/common/src/diagnosis';
import type {Language} from '@bhunadi/common/src/languages';
import type {Measurements} from '@bhunadi/common/src/limits';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';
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
  /** The language of the request that is pending, sending or failed. */
  requestedLanguage: Language | null;
};

export type ReadingListItem = ReadingSummary & {
  field: Pick<Field, 'name' | 'crop' | 'soilType'>;
};

/** Identifies the last reading of the previous page. */
export type ReadingCursor = Pick<Reading, 'capturedAt' | 'id'>;

export type TrendPoint = Measurements & {
  capturedAt: string;
  /** From the reading's newest diagnosis. */
  riskScores: Record<Disease, number> | null;
};

export type ExportRow = {
  reading: Reading;
  field: Field;
  /** The reading's newest diagnosis. */
  diagnosis: AnalysisResult | null;
};

/** The dates are YYYY-MM-DD in the phone's time zone; both are inclusive. */
export type ReadingFilter = {
  fieldId?: string;
  startDate?: string;
  endDate?: string;
};
