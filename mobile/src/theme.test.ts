import {colors, tones} from '@bhunadi/mobile/src/theme';

const MIN_TEXT_CONTRAST = 7;

/** The relative luminance of a #RRGGBB colour, as WCAG 2 defines it. */
const getLuminance = (color: string) => {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const value = parseInt(hex, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const getContrast = (...colorPair: [string, string]) => {
  const luminances = colorPair.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

test('the contrast formula gives 21 for black on white', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test.each([
  ['text', 'surface'],
  ['text', 'background'],
  ['text', 'inputFill'],
  ['secondaryText', 'surface'],
  ['secondaryText', 'background'],
  ['secondaryText', 'inputFill'],
  ['primary', 'surface'],
  ['primaryDark', 'surface'],
  ['primaryDark', 'background'],
  ['primaryDark', 'primaryLight'],
  ['inverseText', 'primary'],
  ['inverseText', 'primaryDark'],
])('%s on %s has a contrast of 7:1', (foreground, background) => {
  expect(
    getContrast(colors[foreground], colors[background]),
  ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test.each(Object.keys(tones))('the %s tone has a contrast of 7:1', tone => {
  const {foreground, background} = tones[tone];

  expect(getContrast(foreground, background)).toBeGreaterThanOrEqual(
    MIN_TEXT_CONTRAST,
  );
});
