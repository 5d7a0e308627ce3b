import {isPaddy} from '@bhunadi/common/src/cropWater';
import type {IrrigationAction} from '@bhunadi/common/src/diagnosis';
import type {Assessment} from '@bhunadi/server/src/engine/assessReading';
import type {Conditions} from '@bhunadi/server/src/engine/conditions';
import {
  isWateringAction,
  type IrrigationPlan,
} from '@bhunadi/server/src/engine/irrigation';
import {
  includeIf,
  type Sentence,
  type SentenceKey,
} from '@bhunadi/server/src/report/sentences';

export const describeWaterStatus = (
  action: IrrigationAction,
  {cropId, waterStatus}: Conditions,
): SentenceKey => {
  if (waterStatus === 'adequate' && action !== 'none') {
    return 'water.nearlyDry';
  }
  if (isPaddy(cropId)) {
    return waterStatus === 'dry' ? 'water.paddyDry' : 'water.paddyAdequate';
  }
  return `water.${waterStatus}`;
};

export const describeIrrigationAction = (
  action: IrrigationAction,
  {cropId}: Conditions,
): SentenceKey => {
  if (action === 'drain' && cropId === null) {
    return 'irrigation.drainUnlessPaddy';
  }
  if (action === 'irrigateNow' && isPaddy(cropId)) {
    return 'irrigation.irrigatePaddyNow';
  }
  if (action === 'none' && isPaddy(cropId)) {
    return 'irrigation.keepPaddyWet';
  }
  return `irrigation.${action}`;
};

const describeAmount = (
  {action, depthMm}: IrrigationPlan,
  {cropId, forecastRain3dMm}: Conditions,
): Sentence[] => {
  if (depthMm !== null) {
    return [
      {
        key: isPaddy(cropId) ? 'irrigation.paddyDepth' : 'irrigation.depth',
        values: {depthMm},
      },
    ];
  }
  if (action === 'waitForRain' && forecastRain3dMm !== null) {
    return [
      {
        key: 'irrigation.forecast',
        values: {rainMm: Math.round(forecastRain3dMm)},
      },
    ];
  }
  return includeIf(isWateringAction(action), 'action.setSoilType');
};

export const describeIrrigation = (
  plan: IrrigationPlan,
  {conditions, isRecentWateringSuspected}: Assessment,
): Sentence[] => [
  ...includeIf(isRecentWateringSuspected, 'action.measureAgainIfWatered'),
  describeWaterStatus(plan.action, conditions),
  describeIrrigationAction(plan.action, conditions),
  ...describeAmount(plan, conditions),
];
