import type { Atm } from '@wallet/api';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import List from 'lucide-react-native/icons/list';
import MapIcon from 'lucide-react-native/icons/map';
import { type ReactNode, useLayoutEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { QueryFallback } from '../../api/QueryFallback.tsx';
import { useDevice } from '../../device/device-services.ts';
import { type ScreenProps, useAppNavigation } from '../../routes/index.ts';
import { buildHeaderButton } from '../../ui/header-options.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Row } from '../../ui/layout.tsx';
import { LayoutTransitionView } from '../../ui/motion.tsx';
import { SearchField } from '../../ui/SearchField.tsx';
import { ListSkeleton } from '../../ui/Skeleton.tsx';
import { Text } from '../../ui/Text.tsx';
import { createThemedStyles, useHasLargeText, useIsCompact } from '../../ui/theme.ts';
import { SIZES } from '../../ui/tokens.ts';
import { OfflineBanner } from '../wallet/index.ts';
import { AtmList } from './AtmList.tsx';
import { AtmMap } from './AtmMap.tsx';
import { useAtms, usePosition } from './queries.ts';
import { searchAtms } from './search-atms.ts';

const NEAREST_ATM_COUNT = 4;
const HEADER_CLEARANCE = 64;
const PANEL_RADIUS = 28;

/** Over the map, the header is only a back button in the background's color. Without a map, it has `title`. */
function useHeader({ hasMap, title }: { hasMap: boolean; title: string }): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    const backButton = buildHeaderButton('left', {
      icon: ArrowLeft,
      tone: hasMap ? 'plain' : 'neutral',
      label: t('common.back'),
      onPress: () => navigation.goBack(),
    });
    navigation.setOptions({ ...backButton, title: hasMap ? '' : title });
  }, [hasMap, navigation, t, title]);
}

export function AtmsScreen({ navigation, route }: ScreenProps<'Atms'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useAtms();
  const { data: position } = usePosition();
  const [searchText, setSearchText] = useState('');
  const atms = useMemo(() => searchAtms(query.data ?? [], searchText, position), [position, query.data, searchText]);
  const isSearching = searchText.trim() !== '';
  const focusPoints = position && !isSearching ? [position, ...atms.slice(0, NEAREST_ATM_COUNT)] : atms;

  const hasList = query.isLoading || Boolean(query.data?.length);
  const hasMap = useDevice().maps.MapView !== null && hasList;
  // Large text needs the map's space for the list, so the map starts hidden.
  const hasLargeText = useHasLargeText();
  const [isMapHiddenByUser, setIsMapHiddenByUser] = useState<boolean | null>(null);
  const isMapHidden = isMapHiddenByUser ?? hasLargeText;
  // The panel also covers the map while the keyboard would hide the list.
  const isMapCovered = useKeyboardState((state) => state.isVisible) || isMapHidden;
  const mapHeight = useWindowDimensions().height * (useIsCompact() ? 0.32 : 0.44);
  const headerHeight = useSafeAreaInsets().top + HEADER_CLEARANCE;

  const title = t(position ? 'atms.nearTitle' : 'atms.listTitle');
  useHeader({ hasMap, title });

  function openAtm(atm: Atm): void {
    navigation.navigate('AtmDetail', { ...route.params, atm });
  }

  return (
    <View style={styles.screen}>
      {hasMap && (
        <View style={[styles.map, { height: mapHeight + PANEL_RADIUS }]}>
          <AtmMap
            atms={atms}
            focusPoints={focusPoints.length > 0 ? focusPoints : (query.data ?? [])}
            coveredHeight={PANEL_RADIUS}
            onSelect={openAtm}
          />
        </View>
      )}
      <LayoutTransitionView style={[styles.panel, { marginTop: hasMap && !isMapCovered ? mapHeight : headerHeight }]}>
        {hasMap && (
          <Row gap={8} style={styles.titleRow}>
            <Text variant="subtitle" role="heading" shrinksToFit style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon={isMapHidden ? MapIcon : List}
              size={40}
              label={t(isMapHidden ? 'atms.showMap' : 'atms.hideMap')}
              onPress={() => setIsMapHiddenByUser(!isMapHidden)}
            />
          </Row>
        )}
        <OfflineBanner />
        {hasList && <SearchField label={t('atms.search')} value={searchText} onChangeText={setSearchText} />}
        {query.data ? (
          <AtmList atms={atms} isSearching={isSearching} onSelect={openAtm} />
        ) : (
          <ScrollView contentContainerStyle={styles.fallback}>
            <QueryFallback query={query} skeleton={<ListSkeleton rowCount={4} />} />
          </ScrollView>
        )}
      </LayoutTransitionView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  map: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.border },
  panel: {
    flex: 1,
    gap: 12,
    paddingHorizontal: SIZES.screenPadding,
    paddingTop: 4,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.background,
  },
  titleRow: { minHeight: SIZES.touchTarget, marginTop: 8, marginRight: -4, marginBottom: -4 },
  title: { flex: 1 },
  fallback: { flexGrow: 1 },
}));
