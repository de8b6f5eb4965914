import { createFakeDevice } from '../../test/fake-device.ts';
import { loadServerClock } from './server-clock.ts';

const DEVICE_TIME = '2024-06-10T12:00:00.000Z';
const SERVER_TIME = '2024-06-10T15:41:00.000Z';

let device;

beforeEach(() => {
  device = createFakeDevice({ getTimeMs: () => Date.parse(DEVICE_TIME) });
});

function loadClock() {
  return loadServerClock(device.services.clock, device.services.storage);
}

it('advances from the server’s time with the phone’s clock', async () => {
  const clock = await loadClock();
  clock.synchronizeTime(new Date(SERVER_TIME));

  device.advanceClock(5);

  expect(clock.getNow().toISOString()).toBe('2024-06-10T15:41:05.000Z');
});

it('ignores a difference of less than a second', async () => {
  const clock = await loadClock();

  clock.synchronizeTime(new Date('2024-06-10T12:00:00.999Z'));

  expect(clock.getNow().toISOString()).toBe(DEVICE_TIME);
});

it('keeps the correction across a restart', async () => {
  (await loadClock()).synchronizeTime(new Date(SERVER_TIME));

  const restartedClock = await loadClock();

  expect(restartedClock.getNow().toISOString()).toBe(SERVER_TIME);
});
