import {createHash} from 'node:crypto';

import * as cropWater from '@bhunadi/common/src/cropWater';
import * as riskLevel from '@bhunadi/common/src/riskLevel';
import * as soilTest from '@bhunadi/common/src/soilTest';
import * as soilTypes from '@bhunadi/common/src/soilTypes';
import * as waterStatus from '@bhunadi/common/src/waterStatus';
import * as fieldChecks from '@bhunadi/server/src/engine/parameters/fieldChecks';
import * as hosts from '@bhunadi/server/src/engine/parameters/hosts';
import * as nutrients from '@bhunadi/server/src/engine/parameters/nutrients';
import * as pathways from '@bhunadi/server/src/engine/parameters/pathways';
import * as regionalNutrients from '@bhunadi/server/src/engine/parameters/regionalNutrients';
import * as riskModifiers from '@bhunadi/server/src/engine/parameters/riskModifiers';
import * as salinity from '@bhunadi/server/src/engine/parameters/salinity';
import * as water from '@bhunadi/server/src/engine/parameters/water';

/** Increase this when an equation or a rule changes. The hash covers parameter changes. */
const METHOD_VERSION = '1.1.0';
const HASH_LENGTH = 8;

const PARAMETER_MODULES = [
  cropWater,
  riskLevel,
  soilTest,
  soilTypes,
  waterStatus,
  fieldChecks,
  hosts,
  nutrients,
  pathways,
  regionalNutrients,
  riskModifiers,
  salinity,
  water,
];

const hashParameters = (): string => {
  // Sorted, because the order of a module's exports depends on the loader.
  const serializedExports = PARAMETER_MODULES.flatMap(Object.entries)
    .filter(([, value]) => typeof value !== 'function')
    .map(entry => JSON.stringify(entry))
    .sort();
  return createHash('sha256')
    .update(serializedExports.join())
    .digest('hex')
    .slice(0, HASH_LENGTH);
};

export const MODEL_VERSION = `${METHOD_VERSION}+${hashParameters()}`;
