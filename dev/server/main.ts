import {getDevDatabaseUrl} from '@bhunadi/dev/server/databases';
import {startDevServer} from '@bhunadi/dev/server/startDevServer';
import {
  CONSULTANT_EMAIL,
  FARMER_EMAIL,
  TEST_LOGIN_CODE,
} from '@bhunadi/dev/server/testLogins';
import {
  exitWithError,
  waitForShutdownSignal,
} from '@bhunadi/server/src/process';

const runDevServer = async (): Promise<void> => {
  const server = await startDevServer({
    databaseUrl: getDevDatabaseUrl(),
    host: process.env.HOST || undefined,
    port: Number(process.env.PORT || 3000),
  });
  console.log(`BhuNadi dev server: ${server.url}
Test logins, with the code ${TEST_LOGIN_CODE}:
  ${FARMER_EMAIL}      an empty account
  ${CONSULTANT_EMAIL}  a season of sample readings
The code for any other address is printed here.`);

  await waitForShutdownSignal();
  await server.close();
};

runDevServer().catch(exitWithError);
