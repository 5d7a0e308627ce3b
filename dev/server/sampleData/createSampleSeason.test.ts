import * as v from 'valibot';

import {analysisPageSchema} from '@bhunadi/common/src/api/analysisPage';
import {createSampleSeason} from '@bhunadi/dev/server/sampleData/createSampleSeason';

describe.each([
  '2027-01-08T00:10:00.000Z',
  '2027-05-15T05:00:00.000Z',
  '2027-08-20T18:00:00.000Z',
])('the season that ends at %s', now => {
  const analyses = createSampleSeason(new Date(now));
  const latestResults = new Map(
    analyses.map(({request, result}) => [request.field.name, result]),
  );

  test('passes the schema that the phone applies', () => {
    expect(() =>
      v.parse(analysisPageSchema, {items: analyses, nextCursor: null}),
    ).not.toThrow();
  });

  test('has no analysis in the future', () => {
    expect(analyses.filter(({result}) => result.createdAt > now)).toEqual([]);
  });

  test.each([
    ['Borewell chilli', {naClLevel: 'high'}],
    ['Lower tomato plot', {irrigation: {action: 'drain'}}],
    [
      'Upland chickpea',
      {
        risks: expect.arrayContaining([
          expect.objectContaining({disease: 'rootRot', level: 'high'}),
        ]),
      },
    ],
    ['द्राक्ष बाग', {language: 'mr'}],
  ])('ends with the intended result for %s', (fieldName, expectedResult) => {
    expect(latestResults.get(fieldName)).toMatchObject(expectedResult);
  });

  test('leaves most fields without a high risk', () => {
    const highRiskResults = [...latestResults.values()].filter(({risks}) =>
      risks.some(({level}) => level === 'high'),
    );
    expect(highRiskResults.length).toBeLessThan(latestResults.size / 2);
  });
});
