import { setTimeout as waitFor } from 'node:timers/promises';
import {
  type ApiClient,
  ApiResponseError,
  createApiClient,
  type ErrorCode,
  isDefiniteRejection,
  NetworkError,
} from '@wallet/api';
import type { ReplicaIndex } from './cluster.ts';
import { incrementCount } from './record.ts';
import type { Simulation } from './simulation.ts';

const FAULT_PERCENT = 16;
const MAX_RETRY_COUNT = 600;
const RETRY_INTERVAL_MS = 100;

export interface ApiRequest<Body> {
  token?: string;
  send: (api: ApiClient, baseUrl: string) => Promise<Body>;
}

export type RequestResult<Body> =
  { type: 'accepted'; body: Body } | { type: 'rejected'; code: ErrorCode } | { type: 'unknown' };

export function isRequestError(error: unknown): error is ApiResponseError | NetworkError {
  return error instanceof ApiResponseError || error instanceof NetworkError;
}

/** Sends one request to one of the servers. Rejects as the phone's API client does. */
export async function callApi<Body>(
  { cluster, record, random }: Simulation,
  token: string | undefined,
  send: ApiRequest<Body>['send'],
  replicaIndex: ReplicaIndex = random.pickItem([0, 1]),
): Promise<Body> {
  const baseUrl = await cluster.getServerUrl(replicaIndex);
  try {
    return await send(createApiClient({ baseUrl, token }), baseUrl);
  } catch (error) {
    incrementCount(record.errorCounts, error instanceof ApiResponseError ? error.code : 'no response');
    throw error;
  }
}

/** `callApi` that returns a failure instead of rejecting. */
export async function sendRequestOnce<Body>(
  simulation: Simulation,
  { token, send }: ApiRequest<Body>,
  replicaIndex?: ReplicaIndex,
): Promise<RequestResult<Body>> {
  try {
    return { type: 'accepted', body: await callApi(simulation, token, send, replicaIndex) };
  } catch (error) {
    if (!isRequestError(error)) {
      throw error;
    }
    return isDefiniteRejection(error) ? { type: 'rejected', code: error.code } : { type: 'unknown' };
  }
}

/** Repeats an idempotent request until the server has evaluated it. */
export async function sendRequestWithRetries<Body>(
  simulation: Simulation,
  request: ApiRequest<Body>,
): Promise<RequestResult<Body>> {
  for (let retryCount = 0; retryCount <= MAX_RETRY_COUNT; retryCount += 1) {
    const result = await sendRequestOnce(simulation, request);
    if (result.type === 'accepted' || (result.type === 'rejected' && result.code !== 'rate_limited')) {
      return result;
    }
    await waitFor(RETRY_INTERVAL_MS, null, { signal: simulation.signal });
    await simulation.scheduler.waitForOperations(retryCount ** 3);
  }
  throw new Error(`a request had no definite response after retryCount=${MAX_RETRY_COUNT}`);
}

type SendWithFault = <Body>(simulation: Simulation, request: ApiRequest<Body>) => Promise<RequestResult<Body>>;

const REQUEST_FAULTS: Record<string, SendWithFault> = {
  async droppedResponse(simulation, request) {
    await sendRequestOnce(simulation, request);
    return { type: 'unknown' };
  },
  /** The client times out first, so its next request races this one or overtakes it. */
  delayedRequest(simulation, request) {
    simulation.scheduler.scheduleTask(simulation.random.pickItem([0, 0, 30]), () =>
      sendRequestOnce(simulation, request),
    );
    return Promise.resolve({ type: 'unknown' });
  },
  async concurrentDuplicate(simulation, request) {
    const [first, second] = await Promise.all([
      sendRequestOnce(simulation, request, 0),
      sendRequestOnce(simulation, request, 1),
    ]);
    return first.type === 'rejected' || second.type === 'accepted' ? second : first;
  },
  /** A rejection leaves the request's id unused, so it is not final while a duplicate is in transit. */
  async lateDuplicate(simulation, request) {
    const result = await sendRequestOnce(simulation, request);
    simulation.scheduler.scheduleTask(simulation.random.pickItem([0, 10, 500]), async () => {
      const laterResult = await sendRequestOnce(simulation, request);
      if (result.type === 'accepted' && laterResult.type === 'rejected' && laterResult.code !== 'rate_limited') {
        simulation.record.violations.push(
          `the repeat of an accepted request got code=${laterResult.code} instead of ${JSON.stringify(result.body)}`,
        );
      }
    });
    return result.type === 'accepted' ? result : { type: 'unknown' };
  },
};
export const REQUEST_FAULT_NAMES = Object.keys(REQUEST_FAULTS);

/** Sends a request over a network that sometimes loses, delays or duplicates it. */
export function sendRequestWithFaults<Body>(
  simulation: Simulation,
  request: ApiRequest<Body>,
): Promise<RequestResult<Body>> {
  const { random, record } = simulation;
  if (!random.pickBoolean(FAULT_PERCENT)) {
    return sendRequestOnce(simulation, request);
  }
  const [faultName, sendWithFault] = random.pickItem(Object.entries(REQUEST_FAULTS));
  incrementCount(record.faultCounts, faultName);
  return sendWithFault(simulation, request);
}
