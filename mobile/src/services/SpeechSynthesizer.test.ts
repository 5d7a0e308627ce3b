import {createSpeechSynthesizer} from '@bhunadi/mobile/src/services/SpeechSynthesizer';
import {installSpeechDouble} from '@bhunadi/mobile/test/native/speech';

jest.mock(
  'expo-speech/build/ExponentSpeech',
  () => jest.requireActual('@bhunadi/mobile/test/native/speech').speechModule,
);

const HINDI_VOICE = {id: 'hi-in-local', language: 'hi'} as const;
const {findVoice, speakParagraphs, stopSpeaking} = createSpeechSynthesizer();

let speech: ReturnType<typeof installSpeechDouble>;
beforeEach(() => {
  speech = installSpeechDouble();
});

test('prefers an Indian voice', async () => {
  speech.voices = [
    {identifier: 'bn-bd-local', language: 'bn-BD'},
    {identifier: 'bn-in-local', language: 'bn-IN'},
  ];
  expect(await findVoice('bn')).toEqual({id: 'bn-in-local', language: 'bn'});
});

test('prefers a voice that works offline', async () => {
  speech.voices = [
    {identifier: 'hi-in-network', language: 'hi-IN'},
    {identifier: 'hi-in-local', language: 'hi-IN'},
  ];
  expect(await findVoice('hi')).toEqual(HINDI_VOICE);
});

test('finds no voice for a language that is not installed', async () => {
  speech.voices = [{identifier: 'hi-in-local', language: 'hi-IN'}];
  expect(await findVoice('pa')).toBeNull();
});

test('finds no voice when the engine cannot list its voices', async () => {
  speech.voices = null;
  expect(await findVoice('hi')).toBeNull();
});

test('passes the voice and a bare language subtag to the engine', () => {
  speakParagraphs(['एक'], HINDI_VOICE);
  expect(speech.queue[0].options).toMatchObject({
    language: 'hi',
    voice: 'hi-in-local',
  });
});

test('resolves when the last paragraph ends', async () => {
  const speechPromise = speakParagraphs(['एक', 'दो'], HINDI_VOICE);
  speech.endUtterances('Done');
  await expect(speechPromise).resolves.toBeUndefined();
});

test('resolves when speech is stopped', async () => {
  const speechPromise = speakParagraphs(['एक', 'दो'], HINDI_VOICE);
  await stopSpeaking();
  await expect(speechPromise).resolves.toBeUndefined();
});

test.each([
  ['with spaces', 'मिट्टी '.repeat(1500)],
  ['without spaces', 'क'.repeat(9000)],
])('speaks all of an overlong paragraph %s', (_name, paragraph) => {
  speakParagraphs([paragraph], HINDI_VOICE);
  expect(speech.queue.map(({text}) => text).join('')).toBe(paragraph);
});

test('an engine error rejects and cancels the remaining paragraphs', async () => {
  const speechPromise = speakParagraphs(['एक', 'दो'], HINDI_VOICE);
  speech.endUtterances('Error', 1);
  await expect(speechPromise).rejects.toThrow();
  expect(speech.queue).toEqual([]);
});
