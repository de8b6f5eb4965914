import { Group, SimpleGrid, Skeleton, Text } from '@mantine/core';
import type { PhotoKind } from '@wallet/api/console';
import { Eye } from 'lucide-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApi } from '../../api/use-api.ts';
import { Fact, FactRow } from '../../ui/FactList.tsx';
import { Panel } from '../../ui/Panel.tsx';
import { PanelSkeleton } from '../../ui/skeletons.tsx';
import { RelativeTime } from '../../ui/time.tsx';
import { PhotoPanel } from './PhotoPanel.tsx';

const PHOTO_GRID_PROPS = { cols: { base: 1, md: 2 }, spacing: 'lg' };

interface EvidenceProps {
  submittedAt: string;
  facts: ReactNode;
  /** The photo panels, in pairs that a reviewer compares. */
  children: ReactNode;
}

export function Evidence({ submittedAt, facts, children }: EvidenceProps): ReactNode {
  const { t } = useTranslation('reviews');
  return (
    <>
      <Panel>
        <FactRow>
          {facts}
          <Fact label={t('submitted')}>
            <RelativeTime value={submittedAt} />
          </Fact>
        </FactRow>
      </Panel>
      <SimpleGrid {...PHOTO_GRID_PROPS}>{children}</SimpleGrid>
      <Group gap={6} c="dimmed" wrap="nowrap">
        <Eye size={15} />
        <Text size="xs">{t('photos.auditNotice')}</Text>
      </Group>
    </>
  );
}

export function EvidenceSkeleton(): ReactNode {
  return (
    <>
      <PanelSkeleton lineCount={2} />
      <SimpleGrid {...PHOTO_GRID_PROPS}>
        <Skeleton h="58dvh" radius="lg" />
        <Skeleton h="58dvh" radius="lg" />
      </SimpleGrid>
    </>
  );
}

export function KycPhoto({ caseId, kind, title }: { caseId: string; kind: PhotoKind; title: string }): ReactNode {
  const api = useApi();
  return <PhotoPanel title={title} photoKey={['kyc', caseId, kind]} fetchPhoto={() => api.getKycPhoto(caseId, kind)} />;
}
