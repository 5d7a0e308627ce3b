import type {SoilTest} from '@bhunadi/common/src/api/analysisRequest';
import type {Coordinates} from '@bhunadi/common/src/coordinates';
import type {
  Field,
  FieldInput,
  FieldListItem,
  FieldSuggestions,
} from '@bhunadi/mobile/src/model/field/Field';
import {searchFields} from '@bhunadi/mobile/src/model/field/fieldSearch';
import {
  getDistanceKm,
  sortFields,
  type FieldSortOrder,
} from '@bhunadi/mobile/src/model/field/fieldSort';
import {
  createMutationFn,
  createQueryFn,
  PAGE_SIZE,
  recordsApi,
} from '@bhunadi/mobile/src/model/recordsApi';
import type {AccountDatabase} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {enqueueFieldDeletions} from '@bhunadi/mobile/src/persistence/deletionRequestRepository';
import {
  deleteFieldRow,
  getField,
  getFieldSuggestions,
  listFieldSummaries,
  upsertField,
} from '@bhunadi/mobile/src/persistence/fieldRepository';
import {createPage, type Page} from '@bhunadi/mobile/src/persistence/Page';
import {insertTombstone} from '@bhunadi/mobile/src/persistence/tombstoneRepository';

type FieldListQuery = {
  search: string;
  sortOrder: FieldSortOrder;
  origin: Coordinates | null;
};

/** `totalCount` is the number of fields that match the search. */
type FieldPage = Page<FieldListItem, number> & {totalCount: number};

type FieldEdit = {fieldId: string; input: FieldInput};
type SoilTestEdit = {fieldId: string; soilTest: SoilTest | null};

/** Searches and sorts in JavaScript, because the phone's SQLite has no Unicode collation. */
const listFields = async (
  database: AccountDatabase,
  {search, sortOrder, origin}: FieldListQuery,
  offset: number,
): Promise<FieldPage> => {
  const matches = searchFields(await listFieldSummaries(database), search);
  const items = sortFields(
    matches.map(field => ({
      ...field,
      distanceKm: getDistanceKm(origin, field),
    })),
    sortOrder,
  );
  return {
    ...createPage(items.slice(offset), PAGE_SIZE, () => offset + PAGE_SIZE),
    totalCount: items.length,
  };
};

/** An edit must be later than the version that it replaces, even if the phone's clock is behind. */
const getUpdateTime = (field: Field): string =>
  new Date(Math.max(Date.now(), Date.parse(field.updatedAt) + 1)).toISOString();

const saveField = async (
  database: AccountDatabase,
  {fieldId, input}: FieldEdit,
): Promise<void> => {
  const field = await getField(database, fieldId);
  const now = new Date().toISOString();
  await upsertField(
    database,
    field
      ? {...field, ...input, updatedAt: getUpdateTime(field)}
      : {...input, id: fieldId, soilTest: null, createdAt: now, updatedAt: now},
  );
};

const saveSoilTest = async (
  database: AccountDatabase,
  {fieldId, soilTest}: SoilTestEdit,
): Promise<void> => {
  const field = await getField(database, fieldId);
  if (!field) {
    throw new Error(`fieldId ${fieldId} does not exist`);
  }
  await upsertField(database, {
    ...field,
    soilTest,
    updatedAt: getUpdateTime(field),
  });
};

const deleteField = async (
  database: AccountDatabase,
  fieldId: string,
): Promise<void> => {
  await enqueueFieldDeletions(database, fieldId);
  await insertTombstone(database, fieldId);
  await deleteFieldRow(database, fieldId);
};

export const fieldApi = recordsApi.injectEndpoints({
  endpoints: build => ({
    listFields: build.infiniteQuery<FieldPage, FieldListQuery, number>({
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: page => page.nextCursor,
      },
      queryFn: createQueryFn((database, {queryArg, pageParam}) =>
        listFields(database, queryArg, pageParam),
      ),
      providesTags: ['Records'],
    }),
    getField: build.query<Field | null, string>({
      queryFn: createQueryFn(getField),
      providesTags: ['Records'],
    }),
    getFieldSuggestions: build.query<FieldSuggestions, void>({
      queryFn: createQueryFn(getFieldSuggestions),
      providesTags: ['Records'],
    }),
    saveField: build.mutation<null, FieldEdit>({
      queryFn: createMutationFn(saveField),
      invalidatesTags: ['Records'],
    }),
    saveSoilTest: build.mutation<null, SoilTestEdit>({
      queryFn: createMutationFn(saveSoilTest),
      invalidatesTags: ['Records'],
    }),
    deleteField: build.mutation<null, string>({
      queryFn: createMutationFn(deleteField),
      invalidatesTags: ['Records'],
    }),
  }),
});

export const {
  useListFieldsInfiniteQuery,
  useGetFieldQuery,
  useGetFieldSuggestionsQuery,
  useSaveFieldMutation,
  useSaveSoilTestMutation,
  useDeleteFieldMutation,
} = fieldApi;
