import fc from 'fast-check';

import {parseSampleLine} from '@bhunadi/mobile/src/model/sensor/parseSampleLine';
import {createLineSplitter} from '@bhunadi/mobile/src/services/sensor/lineSplitter';

test.each([
  ['M=23.4;EC=1.12;T=27.8', 23.4, 1.12, 27.8],
  ['M=23.4;EC=1.12;T=27.8\r', 23.4, 1.12, 27.8],
  ['  M= 3.4 ; EC= 1.12; T= 7.8 ', 3.4, 1.12, 7.8],
  ['M=0;EC=-0.00;T=-10', 0, 0, -10],
  ['M=100;EC=20;T=70', 100, 20, 70],
])('parses %j', (line, moisturePct, ecDsM, tempC) => {
  expect(parseSampleLine(line)).toEqual({
    kind: 'sample',
    sample: {moisturePct, ecDsM, tempC},
  });
});

test.each([
  'M=;EC=1;T=25',
  'M=30;EC= ;T=25',
  'M=30;EC=1;T=',
  'M=nan;EC=1;T=25',
  'M=30;EC=ovf;T=25',
  'M=30;EC=1;T=inf',
  'M=3e1;EC=1;T=25',
  'M=0x1E;EC=1;T=25',
  'M=30;EC=1;T=25.',
  'M=30;EC=1',
  '0.0;EC=1.00;T=25.0',
  'M=30;EC=1;T=25M=30;EC=1;T=25',
  'M=3\u00000;EC=1;T=25',
  '\uFFFDM=30;EC=1;T=25',
])('%j is malformed', line => {
  expect(parseSampleLine(line)).toEqual({kind: 'malformed'});
});

test.each([
  'M=140;EC=1;T=25',
  'M=-0.1;EC=1;T=25',
  'M=30;EC=20.01;T=25',
  'M=30;EC=-0.01;T=25',
  'M=30;EC=1;T=70.1',
  'M=30;EC=1;T=-10.1',
])('%j is out of range', line => {
  expect(parseSampleLine(line)).toEqual({kind: 'outOfRange'});
});

test.each(['', '\r', '  '])('%j is blank', line => {
  expect(parseSampleLine(line)).toEqual({kind: 'blank'});
});

const createValueArbitrary = (min: number, max: number) =>
  fc.integer({min: min * 100, max: max * 100}).map(value => value / 100);

const messageArbitrary = fc.record({
  noise: fc
    .uint8Array({maxLength: 400, size: 'max'})
    .map(bytes => String.fromCharCode(...bytes)),
  sample: fc.record({
    moisturePct: createValueArbitrary(0, 100),
    ecDsM: createValueArbitrary(0, 20),
    tempC: createValueArbitrary(-10, 70),
  }),
  terminator: fc.constantFrom('\n', '\r\n', ' \r\n'),
});

const parseStream = (stream: string, chunkLength: number) =>
  stream
    .match(new RegExp(`[^]{1,${chunkLength}}`, 'g'))!
    .flatMap(createLineSplitter())
    .map(line => parseSampleLine(line.text))
    .flatMap(line => (line.kind === 'sample' ? [line.sample] : []));

test('any chunking of a noisy stream yields exactly the samples that were sent', () => {
  const property = fc.property(
    fc.array(messageArbitrary, {minLength: 1}),
    fc.integer({min: 1, max: 600}),
    (messages, chunkLength) => {
      const stream = messages
        .map(
          ({noise, sample, terminator}) =>
            `${noise}\nM=${sample.moisturePct};EC=${sample.ecDsM};T=${sample.tempC}${terminator}`,
        )
        .join('');
      expect(parseStream(stream, chunkLength)).toEqual(
        messages.map(({sample}) => sample),
      );
    },
  );
  fc.assert(property, {seed: 1, numRuns: 200});
});
