import { randomUUID } from 'node:crypto';
import { crc32 } from 'node:zlib';
import { generatePhone } from '@wallet/dev/sample-data/identity.ts';
import { SAMPLE_PIN } from '@wallet/dev/sample-data/sample-pin.ts';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { TOKEN_FACTORIES } from '../../test/credentials.ts';
import { listRoutes } from '../../test/protected-routes.ts';
import { listRequestFields, replaceField } from '../../test/request-fields.ts';
import { createUserWithRecords } from '../../test/sample-records.ts';
import { SAMPLE_REQUESTS } from '../../test/sample-requests.ts';
import { sendToRoute } from '../../test/send-to-route.ts';
import { testApiUrl, testContext } from '../../test/test-server.ts';

const RANDOM_RUNS_PER_FIELD = 3;

const user = await createUserWithRecords();

// Operators' requests freeze this user and end its sessions.
const subject = await createUserWithRecords();
const ID_BY_COLLECTION = { users: subject.userId, wallets: subject.walletId, atms: subject.atm.id };
const knownIds = [subject.walletId, user.cashCode.id, user.charge.id, user.saleId, user.business.id];

/** Values that a schema is likely to accept and a later step to fail on. Every field gets those of its format or type. */
const BOUNDARY_VALUES = {
  string: ['Ana\0 Cruz', 'Ana \uD800Cruz', `a${'😀'.repeat(40)}`, "%_\\'&|!(:*", '__proto__', '9'.repeat(3000)],
  integer: [-1, 2 ** 31, 10 ** 12, Number.MAX_SAFE_INTEGER],
  number: [1e-7, 10 ** 10, 1e300],
  date: ['0000-01-01', '9999-12-31'],
  'date-time': ['0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59.9999999-23:59'],
  uuid: [subject.userId, user.transfer.id],
};

const hostileValues = fc.oneof(
  fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
  fc.string({ unit: fc.constantFrom('\0', '\uD800', '\u202E', '\n', ' ', '%', '@', 'a', '7', '😀') }),
  fc.maxSafeInteger(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc.constantFrom(...knownIds, ...Object.values(BOUNDARY_VALUES).flat()),
);

function buildPlausibleValue(routeName, { path, jsonSchema }) {
  const id = ID_BY_COLLECTION[/([\w-]+)\/:id/.exec(routeName)?.[1]] ?? randomUUID();
  const valuesByName = {
    phone: generatePhone(),
    pin: SAMPLE_PIN,
    email: `${randomUUID()}@example.com`,
    totpCode: '123456',
    hours: '06:00-20:00',
  };
  const valuesByType = { uuid: id, string: 'Plausible text', integer: 20, number: 20, boolean: true };
  const { const: constant, enum: options, format, type } = jsonSchema;
  return constant ?? options?.[0] ?? valuesByName[path.split('.').at(-1)] ?? valuesByType[format ?? type];
}

/** Returns the route's sample request or, if it has none, one that its schema suggests. */
function buildBaseRequest({ name, fields }) {
  return (
    SAMPLE_REQUESTS[name]?.(user) ??
    fields
      .filter((field) => field.isRequired)
      .reduce((request, field) => replaceField(request, field.path, buildPlausibleValue(name, field)), {})
  );
}

function createToken({ roles }) {
  return roles === 'public' || roles.includes('user') ? user.token : TOKEN_FACTORIES[roles[0]]();
}

const routes = (await listRoutes())
  .map((route) => ({ ...route, fields: listRequestFields(route) }))
  .filter(({ fields }) => fields.length > 0);

/** A pause or a rate limit would refuse later values before they reach the code under test. */
function removeRestrictions() {
  return sql`delete from pauses; delete from rate_limits`.execute(testContext.database);
}

function listBoundaryValues({ enum: options, format, type }) {
  return options ? [] : (BOUNDARY_VALUES[format] ?? BOUNDARY_VALUES[type] ?? []);
}

function assertNoServerError(route, token, { path, jsonSchema }) {
  let baseRequest;
  const property = fc.asyncProperty(hostileValues, async (value) => {
    baseRequest ??= { token, ...(await buildBaseRequest(route)) };

    const { status, code } = await sendToRoute(route.name, replaceField(baseRequest, path, value));

    // Only a success consumes the request's id, quote or code.
    if (status === 200) {
      baseRequest = undefined;
    }
    expect(status, `path=${path} caused code=${code}`).toBeLessThan(500);
    expect(['invalid_session', 'pin_required', 'account_locked'], `path=${path} ended the access`).not.toContain(code);
  });

  const examples = listBoundaryValues(jsonSchema).map((value) => [value]);
  const numRuns = examples.length + RANDOM_RUNS_PER_FIELD;
  return fc.assert(property, { seed: crc32(route.name + path), examples, numRuns, endOnFailure: true });
}

it.each(routes.map((route) => [route.name, route]))('%s has no server error for any value', async (_name, route) => {
  const token = await createToken(route.config);

  for (const field of route.fields) {
    await assertNoServerError(route, token, field);
    await removeRestrictions();
  }
});

it.each([
  { fault: 'an invalid escape', path: '/transactions/%E0%A4%A', expected: 400 },
  { fault: 'a long parameter', path: `/transactions/${'a'.repeat(500)}`, expected: 414 },
  { fault: 'a query above 16 KiB', path: `/transactions?search=${'a'.repeat(17_000)}`, expected: 431 },
])('responds $expected to a URL with $fault', async ({ path, expected }) => {
  expect((await fetch(testApiUrl + path)).status).toBe(expected);
});

const pagedRoutes = routes.filter(({ fields }) => fields.some(({ path }) => path === 'query.limit'));

it.each(pagedRoutes.map((route) => [route.name, route]))('%s rejects a page size above 100', async (name, route) => {
  const request = { token: await createToken(route.config), ...(await buildBaseRequest(route)) };

  const { text } = await sendToRoute(name, replaceField(request, 'query.limit', 101));

  expect(JSON.parse(text)).toMatchObject({ code: 'invalid_request', details: { field: 'limit' } });
});
