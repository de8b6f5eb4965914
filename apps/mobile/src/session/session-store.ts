import type { NewSession, Recovery } from '@wallet/api';
import { useStore } from 'zustand';
import type { BiometricType } from '../device/device-services.ts';
import { createRequiredContext } from '../state/create-required-context.ts';
import { type KeyValueStorage, loadPersistedStore, type PersistedStore } from '../state/load-persisted-store.ts';

interface Session extends NewSession {
  /** Set while the phone holds a biometric token for this session. */
  biometricType?: BiometricType;
  /** The terminal that was open before "Open my own wallet". */
  previousTerminalId?: string;
  /** Set while the app shows the recovery screens instead of the wallet. */
  recoveryType?: Recovery['type'];
}

interface SessionState {
  session: Session | null;
  /** Set from a deletion request until the signed-out user has seen its confirmation. */
  deletionDueAt?: string;
}

export type SessionStore = PersistedStore<SessionState>;

export function loadSessionStore(secureStorage: KeyValueStorage): Promise<SessionStore> {
  return loadPersistedStore<SessionState>(secureStorage, 'session', { session: null });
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

/** Returns a function that opens the recovery screens, or closes them if `recoveryType` is undefined. */
export function useSetRecoveryType(): (recoveryType: Session['recoveryType']) => void {
  const store = useSessionStore();
  return (recoveryType) => void updateSession(store, { recoveryType });
}
