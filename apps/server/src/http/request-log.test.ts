import { expect, it } from 'vitest';
import { startExtraServer } from '../../test/extra-server.ts';
import { createTestUser } from '../../test/test-server.ts';

async function readRequestLog(path, contextOverrides) {
  const { server, logLines } = await startExtraServer(contextOverrides);
  const { token } = await createTestUser();
  const response = await server.inject({ url: path, headers: { authorization: `Bearer ${token}` } });
  return logLines.filter((line) => line.requestId === response.headers['x-request-id']);
}

it('writes one line, without the query, under the request id of the response', async () => {
  expect(await readRequestLog('/transactions?search=Ximena')).toEqual([
    {
      level: 30,
      time: expect.any(Number),
      pid: process.pid,
      hostname: expect.any(String),
      requestId: expect.any(String),
      method: 'GET',
      route: '/transactions',
      statusCode: 200,
      durationMs: expect.any(Number),
      msg: 'request completed',
    },
  ]);
});

it('adds the error code to the line of a refused request', async () => {
  expect(await readRequestLog('/transactions/1')).toMatchObject([
    { level: 30, route: '/transactions/:id', statusCode: 400, code: 'invalid_request' },
  ]);
});

it('logs an unexpected error with its stack', async () => {
  expect(await readRequestLog('/rates/latest', { database: {} })).toMatchObject([
    { level: 50, statusCode: 500, err: { stack: expect.stringContaining('TypeError') } },
  ]);
});
