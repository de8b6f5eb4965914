import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../device/device-services.ts';
import { useAppNavigation } from '../../routes/index.ts';

/** Asks for a confirmation before the screen closes, while `hasUnsavedChanges` is true. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const { alerts } = useDevice();
  const navigation = useAppNavigation();
  const confirmation = {
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
  };
  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    void alerts
      .requestConfirmation(confirmation)
      .then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });
}
