import enAccount from '@bhunadi/server/src/translations/en/account.json';
import enReport from '@bhunadi/server/src/translations/en/report.json';

export const resources = {
  en: {account: enAccount, report: enReport},
};
