import '@mantine/core/styles.css';
import { Container, MantineProvider, SimpleGrid, Text, Title } from '@mantine/core';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { AtmPanel } from './panels/AtmPanel.tsx';
import { BankPanel } from './panels/BankPanel.tsx';
import { ChargesPanel } from './panels/ChargesPanel.tsx';
import { ClockPanel } from './panels/ClockPanel.tsx';
import { DeletionsPanel } from './panels/DeletionsPanel.tsx';
import { FundsPanel } from './panels/FundsPanel.tsx';
import { LnurlPanels } from './panels/LnurlPanels.tsx';
import { MessagesPanel } from './panels/MessagesPanel.tsx';
import { OperatorsPanel } from './panels/OperatorsPanel.tsx';
import { OutsideWalletPanels } from './panels/OutsideWalletPanels.tsx';
import { PushesPanel } from './panels/PushesPanel.tsx';
import { RatePanel } from './panels/RatePanel.tsx';
import { ReviewPanels } from './panels/ReviewPanels.tsx';
import { TaxPanel } from './panels/TaxPanel.tsx';

createRoot(document.body.appendChild(document.createElement('main'))).render(
  <QueryClientProvider client={new QueryClient()}>
    <MantineProvider defaultColorScheme="auto" theme={{ primaryColor: 'indigo', primaryShade: 8, defaultRadius: 'md' }}>
      <Container size="lg" py="xl">
        <Title>Simulator</Title>
        <Text c="dimmed" mb="lg">
          Controls the fake services behind the development server.
        </Text>
        <SimpleGrid cols={{ base: 1, md: 2 }}>
          <MessagesPanel />
          <OperatorsPanel />
          <PushesPanel />
          <ReviewPanels />
          <OutsideWalletPanels />
          <LnurlPanels />
          <BankPanel />
          <AtmPanel />
          <ChargesPanel />
          <TaxPanel />
          <RatePanel />
          <ClockPanel />
          <FundsPanel />
          <DeletionsPanel />
        </SimpleGrid>
      </Container>
    </MantineProvider>
  </QueryClientProvider>,
);
