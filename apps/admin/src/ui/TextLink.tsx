import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { PATHS } from '../routes/paths.ts';

export function TextLink({ path, children }: { path: string; children: ReactNode }): ReactNode {
  return (
    <Anchor component={Link} to={path} inherit fw={600}>
      {children}
    </Anchor>
  );
}

export function UserLink({ userId, children }: { userId: string; children: ReactNode }): ReactNode {
  return <TextLink path={`${PATHS.users}/${userId}`}>{children}</TextLink>;
}
