import { FlashList } from '@shopify/flash-list';
import type { Atm } from '@wallet/api';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '../../api/use-pull-to-refresh.ts';
import { Column } from '../../ui/layout.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { SIZES } from '../../ui/tokens.ts';
import { AtmRow } from './AtmRow.tsx';
import { LocationPrompt } from './LocationPrompt.tsx';
import { usePosition } from './queries.ts';

interface AtmListProps {
  atms: Atm[];
  isSearching: boolean;
  onSelect: (atm: Atm) => void;
}

export function AtmList({ atms, isSearching, onSelect }: AtmListProps): ReactNode {
  const { t } = useTranslation();
  const { data: position } = usePosition();
  const emptyDescription = t(isSearching ? 'atms.noMatches' : 'atms.noneInstalled');
  const emptyView = (
    <Column style={{ paddingTop: 20 }}>
      <StatusView icon={MapPinOff} title={t('atms.emptyTitle')} description={emptyDescription} hasContentBelow />
    </Column>
  );
  return (
    <FlashList
      {...usePullToRefresh()}
      data={atms}
      keyExtractor={(atm) => atm.id}
      renderItem={({ item }) => <AtmRow atm={item} position={position} onSelect={onSelect} />}
      ListHeaderComponent={isSearching || atms.length === 0 ? null : <LocationPrompt />}
      ListEmptyComponent={emptyView}
      // The default would follow the first visible row when the order changes, and hide the nearest ATMs.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={{ marginHorizontal: -SIZES.screenPadding, marginTop: -8 }}
      contentContainerStyle={{ paddingHorizontal: SIZES.screenPadding, paddingBottom: useSafeAreaInsets().bottom }}
    />
  );
}
