import { useLocalStorage } from '@mantine/hooks';
import type { NewConsoleSession, Operator } from '@wallet/api/console';
import { createContext, type ReactNode, use } from 'react';

interface Session {
  operator: Operator;
  /** Null once the session has expired. */
  token: string | null;
}

interface SessionStore {
  session: Session | null;
  startSession: (session: NewConsoleSession) => void;
  expireSession: () => void;
  clearSession: () => void;
}

const SessionContext = createContext<SessionStore | null>(null);

/** Shares one session among the browser's tabs, so a link opens in a new tab and a sign-out applies to all of them. */
export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const [session, setSession] = useLocalStorage<Session | null>({
    key: 'console.session',
    defaultValue: null,
    getInitialValueInEffect: false,
  });
  const store: SessionStore = {
    session,
    startSession: ({ operator, token }) => setSession({ operator, token }),
    expireSession: () => setSession((current) => current && { ...current, token: null }),
    clearSession: () => setSession(null),
  };
  return <SessionContext value={store}>{children}</SessionContext>;
}

export function useSessionStore(): SessionStore {
  const store = use(SessionContext);
  if (!store) {
    throw new Error('useSessionStore was called outside SessionProvider');
  }
  return store;
}

export function useOperator(): Operator {
  const { session } = useSessionStore();
  if (!session) {
    throw new Error('useOperator was called with session=null');
  }
  return session.operator;
}

/** An expired session's page stays in the document, hidden. A secret or a photo must not stay with it. */
export function useHasSession(): boolean {
  return Boolean(useSessionStore().session?.token);
}
