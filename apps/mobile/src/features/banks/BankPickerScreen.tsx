import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import type { ScreenProps } from '../../routes/index.ts';
import { Icon } from '../../ui/Icon.tsx';
import { IconCircle } from '../../ui/IconCircle.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { WalletScreen } from '../wallet/index.ts';
import { useBanks } from './queries.ts';

export function BankPickerScreen({ navigation, route }: ScreenProps<'BankPicker'>): ReactNode {
  const query = useBanks();
  return (
    <WalletScreen>
      {query.data ? (
        <Column>
          {query.data.map(({ name }) => (
            <ListRow
              key={name}
              leading={<IconCircle icon={Landmark} tone="primary" />}
              title={name}
              trailing={<Icon icon={ChevronRight} color="textMuted" />}
              onPress={() => navigation.navigate('LinkBankAccount', { ...route.params, bankName: name })}
            />
          ))}
        </Column>
      ) : (
        <QueryFallback query={query} skeleton={<ListSkeleton rowCount={5} />} />
      )}
    </WalletScreen>
  );
}
