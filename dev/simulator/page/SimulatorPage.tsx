import { Alert, Anchor, Container, Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { AtmPanel } from './panels/AtmPanel.tsx';
import { BankPanel } from './panels/BankPanel.tsx';
import { ChainPanel } from './panels/ChainPanel.tsx';
import { ChargesPanel } from './panels/ChargesPanel.tsx';
import { ClockPanel } from './panels/ClockPanel.tsx';
import { DeletionsPanel } from './panels/DeletionsPanel.tsx';
import { FundsPanel } from './panels/FundsPanel.tsx';
import { LightningPanel } from './panels/LightningPanel.tsx';
import { LnurlPanel } from './panels/LnurlPanel.tsx';
import { MessagesPanel } from './panels/MessagesPanel.tsx';
import { OperatorsPanel } from './panels/OperatorsPanel.tsx';
import { PushesPanel } from './panels/PushesPanel.tsx';
import { RatePanel } from './panels/RatePanel.tsx';
import { RemittancePanel } from './panels/RemittancePanel.tsx';
import { RestorePanel } from './panels/RestorePanel.tsx';
import { KycReviewPanel, RecoveryReviewPanel } from './panels/review-panels.tsx';
import { TaxPanel } from './panels/TaxPanel.tsx';
import { useIsReachable } from './requests.ts';

const SECTIONS = [
  { id: 'sign-in', title: 'Sign-in codes', panels: [MessagesPanel, OperatorsPanel] },
  { id: 'accounts', title: 'Accounts', panels: [FundsPanel, PushesPanel, KycReviewPanel, RecoveryReviewPanel] },
  { id: 'bitcoin', title: 'Outside bitcoin wallet', panels: [LightningPanel, ChainPanel, RemittancePanel, LnurlPanel] },
  { id: 'dollars', title: 'Banks and ATMs', panels: [BankPanel, AtmPanel] },
  { id: 'business', title: 'Business', panels: [ChargesPanel, TaxPanel] },
  {
    id: 'operations',
    title: 'Rate, time and operations',
    panels: [RatePanel, ClockPanel, DeletionsPanel, RestorePanel],
  },
];

function SectionLinks(): ReactNode {
  const isReachable = useIsReachable();
  return (
    <Stack pos="sticky" top={0} py="sm" gap="sm" bg="var(--mantine-color-body)" style={{ zIndex: 10 }}>
      <Group component="nav" gap="4px 24px">
        {SECTIONS.map(({ id, title }) => (
          <Anchor key={id} href={`#${id}`} size="sm" fw={600}>
            {title}
          </Anchor>
        ))}
      </Group>
      {!isReachable && <Alert color="red">The development server doesn’t answer. Start it with npm run dev.</Alert>}
    </Stack>
  );
}

export function SimulatorPage(): ReactNode {
  return (
    <Container size="lg" py="xl">
      <Title>Simulator</Title>
      <Text c="dimmed">Controls the fake services behind the development server.</Text>
      <SectionLinks />
      {SECTIONS.map(({ id, title, panels }) => (
        <Stack key={id} id={id} gap="sm" mt="xl" style={{ scrollMarginTop: 64 }}>
          <Title order={2} size="h3">
            {title}
          </Title>
          <SimpleGrid cols={{ base: 1, md: 2 }}>
            {panels.map((SectionPanel, index) => (
              <SectionPanel key={index} />
            ))}
          </SimpleGrid>
        </Stack>
      ))}
    </Container>
  );
}
