import bn from '@bhunadi/mobile/src/translations/bn.json';
import en from '@bhunadi/mobile/src/translations/en.json';
import gu from '@bhunadi/mobile/src/translations/gu.json';
import hi from '@bhunadi/mobile/src/translations/hi.json';
import kn from '@bhunadi/mobile/src/translations/kn.json';
import mr from '@bhunadi/mobile/src/translations/mr.json';
import pa from '@bhunadi/mobile/src/translations/pa.json';
import ta from '@bhunadi/mobile/src/translations/ta.json';
import te from '@bhunadi/mobile/src/translations/te.json';

export const TRANSLATIONS = {en, hi, mr, gu, ta, te, kn, bn, pa};
