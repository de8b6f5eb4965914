import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BusinessRoutes, CashierRoutes } from './business.ts';
import type { ConvertRoutes } from './convert.ts';
import type { DollarTransferRoutes } from './dollar-transfers.ts';
import type { OnboardingRoutes } from './onboarding.ts';
import type { ProfileRoutes } from './profile.ts';
import type { ReceiveRoutes } from './receive.ts';
import type { SendRoutes } from './send.ts';
import type { TabsRoutes } from './tabs.ts';
import type { TransactionRoutes } from './transactions.ts';

/** The name and parameters of every stack screen. A `walletId` parameter defaults to the personal wallet. */
export type RouteParams = BusinessRoutes &
  CashierRoutes &
  ConvertRoutes &
  DollarTransferRoutes &
  OnboardingRoutes &
  ProfileRoutes &
  ReceiveRoutes &
  SendRoutes &
  TabsRoutes &
  TransactionRoutes;

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParams> {
  return useNavigation();
}
