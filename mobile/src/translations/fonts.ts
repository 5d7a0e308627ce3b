import {NotoSansBengali_400Regular} from '@expo-google-fonts/noto-sans-bengali/400Regular';
import {NotoSansBengali_700Bold} from '@expo-google-fonts/noto-sans-bengali/700Bold';
import {NotoSansDevanagari_400Regular} from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import {NotoSansDevanagari_700Bold} from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import {NotoSansGujarati_400Regular} from '@expo-google-fonts/noto-sans-gujarati/400Regular';
import {NotoSansGujarati_700Bold} from '@expo-google-fonts/noto-sans-gujarati/700Bold';
import {NotoSansGurmukhi_400Regular} from '@expo-google-fonts/noto-sans-gurmukhi/400Regular';
import {NotoSansGurmukhi_700Bold} from '@expo-google-fonts/noto-sans-gurmukhi/700Bold';
import {NotoSansKannada_400Regular} from '@expo-google-fonts/noto-sans-kannada/400Regular';
import {NotoSansKannada_700Bold} from '@expo-google-fonts/noto-sans-kannada/700Bold';
import {NotoSansTamil_400Regular} from '@expo-google-fonts/noto-sans-tamil/400Regular';
import {NotoSansTamil_700Bold} from '@expo-google-fonts/noto-sans-tamil/700Bold';
import {NotoSansTelugu_400Regular} from '@expo-google-fonts/noto-sans-telugu/400Regular';
import {NotoSansTelugu_700Bold} from '@expo-google-fonts/noto-sans-telugu/700Bold';
import {OpenSans_400Regular} from '@expo-google-fonts/open-sans/400Regular';
import {OpenSans_700Bold} from '@expo-google-fonts/open-sans/700Bold';

import type {Language} from '@bhunadi/common/src/languages';

type FontWeight = 'regular' | 'bold';

const FONT_ASSETS = {
  Latin: {regular: OpenSans_400Regular, bold: OpenSans_700Bold},
  Bengali: {regular: NotoSansBengali_400Regular, bold: NotoSansBengali_700Bold},
  Devanagari: {
    regular: NotoSansDevanagari_400Regular,
    bold: NotoSansDevanagari_700Bold,
  },
  Gujarati: {
    regular: NotoSansGujarati_400Regular,
    bold: NotoSansGujarati_700Bold,
  },
  Gurmukhi: {
    regular: NotoSansGurmukhi_400Regular,
    bold: NotoSansGurmukhi_700Bold,
  },
  Kannada: {regular: NotoSansKannada_400Regular, bold: NotoSansKannada_700Bold},
  Tamil: {regular: NotoSansTamil_400Regular, bold: NotoSansTamil_700Bold},
  Telugu: {regular: NotoSansTelugu_400Regular, bold: NotoSansTelugu_700Bold},
};

const FONT_SCRIPTS: Record<Language, keyof typeof FONT_ASSETS> = {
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

export const getFontFamily = (language: Language, weight: FontWeight): string =>
  `${FONT_SCRIPTS[language]}-${weight}`;

export const getFontSources = (language: Language): Record<string, number> => {
  const {regular, bold} = FONT_ASSETS[FONT_SCRIPTS[language]];
  return {
    [getFontFamily(language, 'regular')]: regular,
    [getFontFamily(language, 'bold')]: bold,
  };
};
