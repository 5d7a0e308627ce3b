import {LANGUAGES} from '@bhunadi/common/src/languages';
import {formatSharedSummary} from '@bhunadi/mobile/src/model/diagnosis/sharedSummary';
import {buildAnalysisResult} from '@bhunadi/mobile/test/fixtures/analysisResult';
import {buildField, buildReading} from '@bhunadi/mobile/test/fixtures/records';

const SERVER_TEXT = '…';
const UNTRANSLATED_NAMES = /https:\S+|Open-Meteo\.com/g;

/** Longer than any unit or chemical symbol. */
const LATIN_WORD = /[a-z]{3,}/gi;

const buildDetailWithoutText = language => {
  const field = buildField({name: '1'});
  const {risks, nutrients, irrigation} = buildAnalysisResult();
  const diagnosis = buildAnalysisResult({
    language,
    summary: SERVER_TEXT,
    naClAdvice: SERVER_TEXT,
    recommendedActions: [SERVER_TEXT],
    irrigation: {...irrigation, advice: SERVER_TEXT},
    risks: risks.map(risk => ({...risk, interpretation: SERVER_TEXT})),
    nutrients: nutrients.map(row => ({...row, advice: SERVER_TEXT})),
  });
  return {field, reading: buildReading(field), diagnosis};
};

test.each(LANGUAGES.filter(language => language !== 'en'))(
  'a summary in %s has no English word while the app is in English',
  language => {
    const text = formatSharedSummary(buildDetailWithoutText(language), 'आशा');

    expect(text.replace(UNTRANSLATED_NAMES, '').match(LATIN_WORD)).toBeNull();
  },
);
