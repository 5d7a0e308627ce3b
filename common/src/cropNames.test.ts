import {CROP_NAMES, resolveCropId} from '@bhunadi/common/src/cropNames';
import {CROP_IDS} from '@bhunadi/common/src/crops';
import {LANGUAGES} from '@bhunadi/common/src/languages';

test.each(LANGUAGES)(
  'language %s resolves every crop name to its own crop',
  language => {
    const ambiguousNames = CROP_IDS.flatMap(cropId =>
      CROP_NAMES[language][cropId].filter(
        name => resolveCropId(name) !== cropId,
      ),
    );

    expect(ambiguousNames).toEqual([]);
  },
);

test.each([
  ['pigeonPea', 'pigeonPea'],
  ['TOMATO', 'tomato'],
  ['  Pigeon-pea ', 'pigeonPea'],
  ['Lady’s Finger', 'okra'],
  ['टमाटर', 'tomato'],
  ['தக்காளி', 'tomato'],
  ['गेहूँ', 'wheat'],
  ['गेहूं', 'wheat'],
  ['प्याज़', 'onion'],
  ['प्याज', 'onion'],
])('"%s" resolves to %s', (text, expectedCropId) => {
  expect(resolveCropId(text)).toBe(expectedCropId);
});

test.each(['dragon fruit', 'sweet potato', '', '__proto__', null])(
  '%p resolves to no crop',
  text => {
    expect(resolveCropId(text)).toBeNull();
  },
);
