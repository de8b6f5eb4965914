import type { NavigatorScreenParams } from '@react-navigation/native';
import type { HistoryFilters } from './transactions.ts';

export type TabParams = {
  Home: undefined;
  History: HistoryFilters | undefined;
  ScanTab: undefined;
  Business: undefined;
  Profile: undefined;
};

export type TabsRoutes = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
};
