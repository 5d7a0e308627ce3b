import bnAccount from '@bhunadi/server/src/translations/bn/account.json';
import bnReport from '@bhunadi/server/src/translations/bn/report.json';
import enAccount from '@bhunadi/server/src/translations/en/account.json';
import enReport from '@bhunadi/server/src/translations/en/report.json';
import guAccount from '@bhunadi/server/src/translations/gu/account.json';
import guReport from '@bhunadi/server/src/translations/gu/report.json';
import hiAccount from '@bhunadi/server/src/translations/hi/account.json';
import hiReport from '@bhunadi/server/src/translations/hi/report.json';
import knAccount from '@bhunadi/server/src/translations/kn/account.json';
import knReport from '@bhunadi/server/src/translations/kn/report.json';
import mrAccount from '@bhunadi/server/src/translations/mr/account.json';
import mrReport from '@bhunadi/server/src/translations/mr/report.json';
import paAccount from '@bhunadi/server/src/translations/pa/account.json';
import paReport from '@bhunadi/server/src/translations/pa/report.json';
import taAccount from '@bhunadi/server/src/translations/ta/account.json';
import taReport from '@bhunadi/server/src/translations/ta/report.json';
import teAccount from '@bhunadi/server/src/translations/te/account.json';
import teReport from '@bhunadi/server/src/translations/te/report.json';

export const resources = {
  en: {account: enAccount, report: enReport},
  hi: {account: hiAccount, report: hiReport},
  mr: {account: mrAccount, report: mrReport},
  gu: {account: guAccount, report: guReport},
  ta: {account: taAccount, report: taReport},
  te: {account: teAccount, report: teReport},
  kn: {account: knAccount, report: knReport},
  bn: {account: bnAccount, report: bnReport},
  pa: {account: paAccount, report: paReport},
};
