import type {
  DiagnosisDetail,
  DiagnosisSummary,
} from '@bhunadi/mobile/src/model/diagnosis/Diagnosis';
import {
  createQueryFn,
  PAGE_SIZE,
  recordsApi,
} from '@bhunadi/mobile/src/model/recordsApi';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {
  listDiagnosesByIds,
  listFieldDiagnoses,
  listReadingDiagnoses,
} from '@bhunadi/mobile/src/persistence/diagnosisRepository';
import {getField} from '@bhunadi/mobile/src/persistence/fieldRepository';
import type {Page} from '@bhunadi/mobile/src/persistence/Page';
import {getReading} from '@bhunadi/mobile/src/persistence/readingRepository';

type DiagnosisPage = Page<DiagnosisSummary, number>;

const getDiagnosisDetail = async (
  database: AccountDatabase,
  diagnosisId: string,
): Promise<DiagnosisDetail | null> => {
  const [diagnosis] = await listDiagnosesByIds(database, [diagnosisId]);
  if (!diagnosis) {
    return null;
  }
  const reading = await getReading(database, diagnosis.readingId);
  const field = reading && (await getField(database, reading.fieldId));
  return reading && field && {diagnosis, reading, field};
};

export const diagnosisApi = recordsApi.injectEndpoints({
  endpoints: build => ({
    getDiagnosis: build.query<DiagnosisDetail | null, string>({
      queryFn: createQueryFn(getDiagnosisDetail),
      providesTags: detail => [
        'Records',
        {type: 'Reading', id: detail?.reading.id},
      ],
    }),
    listReadingDiagnoses: build.query<DiagnosisSummary[], string>({
      queryFn: createQueryFn(listReadingDiagnoses),
      providesTags: (_diagnoses, _error, id) => [
        'Records',
        {type: 'Reading', id},
      ],
    }),
    listFieldDiagnoses: build.infiniteQuery<DiagnosisPage, string, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: page => page.nextCursor,
      },
      queryFn: createQueryFn((database, {queryArg, pageParam}) =>
        listFieldDiagnoses(database, queryArg, pageParam, PAGE_SIZE),
      ),
      providesTags: ['Records'],
    }),
  }),
});

export const {
  useGetDiagnosisQuery,
  useListReadingDiagnosesQuery,
  useListFieldDiagnosesInfiniteQuery,
} = diagnosisApi;
