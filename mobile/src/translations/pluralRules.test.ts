let i18n;

// Hermes has no Intl.PluralRules. Each test file has its own Intl object.
beforeAll(() => {
  delete Intl.PluralRules;
  ({i18n} = jest.requireActual('@bhunadi/mobile/src/translations/i18n'));
});

test.each([
  ['hi', 0, 'one'],
  ['hi', 1, 'one'],
  ['hi', 2, 'other'],
  ['pa', 0, 'one'],
  ['mr', 0, 'other'],
  ['en', 0, 'other'],
  ['en', 1, 'one'],
])(
  'without Intl.PluralRules, %s with count %d uses the form "%s"',
  (lng, count, form) => {
    const {exactUsedKey} = i18n.t('fields.count', {
      lng,
      count,
      returnDetails: true,
    });

    expect(exactUsedKey).toBe(`fields.count_${form}`);
  },
);
