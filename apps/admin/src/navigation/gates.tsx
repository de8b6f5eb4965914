import type { OperatorRole } from '@wallet/api/console';
import { Activity, type ReactNode } from 'react';
import { Navigate, Outlet } from 'react-router';
import { QueryProvider } from '../api/QueryProvider.tsx';
import { SignInPage } from '../features/sign-in/index.ts';
import { useOperator, useSessionStore } from '../session/SessionProvider.tsx';
import { ConsoleLayout } from './ConsoleLayout.tsx';
import { ForbiddenPage } from './error-pages.tsx';
import { getHomePath } from './sections.tsx';

export function PublicGate(): ReactNode {
  return (
    <QueryProvider>
      <Outlet />
    </QueryProvider>
  );
}

/**
 * Asks for a sign-in at the requested address. An expired session only hides its page, so the same operator returns
 * to what they had typed. Another operator or role starts with new state and an empty cache.
 */
export function SessionGate(): ReactNode {
  const { session } = useSessionStore();
  return (
    <>
      {!session?.token && (
        <QueryProvider>
          <SignInPage />
        </QueryProvider>
      )}
      {session && (
        <QueryProvider key={session.operator.id + session.operator.role}>
          <Activity mode={session.token ? 'visible' : 'hidden'}>
            <ConsoleLayout />
          </Activity>
        </QueryProvider>
      )}
    </>
  );
}

export function RoleGate({ role }: { role: OperatorRole }): ReactNode {
  return useOperator().role === role ? <Outlet /> : <ForbiddenPage requiredRole={role} />;
}

export function HomeRedirect(): ReactNode {
  return <Navigate to={getHomePath(useOperator().role)} replace />;
}
