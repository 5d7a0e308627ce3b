import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {TRANSLATIONS} from '@bhunadi/mobile/src/translations/resources';
import {flattenBundle} from './flattenBundle';

const SOURCE_DIRECTORY = path.join(__dirname, '../mobile/src');

/** A dotted string or template literal, such as 'fields.title' or `states.${stateId}`. */
const KEY_LITERAL = /(?<=['`])\w+\.(?:[\w.]|\$\{.+?\})+(?=['`])/g;

const listKeyPatterns = () =>
  readdirSync(SOURCE_DIRECTORY, {recursive: true})
    .filter(fileName => /(?<!\.test)\.tsx?$/.test(fileName))
    .flatMap(
      fileName =>
        readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8').match(
          KEY_LITERAL,
        ) ?? [],
    )
    .map(
      literal =>
        new RegExp(`^${literal.replace(/\$\{.+?\}/g, '\\w+')}(_one|_other)?$`),
    );

test('the app uses every translation key', () => {
  const patterns = listKeyPatterns();

  const unusedKeys = Object.keys(flattenBundle(TRANSLATIONS.en)).filter(
    key => !patterns.some(pattern => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});
