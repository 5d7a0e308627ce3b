import {createDatabase} from '@bhunadi/mobile/src/persistence/Database';
import {openSqlJsConnection} from '@bhunadi/mobile/test/fixtures/sqlJsConnection';

let database;

const insertAccount = (target, id) =>
  target.runStatement('INSERT INTO accounts (id) VALUES (:id)', {id});
const listAccounts = () => database.queryRows('SELECT id FROM accounts');

const runFailingTransaction = () =>
  database
    .runTransaction(async transaction => {
      await insertAccount(transaction, 'rolled back');
      await new Promise(resolve => setTimeout(resolve));
      throw new Error('Task failure');
    })
    .catch(() => {});

beforeEach(() => {
  database = createDatabase(openSqlJsConnection);
});

test.each([
  ['foreign_keys', 1],
  ['journal_mode', 'wal'],
])('sets %s to %s', async (pragma, value) => {
  expect(await database.queryRows(`PRAGMA ${pragma}`)).toEqual([
    {[pragma]: value},
  ]);
});

test('opens one connection, on first use', async () => {
  const openConnection = jest.fn(openSqlJsConnection);
  database = createDatabase(openConnection);
  expect(openConnection).not.toHaveBeenCalled();

  await Promise.all([listAccounts(), listAccounts()]);

  expect(openConnection).toHaveBeenCalledTimes(1);
});

test('opens again after a failure to open', async () => {
  database = createDatabase(
    jest.fn(openSqlJsConnection).mockRejectedValueOnce(new Error('I/O error')),
  );

  await expect(listAccounts()).rejects.toMatchObject({code: 'storage'});
  expect(await listAccounts()).toEqual([]);
});

test('does not roll back a concurrent write with a failed transaction', async () => {
  await Promise.all([runFailingTransaction(), insertAccount(database, 'kept')]);

  expect(await listAccounts()).toEqual([{id: 'kept'}]);
});

test('does not show uncommitted rows to a concurrent query', async () => {
  const [, accounts] = await Promise.all([
    runFailingTransaction(),
    listAccounts(),
  ]);

  expect(accounts).toEqual([]);
});

test('runs concurrent transactions one after the other', async () => {
  await Promise.all([
    runFailingTransaction(),
    database.runTransaction(transaction => insertAccount(transaction, 'kept')),
  ]);

  expect(await listAccounts()).toEqual([{id: 'kept'}]);
});

test('reports a full disk as a storage error and stays usable', async () => {
  await database.queryRows('PRAGMA max_page_count = 1');

  await expect(
    database.runTransaction(transaction =>
      insertAccount(transaction, 'x'.repeat(100_000)),
    ),
  ).rejects.toMatchObject({
    code: 'storage',
    message: expect.stringContaining('full'),
  });
  expect(await listAccounts()).toEqual([]);
});
