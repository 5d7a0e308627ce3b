/** The digits of Devanagari, Bengali, Gurmukhi, Gujarati, Tamil, Telugu and Kannada. */
const INDIC_DIGIT = /[०-९০-৯੦-੯૦-૯௦-௯౦-౯೦-೯]/g;

/** Each of these scripts has a block of 128 code points, with zero at the same offset. */
const SCRIPT_BLOCK_SIZE = 128;
const ZERO_OFFSET = 0x66;

const UNICODE_MINUS = '\u2212';

/** Invisible characters, such as the direction marks in text copied from a chat. */
const FORMAT_CHARACTER = /\p{Cf}/gu;

/** 1,000 or 1,00,000, with an optional fraction. */
const GROUPED_NUMBER = /^[+-]?[1-9]\d{0,2}(,\d{2,3})*,\d{3}(\.\d*)?$/;
/** 25, 2.5, 2,5, .5 or 2. */
const DECIMAL_NUMBER = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)$/;

const convertToLatinDigits = (text: string): string =>
  text.replace(INDIC_DIGIT, digit =>
    String((digit.charCodeAt(0) % SCRIPT_BLOCK_SIZE) - ZERO_OFFSET),
  );

export const normalizeNumericText = (text: string): string =>
  convertToLatinDigits(text)
    .replaceAll(UNICODE_MINUS, '-')
    .replace(FORMAT_CHARACTER, '')
    .trim();

/** Returns null for blank text, and NaN for text that is not one number. */
export const parseTypedNumber = (typedText: string): number | null => {
  const text = normalizeNumericText(typedText);
  if (text === '') {
    return null;
  }
  if (GROUPED_NUMBER.test(text)) {
    return Number(text.replaceAll(',', ''));
  }
  return DECIMAL_NUMBER.test(text) ? Number(text.replace(',', '.')) : NaN;
};

/** The inverse of parseTypedNumber. It never uses exponent notation. */
export const formatTypedNumber = (value: number | null | undefined): string =>
  value?.toLocaleString('en-US', {
    useGrouping: false,
    maximumFractionDigits: 7,
  }) ?? '';
