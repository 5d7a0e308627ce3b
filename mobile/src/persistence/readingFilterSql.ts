import {endOfDay} from 'date-fns/endOfDay';
import {parseISO} from 'date-fns/parseISO';

import type {
  ReadingCursor,
  ReadingFilter,
} from '@bhunadi/mobile/src/model/reading/Reading';
import type {SqlParameters} from '@bhunadi/mobile/src/persistence/Connection';

type ReadingSelection = {
  table: string;
  condition: string;
  parameters: SqlParameters;
};

/** Builds the FROM and WHERE terms for the readings that match `filter` and are older than `cursor`. */
export const buildReadingSelection = (
  {fieldId, startDate, endDate}: ReadingFilter,
  cursor: ReadingCursor | null,
): ReadingSelection => {
  const terms = ['readings.owner_id = :ownerId'];
  const parameters: SqlParameters = {...cursor};

  if (fieldId) {
    terms.push('field_id = :fieldId');
    parameters.fieldId = fieldId;
  }
  if (startDate) {
    terms.push('captured_at >= :startTime');
    // Unlike new Date(), parseISO reads a date without a time as local midnight.
    parameters.startTime = parseISO(startDate).toISOString();
  }
  // The cursor replaces endDate: given both upper bounds, SQLite can start its scan at endDate.
  if (cursor) {
    terms.push('(captured_at, readings.id) < (:capturedAt, :id)');
  } else if (endDate) {
    terms.push('captured_at <= :endTime');
    parameters.endTime = endOfDay(parseISO(endDate)).toISOString();
  }
  // Without INDEXED BY, SQLite scans a date range across all fields even when fieldId is set.
  const indexName = fieldId ? 'readings_by_field' : 'readings_by_time';
  return {
    table: `readings INDEXED BY ${indexName}`,
    condition: terms.join(' AND '),
    parameters,
  };
};
