import {hash} from 'node:crypto';

/** Returns a number in [0, 1) that depends only on the arguments. */
export const getNoise = (...seeds: (string | number)[]): number =>
  hash('sha256', seeds.join(), 'buffer').readUInt32BE() / 2 ** 32;
