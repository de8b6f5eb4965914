import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { Card } from '../../ui/Card.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { LoadFailureCard } from '../../ui/LoadFailureCard.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { useTerminals } from './queries.ts';
import { TerminalList } from './TerminalList.tsx';

function SectionContent(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: terminals, isError, isPaused, refetch } = useTerminals();
  if (!terminals) {
    return isError || isPaused ? <LoadFailureCard onRetry={() => void refetch()} /> : <ListSkeleton rowCount={2} />;
  }
  if (terminals.length > 0) {
    return <TerminalList terminals={terminals} />;
  }
  return (
    <Card variant="outlined" hasRows>
      <ListRow
        leading={<IconCircle icon={Plus} tone="primary" />}
        title={t('terminals.add')}
        subtitle={t('terminals.addHint')}
        onPress={() => navigation.navigate('TerminalName', {})}
      />
    </Card>
  );
}

/** The terminals on the dashboard. */
export function TerminalsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Column>
      <SectionHeader title={t('terminals.title')}>
        <TextButton label={t('terminals.manage')} onPress={() => navigation.navigate('Terminals')} />
      </SectionHeader>
      <SectionContent />
    </Column>
  );
}
