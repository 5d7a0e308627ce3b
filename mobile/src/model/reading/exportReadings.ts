import type {AppThunk} from '@bhunadi/mobile/src/model/appThunk';
import {createCsvColumns} from '@bhunadi/mobile/src/model/reading/csvColumns';
import {
  formatCsvHeader,
  formatCsvRows,
} from '@bhunadi/mobile/src/model/reading/formatCsv';
import {
  countReadings,
  loadExportPage,
} from '@bhunadi/mobile/src/model/reading/loadExportPage';
import type {
  ExportRow,
  ReadingCursor,
  ReadingFilter,
} from '@bhunadi/mobile/src/model/reading/Reading';
import type {Page} from '@bhunadi/mobile/src/persistence/Page';
import {formatIsoDate} from '@bhunadi/mobile/src/translations/formatDate';
import {i18n} from '@bhunadi/mobile/src/translations/i18n';

export type ExportProgress = {exportedCount: number; totalCount: number};

/** Writes the matching readings to a CSV file and opens the share sheet. */
export const exportReadings =
  (
    filter: ReadingFilter,
    onProgress: (progress: ExportProgress) => void,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, {shareSheet}) => {
    const columns = createCsvColumns(
      i18n.getFixedT(getState().settings.language),
    );
    const totalCount = await dispatch(countReadings(filter));
    let csv = formatCsvHeader(columns);
    let exportedCount = 0;
    let cursor: ReadingCursor | null = null;
    do {
      const page: Page<ExportRow, ReadingCursor> = await dispatch(
        loadExportPage(filter, cursor),
      );
      csv += formatCsvRows(columns, page.items);
      exportedCount += page.items.length;
      cursor = page.nextCursor;
      onProgress({exportedCount, totalCount});
    } while (cursor !== null);
    await shareSheet.shareCsv(`bhunadi-${formatIsoDate(new Date())}.csv`, csv);
  };
