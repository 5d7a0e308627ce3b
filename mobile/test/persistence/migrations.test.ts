import {scopeToAccount} from '@bhunadi/mobile/src/persistence/AccountDatabase';
import {applyMigrations} from '@bhunadi/mobile/src/persistence/applyMigrations';
import {createDatabase} from '@bhunadi/mobile/src/persistence/Database';
import {MIGRATIONS} from '@bhunadi/mobile/src/persistence/migrations';
import {getReading} from '@bhunadi/mobile/src/persistence/readingRepository';
import {openSqlJsConnection} from '@bhunadi/mobile/test/fixtures/sqlJsConnection';

const VERSION_1_RECORDS = `
  INSERT INTO accounts (id) VALUES ('account');
  INSERT INTO fields (owner_id, id, name, created_at, updated_at)
  VALUES ('account', 'field', 'North plot', '2026-06-01T00:00:00.000Z', '2026-06-01T00:00:00.000Z');
  INSERT INTO readings (owner_id, id, field_id, moisture_pct, ec_ds_m, temp_c, sample_count, captured_at)
  VALUES ('account', 'reading', 'field', 30, 1, 25, 5, '2026-06-02T00:00:00.000Z');
  INSERT INTO analysis_requests (owner_id, reading_id, request_id, language)
  VALUES ('account', 'reading', 'request', 'en');`;

const VERSIONS = MIGRATIONS.map((_, index) => index + 1);

let connection;

const getVersion = async () =>
  (await connection.getAllAsync('PRAGMA user_version', {}))[0].user_version;

beforeEach(async () => {
  connection = await openSqlJsConnection();
});

test.each(VERSIONS)(
  'opens version %i and keeps its queued reading',
  async version => {
    await applyMigrations(connection, MIGRATIONS.slice(0, 1));
    await connection.execAsync(VERSION_1_RECORDS);
    await applyMigrations(connection, MIGRATIONS.slice(0, version));

    const database = createDatabase(async () => connection);

    expect(
      await getReading(scopeToAccount(database, 'account'), 'reading'),
    ).toMatchObject({moisturePct: 30, status: 'pending'});
    expect(await getVersion()).toBe(MIGRATIONS.length);
  },
);

test('applies only the migrations after the stored version', async () => {
  await applyMigrations(connection, ['CREATE TABLE first (id)']);

  await applyMigrations(connection, [
    'CREATE TABLE first (id)',
    'CREATE TABLE second (id)',
  ]);

  expect(await getVersion()).toBe(2);
});

test('rolls back only the migration that fails', async () => {
  await expect(
    applyMigrations(connection, [
      'CREATE TABLE first (id)',
      'CREATE TABLE second (id); INVALID',
    ]),
  ).rejects.toThrow('syntax error');

  expect(await getVersion()).toBe(1);
  expect(
    await connection.getAllAsync('SELECT name FROM sqlite_schema', {}),
  ).toEqual([{name: 'first'}]);
});
