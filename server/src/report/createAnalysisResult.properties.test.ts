import fc from 'fast-check';

import {getRiskLevel} from '@bhunadi/common/src/riskLevel';
import {assertForAllScenarios} from '@bhunadi/server/src/engine/test/scenarioArbitrary';
import {
  analyseScenario,
  serializeResult,
} from '@bhunadi/server/src/engine/test/scenarios';
import report from '@bhunadi/server/src/translations/en/report.json';

const countSentences = text => text.split('. ').length;

test('every number is finite, so a JSON round trip preserves a result', () => {
  assertForAllScenarios(scenario => {
    expect(JSON.parse(serializeResult(scenario))).toEqual(
      analyseScenario(scenario),
    );
  });
});

test('each level is the band of its score', () => {
  assertForAllScenarios(scenario => {
    const {risks, naClIndex, naClLevel} = analyseScenario(scenario);
    risks.forEach(({score, level}) => expect(level).toBe(getRiskLevel(score)));
    expect(naClLevel).toBe(getRiskLevel(naClIndex));
  });
});

test('a summary has two or three sentences', () => {
  assertForAllScenarios(scenario => {
    expect([2, 3]).toContain(countSentences(analyseScenario(scenario).summary));
  });
});

test('the recommended actions are one to three sentences', () => {
  assertForAllScenarios(scenario => {
    expect([1, 2, 3]).toContain(
      countSentences(analyseScenario(scenario).recommendedActions.join(' ')),
    );
  });
});

test.each([
  [report.risk.step.irrigate, ['irrigateNow', 'irrigateSoon']],
  [report.salt.step.leach, ['irrigateNow', 'irrigateSoon']],
  [report.risk.step.delayWatering, ['none']],
  ['drain', ['drain']],
])(
  '"%s" appears only with the irrigation actions %j',
  (text, expectedActions) => {
    const actions = new Set();
    assertForAllScenarios(scenario => {
      const result = analyseScenario(scenario);
      if (JSON.stringify(result).includes(text)) {
        actions.add(result.irrigation && result.irrigation.action);
      }
    });
    expect(actions.size).toBeGreaterThan(0);
    expect(expectedActions).toEqual(expect.arrayContaining([...actions]));
  },
);

test('no text tells a paddy farmer to remove water', () => {
  assertForAllScenarios(scenario => {
    expect(serializeResult({...scenario, crop: 'rice'})).not.toMatch(
      /drain|waterlog|let water stand|let the topsoil dry/i,
    );
  });
});

test('waterlogged soil is never described as too dry for a disease', () => {
  assertForAllScenarios(scenario => {
    expect(serializeResult({...scenario, moisturePct: 52})).not.toMatch(
      /(not|neither) wet enough|dry enough/,
    );
  });
});

test('no nutrient row cites salinity when the Na/Cl level is low', () => {
  assertForAllScenarios(scenario => {
    const {naClLevel, nutrients} = analyseScenario(scenario);
    fc.pre(naClLevel === 'low');
    expect(JSON.stringify(nutrients)).not.toContain(
      report.nutrient.lowered.saline,
    );
  });
});

test('a low risk asks for no field check', () => {
  assertForAllScenarios(scenario => {
    const lowRisks = analyseScenario(scenario).risks.filter(
      ({level}) => level === 'low',
    );
    const text = JSON.stringify(lowRisks);
    expect(
      Object.values(report.risk.check).filter(check => text.includes(check)),
    ).toEqual([]);
  });
});

test('every estimate that is not adequate advises a soil test', () => {
  assertForAllScenarios(scenario => {
    analyseScenario(scenario)
      .nutrients.filter(
        row => row.dataSource === 'estimate' && row.status !== 'adequate',
      )
      .forEach(({advice}) => expect(advice).toContain('a soil test'));
  });
});

test('without a soil type, one action always asks for it', () => {
  assertForAllScenarios(scenario => {
    expect(
      analyseScenario({...scenario, soilType: null}).recommendedActions,
    ).toContain(report.action.setSoilType);
  });
});

test('the first action for a reading older than 48 hours is a new reading', () => {
  assertForAllScenarios(scenario => {
    expect(
      analyseScenario({...scenario, readingAgeHours: 49}).recommendedActions[0],
    ).toBe(report.action.takeNewReading);
  });
});
