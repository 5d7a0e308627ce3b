import {LANGUAGES} from '@bhunadi/common/src/languages';
import {
  formatDate,
  formatDateTime,
  formatIsoDate,
} from '@bhunadi/mobile/src/translations/formatDate';
import {i18n} from '@bhunadi/mobile/src/translations/i18n';

const getTimestamp = (localTime: string) =>
  new Date(`2026-03-09T${localTime}`).toISOString();

test.each([
  ['en', /^9 Mar 2026$/],
  ['mr', /^9 \p{Script=Devanagari}+ 2026$/u],
  ['pa', /^9 \p{Script=Gurmukhi}+ 2026$/u],
])('writes the month in the script of %s', (language, pattern) => {
  expect(formatDate('2026-03-09', i18n.getFixedT(language))).toMatch(pattern);
});

test.each(LANGUAGES)('uses Latin digits in %s', language => {
  const text = formatDateTime(getTimestamp('14:05'), i18n.getFixedT(language));

  expect(text.match(/\p{Nd}+/gu)).toEqual(['9', '2026', '2', '05']);
});

test.each([
  ['00:00', '12:00 am'],
  ['11:59', '11:59 am'],
  ['12:00', '12:00 pm'],
  ['23:59', '11:59 pm'],
])('writes the local time %s as %s', (localTime, expected) => {
  expect(formatDateTime(getTimestamp(localTime), i18n.t)).toBe(
    `9 Mar 2026, ${expected}`,
  );
});

test.each(['00:00', '23:59'])(
  'formatIsoDate keeps the local date at %s',
  localTime => {
    expect(formatIsoDate(new Date(getTimestamp(localTime)))).toBe('2026-03-09');
  },
);

test.each([
  ['17:59', 'বিকেল'],
  ['18:00', 'সন্ধ্যা'],
])('Bengali names the day period of %s as %s', (localTime, expectedPeriod) => {
  expect(
    formatDateTime(getTimestamp(localTime), i18n.getFixedT('bn')),
  ).toContain(expectedPeriod);
});
