import '@mantine/core/styles.css';
import { MantineProvider } from '@mantine/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { SimulatorPage } from './SimulatorPage.tsx';

// Every query polls, so a retry would only delay its error.
const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false } } });

createRoot(document.body.appendChild(document.createElement('main'))).render(
  <QueryClientProvider client={queryClient}>
    <MantineProvider defaultColorScheme="auto" theme={{ primaryColor: 'indigo', primaryShade: 8, defaultRadius: 'md' }}>
      <SimulatorPage />
    </MantineProvider>
  </QueryClientProvider>,
);
