import { createNativeStackNavigator, type NativeStackNavigationOptions } from '@react-navigation/native-stack';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import type { RouteParams } from '../routes/index.ts';
import { buildHeaderButton } from '../ui/header-options.tsx';
import { FONT_FAMILIES, SIZES } from '../ui/tokens.ts';

export const Stack = createNativeStackNavigator<RouteParams>();

export const NO_HEADER_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

export const SHEET_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'formSheet',
  sheetAllowedDetents: 'fitToContents',
  sheetGrabberVisible: true,
  sheetCornerRadius: SIZES.sheetRadius,
};

type BuildOptions = (props: { navigation: { goBack: () => void } }) => NativeStackNavigationOptions;

export interface StackOptions {
  /** A flat header with a back button. */
  defaultOptions: BuildOptions;
  /** For the first screen of a flow, which slides up and has a close button. */
  buildFlowOptions: (title: string) => BuildOptions;
}

export function useStackOptions(): StackOptions {
  const { t } = useTranslation();
  return {
    defaultOptions: ({ navigation }) => ({
      ...buildHeaderButton('left', { icon: ArrowLeft, label: t('common.back'), onPress: navigation.goBack }),
      title: '',
      headerBackVisible: false,
      headerShadowVisible: false,
      headerTitleAlign: 'center',
      headerTitleStyle: { fontFamily: FONT_FAMILIES.semibold, fontSize: 17, fontWeight: 'normal' },
    }),
    // Flows are pushed, not presented as modals: iOS cannot show the PIN prompt's modal over another one.
    buildFlowOptions:
      (title) =>
      ({ navigation }) => ({
        ...buildHeaderButton('left', { icon: X, label: t('common.close'), onPress: navigation.goBack }),
        title,
        animation: 'slide_from_bottom',
      }),
  };
}
