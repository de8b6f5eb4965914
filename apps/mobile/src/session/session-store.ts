import type { NewSession } from '@wallet/api';
import { useStore } from 'zustand';
import type { BiometricType } from '../device/device-services.ts';
import { createRequiredContext } from '../state/create-required-context.ts';
import { type KeyValueStorage, loadPersistedStore, type PersistedStore } from '../state/load-persisted-store.ts';

interface Session extends NewSession {
  /** Set while the phone holds a biometric token for this session. */
  biometricType?: BiometricType;
  /** The terminal that was open before "Open my own wallet". */
  previousTerminalId?: string;
}

export type SessionStore = PersistedStore<{ session: Session | null }>;

export function loadSessionStore(secureStorage: KeyValueStorage): Promise<SessionStore> {
  return loadPersistedStore<{ session: Session | null }>(secureStorage, 'session', { session: null });
}

export const [SessionContext, useSessionStore] = createRequiredContext<SessionStore>('Session');

export function useSession(): Session | null {
  return useStore(useSessionStore(), (state) => state.session);
}

/** Applies `changes` to the current session. Does nothing after a sign-out. */
export function updateSession(store: SessionStore, changes: Partial<Session>): Promise<void> {
  const { session } = store.getState();
  return store.saveState({ session: session && { ...session, ...changes } });
}
