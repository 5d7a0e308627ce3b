import {createLineSplitter} from '@bhunadi/mobile/src/services/sensor/lineSplitter';

const splitChunks = (chunks: string[]) => chunks.flatMap(createLineSplitter());
const getTexts = (chunks: string[]) =>
  splitChunks(chunks).map(line => line.text);

test('joins a line that is split over chunks', () => {
  expect(getTexts(['M=3', '', '0.0\n'])).toEqual(['M=30.0']);
});

test('separates lines that are merged in one chunk', () => {
  expect(getTexts(['a\nb\nc'])).toEqual(['a', 'b']);
});

test('marks only the first line as possibly partial', () => {
  const lines = splitChunks(['a', '\nb\n', 'c\n']);
  expect(lines.map(line => line.mayBePartial)).toEqual([true, false, false]);
});

test('keeps a line of 256 bytes', () => {
  expect(getTexts(['x'.repeat(256), '\n'])).toEqual(['x'.repeat(256)]);
});

test('replaces a line of 257 bytes and continues with the next line', () => {
  expect(getTexts(['x'.repeat(257), '\na\n'])).toEqual(['\uFFFD', 'a']);
});

test('buffers at most 256 bytes of a stream that has no newline', () => {
  const [text] = getTexts([...Array(1000).fill('x'.repeat(100)), '\n']);
  expect(text.length).toBeLessThanOrEqual(256);
});
