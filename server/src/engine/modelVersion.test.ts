import {readdirSync} from 'node:fs';
import {join} from 'node:path';

import {MODEL_VERSION} from '@bhunadi/server/src/engine/modelVersion';

const MODULE_NAMES = [
  ...['cropWater', 'riskLevel', 'soilTest', 'soilTypes', 'waterStatus'].map(
    name => `@bhunadi/common/src/${name}`,
  ),
  ...readdirSync(join(__dirname, 'parameters')).map(
    fileName => `@bhunadi/server/src/engine/parameters/${fileName}`,
  ),
];

const loadModelVersion = (moduleName, changedExports) => {
  jest.resetModules();
  jest.doMock(moduleName, () => ({
    __esModule: true,
    ...jest.requireActual(moduleName),
    ...changedExports,
  }));
  const {MODEL_VERSION: version} = jest.requireActual(
    '@bhunadi/server/src/engine/modelVersion',
  );
  jest.dontMock(moduleName);
  return version;
};

test('the version is a method version and a parameter hash', () => {
  expect(MODEL_VERSION).toMatch(/^\d+\.\d+\.\d+\+[0-9a-f]{8}$/);
});

test.each(MODULE_NAMES)(
  'every parameter of %s changes the version',
  moduleName => {
    const unchangedVersion = loadModelVersion(moduleName, {});
    const ignoredNames = Object.entries(jest.requireActual(moduleName))
      .filter(([, value]) => typeof value !== 'function')
      .map(([name]) => name)
      .filter(
        name =>
          loadModelVersion(moduleName, {[name]: 'changed'}) ===
          unchangedVersion,
      );
    expect(ignoredNames).toEqual([]);
  },
);
