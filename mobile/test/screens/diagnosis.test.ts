import {screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {LANGUAGE_NAMES} from '@bhunadi/common/src/languages';
import {i18n} from '@bhunadi/mobile/src/translations/i18n';
import {TRANSLATIONS} from '@bhunadi/mobile/src/translations/resources';
import {openDiagnosis} from '@bhunadi/mobile/test/app/openScreen';
import {services} from '@bhunadi/mobile/test/app/renderApp';
import {getTimestamp} from '@bhunadi/mobile/test/app/storedRecords';
import {
  getCard,
  getTitle,
  tapControl,
  tapControls,
} from '@bhunadi/mobile/test/app/userActions';
import {createFakeSpeechSynthesizer} from '@bhunadi/mobile/test/fakes/fakeSpeechSynthesizer';
import {buildAnalysisResult} from '@bhunadi/mobile/test/fixtures/analysisResult';

const SUMMARY = buildAnalysisResult().summary;

const rerunInTamil = () =>
  tapControls('Re-run in another language', LANGUAGE_NAMES.ta);

describe('content', () => {
  test('shows the weather that the analysis used', async () => {
    await openDiagnosis();

    expect(getCard('Weather').getByText('12 mm')).toBeOnTheScreen();
  });

  test('the weather has a link to its source', async () => {
    await openDiagnosis();

    await tapControl(/Open-Meteo.com weather data \(CC BY 4.0\)/);

    expect(Linking.openURL).toHaveBeenCalledWith(
      'https://open-meteo.com/en/licence',
    );
  });

  test.each([
    ['without', {lat: null, lon: null}, /^Add this field's location/],
    ['with', {}, /^Tap Re-run to try again/],
  ])(
    '"Weather not included" says what to do for a field %s a location',
    async (_case, field, advice) => {
      await openDiagnosis({field, diagnosis: {weather: null, climate: null}});

      expect(
        getCard('Weather not included').getByText(advice),
      ).toBeOnTheScreen();
    },
  );

  test('each nutrient is marked as a lab result or an estimate', async () => {
    const [nitrogen, ...otherRows] = buildAnalysisResult().nutrients;

    await openDiagnosis({
      diagnosis: {
        nutrients: [{...nitrogen, dataSource: 'labTest'}, ...otherRows],
      },
    });

    expect(
      screen.getByRole('listitem', {name: 'Nitrogen (N)'}),
    ).toHaveTextContent(/Lab result/);
    expect(screen.getAllByText('Estimate')).toHaveLength(11);
  });

  test('irrigation advice shows its action and depth', async () => {
    await openDiagnosis({
      diagnosis: {
        irrigation: {
          action: 'irrigateNow',
          depthMm: 25,
          advice: 'Water today.',
        },
      },
    });

    expect(getCard('Irrigation').getByText('Water now')).toBeOnTheScreen();
    expect(getCard('Irrigation').getByText('25 mm')).toBeOnTheScreen();
  });

  test('TalkBack reads a score once, and not as the percentage of a progress bar', async () => {
    await openDiagnosis({diagnosis: {riskScores: {rootRot: 70}}});

    expect(screen.getByLabelText('Score 70 out of 100')).toBeOnTheScreen();
    expect(screen.queryAllByRole('progressbar')).toHaveLength(0);
  });
});

describe('Re-run', () => {
  test('shows the new diagnosis', async () => {
    services.analysisApi.setBehavior({result: {summary: 'New summary.'}});
    await openDiagnosis();

    await tapControl('Re-run');

    expect(screen.getByText('New summary.')).toBeOnTheScreen();
  });

  test('a failure keeps the earlier diagnosis readable', async () => {
    services.analysisApi.setBehavior({errorCode: 'serverError'});
    await openDiagnosis();

    await tapControl('Re-run');

    expect(screen.getByText(/^BhuNadi has a problem/)).toBeOnTheScreen();
    expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
  });

  test('the earlier diagnosis stays reachable, marked as earlier', async () => {
    services.analysisApi.setBehavior({result: {summary: 'New summary.'}});
    await openDiagnosis({diagnosis: {createdAt: getTimestamp('2026-06-15')}});

    await tapControls('Re-run', '15 Jun 2026, 9:00 am');

    expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
    expect(screen.getByText(/^This is an earlier diagnosis/)).toBeOnTheScreen();
  });

  test("in another language, it keeps the app's language", async () => {
    await openDiagnosis();

    await rerunInTamil();

    expect(services.analysisApi.requests).toMatchObject([{language: 'ta'}]);
    expect(getTitle()).toBe('Diagnosis');
  });

  test('Retry keeps the language of the failed request', async () => {
    services.analysisApi.setBehavior({errorCode: 'serverError'});
    await openDiagnosis();
    await rerunInTamil();

    await tapControl('Retry');

    expect(services.analysisApi.requests).toMatchObject([
      {language: 'ta'},
      {language: 'ta'},
    ]);
  });

  test("an old diagnosis keeps its language and font until a Re-run in the app's", async () => {
    await openDiagnosis({
      diagnosis: {language: 'ta', summary: 'மண் ஈரமாக உள்ளது.'},
    });
    expect(screen.getByText('மண் ஈரமாக உள்ளது.')).toHaveStyle({
      fontFamily: 'Tamil-regular',
    });

    await tapControl('Re-run');

    expect(screen.getByText(SUMMARY)).toHaveStyle({
      fontFamily: 'Latin-regular',
    });
  });
});

describe('Share', () => {
  test('sends the values and risks with bold headings for WhatsApp', async () => {
    await openDiagnosis({diagnosis: {riskScores: {rootRot: 70}}});

    await tapControl('Share');

    expect(services.shareSheet.sharedTexts[0].split('\n')).toEqual(
      expect.arrayContaining([
        'North plot · Tomato',
        SUMMARY,
        'Moisture: 30.0\u00A0%',
        '*Fungal root rot*: High (70/100)',
        '- Zinc (Zn): *Adequate* (Estimate) – Advice for Zn.',
      ]),
    );
  });

  test("ends with the disclaimer and the sender, in the diagnosis's language", async () => {
    await openDiagnosis();
    await rerunInTamil();

    await tapControl('Share');

    expect(services.shareSheet.sharedTexts[0].split('\n\n').slice(-2)).toEqual([
      TRANSLATIONS.ta.disclaimer.full,
      i18n.t('diagnosis.sentBy', {lng: 'ta', name: 'asha'}),
    ]);
  });
});

describe('Read aloud', () => {
  test("speaks the summary, actions and disclaimer in the diagnosis's language", async () => {
    await openDiagnosis({
      diagnosis: {
        language: 'hi',
        summary: 'सारांश',
        recommendedActions: ['पानी दें'],
      },
    });

    await tapControl('Read aloud');

    expect(services.speechSynthesizer.utterances).toMatchObject([
      {
        paragraphs: ['सारांश', 'पानी दें', TRANSLATIONS.hi.disclaimer.full],
        voice: {language: 'hi'},
      },
    ]);
  });

  test.each(['Stop reading', 'Back', 'Compare diagnoses'])(
    'stops after a tap on "%s"',
    async controlName => {
      await openDiagnosis();
      await tapControl('Read aloud');
      expect(services.speechSynthesizer.isSpeaking()).toBe(true);

      await tapControl(controlName);

      expect(services.speechSynthesizer.isSpeaking()).toBe(false);
    },
  );

  test('explains a missing voice and uses no other', async () => {
    services.speechSynthesizer = createFakeSpeechSynthesizer(['en']);
    await openDiagnosis({diagnosis: {language: 'ta'}});

    await tapControl('Read aloud');

    expect(screen.getByText(/^This phone has no voice/)).toBeOnTheScreen();
    expect(services.speechSynthesizer.utterances).toEqual([]);
  });
});
