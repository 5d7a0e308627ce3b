import {createTemporaryDatabase} from '@bhunadi/dev/server/databases';
import {migrateDatabase} from '@bhunadi/server/src/database/migrateDatabase';
import {exitWithError} from '@bhunadi/server/src/process';

/** Migrates one template database per run. Each test file works on its own copy. */
export default async function createTemplateDatabase() {
  const template = await createTemporaryDatabase().catch(exitWithError);
  await migrateDatabase(template.databaseUrl).catch(async error => {
    await template.drop();
    throw error;
  });
  process.env.TEMPLATE_DATABASE_NAME = template.name;
  globalThis.templateDatabase = template;
}
