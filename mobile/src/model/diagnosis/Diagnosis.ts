import type {AnalysisResult} from '@bhunadi/common/src/api/analysisResult';
import type {Field} from '@bhunadi/mobile/src/model/field/Field';
import type {ReadingSummary} from '@bhunadi/mobile/src/model/reading/Reading';

export type DiagnosisDetail = {
  diagnosis: AnalysisResult;
  reading: ReadingSummary;
  field: Field;
};

export type DiagnosisSummary = Pick<
  AnalysisResult,
  'id' | 'readingId' | 'language' | 'createdAt'
> & {
  capturedAt: string;
  highestRiskScore: number;
};
