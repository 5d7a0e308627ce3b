import type {QueueCounts} from '@bhunadi/mobile/src/model/analysisQueue/QueueItem';
import type {
  ReadingCursor,
  ReadingFilter,
  ReadingInput,
  ReadingListItem,
  ReadingSummary,
  TrendPoint,
} from '@bhunadi/mobile/src/model/reading/Reading';
import {
  createMutationFn,
  createQueryFn,
  PAGE_SIZE,
  recordsApi,
} from '@bhunadi/mobile/src/model/recordsApi';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {getQueueCounts} from '@bhunadi/mobile/src/persistence/analysisRequestRepository';
import {enqueueDeletionIfSent} from '@bhunadi/mobile/src/persistence/deletionRequestRepository';
import type {Page} from '@bhunadi/mobile/src/persistence/Page';
import {
  countLocalOnlyReadings,
  countMatchingReadings,
  deleteReadingRow,
  getReading,
  insertReadingRow,
  listReadings,
} from '@bhunadi/mobile/src/persistence/readingRepository';
import {insertTombstone} from '@bhunadi/mobile/src/persistence/tombstoneRepository';
import {listTrendPoints} from '@bhunadi/mobile/src/persistence/trendRepository';

type ReadingPage = Page<ReadingListItem, ReadingCursor>;
type NewReading = {readingId: string; input: ReadingInput};

const saveReading = (
  database: AccountDatabase,
  {readingId, input}: NewReading,
): Promise<void> =>
  insertReadingRow(database, {
    ...input,
    id: readingId,
    capturedAt: new Date().toISOString(),
  });

const deleteReading = async (
  database: AccountDatabase,
  readingId: string,
): Promise<void> => {
  await enqueueDeletionIfSent(database, readingId);
  await insertTombstone(database, readingId);
  await deleteReadingRow(database, readingId);
};

export const readingApi = recordsApi.injectEndpoints({
  endpoints: build => ({
    listReadings: build.infiniteQuery<
      ReadingPage,
      ReadingFilter,
      ReadingCursor | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      queryFn: createQueryFn((database, {queryArg, pageParam}) =>
        listReadings(database, queryArg, pageParam, PAGE_SIZE),
      ),
      providesTags: ['Records'],
    }),
    getReading: build.query<ReadingSummary | null, string>({
      queryFn: createQueryFn(getReading),
      providesTags: (_reading, _error, id) => [
        'Records',
        {type: 'Reading', id},
      ],
    }),
    countFieldReadings: build.query<number, string>({
      queryFn: createQueryFn((database, fieldId) =>
        countMatchingReadings(database, {fieldId}),
      ),
      providesTags: ['Records'],
    }),
    listTrendPoints: build.query<TrendPoint[], string>({
      queryFn: createQueryFn(listTrendPoints),
      providesTags: ['Records'],
    }),
    getQueueCounts: build.query<QueueCounts, void>({
      queryFn: createQueryFn(getQueueCounts),
      providesTags: ['Records'],
    }),
    countLocalOnlyReadings: build.query<number, void>({
      queryFn: createQueryFn(countLocalOnlyReadings),
      providesTags: ['Records'],
    }),
    saveReading: build.mutation<null, NewReading>({
      queryFn: createMutationFn(saveReading),
      invalidatesTags: ['Records'],
    }),
    deleteReading: build.mutation<null, string>({
      queryFn: createMutationFn(deleteReading),
      invalidatesTags: ['Records'],
    }),
  }),
});

export const {
  useListReadingsInfiniteQuery,
  useGetReadingQuery,
  useCountFieldReadingsQuery,
  useListTrendPointsQuery,
  useGetQueueCountsQuery,
  useCountLocalOnlyReadingsQuery,
  useDeleteReadingMutation,
} = readingApi;
