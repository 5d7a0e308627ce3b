import {configureStore} from '@reduxjs/toolkit';

import {receiveLine} from '@bhunadi/mobile/src/model/sensor/receiveLine';
import {
  selectCanCapture,
  selectCaptureWarning,
  selectIsConnectionWeak,
  selectIsStableInSoil,
  selectIsValueStable,
  selectLatestValue,
} from '@bhunadi/mobile/src/model/sensor/sampleSelectors';
import {
  clearSamples,
  sampleSlice,
} from '@bhunadi/mobile/src/model/sensor/sampleSlice';
import {selectCapture} from '@bhunadi/mobile/src/model/sensor/selectCapture';
import {sensorSlice} from '@bhunadi/mobile/src/model/sensor/sensorSlice';

const LINE = 'M=30.0;EC=1.10;T=25.1';
const AIR_LINE = 'M=2.9;EC=0.01;T=31';
const OUT_OF_RANGE_LINE = 'M=140;EC=1;T=25';
const BAD_LINE = 'M=nan';

const repeatLine = (line: string, count: number): string[] =>
  Array(count).fill(line);

const createStoreWithLines = (lines: string[]) => {
  const store = configureStore({
    reducer: {samples: sampleSlice.reducer, sensor: sensorSlice.reducer},
  });
  lines.forEach((text, index) =>
    store.dispatch(receiveLine({text, mayBePartial: index === 0})),
  );
  return store;
};

const receiveLines = (lines: string[]) =>
  createStoreWithLines(lines).getState();

describe('capture', () => {
  test.each([
    [4, false],
    [5, true],
  ])('with %d valid samples, canCapture is %s', (count, expected) => {
    expect(selectCanCapture(receiveLines(repeatLine(LINE, count)))).toBe(
      expected,
    );
  });

  test('dropped lines do not count towards the five samples', () => {
    const state = receiveLines([
      ...repeatLine(LINE, 4),
      BAD_LINE,
      OUT_OF_RANGE_LINE,
    ]);
    expect(selectCapture(state)).toBeNull();
  });

  test('is the rounded average of the last five samples', () => {
    const state = receiveLines([
      AIR_LINE,
      ...repeatLine(LINE, 4),
      'M=31.111;EC=1.1111;T=26.111',
    ]);
    expect(selectCapture(state)).toMatchObject({
      moisturePct: 30.22,
      ecDsM: 1.102,
      tempC: 25.3,
      sampleCount: 5,
    });
  });

  test('excludes the samples from before clearSamples', () => {
    const store = createStoreWithLines(repeatLine(LINE, 5));
    store.dispatch(clearSamples());
    expect(selectCapture(store.getState())).toBeNull();
  });
});

test('an out-of-range sample does not change the latest value', () => {
  expect(
    selectLatestValue(receiveLines([LINE, OUT_OF_RANGE_LINE]), 'moisturePct'),
  ).toBe(30);
});

test('the state does not grow with the line count', () => {
  expect(receiveLines(repeatLine(LINE, 200))).toEqual(
    receiveLines(repeatLine(LINE, 20)),
  );
});

describe('stability', () => {
  test.each([
    ['moisturePct', 'M=31.9;EC=1.10;T=25.1', true],
    ['moisturePct', 'M=32.0;EC=1.10;T=25.1', false],
    ['ecDsM', 'M=30;EC=1.14;T=25.1', true],
    ['ecDsM', 'M=30;EC=1.15;T=25.1', false],
    ['tempC', 'M=30;EC=1.10;T=25.3', true],
    ['tempC', 'M=30;EC=1.10;T=25.4', false],
  ] as const)(
    '%s with a fifth sample of %s is stable: %s',
    (name, line, expected) => {
      expect(
        selectIsValueStable(receiveLines([...repeatLine(LINE, 4), line]), name),
      ).toBe(expected);
    },
  );

  test.each([
    ['five equal samples', true, repeatLine(LINE, 5)],
    ['four equal samples', false, repeatLine(LINE, 4)],
    ['a probe in air', false, repeatLine(AIR_LINE, 5)],
    [
      'one unstable value',
      false,
      [...repeatLine(LINE, 4), 'M=30;EC=1.10;T=26'],
    ],
  ])('with %s, isStableInSoil is %s', (_name, expected, lines) => {
    expect(selectIsStableInSoil(receiveLines(lines))).toBe(expected);
  });

  test.each([
    ['a probe in air', 'sensorInAir', repeatLine(AIR_LINE, 5)],
    [
      'a probe that was just inserted',
      'unstable',
      [AIR_LINE, ...repeatLine(LINE, 4)],
    ],
    ['3% moisture', null, repeatLine('M=3;EC=0.01;T=31', 5)],
    ['an EC of 0.02', null, repeatLine('M=2;EC=0.02;T=31', 5)],
  ])('the capture warning for %s is %s', (_name, expected, lines) => {
    expect(selectCaptureWarning(receiveLines(lines))).toBe(expected);
  });
});

describe('weak connection', () => {
  test.each([
    [3, 1, false],
    [1, 4, false],
    [2, 3, true],
    [4, 16, false],
    [5, 15, true],
  ])(
    '%d bad lines after %d good lines: %s',
    (badCount, goodCount, expected) => {
      const state = receiveLines([
        ...repeatLine(LINE, goodCount),
        ...repeatLine(BAD_LINE, badCount),
      ]);
      expect(selectIsConnectionWeak(state)).toBe(expected);
    },
  );

  test.each([
    ['blank lines', [LINE, ...repeatLine('\r', 9)]],
    ['out-of-range samples', repeatLine(OUT_OF_RANGE_LINE, 9)],
    ['a partial first line', ['T=25', BAD_LINE, ...repeatLine(LINE, 4)]],
    [
      'bad lines before the last 20',
      [...repeatLine(BAD_LINE, 50), ...repeatLine(LINE, 16)],
    ],
  ])('is not caused by %s', (_name, lines) => {
    expect(selectIsConnectionWeak(receiveLines(lines))).toBe(false);
  });
});
