import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../routes/index.ts';
import { buildHeaderButton } from '../../ui/header-options.tsx';

/** Puts Get help in the header of a screen from which the user cannot reach Profile. */
export function useHelpHeaderButton(): void {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const label = t('support.title');
  useLayoutEffect(() => {
    const onPress = (): void => navigation.navigate('Help', {});
    navigation.setOptions(buildHeaderButton('right', { icon: CircleQuestionMark, label, onPress }));
  }, [label, navigation]);
}
