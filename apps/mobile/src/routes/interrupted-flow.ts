import type { DeviceServices } from '../device/device-services.ts';

// Android can close the app while its camera app or photo picker is in front. The open screens are saved before either
// opens, in the secure storage because their parameters include a national ID and an ID photo.

const STORAGE_KEY = 'interruptedFlow';
const MAX_AGE_MS = 30 * 60_000;

/** The route key of the screen that was waiting for a photo. */
export const INTERRUPTED_ROUTE_KEY = 'interrupted';

/** A stack of screens, in the form of React Navigation's initial state. */
export interface InterruptedFlow {
  routes: { name: string; key?: string; params?: object }[];
}

interface StoredFlow extends InterruptedFlow {
  savedAtMs: number;
}

export function saveInterruptedFlow({ clock, secureStorage }: DeviceServices, flow: InterruptedFlow): Promise<void> {
  const routes = flow.routes.map(({ name, params }, index) => ({
    name,
    params,
    key: index === flow.routes.length - 1 ? INTERRUPTED_ROUTE_KEY : undefined,
  }));
  const storedFlow: StoredFlow = { routes, savedAtMs: clock.getNow().getTime() };
  return secureStorage.setItem(STORAGE_KEY, JSON.stringify(storedFlow));
}

export function deleteInterruptedFlow({ secureStorage }: DeviceServices): Promise<void> {
  return secureStorage.removeItem(STORAGE_KEY);
}

async function consumeRecentFlow({ clock, secureStorage }: DeviceServices): Promise<InterruptedFlow | undefined> {
  const json = await secureStorage.getItem(STORAGE_KEY);
  if (json === null) {
    return undefined;
  }
  await secureStorage.removeItem(STORAGE_KEY);
  const { routes, savedAtMs } = JSON.parse(json) as StoredFlow;
  return clock.getNow().getTime() - savedAtMs < MAX_AGE_MS ? { routes } : undefined;
}

/**
 * Deletes the saved flow, and returns it if it is recent. Otherwise it also deletes the photo that no screen will read.
 * A storage failure must not keep the app from starting.
 */
export async function consumeInterruptedFlow(device: DeviceServices): Promise<InterruptedFlow | undefined> {
  try {
    const flow = await consumeRecentFlow(device);
    if (!flow) {
      device.photos.deleteCachedPhotos();
    }
    return flow;
  } catch {
    return undefined;
  }
}
