import type {SensorLine} from '@bhunadi/mobile/src/services/sensor/SensorLink';

/** The stream is decoded as ASCII, so one character is one byte. */
const MAX_LINE_LENGTH = 256;

/** Replaces the text of an overlong line, so that no part of that line parses as a sample. */
const OVERFLOW_MARKER = '\uFFFD';

/** Returns a function that takes the next chunk and returns the lines that it completes. */
export const createLineSplitter = (): ((chunk: string) => SensorLine[]) => {
  let unterminatedText = '';
  let lineCount = 0;

  return chunk => {
    const texts = (unterminatedText + chunk)
      .split('\n')
      .map(text => (text.length > MAX_LINE_LENGTH ? OVERFLOW_MARKER : text));
    unterminatedText = texts.pop() ?? '';

    const lines = texts.map((text, index) => ({
      text,
      mayBePartial: lineCount + index === 0,
    }));
    lineCount += lines.length;
    return lines;
  };
};
