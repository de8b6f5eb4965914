import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useAppNavigation } from '../../routes/index.ts';
import { Card } from '../../ui/Card.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { SectionHeader } from '../../ui/SectionHeader.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { useTerminals } from './queries.ts';
import { TerminalList } from './TerminalList.tsx';

/** The terminals on the dashboard. */
export function TerminalsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useTerminals();
  const { data: terminals } = query;
  return (
    <Column>
      <SectionHeader title={t('terminals.title')}>
        <TextButton label={t('terminals.manage')} onPress={() => navigation.navigate('Terminals')} />
      </SectionHeader>
      {terminals ? (
        <TerminalList terminals={terminals} />
      ) : (
        <QueryFallback query={query} skeleton={<ListSkeleton rowCount={2} />} />
      )}
      {terminals?.length === 0 && (
        <Card variant="outlined" hasRows>
          <ListRow
            leading={<IconCircle icon={Plus} tone="primary" />}
            title={t('terminals.add')}
            subtitle={t('terminals.addHint')}
            onPress={() => navigation.navigate('TerminalName', {})}
          />
        </Card>
      )}
    </Column>
  );
}
