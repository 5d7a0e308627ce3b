import type {Pool} from 'pg';

import {createSampleSeason} from '@bhunadi/dev/server/sampleData/createSampleSeason';
import {CONSULTANT_EMAIL} from '@bhunadi/dev/server/testLogins';
import {
  findAccountId,
  updateProfile,
  upsertAccount,
} from '@bhunadi/server/src/account/accountRepository';
import {insertAnalysis} from '@bhunadi/server/src/analysis/analysisRepository';
import {runTransaction} from '@bhunadi/server/src/database/pool';

/** Leaves an existing account unchanged. */
export const seedConsultantAccount = (pool: Pool, now: Date): Promise<void> =>
  runTransaction(pool, async client => {
    if (await findAccountId(client, CONSULTANT_EMAIL)) {
      return;
    }
    const {id: accountId} = await upsertAccount(client, {
      email: CONSULTANT_EMAIL,
      language: 'en',
      disclaimerAcceptedAt: now.toISOString(),
    });
    await updateProfile(client, accountId, {
      displayName: 'Anjali Deshmukh',
      role: 'consultant',
    });
    for (const {request, result} of createSampleSeason(now)) {
      await insertAnalysis(client, {
        accountId,
        request,
        resultJson: JSON.stringify(result),
      });
    }
  });
