export const LANGUAGES = [
  'en',
  'hi',
  'mr',
  'gu',
  'ta',
  'te',
  'kn',
  'bn',
  'pa',
] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language's name in that language. These are never translated. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hi: 'हिन्दी',
  mr: 'मराठी',
  gu: 'ગુજરાતી',
  ta: 'தமிழ்',
  te: 'తెలుగు',
  kn: 'ಕನ್ನಡ',
  bn: 'বাংলা',
  pa: 'ਪੰਜਾਬੀ',
};

export const isLanguage = (value: unknown): value is Language =>
  LANGUAGES.some(language => language === value);
