import assert from 'node:assert/strict';

import {inspectAndroidExport} from '@bhunadi/dev/scripts/androidExport';

const DEVELOPMENT_PATH = /(^|\/)(dev|test)\/|\.test\./;

const checkAndroidBundle = async (): Promise<void> => {
  const {modulePaths} = await inspectAndroidExport(process.argv.slice(2));
  const ownPaths = modulePaths.filter(
    modulePath => !modulePath.includes('node_modules/'),
  );

  assert(
    ownPaths.includes('/mobile/index.ts'),
    'The source map does not list the production entry',
  );
  assert.deepEqual(
    ownPaths.filter(modulePath => DEVELOPMENT_PATH.test(modulePath)),
    [],
  );
  console.log(
    `The Android bundle has ${ownPaths.length} project modules, none from dev/ or test/.`,
  );
};

void checkAndroidBundle();
