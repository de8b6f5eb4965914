import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import type { ReactNode } from 'react';
import { RouterProvider } from 'react-router/dom';
import { router } from './navigation/router.tsx';
import { SessionProvider } from './session/SessionProvider.tsx';
import { resolveCssVariables, THEME } from './ui/theme.ts';

export function App({ styleNonce }: { styleNonce: string }): ReactNode {
  return (
    <MantineProvider
      theme={THEME}
      cssVariablesResolver={resolveCssVariables}
      defaultColorScheme="auto"
      getStyleNonce={() => styleNonce}
    >
      <Notifications position="bottom-center" transitionDuration={200} />
      <SessionProvider>
        <RouterProvider router={router} />
      </SessionProvider>
    </MantineProvider>
  );
}
