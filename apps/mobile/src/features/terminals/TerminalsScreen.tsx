import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import type { ScreenProps } from '../../routes/index.ts';
import { Button } from '../../ui/Button.tsx';
import { SafetyNote } from '../../ui/SafetyNote.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { useTerminals } from './queries.ts';
import { TerminalList } from './TerminalList.tsx';

export function TerminalsScreen({ navigation }: ScreenProps<'Terminals'>): ReactNode {
  const { t } = useTranslation();
  const query = useTerminals();
  const { data: terminals } = query;

  function renderContent(): ReactNode {
    if (!terminals) {
      return <QueryFallback query={query} skeleton={<ListSkeleton rowCount={3} />} />;
    }
    if (terminals.length === 0) {
      return (
        <StatusView icon={Smartphone} title={t('terminals.emptyTitle')} description={t('terminals.emptyDescription')} />
      );
    }
    return (
      <>
        <TerminalList terminals={terminals} />
        <SafetyNote message={t('terminals.accessNote')} />
      </>
    );
  }

  return (
    <WalletScreen
      footer={<Button icon={Plus} label={t('terminals.add')} onPress={() => navigation.navigate('TerminalName', {})} />}
    >
      {renderContent()}
    </WalletScreen>
  );
}
