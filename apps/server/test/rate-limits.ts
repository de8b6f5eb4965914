import { testContext } from './test-server.ts';

/** Sets the count of every open window of the limit `limitName`, as if that many requests had been made. */
export async function setRequestCount(limitName, requestCount) {
  await testContext.database
    .updateTable('rateLimits')
    .set({ requestCount })
    .where('key', 'like', `${limitName}:%`)
    .execute();
}
