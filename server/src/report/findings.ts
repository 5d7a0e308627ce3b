import type {Assessment} from '@bhunadi/server/src/engine/assessReading';
import {isShortage} from '@bhunadi/server/src/engine/nutrients';
import {
  describeSalinityCheck,
  describeSalinityLevel,
} from '@bhunadi/server/src/report/salinityText';
import type {SentenceKey} from '@bhunadi/server/src/report/sentences';

/** A problem that the summary can state and a recommended action can address. */
export type Finding = {
  score: number;
  statement: SentenceKey;
  action: SentenceKey;
};

/** Its score ranks it after every raised risk. */
const LAB_SHORTAGE: Finding = {
  score: 0,
  statement: 'summary.labShortage',
  action: 'nutrient.lab.shortage',
};

/** Returns the findings in descending order of score. */
export const listFindings = ({
  risks,
  salinity,
  nutrients,
}: Assessment): Finding[] => {
  const findings = risks
    .filter(risk => risk.level !== 'low')
    .map((risk): Finding => ({
      score: risk.score,
      statement: `summary.${risk.level}.${risk.disease}`,
      action: `risk.check.${risk.fieldCheck}`,
    }));
  if (salinity.level !== 'low') {
    findings.push({
      score: salinity.naClIndex,
      statement: describeSalinityLevel(salinity),
      action: describeSalinityCheck(salinity),
    });
  }
  if (
    nutrients.some(
      row => row.dataSource === 'labTest' && isShortage(row.status),
    )
  ) {
    findings.push(LAB_SHORTAGE);
  }
  return findings.sort((first, second) => second.score - first.score);
};
