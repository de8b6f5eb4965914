import '@mantine/core/styles.css';
import { type ConvertCSSVariablesInput, createTheme, MantineProvider } from '@mantine/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { SimulatorPage } from './SimulatorPage.tsx';

const THEME = createTheme({ primaryColor: 'indigo', primaryShade: 8, defaultRadius: 'md' });

/** Mantine's muted text has a contrast below 4.5 in both color schemes. */
const CSS_VARIABLES: ConvertCSSVariablesInput = {
  variables: {},
  light: { '--mantine-color-dimmed': 'var(--mantine-color-gray-7)' },
  dark: { '--mantine-color-dimmed': 'var(--mantine-color-dark-1)' },
};

// Every query polls, so a retry would only delay its error.
const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });

createRoot(document.body.appendChild(document.createElement('main'))).render(
  <QueryClientProvider client={queryClient}>
    <MantineProvider defaultColorScheme="auto" theme={THEME} cssVariablesResolver={() => CSS_VARIABLES}>
      <SimulatorPage />
    </MantineProvider>
  </QueryClientProvider>,
);
