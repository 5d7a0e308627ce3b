import {CROP_NAMES} from '@bhunadi/common/src/cropNames';
import {LANGUAGES} from '@bhunadi/common/src/languages';
import {TRANSLATIONS} from '@bhunadi/mobile/src/translations/resources';
import {resources} from '@bhunadi/server/src/translations/resources';
import {flattenBundle} from './flattenBundle';

const SCRIPTS = {
  en: 'Latin',
  hi: 'Devanagari',
  mr: 'Devanagari',
  gu: 'Gujarati',
  ta: 'Tamil',
  te: 'Telugu',
  kn: 'Kannada',
  bn: 'Bengali',
  pa: 'Gurmukhi',
};

const PLACEHOLDER = /{{.*?}}/g;

const createScriptPattern = script => new RegExp(`\\p{Script=${script}}`, 'u');

const listPlaceholders = text => (text.match(PLACEHOLDER) ?? []).sort().join();

const getDisplayedCropNames = language =>
  Object.fromEntries(
    Object.entries(CROP_NAMES[language]).map(([cropId, [name]]) => [
      cropId,
      name,
    ]),
  );

const loadTexts = language =>
  flattenBundle({
    app: TRANSLATIONS[language],
    server: resources[language],
    crops: getDisplayedCropNames(language),
  });

const englishTexts = loadTexts('en');

describe.each(LANGUAGES)('language %s', language => {
  const texts = loadTexts(language);
  const findKeys = predicate =>
    Object.keys(texts).filter(key => predicate(texts[key], key));

  test('has exactly the English keys', () => {
    expect(Object.keys(texts).sort()).toEqual(Object.keys(englishTexts).sort());
  });

  test('keeps every placeholder', () => {
    expect(
      findKeys(
        (text, key) =>
          listPlaceholders(text) !== listPlaceholders(englishTexts[key]),
      ),
    ).toEqual([]);
  });

  test('has its own script in every value', () => {
    const ownScript = createScriptPattern(SCRIPTS[language]);

    expect(
      findKeys(text => !ownScript.test(text.replace(PLACEHOLDER, ''))),
    ).toEqual([]);
  });

  test('has no letter of another Indic script', () => {
    const otherScripts = Object.values(SCRIPTS)
      .filter(script => script !== 'Latin' && script !== SCRIPTS[language])
      .map(createScriptPattern);

    expect(
      findKeys(text => otherScripts.some(script => script.test(text))),
    ).toEqual([]);
  });

  test('has only Latin digits', () => {
    expect(findKeys(text => /(?![0-9])\p{Nd}/u.test(text))).toEqual([]);
  });
});
