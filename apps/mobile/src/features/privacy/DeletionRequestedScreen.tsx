import { formatDate } from '@wallet/presentation';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language.ts';
import type { ScreenProps } from '../../routes/index.ts';
import { useSessionStore } from '../../session/session-store.ts';
import { Button } from '../../ui/Button.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { StatusView } from '../../ui/StatusView.tsx';
import { useHapticFeedback } from '../../ui/use-haptic-feedback.ts';

export function DeletionRequestedScreen({ route }: ScreenProps<'DeletionRequested'>): ReactNode {
  const { t } = useTranslation();
  const sessionStore = useSessionStore();
  const date = formatDate(new Date(route.params.dueAt), useLanguage());
  useHapticFeedback('success');
  return (
    <Screen
      hasHeader={false}
      footer={
        <Button label={t('common.done')} onPress={() => void sessionStore.saveState({ deletionDueAt: undefined })} />
      }
    >
      <StatusView
        icon={Check}
        tone="success"
        title={t('deletion.requestedTitle')}
        description={t('deletion.requestedDescription', { date })}
      />
    </Screen>
  );
}
