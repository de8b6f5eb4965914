import { links } from './links.ts';
import { createPermissionService } from './permissions.ts';

const GRANTED = { granted: true, canAskAgain: true };
const ASKABLE = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

/** The user denies each request, in a way that lets the system ask again. */
function createService(currentResponse) {
  return createPermissionService(
    async () => currentResponse,
    async () => ASKABLE,
  );
}

it.each([
  { response: GRANTED, expectedStatus: 'granted' },
  { response: ASKABLE, expectedStatus: 'undetermined' },
  { response: BLOCKED, expectedStatus: 'denied' },
])('reports $response as $expectedStatus', async ({ response, expectedStatus }) => {
  expect(await createService(response).getPermission()).toBe(expectedStatus);
});

it('keeps reporting a denial after which the system could ask again', async () => {
  const service = createService(ASKABLE);

  await service.requestPermission();

  expect(await service.getPermission()).toBe('denied');
});

it('reports a grant in Settings after a denial', async () => {
  const service = createService(GRANTED);

  await service.requestPermission();

  expect(await service.getPermission()).toBe('granted');
});

it('can ask again after "Ask every time" is selected in Settings', async () => {
  const service = createService(ASKABLE);
  await service.requestPermission();

  await links.openSettings();

  expect(await service.getPermission()).toBe('undetermined');
});
