import {setTimeout} from 'node:timers/promises';

export const waitUntil = async isConditionMet => {
  while (!(await isConditionMet())) {
    await setTimeout(10);
  }
};
