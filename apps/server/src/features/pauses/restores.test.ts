import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { beforeEach, describe, expect, it } from 'vitest';
import { startBankOutage } from '../../../test/dollar-transfers.ts';
import { pauseFeature, resumeFeature } from '../../../test/pauses.ts';
import { addStatementEntry, createTreasuryApi } from '../../../test/reconciliation.ts';
import { testContext } from '../../../test/test-server.ts';
import { createWorker, runDueWork } from '../../create-worker.ts';
import { pauseAfterRestore } from './index.ts';

const OUTGOING_RAILS = ['atm', 'bank', 'lightning', 'onchain', 'tax'];

const { database, databaseUrl } = testContext;
const api = await createTreasuryApi();

async function listPausedFeatures() {
  return (await api.listPauses()).items.map(({ feature }) => feature);
}

function buildAcknowledgement({ id }) {
  return { acknowledgement: { reconciliationId: id, reason: 'Bank fee' } };
}

it('pauses the outgoing rails by command', async () => {
  await promisify(execFile)(process.execPath, [`${import.meta.dirname}/../../commands/pause-after-restore.ts`], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });

  expect(await listPausedFeatures()).toEqual(OUTGOING_RAILS);
});

describe('detection', () => {
  async function restartWorker() {
    await (await createWorker(testContext)).stop();
  }

  /** Does to one table what loading a dump does to all. */
  function recreateTable() {
    return sql`
      create table identity_copy as table database_identity;
      drop table database_identity;
      alter table identity_copy rename to database_identity
    `.execute(database);
  }

  function changeTimeline() {
    return database.updateTable('databaseIdentity').set({ timeline: '00000000' }).execute();
  }

  beforeEach(restartWorker);

  it('pauses nothing at an ordinary restart', async () => {
    await restartWorker();

    expect(await listPausedFeatures()).toEqual([]);
  });

  it.each([
    ['a loaded dump', recreateTable],
    ['a new timeline', changeTimeline],
  ])('pauses the outgoing rails at a start on %s', async (_name, restoreDatabase) => {
    await restoreDatabase();

    await restartWorker();

    expect(await listPausedFeatures()).toEqual(OUTGOING_RAILS);
  });

  it('pauses the outgoing rails if a dump is loaded while a worker runs', async () => {
    await recreateTable();

    await runDueWork(testContext);

    expect(await listPausedFeatures()).toEqual(OUTGOING_RAILS);
  });

  it('pauses nothing at a start after a failover that a worker saw', async () => {
    await changeTimeline();
    await runDueWork(testContext);

    await restartWorker();

    expect(await listPausedFeatures()).toEqual([]);
  });
});

describe('resuming after a restore', () => {
  beforeEach(async () => {
    await api.runReconciliation();
    await pauseAfterRestore(testContext);
  });

  it('is rejected with only an earlier reconciliation', async () => {
    await expect(resumeFeature('bank')).rejects.toMatchObject({ code: 'reconciliation_required' });
  });

  it('is still rejected after an operator changes the reason', async () => {
    await pauseFeature('bank');

    await expect(resumeFeature('bank')).rejects.toMatchObject({ code: 'reconciliation_required' });
  });

  it('succeeds after a reconciliation that matches', async () => {
    await api.runReconciliation();

    await resumeFeature('bank');

    expect(await listPausedFeatures()).toEqual(['atm', 'lightning', 'onchain', 'tax']);
  });

  it('is rejected with a difference', async () => {
    await addStatementEntry(-2500);
    await api.runReconciliation();

    await expect(resumeFeature('lightning')).rejects.toMatchObject({ code: 'difference_not_acknowledged' });
  });

  it('succeeds with an acknowledged difference', async () => {
    await addStatementEntry(-2500);

    await resumeFeature('bank', buildAcknowledgement(await api.runReconciliation()));

    expect(await listPausedFeatures()).not.toContain('bank');
  });

  it('is rejected if the acknowledged reconciliation is not the latest', async () => {
    const request = buildAcknowledgement(await api.runReconciliation());
    await addStatementEntry(-2500);
    await api.runReconciliation();

    await expect(resumeFeature('bank', request)).rejects.toMatchObject({ code: 'difference_not_acknowledged' });
  });

  it('is rejected despite an acknowledgement while the rail is unreachable', async () => {
    startBankOutage();

    const request = buildAcknowledgement(await api.runReconciliation());

    await expect(resumeFeature('bank', request)).rejects.toMatchObject({ code: 'reconciliation_required' });
  });
});
