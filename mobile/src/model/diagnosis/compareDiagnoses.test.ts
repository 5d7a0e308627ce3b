import {
  findComparisonId,
  listNutrientChanges,
  orderDiagnoses,
} from '@bhunadi/mobile/src/model/diagnosis/compareDiagnoses';
import {buildAnalysisResult} from '@bhunadi/mobile/test/fixtures/analysisResult';

describe('orderDiagnoses', () => {
  const buildDetail = (capturedAt, createdAt) => ({
    reading: {capturedAt},
    diagnosis: {createdAt},
  });

  test('the earlier capture is earlier, although it was analysed later', () => {
    const earlier = buildDetail('2026-06-01', '2026-06-20');
    const later = buildDetail('2026-06-10', '2026-06-10');

    expect(orderDiagnoses(earlier, later)).toEqual({earlier, later});
    expect(orderDiagnoses(later, earlier)).toEqual({earlier, later});
  });

  test('two diagnoses of one reading are ordered by analysis time', () => {
    const earlier = buildDetail('2026-06-01', '2026-06-01');
    const later = buildDetail('2026-06-01', '2026-06-02');

    expect(orderDiagnoses(later, earlier)).toEqual({earlier, later});
  });
});

describe('findComparisonId', () => {
  const SUMMARIES = [
    {id: 'juneRerun', readingId: 'juneReading'},
    {id: 'june', readingId: 'juneReading'},
    {id: 'mayRerun', readingId: 'mayReading'},
    {id: 'may', readingId: 'mayReading'},
  ];

  test("prefers the previous reading's newest diagnosis", () => {
    expect(findComparisonId(SUMMARIES, 'juneRerun')).toBe('mayRerun');
  });

  test('compares the oldest reading with the newest diagnosis', () => {
    expect(findComparisonId(SUMMARIES, 'may')).toBe('juneRerun');
  });

  test("compares a field's only reading with its other diagnosis", () => {
    expect(findComparisonId(SUMMARIES.slice(0, 2), 'juneRerun')).toBe('june');
  });

  test('returns undefined for a single diagnosis', () => {
    expect(
      findComparisonId(SUMMARIES.slice(0, 1), 'juneRerun'),
    ).toBeUndefined();
  });
});

describe('listNutrientChanges', () => {
  const earlier = buildAnalysisResult();

  test('lists a nutrient whose status changed', () => {
    const [earlierRow, ...otherRows] = earlier.nutrients;
    const laterRow = {...earlierRow, status: 'low'};
    const later = buildAnalysisResult({nutrients: [...otherRows, laterRow]});

    expect(listNutrientChanges(earlier, later)).toEqual([
      {earlierRow, laterRow},
    ]);
  });

  test('ignores a change of advice', () => {
    const nutrients = earlier.nutrients.map(row => ({...row, advice: 'New.'}));

    expect(listNutrientChanges(earlier, {...earlier, nutrients})).toEqual([]);
  });
});
