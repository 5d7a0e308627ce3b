import {scopeToAccount} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {listFieldSummaries} from '@bhunadi/mobile/src/persistence/fieldRepository';
import {listReadings} from '@bhunadi/mobile/src/persistence/readingRepository';
import {AppError} from '@bhunadi/mobile/src/services/AppError';
import {waitForDuration} from '@bhunadi/mobile/src/services/timers';
import {services} from '@bhunadi/mobile/test/app/renderApp';
import {TEST_PROFILE} from '@bhunadi/mobile/test/fixtures/profile';
import {
  insertDiagnosis,
  insertReading,
} from '@bhunadi/mobile/test/fixtures/records';

const MAX_READING_COUNT = 100;

const getAccountDatabase = () =>
  scopeToAccount(services.database, TEST_PROFILE.id);

/** Returns 9 am on the YYYY-MM-DD `date`, in the local time zone. */
export const getTimestamp = (date: string) =>
  new Date(`${date}T09:00`).toISOString();

export const insertAnalysedReading = async (
  field,
  {reading = {}, diagnosis = {}} = {},
) =>
  insertDiagnosis(
    services.database,
    await insertReading(services.database, field, reading),
    diagnosis,
  );

export const listStoredFields = () => listFieldSummaries(getAccountDatabase());

export const listStoredReadings = async () => {
  const page = await listReadings(
    getAccountDatabase(),
    {},
    null,
    MAX_READING_COUNT,
  );
  return page.items;
};

export const failNextWrite = () =>
  jest
    .spyOn(services.database, 'runTransaction')
    .mockRejectedValueOnce(new AppError('storage'));

/** Holds the database with another transaction, as an export or a restore does. */
export const delayNextWrite = (durationMs: number) =>
  void services.database.runTransaction(() => waitForDuration(durationMs));
