import {openDatabaseAsync} from 'expo-sqlite';

import {
  createDatabase,
  type Database,
} from '@bhunadi/mobile/src/persistence/Database';

export const openDatabase = (): Database =>
  createDatabase(() => openDatabaseAsync('bhunadi.db'));
