import {getAccountDatabase} from '@bhunadi/mobile/src/model/account/getAccountDatabase';
import type {AppThunk} from '@bhunadi/mobile/src/model/appThunk';
import type {
  ExportRow,
  ReadingCursor,
  ReadingFilter,
} from '@bhunadi/mobile/src/model/reading/Reading';
import {listDiagnosesByIds} from '@bhunadi/mobile/src/persistence/diagnosisRepository';
import {listFieldsByIds} from '@bhunadi/mobile/src/persistence/fieldRepository';
import type {Page} from '@bhunadi/mobile/src/persistence/Page';
import {
  countMatchingReadings,
  listReadings,
} from '@bhunadi/mobile/src/persistence/readingRepository';

const EXPORT_PAGE_SIZE = 200;

const indexById = <Item extends {id: string}>(
  items: Item[],
): Record<string, Item> =>
  Object.fromEntries(items.map(item => [item.id, item]));

export const countReadings =
  (filter: ReadingFilter): AppThunk<Promise<number>> =>
  async dispatch =>
    countMatchingReadings(dispatch(getAccountDatabase()), filter);

/** Loads the newest readings first. Pass a null `cursor` for the first page. */
export const loadExportPage =
  (
    filter: ReadingFilter,
    cursor: ReadingCursor | null,
  ): AppThunk<Promise<Page<ExportRow, ReadingCursor>>> =>
  async dispatch =>
    dispatch(getAccountDatabase()).runTransaction(async transaction => {
      const {items: readings, nextCursor} = await listReadings(
        transaction,
        filter,
        cursor,
        EXPORT_PAGE_SIZE,
      );
      const fieldIds = readings.map(reading => reading.fieldId);
      const diagnosisIds = readings.flatMap(
        reading => reading.diagnosisId ?? [],
      );
      const fields = indexById(await listFieldsByIds(transaction, fieldIds));
      const diagnoses = indexById(
        await listDiagnosesByIds(transaction, diagnosisIds),
      );

      const items = readings.map(reading => ({
        reading,
        field: fields[reading.fieldId],
        diagnosis: reading.diagnosisId ? diagnoses[reading.diagnosisId] : null,
      }));
      return {items, nextCursor};
    });
