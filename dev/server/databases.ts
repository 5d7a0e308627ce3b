import {randomBytes} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';

import {Client, escapeIdentifier, type QueryResult} from 'pg';

import {describeDatabaseError} from '@bhunadi/server/src/database/databaseErrors';

type TemporaryDatabase = {
  name: string;
  databaseUrl: string;
  drop: () => Promise<void>;
};

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

/** Debian accepts the OS user without a password only on its socket; Homebrew also does on localhost. */
const getLocalDatabaseUrl = (): string => {
  const url = new URL('postgresql://localhost/bhunadi_dev');
  url.username = userInfo().username;
  if (existsSync(`${DEBIAN_SOCKET_DIRECTORY}/.s.PGSQL.5432`)) {
    url.searchParams.set('host', DEBIAN_SOCKET_DIRECTORY);
  }
  return url.href;
};

export const getDevDatabaseUrl = (): string => {
  const databaseUrl = process.env.DATABASE_URL || getLocalDatabaseUrl();
  if (!URL.canParse(databaseUrl)) {
    throw new Error(
      'DATABASE_URL must be a URL of the form postgresql://user:password@host/database',
    );
  }
  return databaseUrl;
};

const replaceDatabaseName = (databaseUrl: string, name: string): string => {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
};

/** Runs a statement in the maintenance database of the server at databaseUrl. */
const runAdminQuery = async (
  databaseUrl: string,
  text: string,
  values?: string[],
): Promise<QueryResult> => {
  const client = new Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 5000,
  });
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (cause) {
    throw new Error(
      `Cannot use PostgreSQL (${describeDatabaseError(cause)}). Start it with a role that can create databases ` +
        `(Debian: sudo -u postgres createuser --createdb ${userInfo().username}), or set DATABASE_URL.`,
      {cause},
    );
  } finally {
    await client.end();
  }
};

const createDatabase = async (
  databaseUrl: string,
  name: string,
  templateName = 'template0',
): Promise<void> => {
  await runAdminQuery(
    databaseUrl,
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
};

export const createDatabaseIfMissing = async (
  databaseUrl: string,
): Promise<void> => {
  const name = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const {rowCount} = await runAdminQuery(
    databaseUrl,
    'SELECT FROM pg_database WHERE datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await createDatabase(databaseUrl, name);
  }
};

/** Creates an empty database, or a copy of templateName, on the dev database's server. */
export const createTemporaryDatabase = async (
  templateName?: string,
): Promise<TemporaryDatabase> => {
  const devDatabaseUrl = getDevDatabaseUrl();
  const name = `bhunadi_temporary_${randomBytes(6).toString('hex')}`;
  await createDatabase(devDatabaseUrl, name, templateName);
  return {
    name,
    databaseUrl: replaceDatabaseName(devDatabaseUrl, name),
    drop: async () => {
      await runAdminQuery(
        devDatabaseUrl,
        `DROP DATABASE ${escapeIdentifier(name)} WITH (FORCE)`,
      );
    },
  };
};
