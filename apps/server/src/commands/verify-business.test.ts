import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, it } from 'vitest';
import { createOwner } from '../../test/businesses.ts';
import { testContext } from '../../test/test-server.ts';

it('verifies the business of the given owner and tax ID', async () => {
  const { api, phone, business } = await createOwner();

  await promisify(execFile)(process.execPath, [`${import.meta.dirname}/verify-business.ts`, phone, business.taxId], {
    env: {
      ...process.env,
      DATABASE_URL: testContext.databaseUrl,
      HASH_KEY: testContext.config.hashKey.toString('hex'),
    },
  });

  expect(await api.getBusiness(business.id)).toMatchObject({ isVerified: true });
});
